import { createDamageReport } from "#services/storage/createDamageReport";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { migrateStorage } from "#services/storage/migrateStorage";

import { allowErrors } from "../../support/app/reportedErrors.js";
import {
  damageValue,
  listQuarantinedTexts,
} from "../../support/app/storageDamage.js";
import { createTestDevice } from "../../support/app/testDevice.js";
import { throwStorageError } from "../collections/testStorage.js";

let adapters;
let keyValueStorage;
let storage;

const openStorage = () =>
  createEncryptedStorage({ ...adapters, namespace: "user" });

async function storeDamagedValue(key) {
  await storage.setItem(key, "text");
  return damageValue(keyValueStorage, `user:${key}`);
}

async function loadReport() {
  const report = createDamageReport({ ...adapters, storage: openStorage() });
  await report.load();
  return report;
}

beforeEach(() => {
  ({ adapters } = createTestDevice());
  ({ keyValueStorage } = adapters);
  storage = openStorage();
});

test("quarantines a damaged value unchanged, and reads the others", async () => {
  const damagedText = await storeDamagedValue("first");
  await storage.setItem("second", 2);

  expect(await storage.getItems(["first", "second"])).toEqual([null, 2]);

  expect(listQuarantinedTexts(keyValueStorage)).toEqual([damagedText]);
  expect(await storage.listKeys()).toEqual(["second"]);
});

test("keeps both texts of a key that is damaged twice", async () => {
  const firstText = await storeDamagedValue("note");
  await storage.getItem("note");
  const secondText = await storeDamagedValue("note");
  await storage.getItem("note");

  expect(listQuarantinedTexts(keyValueStorage)).toEqual([
    firstText,
    secondText,
  ]);
});

test("stores the result of `recover`", async () => {
  await storeDamagedValue("note");

  await storage.getItem("note", { recover: () => "recovered" });

  expect(await openStorage().getItem("note")).toBe("recovered");
});

test("rejects a failed read, and quarantines nothing", async () => {
  await storage.setItem("note", "text");
  keyValueStorage.beforeRead = throwStorageError;

  await expect(storage.getItem("note")).rejects.toThrow("Storage failed");

  keyValueStorage.beforeRead = null;
  expect(await storage.getItem("note")).toBe("text");
  expect(listQuarantinedTexts(keyValueStorage)).toEqual([]);
});

test("on a full disk, recovers in memory and quarantines before the next write", async () => {
  const damagedText = await storeDamagedValue("note");
  keyValueStorage.beforeWrite = throwStorageError;

  expect(await storage.getItem("note", { recover: () => 1 })).toBe(1);
  expect(keyValueStorage.values.get("user:note")).toBe(damagedText);

  keyValueStorage.beforeWrite = null;
  await storage.setItem("note", 2);
  expect(listQuarantinedTexts(keyValueStorage)).toEqual([damagedText]);
});

test("a migration quarantines the damaged value that it removes", async () => {
  const damagedText = await storeDamagedValue("drafts");

  await migrateStorage({ storage, reportError: jest.fn() });

  expect(listQuarantinedTexts(keyValueStorage)).toEqual([damagedText]);
});

test("reports a possible loss across launches, until it is dismissed", async () => {
  await storeDamagedValue("drafts/chat/1");
  await storage.getItem("drafts/chat/1");

  const report = await loadReport();
  expect(report.store.getState().lossKinds).toEqual(["drafts"]);
  await report.dismiss();

  expect((await loadReport()).store.getState().lossKinds).toEqual([]);
});

test("reports a possible loss when the damage is in the synced prefix", async () => {
  await storage.setItem("profile", "text", { isSynced: true });
  const { values } = keyValueStorage;
  values.set("user:profile", `A${values.get("user:profile").slice(1)}`);
  allowErrors("storage.quarantine");

  await storage.getItem("profile");

  expect((await loadReport()).store.getState().lossKinds).toEqual(["profile"]);
});
