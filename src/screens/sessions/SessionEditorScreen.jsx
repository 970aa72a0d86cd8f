import { SessionEditor } from "#blocks/sessions/SessionEditor";
import { UnavailableSession } from "#blocks/sessions/UnavailableSession";
import { useSession } from "#hooks/sessions/useSession";

function ExistingSessionEditor({ sessionId }) {
  const { session, status, retry } = useSession(sessionId);

  if (!session) {
    return (
      <UnavailableSession sessionId={sessionId} status={status} retry={retry} />
    );
  }
  return <SessionEditor session={session} />;
}

export function SessionEditorScreen({ route }) {
  const { sessionId, connectionId } = route.params ?? {};

  return sessionId ? (
    <ExistingSessionEditor sessionId={sessionId} />
  ) : (
    <SessionEditor connectionId={connectionId} />
  );
}
