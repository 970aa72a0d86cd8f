import { signInWithEmailAndPassword, signOut } from "firebase/auth";

import { updateDocument, writeDocument } from "../../support/adminFirestore.js";
import { waitUntil } from "../../support/waitUntil.js";
import { holdPush } from "./support/commitInterceptor.js";
import {
  createDevicesWithRegistration,
  createOneDevice,
  editRecord,
  getValues,
  readRegistrations,
  syncInOrder,
  waitUntilPushed,
} from "./support/devices.js";
import {
  buildRegistration,
  buildRegistrations,
  buildTask,
} from "./support/records.js";

function setTokensValidAfter(client, tokensValidAfter) {
  return updateDocument(`users/${client.id}`, { tokensValidAfter });
}

function waitUntilDenied({ registrations }) {
  return waitUntil(() =>
    expect(registrations.syncStore.getState().syncError?.code).toBe(
      "permission-denied",
    ),
  );
}

test("syncs 99 of 100 records, and fails the one that the rules reject", async () => {
  const { client, phone } = await createOneDevice();
  const invalidRecord = buildRegistration(client, { mood: 11 });
  await phone.registrations.saveMany([
    ...buildRegistrations(client, 99),
    invalidRecord,
  ]);

  await syncInOrder(phone);

  expect(phone.registrations.getUnsyncedRecords()).toMatchObject([
    { id: invalidRecord.id, syncState: "failed" },
  ]);
  expect(phone.registrations.store.getState().failedCount).toBe(1);
  expect(await readRegistrations(client)).toHaveLength(99);
});

test("fails only the record that the SDK cannot serialise", async () => {
  const { client, phone } = await createOneDevice();
  await phone.registrations.saveMany([
    buildRegistration(client),
    buildRegistration(client, { feelings: [["nested"]] }),
  ]);

  await syncInOrder(phone);

  expect(getValues(phone.registrations, "syncState")).toEqual([
    "failed",
    "synced",
  ]);
});

test("pushes -0, which Firestore would store as a double, as the integer 0", async () => {
  const { client, phone } = await createOneDevice();
  await phone.registrations.save(
    buildRegistration(client, { utcOffsetMinutes: -0 }),
  );

  await syncInOrder(phone);

  expect(getValues(phone.registrations, "syncState")).toEqual(["synced"]);
});

test("logs no text of a rejected record", async () => {
  const { client, phone } = await createOneDevice();
  const spies = ["log", "info", "warn", "error"].map((method) =>
    jest.spyOn(console, method),
  );
  await phone.registrations.save(
    buildRegistration(client, { mood: 11, text: "Secret" }),
  );

  await syncInOrder(phone);

  expect(getValues(phone.registrations, "syncState")).toEqual(["failed"]);
  expect(spies.map((spy) => spy.mock.calls).join()).not.toContain("Secret");
});

test.each([
  ["retry", (phone) => phone.tasks.retry("series_1")],
  ["a restart", (phone) => phone.restart()],
  ["syncNow", (phone) => phone.syncOnce()],
])("pushes a failed record again after %s", async (_, retryPush) => {
  const { client, phone } = await createOneDevice(["tasks"]);
  // The rules deny the repeat of an assigned task until its first task exists.
  const firstTask = buildTask(client, { assignedBy: "therapist" });
  await phone.tasks.save({ ...firstTask, id: "series_1" });
  await syncInOrder(phone);
  expect(getValues(phone.tasks, "syncState")).toEqual(["failed"]);
  await writeDocument(`users/${client.id}/tasks/series`, firstTask);

  await retryPush(phone);
  phone.setOnline(true);

  await waitUntil(() =>
    expect(getValues(phone.tasks, "syncState")).toEqual(["synced"]),
  );
});

test("syncs three entries after Auth drops the session and the user signs in again", async () => {
  const { client, phone } = await createOneDevice();
  await phone.registrations.saveMany(buildRegistrations(client, 3));
  await signOut(phone.auth);
  expect(await phone.syncOnce()).toBe(false);
  expect(getValues(phone.registrations, "syncState")).toEqual([
    "local",
    "local",
    "local",
  ]);

  await signInWithEmailAndPassword(phone.auth, client.email, client.password);
  phone.setOnline(true);
  await waitUntilPushed(phone.registrations);

  expect(await readRegistrations(client)).toHaveLength(3);
});

test("does not fail a record when the account loses access during its push", async () => {
  const { client, phone } = await createOneDevice();
  await phone.registrations.save(buildRegistration(client));
  const commit = await holdPush(phone);
  await setTokensValidAfter(client, Number.MAX_SAFE_INTEGER);

  await commit.sendRequest();
  commit.deliverReply();
  await waitUntilDenied(phone);

  expect(getValues(phone.registrations, "syncState")).toEqual(["local"]);
});

test("listens to the counter again after a temporary denial", async () => {
  const { client, phone, tablet, id } = await createDevicesWithRegistration();
  await setTokensValidAfter(client, Number.MAX_SAFE_INTEGER);
  phone.setOnline(true);
  await waitUntilDenied(phone);
  await setTokensValidAfter(client, 0);
  await waitUntil(() =>
    expect(phone.registrations.syncStore.getState().syncError).toBeNull(),
  );

  await editRecord(tablet.registrations, id, { text: "Edited" });
  await syncInOrder(tablet);

  await waitUntil(() =>
    expect(getValues(phone.registrations, "text")).toEqual(["Edited"]),
  );
});
