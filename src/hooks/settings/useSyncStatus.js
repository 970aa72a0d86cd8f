import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { useAppConfig } from "#hooks/app/useAppConfig";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";

function getStatusName(
  { pendingCount, hasFailed, isPulling },
  { isOnline, isUpdateRequired },
) {
  if (isUpdateRequired) {
    return "outdated";
  }
  if (!isOnline) {
    return "offline";
  }
  if (hasFailed) {
    return "failed";
  }
  return pendingCount > 0 || isPulling ? "syncing" : "synced";
}

/**
 * Returns the queues' combined `status`: "synced", "syncing", "failed",
 * "offline", or "outdated" below the minimum app version.
 */
export function useSyncStatus() {
  const { subscribe, getStatus, syncNow } = useUserServices().queues;
  const isOnline = useIsOnline();
  const { isUpdateRequired } = useAppConfig();
  const status = useSyncExternalStore(subscribe, () =>
    getStatusName(getStatus(), { isOnline, isUpdateRequired }),
  );
  const pendingCount = useSyncExternalStore(
    subscribe,
    () => getStatus().pendingCount,
  );
  const { mutate, isPending } = useMutation({ mutationFn: syncNow });

  return {
    status: isPending ? "syncing" : status,
    pendingCount,
    syncNow: () => mutate(),
  };
}
