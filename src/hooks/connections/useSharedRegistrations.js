import { keepPreviousData } from "@tanstack/react-query";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useIsConnectedTo } from "#hooks/connections/useConnections";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createSharedRegistrationsQuery } from "#services/connections/sharedRegistrationQueries";

const EMPTY_RESULT = { registrations: [], malformedCount: 0, hasMore: false };

/**
 * Returns a client's shared registrations to their therapist: live, parsed and
 * newest first, and none while offline or once the connection has ended.
 * `criteria` is `{ clientId, type?, startDate?, endDate?, maxCount? }`.
 *
 * While other criteria load, or while `isPaused`, `status` is "loading" and the
 * previous registrations remain. `clientId` must therefore stay the same for
 * the lifetime of the caller.
 */
export function useSharedRegistrations(criteria, { isPaused = false } = {}) {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const isReadable = useIsConnectedTo(criteria.clientId) && isOnline;
  const { data, status, isPlaceholderData, retry } = useLiveQuery(
    isReadable && !isPaused
      ? createSharedRegistrationsQuery(services, criteria)
      : null,
    { placeholderData: isReadable ? keepPreviousData : undefined },
  );

  return {
    ...(data ?? EMPTY_RESULT),
    status: isPlaceholderData ? "loading" : status,
    retry,
  };
}
