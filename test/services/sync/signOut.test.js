import { holdPush } from "./support/commitInterceptor.js";
import {
  createDevicesWithRegistration,
  editRecord,
  getValues,
  syncInOrder,
} from "./support/devices.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { buildRegistration } from "./support/records.js";

let client;
let phone;
let tablet;
let id;

beforeEach(async () => {
  ({ client, phone, tablet, id } =
    await createDevicesWithRegistration(createMemoryServer));
});

test("stops without waiting for a reply, and writes nothing when it arrives", async () => {
  await editRecord(phone.registrations, id, { text: "Edited" });
  const commit = await holdPush(phone);
  await commit.sendRequest();

  await phone.sync.stop();
  phone.keyValueStorage.beforeWrite = jest.fn();
  commit.deliverReply();
  await syncInOrder(tablet);

  expect(await phone.sync.syncNow()).toBe(false);
  expect(phone.keyValueStorage.beforeWrite).not.toHaveBeenCalled();
});

test("stops only after a save in progress is on disk", async () => {
  editRecord(phone.registrations, id, { text: "Edited" });

  await phone.sync.stop();

  expect(getValues(phone.registrations, "text")).toEqual(["Edited"]);
});

test("counts unsynced saves and deletes", async () => {
  await phone.registrations.save(buildRegistration(client));
  await phone.registrations.remove(id);

  expect(await phone.sync.countUnsynced()).toEqual({ changes: 2 });
});

test("leaves nothing in storage when everything has synced", async () => {
  expect(await phone.sync.removeSyncedData()).toEqual([]);
  expect(await phone.storage.listKeys()).toEqual([]);
});

describe("with an unsynced record", () => {
  beforeEach(() =>
    phone.registrations.save(buildRegistration(client, { text: "Unsynced" })),
  );

  test("keeps only that record", async () => {
    const keptKeys = await phone.sync.removeSyncedData();

    expect(await phone.storage.listKeys()).toEqual(keptKeys);
    await phone.restart();
    expect(getValues(phone.registrations, "text")).toEqual(["Unsynced"]);
  });

  test("syncs everything at the next sign-in", async () => {
    await phone.sync.removeSyncedData();
    await phone.restart();

    await syncInOrder(phone, tablet);

    for (const { registrations } of [phone, tablet]) {
      expect(getValues(registrations, "text")).toEqual([
        "Original",
        "Unsynced",
      ]);
    }
  });
});

test("keeps text from before a sign-out when a new record reuses its id", async () => {
  await phone.sync.removeSyncedData();
  await phone.restart();

  await phone.registrations.save(
    buildRegistration(client, { id, text: "Imported" }),
  );
  await syncInOrder(phone);

  expect(getValues(phone.registrations, "text")).toEqual([
    "Imported",
    "Original",
  ]);
});
