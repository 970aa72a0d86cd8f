import { useSyncExternalStore } from "react";
import { useStore } from "zustand";

/**
 * Returns a local collection's records, in no particular order. They are
 * complete only while `status` is "ready", not "loading" or "error".
 */
export function useRecords(collection) {
  const status = useStore(collection.store, (state) => state.status);
  const records = useSyncExternalStore(
    collection.subscribe,
    collection.getRecords,
  );
  return { data: records, status, retry: collection.load };
}
