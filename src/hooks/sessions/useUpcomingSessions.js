import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createUpcomingSessionsQuery } from "#services/sessions/sessionQueries";

/**
 * Returns the scheduled and live sessions, earliest first, of one connection
 * or, without `connectionId`, of all. Every caller shares one listener.
 */
export function useUpcomingSessions(connectionId) {
  const {
    data = [],
    status,
    retry,
  } = useLiveQuery(createUpcomingSessionsQuery(useUserServices()));
  const sessions = connectionId
    ? data.filter((session) => session.connectionId === connectionId)
    : data;
  return { sessions, status, retry };
}
