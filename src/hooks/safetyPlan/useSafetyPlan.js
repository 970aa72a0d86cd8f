import { useClientServices } from "#hooks/app/useClientServices";
import { useCollection } from "#hooks/collections/useCollection";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";

/**
 * Returns the client's own items, from the device, with their sync progress. An
 * empty array means no plan only if `isComplete`.
 */
export function useSafetyPlan() {
  const { collections } = useClientServices();
  return {
    ...useSyncProgress(collections.safetyPlanItems),
    ...useCollection("safetyPlanItems"),
  };
}
