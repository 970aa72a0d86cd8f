import { memo } from "react";

import { EndedNotes } from "#blocks/sessionNotes/EndedNotes";
import { LiveNotes } from "#blocks/sessionNotes/LiveNotes";
import { useNoteHeaders } from "#hooks/sessionNotes/useNotes";

/** Observes the notes across End, so that they stay on screen without a refetch. */
export const SessionNotes = memo(function SessionNotes({
  sessionId,
  connection,
  isLive,
}) {
  const { data: headers, ...loadState } = useNoteHeaders(sessionId);
  const notesProps = { sessionId, connection };

  return isLive ? (
    <LiveNotes headers={headers} loadState={loadState} {...notesProps} />
  ) : (
    <EndedNotes {...notesProps} />
  );
});
