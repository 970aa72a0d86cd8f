import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { getSharingState } from "#domain/safetyPlan";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSafetyPlan } from "#hooks/safetyPlan/useSafetyPlan";
import {
  hasPendingUnshares,
  setPlanTherapist,
} from "#services/safetyPlan/safetyPlanWrites";

/** Returns what `therapistId` can read, and a mutation of `isShared`. */
export function usePlanSharing(therapistId) {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const { items, unsyncedCount, failedCount, syncError } = useSafetyPlan();
  const isUnsharePending = useSyncExternalStore(
    services.collections.safetyPlanItems.subscribe,
    () => hasPendingUnshares(services),
  );
  const mutation = useMutation({
    mutationFn: (isShared) =>
      setPlanTherapist(services, isShared ? therapistId : null),
  });
  const isSyncBlocked = !isOnline || syncError !== null || failedCount > 0;

  return {
    ...getSharingState(items, therapistId),
    isEmpty: items.length === 0,
    isUnsharePending,
    hasDelayedChanges: unsyncedCount > 0 && isSyncBlocked,
    mutation,
  };
}
