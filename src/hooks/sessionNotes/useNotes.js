import { pick, uniq } from "es-toolkit";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { selectOwnNoteText } from "#domain/sessionNotes/sessionNotes";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useDraft } from "#hooks/drafts/useDraft";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import {
  getNoteDraftKey,
  selectNoteDrafts,
} from "#services/sessions/sessionDrafts";
import { createNotesQuery } from "#services/sessions/sessionQueries";

/** Renders again only when the result of `selectValue(notes)` changes. */
function useSelectedNotes(sessionId, selectValue) {
  return useLiveQuery(createNotesQuery(useUserServices(), sessionId), {
    select: ({ value, errorCode }) => ({
      value: value && selectValue(value),
      errorCode,
    }),
  });
}

/** Returns the notes on the server, oldest first. */
export function useNotes(sessionId) {
  const {
    data = [],
    status,
    retry,
  } = useLiveQuery(createNotesQuery(useUserServices(), sessionId));
  return { data, status, retry };
}

/** Returns one note as the server has it, or null. */
export function useNote({ sessionId, noteId }) {
  const { data } = useSelectedNotes(sessionId, (notes) =>
    notes.find(({ id }) => id === noteId),
  );
  return data ?? null;
}

/** Returns the ids of this device's notes that are not among `serverNoteIds`. */
function useLocalNoteIds(sessionId, serverNoteIds) {
  const { drafts, noteSync } = useUserServices();
  // A commit is recorded before its draft changes, so one subscription suffices.
  const selectNoteIds = (draftsByKey) =>
    uniq(
      [
        ...Object.values(noteSync.store.getState().lastCommitsByNoteId),
        ...selectNoteDrafts(draftsByKey),
      ]
        .filter((edit) => edit.sessionId === sessionId)
        .map(({ noteId }) => noteId)
        .filter((noteId) => !serverNoteIds.includes(noteId)),
    );
  return useStore(drafts.store, useShallow(selectNoteIds));
}

/**
 * Returns the `{ id, authorId }` of each note, ending with those that the server
 * lacks. It leaves out the text, so that typing does not render the caller.
 */
export function useNoteHeaders(sessionId) {
  const { userId } = useCurrentUser();
  const {
    data = [],
    status,
    retry,
  } = useSelectedNotes(sessionId, (notes) =>
    notes.map((note) => pick(note, ["id", "authorId"])),
  );
  const serverNoteIds = data.map(({ id }) => id);
  const localHeaders = useLocalNoteIds(sessionId, serverNoteIds).map((id) => ({
    id,
    authorId: userId,
  }));
  return { data: [...data, ...localHeaders], status, retry };
}

/** Returns whether typed notes can reach the server. */
export function useCanSendNotes() {
  const { connectivity, noteSync } = useUserServices();
  const isOnline = useSyncExternalStore(
    connectivity.subscribe,
    connectivity.isOnline,
  );
  const hasError = useStore(noteSync.store, (state) => state.hasError);
  return isOnline && !hasError;
}

/** Returns the editable `text` of one of the user's notes, which need not exist yet. */
export function useOwnNote({ sessionId, noteId }) {
  const { noteSync } = useUserServices();
  const serverNote = useNote({ sessionId, noteId });
  const draft = useDraft(getNoteDraftKey(noteId));
  const lastCommit = useStore(
    noteSync.store,
    (state) => state.lastCommitsByNoteId[noteId],
  );
  const text = selectOwnNoteText({ draft, lastCommit, serverNote });

  return {
    text,
    isSent: !draft,
    setText: (nextText) =>
      noteSync.editNote({
        sessionId,
        noteId,
        text: nextText,
        previousText: text,
      }),
  };
}
