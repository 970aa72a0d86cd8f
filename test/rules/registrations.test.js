import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  getDocs,
  limit,
  orderBy,
  query,
  where,
} from "firebase/firestore/lite";

import {
  buildRegistration,
  buildTombstone,
  INSTANT,
  PAST_DATE,
} from "./support/documents.js";
import {
  client,
  server,
  setUpRulesEnvironment,
  therapist,
} from "./support/environment.js";
import {
  allowNull,
  BOOLEANS,
  INSTANTS,
  sampleEnum,
  sampleIntegers,
  sampleLists,
  sampleStrings,
  testFields,
  testFieldValues,
} from "./support/fieldTests.js";
import {
  getDocument,
  listDocuments,
  pushDocuments,
  updateDocument,
} from "./support/operations.js";

const COLLECTION_PATH = "users/client/registrations";

setUpRulesEnvironment();

const push = (document) => pushDocuments(client, "registrations", [document]);
const pushRegistration = (overrides) => push(buildRegistration(overrides));

describe("a registration", () => {
  testFields({
    document: buildRegistration(),
    write: push,
    fields: {
      clientId: { invalid: ["otherClient"] },
      type: sampleEnum("thought", "feeling", "interaction", "behaviour"),
      mood: sampleIntegers(1, 10),
      feelings: sampleLists("calm", 0, 20),
      activities: sampleLists("exercise", 0, 100),
      text: sampleStrings(0, 5000),
      situation: allowNull(sampleStrings(0, 1000)),
      occurredAt: INSTANTS,
      utcOffsetMinutes: sampleIntegers(-840, 840),
      updatedAt: INSTANTS,
      isPrivate: BOOLEANS,
      conflictOfId: allowNull(sampleStrings(0, 128)),
      thoughtRecord: { invalid: ["text"] },
    },
  });

  test("denies empty text without feelings", async () => {
    await assertFails(pushRegistration({ text: "", feelings: [] }));
  });

  test.each([
    ["accented letters", "é"],
    ["combining accents", "e\u0301"],
    ["Japanese", "海"],
    ["emoji", "🌊"],
    ["line breaks", "\r\n"],
  ])("accepts %s up to a JavaScript length of 5000", async (_, characters) => {
    const text = characters.repeat(5000 / characters.length);

    await assertSucceeds(pushRegistration({ text }));
  });
});

describe("an instant", () => {
  testFieldValues(pushRegistration, {
    occurredAt: {
      valid: ["1999-01-01T00:00:00.000Z", "2027-12-31T23:59:59.999Z"],
      invalid: [
        "2027-02-10",
        "2027-02-10T08:30:00Z",
        "2027-02-10T08:30:00.000+01:00",
        "2027-13-10T08:30:00.000Z",
        "2027-02-10T24:30:00.000Z",
      ],
    },
  });
});

describe("a thought record", () => {
  testFields({
    document: {
      evidenceFor: "I missed a deadline.",
      evidenceAgainst: "I met the others.",
      balancedThought: "One deadline is not the whole job.",
      moodAfter: 6,
    },
    write: (thoughtRecord) =>
      pushRegistration({ type: "thought", thoughtRecord }),
    fields: {
      evidenceFor: sampleStrings(0, 2000),
      evidenceAgainst: sampleStrings(0, 2000),
      balancedThought: sampleStrings(0, 2000),
      moodAfter: allowNull(sampleIntegers(1, 10)),
    },
  });
});

describe("the active therapist", () => {
  const getSharedRegistration = () =>
    getDocument(therapist, `${COLLECTION_PATH}/shared`);

  test("pages through shared registrations by type and date", async () => {
    const snapshot = await getDocs(
      query(
        collection(therapist.firestore, COLLECTION_PATH),
        where("isPrivate", "==", false),
        where("type", "==", "feeling"),
        where("occurredAt", ">=", INSTANT),
        orderBy("occurredAt", "desc"),
        limit(30),
      ),
    );

    expect(snapshot.docs.map(({ id }) => id)).toEqual(["shared"]);
  });

  test("cannot run a query that could match a private registration", async () => {
    await assertFails(listDocuments(therapist, COLLECTION_PATH));
  });

  test("cannot read a registration once it is private", async () => {
    await pushRegistration({ id: "shared", isPrivate: true });

    await assertFails(getSharedRegistration());
  });

  test("cannot read the tombstone of a shared registration", async () => {
    await push(buildTombstone({ id: "shared" }));

    await assertFails(getSharedRegistration());
  });

  test("cannot read a registration once the connection ends", async () => {
    await updateDocument(server, "users/client", { activeTherapistId: null });

    await assertFails(getSharedRegistration());
  });

  test("cannot read a registration once the client's account is deleted", async () => {
    await updateDocument(server, "users/client", { deletedAt: PAST_DATE });

    await assertFails(getSharedRegistration());
  });
});
