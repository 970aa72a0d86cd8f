import { keyBy, uniqBy } from "es-toolkit";

import { canReadContent } from "#domain/connection";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useEndedSessions } from "#hooks/sessions/useEndedSessions";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";

const SECTION_STATUSES = ["live", "scheduled", "ended"];

/**
 * Returns the sessions of one connection or, if `connectionId` is null, of all.
 * A section's `key` is a status, and its `data` are `{ session, connection }`.
 */
export function useSessionSections(connectionId) {
  const { userId } = useUserServices();
  const upcoming = useUpcomingSessions(connectionId);
  const ended = useEndedSessions(connectionId);
  const { connections, ...connectionsState } = useConnections();
  const connectionsById = keyBy(connections, ({ id }) => id);

  // A session that has just ended can be in both queries for a moment.
  const rows = uniqBy([...ended.sessions, ...upcoming.sessions], ({ id }) => id)
    .map((session) => ({
      session,
      connection: connectionsById[session.connectionId],
    }))
    .filter(({ connection }) => canReadContent(connection, userId));
  const sections = SECTION_STATUSES.map((status) => ({
    key: status,
    data: rows.filter(({ session }) => session.status === status),
  })).filter(({ data }) => data.length > 0);

  return {
    sections,
    olderPages: ended.olderPages,
    ...combineLoadStates([upcoming, ended, connectionsState]),
  };
}
