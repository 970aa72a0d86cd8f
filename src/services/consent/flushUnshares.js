import { AppError } from "#domain/common/errors";

/**
 * Resolves once the server has every unshare and every deletion of a shared
 * record. Rejects with reason "unshare-pending" if one cannot be pushed.
 */
export async function flushUnshares({ collections, sync }) {
  const sharedCollections = Object.values(collections).filter(
    ({ definition }) => definition.isShared,
  );
  const hasPendingUnshares = () =>
    sharedCollections.some(
      (collection) => collection.getPendingUnshares().length > 0,
    );

  for (const collection of sharedCollections) {
    await collection.load();
    // An unreadable shard may hold an unshare.
    collection.assertLoaded();
  }
  // Only a sync reveals the unshares that a restored server has lost.
  if (!(await sync.syncNow()) || hasPendingUnshares()) {
    throw new AppError("unshare-pending");
  }
}
