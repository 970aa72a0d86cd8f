import { SessionEditor } from "#blocks/sessions/SessionEditor";
import { UnavailableSession } from "#blocks/sessionRoom/UnavailableSession";
import { useConnection } from "#hooks/connections/useConnections";
import { useSession } from "#hooks/sessions/useSession";

function ExistingSessionEditor({ sessionId }) {
  const { data: session, connection, ...loadState } = useSession(sessionId);

  if (!session || session.cancelledAt) {
    return <UnavailableSession sessionId={sessionId} {...loadState} />;
  }
  return <SessionEditor session={session} connection={connection} />;
}

function ConnectionSessionEditor({ connectionId, previousSession }) {
  const { data: connection, ...loadState } = useConnection(connectionId);

  if (connection?.status !== "active") {
    return <UnavailableSession {...loadState} />;
  }
  return (
    <SessionEditor connection={connection} previousSession={previousSession} />
  );
}

export function SessionEditorScreen({ route }) {
  const { sessionId, connectionId, previousSession } = route.params ?? {};

  if (sessionId) {
    return <ExistingSessionEditor sessionId={sessionId} />;
  }
  if (connectionId) {
    return (
      <ConnectionSessionEditor
        connectionId={connectionId}
        previousSession={previousSession}
      />
    );
  }
  return <SessionEditor />;
}
