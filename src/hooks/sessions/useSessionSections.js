import { keyBy, uniqBy } from "es-toolkit";

import { canReadContent } from "#domain/connections/connection";
import { groupSessions } from "#domain/sessions/session";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useGrowingQuery } from "#hooks/query/useGrowingQuery";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { useEndedSessions } from "#hooks/sessions/useEndedSessions";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";
import {
  CANCELLED_SESSION_PAGE_SIZE,
  createCancelledSessionsQuery,
  createLiveSessionsQuery,
} from "#services/sessions/sessionQueries";

/**
 * Returns the sessions of one connection or, if `connectionId` is null, of all.
 * A section's `key` is that of groupSessions, and its `data` are
 * `{ session, connection }`. `loadLaterPage` is null once all upcoming ones show.
 */
export function useSessionSections(connectionId) {
  const { userId } = useCurrentUser();
  const services = useUserServices();
  const upcoming = useUpcomingSessions(connectionId);
  const live = useLiveQuery(
    upcoming.hasMore ? createLiveSessionsQuery(services) : null,
  );
  const ended = useEndedSessions(connectionId);
  const cancelled = useGrowingQuery(
    (maxCount) =>
      createCancelledSessionsQuery(services, connectionId, maxCount),
    CANCELLED_SESSION_PAGE_SIZE,
  );
  const now = useCurrentMinute();
  const { data: connections, ...connectionsState } = useConnections();
  const connectionsById = keyBy(connections, ({ id }) => id);

  // A session that has just closed can be in two queries for a moment.
  const readableSessions = uniqBy(
    [...ended.data, ...cancelled.data, ...upcoming.data, ...(live.data ?? [])],
    ({ id }) => id,
  ).filter((session) =>
    canReadContent(connectionsById[session.connectionId], userId),
  );
  const sections = groupSessions(readableSessions, now).map(
    ({ key, sessions }) => ({
      key,
      data: sessions.map((session) => ({
        session,
        connection: connectionsById[session.connectionId],
      })),
    }),
  );

  function loadOlderSessions() {
    ended.olderPages.loadMore();
    if (cancelled.hasMore) {
      cancelled.loadMore();
    }
  }

  return {
    data: sections,
    loadLaterPage: upcoming.hasMore ? upcoming.loadMore : null,
    olderPages: {
      ...ended.olderPages,
      hasMore: ended.olderPages.hasMore || cancelled.hasMore,
      loadMore: loadOlderSessions,
    },
    ...combineLoadStates([
      upcoming,
      ended,
      connectionsState,
      // Cancelled sessions are stored only once this list has been opened.
      ...(cancelled.status === "offline" ? [] : [cancelled]),
    ]),
  };
}
