import { useUserServices } from "#hooks/app/useUserServices";
import { useRecords } from "#hooks/collections/useRecords";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";

/**
 * Returns the client's own items, from the device. No items means no plan only
 * if `hasCompletedFirstPull`.
 */
export function useSafetyPlan() {
  const collection = useUserServices().collections.safetyPlanItems;
  const { records, status, reload } = useRecords(collection);
  const syncProgress = useSyncProgress(collection);
  return { items: records, status, retry: reload, ...syncProgress };
}
