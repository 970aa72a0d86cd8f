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

  test.each(["\u200b", "\u00a0\t", "\u3164 \u2060\u2800\ufe0f"])(
    "denies the invisible name %j",
    async (displayName) => {
      await assertFails(updateUser({ displayName }));
    },
  );

  test.each(["李", "علی\u200cرضا", "🌊"])(
    "allows the name %s",
    async (displayName) => {
      await assertSucceeds(updateUser({ displayName }));
    },
  );

  test("allows other changes beside a stored invisible name", async () => {
    await updateDocument(server, "users/client", { displayName: "\u200b" });

    await assertSucceeds(updateUser({ gpPhone: "112" }));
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

describe("a user's optional preferences", () => {
  testFieldValues(
    (changes) =>
      updateUser({ preferences: { ...buildPreferences(), ...changes } }),
    { appLanguage: sampleEnum("system", "en", "nl") },
  );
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
  const absence = {
    startDate: "2027-02-15",
    endDate: "2027-02-19",
    colleagueName: "Noor",
    colleaguePhone: "020 123 4567",
    countryCode: "NL",
  };

  testFieldValues(
    (changes) =>
      updateDocument(therapist, "therapistProfiles/therapist", changes),
    {
      availabilityNote: sampleStrings(0, 500),
      absence: {
        valid: [absence, null],
        invalid: [
          { ...absence, endDate: "2027-02-14" },
          { ...absence, colleaguePhone: "" },
          { ...absence, reason: "Ill" },
        ],
      },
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
