import { useStore } from "zustand";

import { useAppConfig } from "#hooks/app/useAppConfig";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useRecords } from "#hooks/collections/useRecords";
import { useSyncServices } from "#hooks/collections/useSyncServices";

function getFirstPullStatus(syncState, { isOnline, isUpdateRequired }) {
  if (syncState.hasCompletedFirstPull) {
    return "ready";
  }
  if (isUpdateRequired) {
    return "outdated";
  }
  if (!isOnline) {
    return "offline";
  }
  // `syncError` stays set while a retry is pulling pages.
  return syncState.syncError && !syncState.pullProgress ? "error" : "loading";
}

/**
 * Returns the records of a synced collection, unsorted. `status` and
 * `retry` cover the read from storage, which needs no network. `firstPull` is
 * the `{ status, retry }` of this device's first pull. Records can be missing
 * from `data` until both are "ready", which sets `isComplete`.
 */
export function useCollection(collectionName) {
  const { collections, sync } = useSyncServices();
  const collection = collections[collectionName];
  const { data, status, retry } = useRecords(collection);
  const isOnline = useIsOnline();
  const { isUpdateRequired } = useAppConfig();
  const firstPullStatus = useStore(collection.syncStore, (syncState) =>
    getFirstPullStatus(syncState, { isOnline, isUpdateRequired }),
  );

  return {
    data,
    status,
    retry,
    firstPull: { status: firstPullStatus, retry: sync.syncNow },
    isComplete: status === "ready" && firstPullStatus === "ready",
  };
}
