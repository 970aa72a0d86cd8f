import { compact, noop, pick } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { createQueueList } from "#services/queues/createQueueList";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { createSyncedCollections } from "#services/sync/createSyncedCollections";

import { createConnectivitySwitch } from "../../../fakes/connectivitySwitch.js";
import { createCoreAdapters } from "../../../support/app/testDevice.js";
import { addTeardown } from "../../../support/common/teardowns.js";
import { waitUntil } from "../../../support/common/waitUntil.js";
import { createTestStorage } from "../../collections/testStorage.js";
import { buildRegistration } from "./records.js";

/**
 * One client's server side: `createMemoryServer` or `createFirestoreServer`.
 *
 * @typedef {object} SyncServer
 * @property {{ id: string }} client
 * @property {() => Promise<object>} signIn Resolves with a Firebase client.
 * @property {Function} createRemote Has the signature of `createRemoteCollection`.
 * @property {(name: string) => Promise<object[]>} readDocuments
 * @property {(name: string, records: object[]) => Promise<void>} writeRecords
 * @property {(names?: string[]) => Promise<Function>} createBackup Resolves with
 *   the function that restores those collections.
 * @property {() => Promise<object>} interceptNextCommit
 */

/**
 * Returns an offline device of the client of the SyncServer `server`. It has
 * each collection of `names` as a property.
 */
export async function createDevice(server, names = ["registrations"]) {
  const { auth, firestore } = await server.signIn();
  const { storage, keyValueStorage } = createTestStorage();
  const adapters = createCoreAdapters();
  const connectivity = createConnectivitySwitch();
  const { setOnline } = connectivity;
  // All tests share `config/app`, so each device has a config of its own.
  const appConfig = {
    store: createStore(() => ({ config: {} })),
    waitUntilCurrent: async () => {},
    invalidate: noop,
  };
  adapters.timeouts = { ...adapters.timeouts };
  const device = {
    ...adapters,
    server,
    auth,
    storage,
    keyValueStorage,
    setOnline,
    setEpoch: (epoch) => appConfig.store.setState({ config: { epoch } }),
    restart,
    syncOnce,
  };

  async function restart() {
    await device.sync?.stop();
    const { collections, queues, pullOnlyQueues } = createSyncedCollections({
      ...adapters,
      firestore,
      storage,
      connectivity,
      syncConnectivity: { ...connectivity, appConfig },
      userId: server.client.id,
      createRemote: server.createRemote,
      definitions: pick(COLLECTION_DEFINITIONS, names),
    });
    const sync = {
      collections,
      ...createQueueList([...queues, ...pullOnlyQueues]),
    };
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

export async function createOneDevice(createServer, names) {
  const server = await createServer();
  const phone = await createDevice(server, names);
  return { server, client: server.client, phone };
}

export async function createTwoDevices(createServer, names) {
  const { server, client, phone } = await createOneDevice(createServer, names);
  return { server, client, phone, tablet: await createDevice(server, names) };
}

/** Syncs each device once. Rejects with the errors of a sync that fails. */
export async function syncInOrder(...devices) {
  for (const device of devices) {
    if (!(await device.syncOnce())) {
      const errors = Object.values(device.sync.collections).map(
        ({ syncStore }) => syncStore.getState().syncError,
      );
      throw new Error(`syncOnce failed: ${compact(errors).join("; ")}`);
    }
  }
}

/** Returns two devices that both hold the synced registration `id`. */
export async function createDevicesWithRegistration(createServer) {
  const { server, client, phone, tablet } =
    await createTwoDevices(createServer);
  const { id } = await phone.registrations.save(buildRegistration(client));
  await syncInOrder(phone, tablet);
  return { server, client, phone, tablet, id };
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

export function readRegistrations(server) {
  return server.readDocuments("registrations");
}

export function waitUntilPushed(collection) {
  return waitUntil(() => expect(collection.getUnsyncedRecords()).toEqual([]));
}
