import { holdPush, pushWithLostReply } from "./support/commitInterceptor.js";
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
import { buildRegistration, buildRegistrations } from "./support/records.js";

test("pushes two offline entries once each after a restart and a reconnect", async () => {
  const { client, phone } = await createOneDevice();
  await phone.registrations.saveMany(buildRegistrations(client, 2));
  await phone.restart();
  expect(getValues(phone.registrations, "syncState")).toEqual([
    "local",
    "local",
  ]);

  phone.setOnline(true);
  await waitUntilPushed(phone.registrations);

  expect(getValues(phone.registrations, "syncState")).toEqual([
    "synced",
    "synced",
  ]);
  expect(await readRegistrations(client)).toHaveLength(2);
});

test("pushes a save by itself while online", async () => {
  const { client, phone } = await createOneDevice();
  phone.setOnline(true);
  await phone.sync.syncNow();

  await phone.registrations.save(buildRegistration(client));
  await waitUntilPushed(phone.registrations);

  expect(await readRegistrations(client)).toHaveLength(1);
});

test("writes two documents for one save: the record and its counter", async () => {
  const { phone, id } = await createDevicesWithRegistration();
  await editRecord(phone.registrations, id, { text: "Edited" });

  const commit = await holdPush(phone);
  await commit.sendRequest();
  commit.deliverReply();

  expect(commit.writes.map((write) => write.update.name)).toEqual([
    expect.stringContaining(`/registrations/${id}`),
    expect.stringContaining("/syncCounters/registrations"),
  ]);
});

test("writes once when the app is killed before the reply", async () => {
  const { client, phone } = await createOneDevice();
  await phone.registrations.save(buildRegistration(client));
  await pushWithLostReply(phone);
  await phone.restart();
  expect(getValues(phone.registrations, "syncState")).toEqual(["local"]);

  await syncInOrder(phone);

  expect(getValues(phone.registrations, "syncState")).toEqual(["synced"]);
  expect(await readRegistrations(client)).toMatchObject([{ revision: 1 }]);
});

test("makes no conflict copy for an edit after a lost reply", async () => {
  const { client, phone, id } = await createDevicesWithRegistration();
  await editRecord(phone.registrations, id, { text: "First" });
  await pushWithLostReply(phone);
  await phone.restart();

  await editRecord(phone.registrations, id, { text: "Second" });
  await syncInOrder(phone);

  expect(await readRegistrations(client)).toMatchObject([{ text: "Second" }]);
});

test("does not undo another device's later edit after a lost reply", async () => {
  const { phone, tablet, id } = await createDevicesWithRegistration();
  await editRecord(phone.registrations, id, { text: "Phone" });
  await pushWithLostReply(phone);
  await syncInOrder(tablet);
  await editRecord(tablet.registrations, id, { text: "Tablet" });

  await syncInOrder(tablet, phone);

  expect(getValues(phone.registrations, "text")).toEqual(["Tablet"]);
});

test("ends with an edit that was saved while its push was in flight", async () => {
  const { client, phone } = await createOneDevice();
  const { id } = await phone.registrations.save(buildRegistration(client));
  const commit = await holdPush(phone);
  await commit.sendRequest();

  await editRecord(phone.registrations, id, { text: "Edited" });
  commit.deliverReply();
  await waitUntilPushed(phone.registrations);

  expect(await readRegistrations(client)).toMatchObject([{ text: "Edited" }]);
});

test("pushes again after a network error", async () => {
  const { client, phone } = await createOneDevice();
  await phone.registrations.save(buildRegistration(client));

  (await holdPush(phone)).dropConnection();
  await waitUntilPushed(phone.registrations);

  expect(await readRegistrations(client)).toHaveLength(1);
});

test("pushes again when another device takes the revision first", async () => {
  const { client, phone, tablet } = await createTwoDevices();
  const { id } = await phone.registrations.save(buildRegistration(client));
  await tablet.registrations.save(buildRegistration(client));
  const commit = await holdPush(phone);
  await syncInOrder(tablet);

  await commit.sendRequest();
  commit.deliverReply();
  await waitUntilPushed(phone.registrations);

  expect(phone.registrations.getRecord(id).revision).toBe(2);
});

test("keeps a document's last 20 saveIds", async () => {
  const { client, phone, id } = await createDevicesWithRegistration();
  const saveIds = [];

  for (let index = 0; index < 20; index += 1) {
    const record = await editRecord(phone.registrations, id, {
      text: `Edit ${index}`,
    });
    saveIds.push(record.saveId);
    await syncInOrder(phone);
  }

  expect(await readRegistrations(client)).toMatchObject([{ saveIds }]);
});
