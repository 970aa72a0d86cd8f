import { MAX_BATCH_SIZE } from "#services/sync/pushUnsyncedRecords";

import { throwStorageError } from "../collections/testStorage.js";
import { holdPush } from "./support/commitInterceptor.js";
import {
  createOneDevice,
  editRecord,
  readRegistrations,
  syncInOrder,
} from "./support/devices.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { buildRegistration, buildRegistrations } from "./support/records.js";

let server;
let client;
let phone;

beforeEach(async () => {
  ({ server, client, phone } = await createOneDevice(createMemoryServer));
  await syncInOrder(phone);
});

/** Fails each write that needs space. A removal still works. */
function fillDisk() {
  phone.keyValueStorage.beforeWrite = (key, value) =>
    value && throwStorageError();
}

async function releaseAndHoldNext(commit) {
  await commit.sendRequest();
  const nextCommit = server.interceptNextCommit();
  commit.deliverReply();
  return nextCommit;
}

const getWrittenIds = ({ writes }) => writes.map(({ id }) => id);

test("pushes an unshare, then a save, before the rest of an import", async () => {
  const { registrations } = phone;
  const shared = await registrations.save(buildRegistration(client));
  await syncInOrder(phone);
  await registrations.saveManyGenerated(
    buildRegistrations(client, MAX_BATCH_SIZE + 5),
  );
  const importCommit = await holdPush(phone);

  const saved = await registrations.save(buildRegistration(client));
  await editRecord(registrations, shared.id, { isPrivate: true });
  const secondCommit = await releaseAndHoldNext(importCommit);
  const thirdCommit = await releaseAndHoldNext(secondCommit);

  expect([secondCommit, thirdCommit].map(getWrittenIds)).toEqual([
    [shared.id],
    [saved.id],
  ]);
});

test("pushes 120 entries from a full disk, each once", async () => {
  await phone.registrations.saveMany(buildRegistrations(client, 120));
  fillDisk();

  await syncInOrder(phone, phone);

  expect(await readRegistrations(server)).toHaveLength(120);
  expect(server.commitCount).toBe(2);
});

test.each([false, true])(
  "shows a pending unshare of an entry pushed from a full disk; restart: %s",
  async (isRestarted) => {
    const { id } = await phone.registrations.save(buildRegistration(client));
    fillDisk();
    await syncInOrder(phone);
    phone.keyValueStorage.beforeWrite = null;
    if (isRestarted) {
      await phone.restart();
    }

    await editRecord(phone.registrations, id, { isPrivate: true });

    expect(phone.registrations.getPendingUnshares()).toHaveLength(1);
  },
);

test("attempts each of 100 rejected records about once", async () => {
  server.isAllowed = () => false;
  await phone.registrations.saveMany(buildRegistrations(client, 100));

  await syncInOrder(phone);

  expect(phone.registrations.store.getState().failedCount).toBe(100);
  expect(server.commitCount).toBeLessThanOrEqual(106);
});

test("syncs 99 of 100 records, and fails the one that the server rejects", async () => {
  const records = buildRegistrations(client, 100);
  const rejectedId = records[0].id;
  server.isAllowed = ({ id }) => id !== rejectedId;
  await phone.registrations.saveMany(records);

  await syncInOrder(phone);

  expect(phone.registrations.getUnsyncedRecords()).toMatchObject([
    { id: rejectedId, syncState: "failed" },
  ]);
  expect(phone.registrations.store.getState().failedCount).toBe(1);
  expect(await readRegistrations(server)).toHaveLength(99);
});
