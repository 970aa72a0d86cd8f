import { useState } from "react";

import { canReadContent } from "#domain/connection";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnection } from "#hooks/connections/useConnections";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { useUpcomingSessions } from "#hooks/sessions/useUpcomingSessions";
import { createSessionQuery } from "#services/sessions/sessionQueries";

function useSessionDocument(sessionId) {
  const isOnline = useIsOnline();
  const upcoming = useUpcomingSessions();
  const upcomingSession = upcoming.sessions.find(({ id }) => id === sessionId);
  const [wasClosedAtMount] = useState(
    upcoming.status === "ready" && !upcomingSession,
  );
  const { data, status, errorCode, retry } = useLiveQuery(
    createSessionQuery(useUserServices(), sessionId),
  );

  if (upcomingSession) {
    return { session: upcomingSession, status: "ready", retry };
  }
  if (errorCode === "permission-denied") {
    return { session: null, status: "ready", retry };
  }
  // The device stored this version before the session closed.
  if (wasClosedAtMount && data && data.status !== "ended") {
    return { session: null, status: isOnline ? "loading" : "offline", retry };
  }
  return { session: data ?? null, status, retry };
}

/**
 * Returns a session and its connection. With `status` "ready", both are null if
 * the session was deleted or the user may no longer read it.
 */
export function useSession(sessionId) {
  const { userId } = useUserServices();
  const { session, ...sessionState } = useSessionDocument(sessionId);
  const { connection, ...connectionState } = useConnection(
    session?.connectionId,
  );
  const loadState = combineLoadStates([sessionState, connectionState]);

  return canReadContent(connection, userId)
    ? { session, connection, ...loadState }
    : { session: null, connection: null, ...loadState };
}
