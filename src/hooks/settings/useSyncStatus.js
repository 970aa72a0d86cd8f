import { useMutation } from "@tanstack/react-query";
import { sumBy } from "es-toolkit";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";

function getStatus(states, isOnline) {
  if (!isOnline) {
    return "offline";
  }
  if (states.some((state) => state.syncError || state.failedCount > 0)) {
    return "failed";
  }
  const isSyncing = states.some(
    (state) =>
      state.unsyncedCount > 0 ||
      state.pullProgress ||
      !state.hasCompletedFirstPull,
  );
  return isSyncing ? "syncing" : "synced";
}

/** Sums up a client's own collections: "synced", "syncing", "failed" or "offline". */
export function useSyncStatus() {
  const { collections, sync } = useUserServices();
  const states = [
    useSyncProgress(collections.registrations),
    useSyncProgress(collections.tasks),
    useSyncProgress(collections.bookmarks),
    useSyncProgress(collections.safetyPlanItems),
  ];
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({ mutationFn: sync.syncNow });

  return {
    status: isPending ? "syncing" : getStatus(states, isOnline),
    unsyncedCount: sumBy(states, (state) => state.unsyncedCount),
    syncNow: () => mutate(),
  };
}
