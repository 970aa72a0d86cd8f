import { useClientServices } from "#hooks/app/useClientServices";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";

/** Returns the sync progress of the client's registrations, and `syncNow`. */
export function useJournalSync() {
  const { collections, sync } = useClientServices();
  return {
    ...useSyncProgress(collections.registrations),
    syncNow: sync.syncNow,
  };
}
