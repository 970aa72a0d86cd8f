import { listClosedSessionIds } from "#domain/sessions/session";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import {
  createSessionsByIdQuery,
  createUpcomingSessionsQuery,
  MAX_SESSION_ID_COUNT,
} from "#services/sessions/sessionQueries";

/**
 * Returns those of the first MAX_SESSION_ID_COUNT `sessionIds` that are known to
 * be ended, cancelled or no longer readable.
 */
export function useClosedSessionIds(sessionIds) {
  const services = useUserServices();
  const checkedIds = sessionIds.slice(0, MAX_SESSION_ID_COUNT);
  // A client's upcoming sessions are stored, so this also works offline.
  const createQuery = () =>
    services.role === "client"
      ? createUpcomingSessionsQuery(services)
      : createSessionsByIdQuery(services, checkedIds);
  const { data: sessions, status } = useLiveQuery(
    checkedIds.length > 0 ? createQuery() : null,
  );
  return status === "ready" ? listClosedSessionIds(checkedIds, sessions) : [];
}
