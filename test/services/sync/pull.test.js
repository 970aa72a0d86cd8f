import { compact, sumBy, uniq } from "es-toolkit";

import { PULL_PAGE_SIZE } from "#services/sync/pullNewDocuments";

import { addTeardown } from "../../support/common/teardowns.js";
import { waitForIdleChannels } from "../../support/firebase/channelRequests.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  countWrittenBytes,
  throwStorageError,
} from "../collections/testStorage.js";
import {
  createDevicesWithRegistration,
  createOneDevice,
  createTwoDevices,
  editRecord,
  getValues,
  readRegistrations,
  syncInOrder,
  waitUntilPushed,
} from "./support/devices.js";
import { createFirestoreServer } from "./support/firestoreServer.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { buildRegistration, buildRegistrations } from "./support/records.js";

const getSyncState = (device) => device.registrations.syncStore.getState();

test("gives both devices the entries that each added offline", async () => {
  const { client, phone, tablet } = await createTwoDevices(createMemoryServer);
  await phone.registrations.save(buildRegistration(client, { text: "Phone" }));
  await tablet.registrations.save(
    buildRegistration(client, { text: "Tablet" }),
  );

  await syncInOrder(phone, tablet, phone);

  expect(getValues(phone.registrations, "text")).toEqual(["Phone", "Tablet"]);
  expect(getValues(tablet.registrations, "text")).toEqual(["Phone", "Tablet"]);
});

test("pulls another device's edit by itself while online", async () => {
  const { phone, tablet, id } = await createDevicesWithRegistration(
    createFirestoreServer,
  );
  tablet.setOnline(true);
  await waitForIdleChannels();

  await editRecord(phone.registrations, id, { text: "Edited" });
  await syncInOrder(phone);

  await waitUntil(() =>
    expect(getValues(tablet.registrations, "text")).toEqual(["Edited"]),
  );
});

test("removes a deleted entry from a device that comes online later", async () => {
  const { server, phone, tablet, id } = await createDevicesWithRegistration(
    createFirestoreServer,
  );

  await phone.registrations.remove(id);
  await syncInOrder(phone, tablet);

  expect(phone.registrations.getRecords()).toEqual([]);
  expect(tablet.registrations.getRecords()).toEqual([]);
  expect(await readRegistrations(server)).toEqual([
    {
      id,
      isDeleted: true,
      revision: 2,
      deviceId: expect.any(String),
      saveIds: [expect.any(String), expect.any(String)],
    },
  ]);
});

test("gives a new phone everything, with progress, and deletes nothing", async () => {
  const { server, client, phone } = await createOneDevice(createMemoryServer);
  const documentCount = PULL_PAGE_SIZE * 2.5;
  await server.writeRecords(
    "registrations",
    buildRegistrations(client, documentCount),
  );
  const progressUpdates = [];
  phone.registrations.syncStore.subscribe((state) =>
    progressUpdates.push(state.pullProgress),
  );
  expect(getSyncState(phone).hasCompletedFirstPull).toBe(false);

  await syncInOrder(phone);

  expect(uniq(compact(progressUpdates))).toEqual([
    { pulledCount: PULL_PAGE_SIZE, fraction: 0.4 },
    { pulledCount: PULL_PAGE_SIZE * 2, fraction: 0.8 },
  ]);
  expect(getSyncState(phone)).toMatchObject({
    hasCompletedFirstPull: true,
    pullProgress: null,
  });
  expect(phone.registrations.getRecords()).toHaveLength(documentCount);
  expect(await readRegistrations(server)).toHaveLength(documentCount);
});

test("writes under three times the journal's size in a first pull of eight pages", async () => {
  const { server, client, phone } = await createOneDevice(createMemoryServer);
  await server.writeRecords(
    "registrations",
    buildRegistrations(client, PULL_PAGE_SIZE * 8),
  );
  const { keyValueStorage } = phone;

  const writtenBytes = await countWrittenBytes(keyValueStorage, () =>
    syncInOrder(phone),
  );

  const storedBytes = sumBy(
    [...keyValueStorage.values.values()],
    (value) => value.length,
  );
  expect(writtenBytes).toBeLessThan(storedBytes * 3);
});

test("knows after an offline restart that an empty journal was pulled", async () => {
  const { phone } = await createOneDevice(createMemoryServer);
  await syncInOrder(phone);

  await phone.restart();

  await waitUntil(() =>
    expect(getSyncState(phone).hasCompletedFirstPull).toBe(true),
  );
});

test("pulls a document again if its shard could not be written", async () => {
  const { phone, tablet, id } =
    await createDevicesWithRegistration(createMemoryServer);
  await editRecord(phone.registrations, id, { text: "Edited" });
  await syncInOrder(phone);
  tablet.keyValueStorage.beforeWrite = (key) =>
    key.includes("collections/") && throwStorageError();
  expect(await tablet.syncOnce()).toBe(false);
  tablet.keyValueStorage.beforeWrite = null;

  await tablet.restart();
  await syncInOrder(tablet);

  expect(getValues(tablet.registrations, "text")).toEqual(["Edited"]);
});

test("pulls nothing for a launch with nothing new, nor for its own save", async () => {
  const { client, phone } = await createOneDevice(createFirestoreServer);
  const { id } = await phone.registrations.save(buildRegistration(client));
  await syncInOrder(phone);
  await phone.restart();
  const sendSpy = jest.spyOn(XMLHttpRequest.prototype, "send");
  const fetchSpy = jest.spyOn(globalThis, "fetch");
  addTeardown(() => sendSpy.mockRestore());
  addTeardown(() => fetchSpy.mockRestore());

  phone.setOnline(true);
  await waitUntil(() =>
    expect(sendSpy.mock.calls.join()).toContain("addTarget"),
  );
  for (const text of ["First", "Second"]) {
    await editRecord(phone.registrations, id, { text });
    await waitUntilPushed(phone.registrations);
  }

  const bodies = fetchSpy.mock.calls.map(([, options]) => options.body);
  expect(bodies.join()).not.toContain("GREATER_THAN");
  fetchSpy.mockRestore();
  sendSpy.mockRestore();
});

test("a manual sync retries a storage read that failed at launch", async () => {
  const { phone, id } = await createDevicesWithRegistration(createMemoryServer);
  phone.keyValueStorage.beforeRead = throwStorageError;
  await phone.restart();
  phone.keyValueStorage.beforeRead = null;

  await syncInOrder(phone);

  expect(phone.registrations.getRecords()).toMatchObject([{ id }]);
});
