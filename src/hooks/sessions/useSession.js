import { useState } from "react";

import { canReadContent } from "#domain/connections/connection";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnection } from "#hooks/connections/useConnections";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createNextSessionsQuery } from "#services/sessions/nextSessionsQuery";
import { createSessionQuery } from "#services/sessions/sessionQueries";

function useSessionDocument(sessionId) {
  const isOnline = useIsOnline();
  const services = useUserServices();
  const upcoming = useLiveQuery(createNextSessionsQuery(services));
  const upcomingSession = upcoming.data?.find(({ id }) => id === sessionId);
  // Only a client's list is complete, and only their device stores sessions.
  const [wasClosedAtMount] = useState(
    services.role === "client" &&
      upcoming.status === "ready" &&
      !upcomingSession,
  );
  const { data, status, errorCode, retry } = useLiveQuery(
    createSessionQuery(services, sessionId),
  );

  if (upcomingSession) {
    return { data: upcomingSession, status: "ready", retry };
  }
  if (errorCode === "permission-denied") {
    return { data: null, status: "ready", retry };
  }
  // The device stored this version before the session closed.
  if (wasClosedAtMount && data && data.status !== "ended") {
    return { data: null, status: isOnline ? "loading" : "offline", retry };
  }
  return { data: data ?? null, status, retry };
}

/**
 * Returns a session and its `connection`. With `status` "ready", both are null if
 * the session was deleted or the user may no longer read it.
 */
export function useSession(sessionId) {
  const { userId } = useCurrentUser();
  const { data: session, ...sessionState } = useSessionDocument(sessionId);
  const { data: connection, ...connectionState } = useConnection(
    session?.connectionId,
  );
  const loadState = combineLoadStates([sessionState, connectionState]);

  return canReadContent(connection, userId)
    ? { data: session, connection, ...loadState }
    : { data: null, connection: null, ...loadState };
}
