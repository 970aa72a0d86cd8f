import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useIsConnectedTo } from "#hooks/connections/useConnections";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createSharedSafetyPlanQuery } from "#services/safetyPlan/sharedSafetyPlanQuery";

/**
 * Returns the items that `clientId` shares with this therapist. Offline, the
 * `status` is never "ready": the client may have stopped sharing.
 */
export function useSharedSafetyPlan(clientId) {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const isConnected = useIsConnectedTo(clientId);
  const { data, status, retry } = useLiveQuery(
    isConnected ? createSharedSafetyPlanQuery(services, clientId) : null,
  );
  return { items: data, status: isOnline ? status : "offline", retry };
}
