import { flushUnshares } from "#services/consent/flushUnshares";

import { waitUntil } from "../../support/common/waitUntil.js";
import { throwStorageError } from "../collections/testStorage.js";
import {
  createDevicesWithRegistration,
  editRecord,
  getValues,
  readRegistrations,
  syncInOrder,
} from "./support/devices.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { buildRegistrations } from "./support/records.js";

let server;
let client;
let phone;
let tablet;
let id;
let restoreBackup;

beforeEach(async () => {
  ({ server, client, phone, tablet, id } =
    await createDevicesWithRegistration(createMemoryServer));
  restoreBackup = await server.createBackup();
});

async function addEntries(device, count) {
  await device.registrations.saveMany(buildRegistrations(client, count));
  await syncInOrder(device);
}

async function editEntry(device, changes) {
  await editRecord(device.registrations, id, changes);
  await syncInOrder(device);
}

test("pushes what the server lacks when its counter has gone back", async () => {
  await addEntries(phone, 5);
  await restoreBackup();

  phone.setOnline(true);

  await waitUntil(async () =>
    expect(await readRegistrations(server)).toHaveLength(6),
  );
});

test("reconciles on a new epoch, although the counter has caught up", async () => {
  await addEntries(phone, 2);
  await restoreBackup();
  await addEntries(tablet, 3);

  phone.setEpoch(1);
  await syncInOrder(phone, tablet);

  expect(phone.registrations.getRecords()).toHaveLength(6);
  expect(tablet.registrations.getRecords()).toHaveLength(6);
});

describe("on a full disk", () => {
  beforeEach(async () => {
    await editEntry(phone, { isPrivate: true });
    await addEntries(phone, 2);
    await restoreBackup();
    phone.keyValueStorage.beforeWrite = throwStorageError;
  });

  test("pushes the unshare and the entries that the server lacks", async () => {
    phone.setEpoch(1);
    await syncInOrder(phone);

    const documents = await readRegistrations(server);
    expect(documents).toHaveLength(3);
    expect(documents).toContainEqual(
      expect.objectContaining({ id, isPrivate: true }),
    );
  });

  test("starts over after a restart, although the disk had room for a cursor", async () => {
    await addEntries(tablet, 4);
    phone.keyValueStorage.beforeWrite = (key) =>
      key.includes(":collections/") && throwStorageError();
    phone.setEpoch(1);
    await waitUntil(() =>
      expect(phone.registrations.getUnsyncedRecords()).toHaveLength(3),
    );
    await phone.sync.stop();
    phone.keyValueStorage.beforeWrite = null;

    await phone.restart();
    await syncInOrder(phone);

    expect(await readRegistrations(server)).toHaveLength(7);
  });
});

test("keeps the only copy through a sign-out before the reconciliation", async () => {
  await addEntries(phone, 5);
  await restoreBackup();
  await phone.sync.stop();
  phone.setEpoch(1);

  await phone.sync.removeSyncedData();
  await phone.restart();
  await syncInOrder(phone);

  expect(await readRegistrations(server)).toHaveLength(6);
});

test.each([
  [
    { isPrivate: true },
    () => editRecord(phone.registrations, id, { isPrivate: true }),
  ],
  [{ isDeleted: true }, () => phone.registrations.remove(id)],
])("the consent step restores %j", async (expected, unshareEntry) => {
  await unshareEntry();
  await syncInOrder(phone);
  await restoreBackup();

  phone.setOnline(true);
  await flushUnshares({
    collections: phone.sync.collections,
    sync: phone.sync,
  });

  expect(await readRegistrations(server)).toMatchObject([expected]);
});

test.each(["older", "newer"])(
  "ends with the newest text when the %s device reconciles first",
  async (first) => {
    await editEntry(phone, { text: "Secret" });
    await syncInOrder(tablet);
    await editEntry(tablet, { text: "Newest" });
    await restoreBackup();
    const devices = first === "older" ? [phone, tablet] : [tablet, phone];

    devices.forEach((device) => device.setEpoch(1));
    await syncInOrder(...devices);

    expect(await readRegistrations(server)).toMatchObject([{ text: "Newest" }]);
  },
);

test("keeps both texts private when the restored version was edited", async () => {
  await editEntry(phone, { text: "Before" });
  await restoreBackup();
  await editEntry(tablet, { text: "After" });

  phone.setEpoch(1);
  await syncInOrder(phone);

  expect(getValues(phone.registrations, "text")).toEqual(["After", "Before"]);
  expect(getValues(phone.registrations, "isPrivate")).toEqual([true, true]);
});
