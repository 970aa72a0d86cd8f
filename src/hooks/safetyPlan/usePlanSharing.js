import { useMutation } from "@tanstack/react-query";

import { getSharingState } from "#domain/safetyPlan/safetyPlan";
import { useCanSync } from "#hooks/app/useAppConfig";
import { useClientServices } from "#hooks/app/useClientServices";
import { usePendingUnshareCount } from "#hooks/consent/usePendingUnshares";
import { useSafetyPlan } from "#hooks/safetyPlan/useSafetyPlan";
import { setPlanTherapist } from "#services/safetyPlan/safetyPlanWrites";

/** Returns what `therapistId` can read, and a mutation of `isShared`. */
export function usePlanSharing(therapistId) {
  const services = useClientServices();
  const canSync = useCanSync();
  const {
    data: items,
    unsyncedCount,
    failedCount,
    syncError,
  } = useSafetyPlan();
  const isUnsharePending = usePendingUnshareCount("safetyPlanItems") > 0;
  const mutation = useMutation({
    mutationFn: (isShared) =>
      setPlanTherapist(services, isShared ? therapistId : null),
  });
  const isSyncBlocked = !canSync || syncError !== null || failedCount > 0;

  return {
    ...getSharingState(items, therapistId),
    isEmpty: items.length === 0,
    isUnsharePending,
    hasDelayedChanges: unsyncedCount > 0 && isSyncBlocked,
    mutation,
  };
}
