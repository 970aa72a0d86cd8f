import { useSyncExternalStore } from "react";
import { useStore } from "zustand";

/**
 * Returns one record of a local collection. `data` is null without an `id`,
 * and for a record that is absent, deleted or not loaded yet.
 */
export function useRecord(collection, id) {
  const status = useStore(collection.store, (state) => state.status);
  const record = useSyncExternalStore(collection.subscribe, () =>
    id ? collection.getRecord(id) : null,
  );
  return { data: record, status, retry: collection.load };
}
