import { useClientServices } from "#hooks/app/useClientServices";
import { restoreItem } from "#services/safetyPlan/safetyPlanWrites";

/** Returns an async function that undoes the `removal` of an item. */
export function useRestoreItem() {
  const services = useClientServices();
  return (removal) => restoreItem(services, removal);
}
