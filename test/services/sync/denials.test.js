import { signInWithEmailAndPassword, signOut } from "firebase/auth";

import { allowErrors } from "../../support/app/reportedErrors.js";
import { updateDocument } from "../../support/firebase/adminFirestore.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { waitForIdleChannels } from "../../support/firebase/channelRequests.js";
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
import { createFirestoreServer } from "./support/firestoreServer.js";
import { createMemoryServer } from "./support/memoryServer.js";
import { buildRegistration, buildRegistrations } from "./support/records.js";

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

/** Waits until `assert` passes, and fires the retry timers of a device meanwhile. */
function waitWithoutBackoff({ clock, timeouts }, assert) {
  return waitUntil(() => {
    clock.advance(timeouts.maxRetryDelayMs);
    assert();
  });
}

// The emulator's denial names each earlier write of the batch, and becomes status
// 500 above 8 kB, at about 84 writes. pushQueue.test.js has the large batches.
test("fails only the record of a batch that the rules reject", async () => {
  const { server, client, phone } = await createOneDevice(
    createFirestoreServer,
  );
  const invalidRecord = buildRegistration(client, { mood: 11 });
  await phone.registrations.saveMany([
    ...buildRegistrations(client, 2),
    invalidRecord,
  ]);

  await syncInOrder(phone);

  expect(phone.registrations.getUnsyncedRecords()).toMatchObject([
    { id: invalidRecord.id, syncState: "failed" },
  ]);
  expect(phone.registrations.store.getState().failedCount).toBe(1);
  expect(await readRegistrations(server)).toHaveLength(2);
});

test("fails only the record that the SDK cannot serialise", async () => {
  const { client, phone } = await createOneDevice(createFirestoreServer);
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
  const { client, phone } = await createOneDevice(createFirestoreServer);
  await phone.registrations.save(
    buildRegistration(client, { utcOffsetMinutes: -0 }),
  );

  await syncInOrder(phone);

  expect(getValues(phone.registrations, "syncState")).toEqual(["synced"]);
});

test("logs no text of a rejected record", async () => {
  const { client, phone } = await createOneDevice(createFirestoreServer);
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
  ["retry", (phone, id) => phone.registrations.retry(id)],
  ["a restart", (phone) => phone.restart()],
  ["syncNow", (phone) => phone.syncOnce()],
])("pushes a failed record again after %s", async (_, retryPush) => {
  const { server, client, phone } = await createOneDevice(createMemoryServer);
  const { id } = await phone.registrations.save(buildRegistration(client));
  server.isAllowed = () => false;
  await syncInOrder(phone);
  expect(getValues(phone.registrations, "syncState")).toEqual(["failed"]);
  server.isAllowed = () => true;

  await retryPush(phone, id);
  phone.setOnline(true);

  await waitUntil(() =>
    expect(getValues(phone.registrations, "syncState")).toEqual(["synced"]),
  );
});

test("syncs three entries after Auth drops the session and the user signs in again", async () => {
  allowErrors("sync.registrations");
  const { server, client, phone } = await createOneDevice(
    createFirestoreServer,
  );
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

  expect(await readRegistrations(server)).toHaveLength(3);
});

test("does not fail a record when the account loses access during its push", async () => {
  allowErrors("sync.registrations");
  const { client, phone } = await createOneDevice(createFirestoreServer);
  await phone.registrations.save(buildRegistration(client));
  const commit = await holdPush(phone);
  await setTokensValidAfter(client, Number.MAX_SAFE_INTEGER);

  await commit.sendRequest();
  commit.deliverReply();
  await waitUntilDenied(phone);

  expect(getValues(phone.registrations, "syncState")).toEqual(["local"]);
});

test("listens to the counter again after a temporary denial", async () => {
  allowErrors("sync.registrations");
  const { client, phone, tablet, id } = await createDevicesWithRegistration(
    createFirestoreServer,
  );
  await setTokensValidAfter(client, Number.MAX_SAFE_INTEGER);
  phone.setOnline(true);
  await waitUntilDenied(phone);
  await setTokensValidAfter(client, 0);
  await waitWithoutBackoff(phone, () =>
    expect(phone.registrations.syncStore.getState().syncError).toBeNull(),
  );
  await waitForIdleChannels();

  await editRecord(tablet.registrations, id, { text: "Edited" });
  await syncInOrder(tablet);

  await waitWithoutBackoff(phone, () =>
    expect(getValues(phone.registrations, "text")).toEqual(["Edited"]),
  );
});
