import { useState } from "react";

import { createId } from "#domain/common/ids";

/**
 * Appends a blank note to `headers` after `addNote`, and for a user who has no
 * note. It is stored only once it has text. Until `isLoaded`, the user may have a
 * note that `headers` lacks, so typing would start a second one.
 */
export function useBlankNote(headers, { authorId, isLoaded }) {
  const [blankNote, setBlankNote] = useState(() => ({
    id: createId(),
    authorId,
    isRequested: false,
  }));
  const isStored = headers.some(({ id }) => id === blankNote.id);
  const hasOwnNote = headers.some((header) => header.authorId === authorId);
  const needsFirstNote = !hasOwnNote && isLoaded;
  const isShown = !isStored && (blankNote.isRequested || needsFirstNote);

  return {
    rows: isShown ? [...headers, { id: blankNote.id, authorId }] : headers,
    addedNoteId: blankNote.isRequested ? blankNote.id : null,
    addNote: () =>
      setBlankNote({ id: createId(), authorId, isRequested: true }),
  };
}
