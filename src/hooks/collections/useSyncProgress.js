import { useStore } from "zustand";

/**
 * Returns the sync state of a synced collection.
 * `pullProgress` is `{ pulledCount, fraction }` during a pull of several pages,
 * otherwise null. `syncError` is the error of the last attempt, or null.
 */
export function useSyncProgress({ store, syncStore }) {
  const syncState = useStore(syncStore);
  const unsyncedCount = useStore(store, (state) => state.unsyncedCount);
  const failedCount = useStore(store, (state) => state.failedCount);
  return { ...syncState, unsyncedCount, failedCount };
}
