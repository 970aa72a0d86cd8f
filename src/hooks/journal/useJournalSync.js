import { useUserServices } from "#hooks/app/useUserServices";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";

/** Returns the sync progress of the client's registrations, and `syncNow`. */
export function useJournalSync() {
  const { collections, sync } = useUserServices();
  return {
    ...useSyncProgress(collections.registrations),
    syncNow: sync.syncNow,
  };
}
