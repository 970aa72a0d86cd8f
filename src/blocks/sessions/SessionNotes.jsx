import { memo } from "react";

import { EndedNotes } from "#blocks/sessions/EndedNotes";
import { LiveNotes } from "#blocks/sessions/LiveNotes";
import { useNoteHeaders } from "#hooks/sessions/useNotes";

/** Observes the notes across End, so that they stay on screen without a reload. */
export const SessionNotes = memo(function SessionNotes({
  sessionId,
  connection,
  isLive,
}) {
  const { headers, ...loadState } = useNoteHeaders(sessionId);
  const notesProps = { sessionId, connection, loadState };

  return isLive ? (
    <LiveNotes headers={headers} {...notesProps} />
  ) : (
    <EndedNotes {...notesProps} />
  );
});
