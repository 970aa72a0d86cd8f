import { createLocalCollection } from "#services/collections/createLocalCollection";
import {
  countPendingUnshares,
  deleteRegistration,
  saveRegistration,
} from "#services/journal/registrationWrites";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { createPersistedValues } from "#services/storage/createPersistedValues";
import { storeDocuments } from "#services/sync/storeDocuments";

import { createMemoryKeyStore } from "../../fakes/memoryKeyStore.js";
import { createMemoryKeyValueStorage } from "../../fakes/memoryKeyValueStorage.js";
import { buildRegistration } from "../../support/registrations.js";

const ID = "registration";
let services;
let collection;

beforeEach(async () => {
  const storage = createEncryptedStorage({
    keyValueStorage: createMemoryKeyValueStorage(),
    keyStore: createMemoryKeyStore(),
    namespace: "client",
  });
  const settings = createPersistedValues({
    storage,
    key: "settings",
    defaultValues: { lastSharedRevisions: {} },
  });
  collection = createLocalCollection({
    storage,
    name: "registrations",
    shardCount: 1,
  });
  services = { settings, collections: { registrations: collection } };
  await Promise.all([settings.load(), collection.load()]);
});

function save(changes) {
  const registration =
    collection.getRecord(ID) ?? buildRegistration({ id: ID });
  return saveRegistration(services, { ...registration, ...changes });
}

function acknowledgePush() {
  const record = collection.getStoredRecord(ID);
  const document = { ...record, revision: record.revision + 1 };
  return storeDocuments({ collection }, [document], [record.saveId]);
}

test.each([
  ["a change to private", () => save({ isPrivate: true })],
  ["a deletion", () => deleteRegistration(services, collection.getRecord(ID))],
])("%s is pending until the server has it", async (description, unshare) => {
  await save({ isPrivate: false });
  await acknowledgePush();

  await unshare();
  expect(countPendingUnshares(services)).toBe(1);

  await acknowledgePush();
  expect(countPendingUnshares(services)).toBe(0);
});

test("an unshare stays pending through a second unsynced edit", async () => {
  await save({ isPrivate: false });
  await acknowledgePush();
  await save({ isPrivate: true });

  await save({ text: "Edited" });

  expect(countPendingUnshares(services)).toBe(1);
});

test("an edit after a synced unshare is no pending unshare", async () => {
  await save({ isPrivate: false });
  await acknowledgePush();
  await save({ isPrivate: true });
  await acknowledgePush();

  await save({ text: "Edited" });

  expect(countPendingUnshares(services)).toBe(0);
});

test("hiding a registration that never synced is no pending unshare", async () => {
  await save({ isPrivate: false });

  await save({ isPrivate: true });

  expect(countPendingUnshares(services)).toBe(0);
});
