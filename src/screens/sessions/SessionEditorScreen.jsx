import { SessionEditor } from "#blocks/sessions/SessionEditor";
import { UnavailableSession } from "#blocks/sessions/UnavailableSession";
import { useConnection } from "#hooks/connections/useConnections";
import { useSession } from "#hooks/sessions/useSession";

function ExistingSessionEditor({ sessionId }) {
  const { session, connection, ...loadState } = useSession(sessionId);

  if (!session) {
    return <UnavailableSession sessionId={sessionId} {...loadState} />;
  }
  return <SessionEditor session={session} connection={connection} />;
}

function ConnectionSessionEditor({ connectionId }) {
  const { connection, ...loadState } = useConnection(connectionId);

  if (connection?.status !== "active") {
    return <UnavailableSession {...loadState} />;
  }
  return <SessionEditor connection={connection} />;
}

export function SessionEditorScreen({ route }) {
  const { sessionId, connectionId } = route.params ?? {};

  if (sessionId) {
    return <ExistingSessionEditor sessionId={sessionId} />;
  }
  if (connectionId) {
    return <ConnectionSessionEditor connectionId={connectionId} />;
  }
  return <SessionEditor />;
}
