// A collection that is added to firestore.rules fails both tests: first until
// fillCollections covers it, then until the purge and the export do.
import { difference } from "es-toolkit";

import { clearDatabase, listAllDocuments } from "./support/database.js";
import { exportRecords } from "./support/exportPages.js";
import {
  fillCollections,
  getCollectionNames,
  listRuleCollections,
} from "./support/fillCollections.js";
import { callFunction, functions } from "./support/functions.js";
import { registerConnectedUsers } from "./support/users.js";

// deletedAccounts and rateLimits hold only hashes, and auditEvents only ids.
const IMPERSONAL_COLLECTIONS = [
  "articles",
  "auditEvents",
  "config",
  "deletedAccounts",
  "institutions",
  "questionnaires",
  "rateLimits",
];
const BOOKKEEPING_COLLECTIONS = [
  "signInCodes",
  "syncCounters",
  "unshareSignals",
];

let client;
let therapist;

function isTherapistDocument(document) {
  return (
    document.ref.path.startsWith(`users/${therapist.id}`) ||
    document.get("userId") === therapist.id
  );
}

/** Returns every document that is not known to be someone else's. */
async function listClientDocuments() {
  return (await listAllDocuments()).filter(
    (document) =>
      !IMPERSONAL_COLLECTIONS.includes(document.ref.parent.id) &&
      !isTherapistDocument(document),
  );
}

async function expectEveryCollectionFilled() {
  const filledCollections = getCollectionNames(await listAllDocuments());
  expect(
    difference(listRuleCollections(), [
      ...filledCollections,
      ...IMPERSONAL_COLLECTIONS,
    ]),
  ).toEqual([]);
}

beforeEach(async () => {
  await clearDatabase();
  const connection = await registerConnectedUsers();
  ({ client, therapist } = connection);
  await fillCollections(connection);
  await expectEveryCollectionFilled();
});

test("nothing of a deleted client is left in the whole database", async () => {
  await callFunction(client, "requestAccountDeletion");
  await functions.purgeDeletedAccounts.run();

  const remainingDocuments = await listClientDocuments();

  expect(remainingDocuments.map(({ ref }) => ref.path)).toEqual([]);
});

test("everything of a client is in their export", async () => {
  const recordsByCollection = await exportRecords(client);

  const missingDocuments = (await listClientDocuments()).filter(
    ({ id, ref }) =>
      !BOOKKEEPING_COLLECTIONS.includes(ref.parent.id) &&
      !recordsByCollection[ref.parent.id]?.some((record) => record.id === id),
  );

  expect(missingDocuments.map(({ ref }) => ref.path)).toEqual([]);
});
