import { once, pick } from "es-toolkit";

import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { createQueueList } from "#services/queues/createQueueList";
import { createSyncedCollections } from "#services/sync/createSyncedCollections";

/** Articles and questionnaires sync from their first use, so a launch reads neither. */
function createLibraryFeature(dependencies) {
  const { collections, queues, pullOnlyQueues } = createSyncedCollections({
    ...dependencies,
    definitions: pick(COLLECTION_DEFINITIONS, [
      "articles",
      "bookmarks",
      "questionnaires",
    ]),
  });
  const { syncNow } = createQueueList([...queues, ...pullOnlyQueues]);
  const { start, stop } = createQueueList(pullOnlyQueues);
  const sync = { syncNow, startDeferredQueues: once(start) };
  return { services: { collections, sync }, queues, stop };
}

/** The Feature factories of a therapist. */
export const THERAPIST_FEATURES = [createLibraryFeature];
