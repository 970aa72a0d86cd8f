import { ENDED_SESSION_PAGE_SIZE } from "#domain/sessions/session";
import { useUserServices } from "#hooks/app/useUserServices";
import { usePagedQuery } from "#hooks/query/usePagedQuery";
import {
  createEndedSessionsQuery,
  fetchOlderSessions,
} from "#services/sessions/sessionQueries";

/**
 * Returns the ended sessions of one connection or, if `connectionId` is null, of
 * all, as a result of usePagedQuery.
 */
export function useEndedSessions(connectionId) {
  const services = useUserServices();
  const pageSize = ENDED_SESSION_PAGE_SIZE;
  return usePagedQuery(
    createEndedSessionsQuery(services, { connectionId, maxCount: pageSize }),
    {
      pageSize,
      fetchOlderPage: (cursor) =>
        fetchOlderSessions(services, { connectionId, cursor }),
    },
  );
}
