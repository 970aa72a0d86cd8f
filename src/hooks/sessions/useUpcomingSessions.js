import { useUserServices } from "#hooks/app/useUserServices";
import { useGrowingQuery } from "#hooks/query/useGrowingQuery";
import {
  createCaseloadSessionsQuery,
  createUpcomingSessionsQuery,
} from "#services/sessions/sessionQueries";

/**
 * Returns the scheduled and live sessions, earliest first, of one connection
 * or, without `connectionId`, of all. Only a therapist's whole caseload is paged,
 * with `hasMore` and `loadMore`. A client's callers share one listener.
 */
export function useUpcomingSessions(connectionId) {
  const services = useUserServices();
  const isTherapist = services.role === "therapist";
  const isPaged = isTherapist && !connectionId;
  const { data, hasMore, ...state } = useGrowingQuery((maxCount) =>
    isPaged
      ? createCaseloadSessionsQuery(services, maxCount)
      : createUpcomingSessionsQuery(
          services,
          isTherapist ? connectionId : null,
        ),
  );
  const sessions = connectionId
    ? data.filter((session) => session.connectionId === connectionId)
    : data;
  return { data: sessions, hasMore: isPaged && hasMore, ...state };
}
