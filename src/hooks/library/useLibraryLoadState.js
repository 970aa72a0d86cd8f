import { useUserServices } from "#hooks/app/useUserServices";
import { useRecords } from "#hooks/collections/useRecords";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";

/** Returns the storage and sync state of "articles" or "bookmarks". */
export function useLibraryLoadState(collectionName) {
  const { collections, sync } = useUserServices();
  const collection = collections[collectionName];
  const { status, reload } = useRecords(collection);
  return {
    ...useSyncProgress(collection),
    status,
    reload,
    syncNow: sync.syncNow,
  };
}
