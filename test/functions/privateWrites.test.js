import { compact } from "es-toolkit";
import fc from "fast-check";
import { deleteApp, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
} from "firebase/firestore/lite";

import { DAY_MS } from "../../functions/src/config/durations.js";
import { addTeardown } from "../support/common/teardowns.js";
import { EMULATOR_ENVIRONMENT } from "../support/firebase/emulatorEnvironment.js";
import { listAllDocuments, writeDocuments } from "./support/database.js";
import { PROJECT_ID } from "./support/environment.js";
import { seedConnection } from "./support/seededUsers.js";
import { pushRecords } from "./support/summaries.js";

const START_TIME = Date.now();

// For each collection, the field that shares a record with `therapistId`, or
// keeps it private if that is null.
const getPrivacyFlag = (therapistId) => ({ isPrivate: !therapistId });
const getAssigner = (therapistId) => ({ assignedBy: therapistId });
const SHARING_FIELDS = {
  registrations: getPrivacyFlag,
  questionnaireResponses: getPrivacyFlag,
  goals: getPrivacyFlag,
  tasks: getAssigner,
  taskOccurrences: getAssigner,
  safetyPlanItems: (therapistId) => ({ sharedWithTherapistId: therapistId }),
  bookmarks: () => ({}),
};

/** Returns a record with every field that any part of the summary reads. */
function buildRecord({ id, daysAgo, value }, sharingFields) {
  const instant = new Date(START_TIME - daysAgo * DAY_MS).toISOString();
  return {
    id,
    occurredAt: instant,
    answeredAt: instant,
    date: instant.slice(0, 10),
    utcOffsetMinutes: 0,
    mood: value,
    scaleId: "scale",
    direction: "lowerIsBetter",
    reliableChange: 1,
    totalScore: value,
    hasTotalScore: true,
    hasSelfHarmAnswer: value > 5,
    status: "done",
    ...sharingFields,
  };
}

const privateWriteArbitrary = fc.record({
  collectionName: fc.constantFrom(...Object.keys(SHARING_FIELDS)),
  id: fc.constantFrom("first", "second", "unshared"),
  isDeleted: fc.constantFrom(false, false, true),
  daysAgo: fc.nat(60),
  value: fc.integer({ min: 1, max: 10 }),
});

function connectAsTherapist({ id }) {
  const app = initializeApp({ projectId: PROJECT_ID }, id);
  addTeardown(() => deleteApp(app));
  const firestore = getFirestore(app);
  const { ports } = EMULATOR_ENVIRONMENT;
  connectFirestoreEmulator(firestore, "127.0.0.1", ports.firestore, {
    mockUserToken: {
      sub: id,
      role: "therapist",
      email_verified: true,
      auth_time: Math.ceil(Date.now() / 1000),
    },
  });
  return firestore;
}

/** Returns each document of the database that the rules let `firestore` read. */
async function listReadableDocuments(firestore) {
  const readDocument = ({ ref: { path }, updateTime }) =>
    getDoc(doc(firestore, path)).then(
      (snapshot) => ({ path, updateTime, data: snapshot.data() }),
      (error) =>
        error.code === "permission-denied" ? null : Promise.reject(error),
    );
  return compact(
    await Promise.all((await listAllDocuments()).map(readDocument)),
  );
}

test("no sequence of private writes changes anything that the therapist can read", async () => {
  const { client, therapist, connectionId } = await seedConnection();
  for (const [name, getFields] of Object.entries(SHARING_FIELDS)) {
    const build = (id, therapistId) =>
      buildRecord({ id, daysAgo: 20, value: 4 }, getFields(therapistId));
    await pushRecords(client, name, [
      build("shared", therapist.id),
      build("unshared", therapist.id),
    ]);
    await pushRecords(client, name, [build("unshared", null)]);
  }
  // The shared registration leaves the summary's window without a new revision,
  // as it does over time, so a recomputation would change the summary.
  await writeDocuments({
    [`users/${client.id}/registrations/shared`]: buildRecord({
      id: "shared",
      daysAgo: 40,
      value: 4,
    }),
  });
  const firestore = connectAsTherapist(therapist);
  const expectedDocuments = await listReadableDocuments(firestore);
  expect(expectedDocuments.map(({ path }) => path)).toEqual(
    expect.arrayContaining([
      `connections/${connectionId}`,
      `users/${client.id}/registrations/shared`,
    ]),
  );

  async function pushPrivateWrite({ collectionName, ...write }) {
    const record = write.isDeleted
      ? { id: write.id, isDeleted: true }
      : buildRecord(write, SHARING_FIELDS[collectionName](null));
    await pushRecords(client, collectionName, [record]);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(privateWriteArbitrary, { minLength: 5, maxLength: 15 }),
      async (writes) => {
        for (const write of writes) {
          await pushPrivateWrite(write);
        }
        expect(await listReadableDocuments(firestore)).toEqual(
          expectedDocuments,
        );
      },
    ),
    // The runs share one database, so a failure cannot be shrunk.
    { numRuns: 6, endOnFailure: true },
  );
});
