import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteField } from "firebase/firestore/lite";

import {
  buildPreferences,
  buildRegistration,
  FUTURE_DATE,
} from "./support/documents.js";
import {
  client,
  createCaller,
  server,
  setUpRulesEnvironment,
  signedOut,
  therapist,
} from "./support/environment.js";
import {
  allowNull,
  BOOLEANS,
  sampleEnum,
  sampleStrings,
  testFields,
  testFieldValues,
} from "./support/fieldTests.js";
import {
  deleteDocument,
  getDocument,
  pushDocuments,
  setDocument,
  updateDocument,
} from "./support/operations.js";

setUpRulesEnvironment();

const updateUser = (changes) => updateDocument(client, "users/client", changes);

describe("a user's profile", () => {
  testFieldValues(updateUser, {
    displayName: sampleStrings(1, 80),
    gpPhone: allowNull(sampleStrings(0, 32)),
  });
});

describe("a user's preferences", () => {
  testFields({
    document: buildPreferences(),
    write: (preferences) => updateUser({ preferences }),
    fields: {
      language: sampleEnum("en", "nl"),
      isUnreadMailEnabled: BOOLEANS,
      crisisCountry: allowNull(sampleStrings(0, 8)),
      customCrisisPhone: allowNull(sampleStrings(0, 32)),
    },
  });
});

describe("the server's fields of a user", () => {
  testFieldValues(updateUser, {
    role: { invalid: ["therapist"] },
    activeTherapistId: { invalid: ["otherTherapist", null] },
    id: { invalid: ["otherClient"] },
    authId: { invalid: ["otherClient"] },
    email: { invalid: ["other@example.org"] },
    createdAt: { invalid: [FUTURE_DATE] },
    deletedAt: { invalid: [FUTURE_DATE] },
    tokensValidAfter: { invalid: [0] },
    unknown: { invalid: [true] },
  });

  test("denies removing the role", async () => {
    await assertFails(updateUser({ role: deleteField() }));
  });
});

describe("a therapist's profile", () => {
  testFieldValues(
    (changes) =>
      updateDocument(therapist, "therapistProfiles/therapist", changes),
    {
      availabilityNote: sampleStrings(0, 500),
      userId: { invalid: ["otherTherapist"] },
      institutionId: { invalid: ["other"] },
      deactivatedAt: { invalid: [FUTURE_DATE] },
    },
  );
});

describe("an account that has not chosen a role", () => {
  const newUser = createCaller("newUser");

  test("can see that its user document is absent", async () => {
    await assertSucceeds(getDocument(newUser, "users/newUser"));
  });

  test.each([
    [
      "an unverified address",
      createCaller("newUser", { email_verified: false }),
    ],
    ["another user", client],
    ["a signed-out caller", signedOut],
  ])("denies its absent user document to %s", async (_, caller) => {
    await assertFails(getDocument(caller, "users/newUser"));
  });

  test.each(["client", "therapist"])(
    "cannot give itself the role %s",
    async (role) => {
      await assertFails(setDocument(newUser, "users/newUser", { role }));
    },
  );

  test("cannot read the library", async () => {
    await assertFails(getDocument(newUser, "articles/sleep"));
  });
});

describe("a token that outlives the purge of its account", () => {
  beforeEach(() => deleteDocument(server, "users/client"));

  test("cannot push", async () => {
    await assertFails(
      pushDocuments(client, "registrations", [buildRegistration()]),
    );
  });

  test("cannot read", async () => {
    await assertFails(
      getDocument(client, "users/client/syncCounters/registrations"),
    );
  });
});
