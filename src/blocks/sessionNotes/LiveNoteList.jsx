import { isEqual } from "es-toolkit";
import { memo } from "react";

import { NoteCard, ReadOnlyNote } from "#blocks/sessionNotes/NoteCard";
import { NoteInput } from "#blocks/sessionNotes/NoteInput";
import { hasText } from "#domain/sessionNotes/sessionNotes";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useNote } from "#hooks/sessionNotes/useNotes";

function OtherMemberNote({ sessionId, noteId, connection }) {
  const note = useNote({ sessionId, noteId });
  return (
    note &&
    hasText(note) && <ReadOnlyNote connection={connection} note={note} />
  );
}

/**
 * Each of `rows` is `{ id, authorId }`, and observes its own text. Props are
 * compared by value, because a note's first keystroke gives an equal `rows`.
 */
export const LiveNoteList = memo(function LiveNoteList({
  sessionId,
  connection,
  rows,
  addedNoteId,
}) {
  const { userId } = useCurrentUser();
  const ownRows = rows.filter(({ authorId }) => authorId === userId);

  function renderRow(row) {
    const noteProps = { sessionId, noteId: row.id };
    if (row.authorId !== userId) {
      return (
        <OtherMemberNote key={row.id} connection={connection} {...noteProps} />
      );
    }
    return (
      <NoteCard key={row.id} connection={connection} authorId={userId}>
        <NoteInput
          number={ownRows.indexOf(row) + 1}
          autoFocus={row.id === addedNoteId}
          {...noteProps}
        />
      </NoteCard>
    );
  }

  return rows.map(renderRow);
}, isEqual);
