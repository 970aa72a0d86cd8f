import { mapValues, sumBy } from "es-toolkit";

import { createLocalCollection } from "#services/collections/createLocalCollection";
import { COLLECTION_DEFINITIONS } from "#services/sync/collectionDefinitions";
import { createCollectionSync } from "#services/sync/createCollectionSync";
import { createDeviceIdStore } from "#services/sync/createDeviceIdStore";
import { createRemoteCollection } from "#services/sync/createRemoteCollection";

/** Creates a client's local collections, and their sync with Firestore. */
export function createSyncedCollections({
  firestore,
  storage,
  connectivity,
  userId,
  definitions = COLLECTION_DEFINITIONS,
}) {
  const { getDeviceId, removeDeviceId } = createDeviceIdStore(storage);
  const syncsByName = mapValues(definitions, (definition, name) => {
    const { resolveConflict, isTopLevel, ...localOptions } = definition;
    const parentPath = isTopLevel ? "" : `users/${userId}`;
    return createCollectionSync({
      collection: createLocalCollection({ storage, name, ...localOptions }),
      remote: createRemoteCollection({ firestore, parentPath, name }),
      resolveConflict,
      storage,
      connectivity,
      getDeviceId,
    });
  });
  const syncs = Object.values(syncsByName);

  /** Loads the collections, and syncs them whenever the device is online. */
  function start() {
    syncs.forEach((sync) => sync.start());
  }

  /** Waits for storage writes in progress, but never for the network. */
  async function stop() {
    await Promise.all(syncs.map((sync) => sync.stop()));
  }

  /**
   * Pushes, failed records too, and pulls. Resolves with false if the device is
   * offline or a request failed.
   */
  async function syncNow() {
    const results = await Promise.all(syncs.map((sync) => sync.syncNow()));
    return results.every(Boolean);
  }

  async function countUnsyncedRecords() {
    await Promise.all(syncs.map((sync) => sync.collection.load()));
    return sumBy(
      syncs,
      (sync) => sync.collection.store.getState().unsyncedCount,
    );
  }

  /**
   * Stops sync, and removes all of its data but the unsynced records and the
   * unreadable shards. Resolves with the storage keys that hold those.
   */
  async function removeSyncedData() {
    await stop();
    // Without its records, the device no longer knows what it wrote.
    await removeDeviceId();
    const keys = await Promise.all(
      syncs.map((sync) => sync.removeSyncedData()),
    );
    return keys.flat();
  }

  return {
    collections: mapValues(syncsByName, (sync) => sync.collection),
    start,
    stop,
    syncNow,
    countUnsyncedRecords,
    removeSyncedData,
  };
}
