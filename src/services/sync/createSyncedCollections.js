import { mapValues, partition } from "es-toolkit";

import { createLocalCollection } from "#services/collections/createLocalCollection";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { createCollectionSync } from "#services/sync/createCollectionSync";
import { createDeviceIdStore } from "#services/sync/createDeviceIdStore";
import { createRemoteCollection } from "#services/sync/createRemoteCollection";

/**
 * Creates a client's local collections, and the queues that sync them. The
 * collections of `pullOnlyQueues` hold nothing that the user wrote.
 */
export function createSyncedCollections({
  definitions = COLLECTION_DEFINITIONS,
  createRemote = createRemoteCollection,
  ...dependencies
}) {
  const { storage, userId } = dependencies;
  const { getDeviceId, removeDeviceId } = createDeviceIdStore(storage);
  const syncsByName = mapValues(definitions, (definition, name) => {
    const parentPath = definition.isTopLevel ? "" : `users/${userId}`;
    return createCollectionSync({
      ...dependencies,
      collection: createLocalCollection({ ...dependencies, name, definition }),
      remote: createRemote({
        ...dependencies,
        parentPath,
        name,
        definition,
      }),
      getDeviceId,
      removeDeviceId,
    });
  });
  const [pullOnlyNames, ownNames] = partition(
    Object.keys(definitions),
    (name) => definitions[name].isTopLevel,
  );
  const getQueue = (name) => syncsByName[name].queue;

  return {
    collections: mapValues(syncsByName, (sync) => sync.collection),
    queues: ownNames.map(getQueue),
    pullOnlyQueues: pullOnlyNames.map(getQueue),
  };
}
