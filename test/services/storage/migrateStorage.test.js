import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { migrateStorage } from "#services/storage/migrateStorage";

import { createMemoryKeyStore } from "../../fakes/memoryKeyStore.js";
import { createMemoryKeyValueStorage } from "../../fakes/memoryKeyValueStorage.js";
import {
  allowErrors,
  createErrorReporter,
} from "../../support/app/reportedErrors.js";
import { throwStorageError } from "../collections/testStorage.js";

const KEYS = ["first", "second"];

let keyValueStorage;
let keyStore;

const createAppendMigration = (suffix) => async (storage) => {
  for (const key of KEYS) {
    await storage.updateItem(key, (text) => text + suffix);
  }
};
const MIGRATIONS = [createAppendMigration("2"), createAppendMigration("3")];

function openStorage(schemaVersion) {
  return createEncryptedStorage({
    keyValueStorage,
    keyStore,
    namespace: "user",
    schemaVersion,
  });
}

/** Resolves with the storage of an app that has `migrations`, once they have run. */
async function runMigrations(migrations) {
  const storage = openStorage(migrations.length + 1);
  await migrateStorage({
    storage,
    migrations,
    reportError: createErrorReporter(),
  });
  return storage;
}

beforeEach(async () => {
  keyValueStorage = createMemoryKeyValueStorage();
  keyStore = createMemoryKeyStore();
  for (const key of KEYS) {
    await openStorage(1).setItem(key, "1");
  }
});

test("runs the migrations in order", async () => {
  const storage = await runMigrations(MIGRATIONS);

  expect(await storage.getItems(KEYS)).toEqual(["123", "123"]);
});

test("skips a completed migration", async () => {
  const migrate = jest.fn();
  await runMigrations([migrate]);

  await runMigrations([migrate, MIGRATIONS[1]]);

  expect(migrate).toHaveBeenCalledTimes(1);
});

test("never migrates a storage that the current version created", async () => {
  keyValueStorage.values.clear();
  const migrate = jest.fn();
  await (await runMigrations([migrate])).setItem("first", "2");

  await runMigrations([migrate]);

  expect(migrate).not.toHaveBeenCalled();
});

test("upgrades each value once if a migration is interrupted", async () => {
  keyValueStorage.beforeWrite = (key) =>
    key === "user:second" && throwStorageError();
  await expect(runMigrations(MIGRATIONS)).rejects.toThrow("Storage failed");
  keyValueStorage.beforeWrite = null;

  const storage = await runMigrations(MIGRATIONS);

  expect(await storage.getItems(KEYS)).toEqual(["123", "123"]);
});

test("does not treat a failed read as an absent value", async () => {
  keyValueStorage.beforeRead = ([key]) =>
    key === "user:first" && throwStorageError();

  await expect(runMigrations(MIGRATIONS)).rejects.toThrow("Storage failed");
});

test("leaves an undecodable value unchanged, and migrates the others", async () => {
  allowErrors("storage.migrate");
  const corruptedText = `AAAAAAAA${keyValueStorage.values.get("user:first").slice(8)}`;
  keyValueStorage.values.set("user:first", corruptedText);

  const storage = await runMigrations(MIGRATIONS);

  expect(keyValueStorage.values.get("user:first")).toBe(corruptedText);
  expect(await storage.getItem("second")).toBe("123");
});

test("refuses a newer version without a write", async () => {
  await runMigrations(MIGRATIONS);
  const expected = new Map(keyValueStorage.values);

  await expect(runMigrations([MIGRATIONS[0]])).rejects.toMatchObject({
    reason: "update-required",
  });

  expect(keyValueStorage.values).toEqual(expected);
});
