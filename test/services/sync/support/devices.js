import { pick } from "es-toolkit";

import { COLLECTION_DEFINITIONS } from "#services/sync/collectionDefinitions";
import { createSyncedCollections } from "#services/sync/createSyncedCollections";

import { createConnectivitySwitch } from "../../../fakes/connectivitySwitch.js";
import { createClient } from "../../../support/accounts.js";
import { readCollection } from "../../../support/adminFirestore.js";
import { createSignedInClient } from "../../../support/firebaseClient.js";
import { addTeardown } from "../../../support/teardowns.js";
import { waitUntil } from "../../../support/waitUntil.js";
import { createTestStorage } from "../../collections/testStorage.js";
import { buildRegistration } from "./records.js";

/**
 * Returns a device that is signed in as `client` and offline. It has each
 * collection of `names` as a property.
 */
export async function createDevice(client, names = ["registrations"]) {
  const { auth, firestore } = await createSignedInClient(client);
  const { storage, keyValueStorage } = createTestStorage();
  const connectivity = createConnectivitySwitch();
  const { setOnline } = connectivity;
  const device = {
    auth,
    storage,
    keyValueStorage,
    setOnline,
    restart,
    syncOnce,
  };

  async function restart() {
    await device.sync?.stop();
    const sync = createSyncedCollections({
      firestore,
      storage,
      connectivity,
      userId: client.id,
      definitions: pick(COLLECTION_DEFINITIONS, names),
    });
    Object.assign(device, { sync }, sync.collections);
    sync.start();
    await Promise.all(
      Object.values(sync.collections).map(({ load }) => load()),
    );
  }

  /** Goes online, syncs and goes offline. Resolves with whether it succeeded. */
  async function syncOnce() {
    setOnline(true);
    const hasSucceeded = await device.sync.syncNow();
    setOnline(false);
    return hasSucceeded;
  }

  addTeardown(() => device.sync.stop());
  setOnline(false);
  await restart();
  return device;
}

export async function createOneDevice(names) {
  const client = await createClient();
  return { client, phone: await createDevice(client, names) };
}

export async function createTwoDevices(names) {
  const client = await createClient();
  const [phone, tablet] = await Promise.all([
    createDevice(client, names),
    createDevice(client, names),
  ]);
  return { client, phone, tablet };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    expect(await device.syncOnce()).toBe(true);
  }
}

/** Returns two devices that both hold the synced registration `id`. */
export async function createDevicesWithRegistration(overrides) {
  const { client, phone, tablet } = await createTwoDevices();
  const { id } = await phone.registrations.save(
    buildRegistration(client, overrides),
  );
  await syncInOrder(phone, tablet);
  return { client, phone, tablet, id };
}

export function editRecord(collection, id, changes) {
  return collection.save({ ...collection.getRecord(id), ...changes });
}

/** Returns the sorted values that `field` has in the collection's records. */
export function getValues(collection, field) {
  return collection
    .getRecords()
    .map((record) => record[field])
    .sort();
}

export function readRegistrations(client) {
  return readCollection(`users/${client.id}/registrations`);
}

export function waitUntilPushed(collection) {
  return waitUntil(() => expect(collection.getUnsyncedRecords()).toEqual([]));
}
