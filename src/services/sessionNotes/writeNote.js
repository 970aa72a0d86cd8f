import { serverTimestamp } from "firebase/firestore/lite";

import { createId } from "#domain/common/ids";
import { hasWriteConflict } from "#domain/sessionNotes/sessionNotes";
import {
  getDocumentRef,
  runTransaction,
} from "#services/firebase/transactions";

/**
 * Writes the note of `draft`. On a write conflict, the server's text is copied
 * to a new note. Awaits `beforeCommit` before any write. Resolves with the
 * note's previous `updatedAt`, or null for a new note.
 */
export async function writeNote(services, draft, { beforeCommit, signal }) {
  const { sessionId, noteId, text } = draft;
  const getNoteRef = (id) =>
    getDocumentRef(services, `sessions/${sessionId}/notes/${id}`);
  let serverNote;

  function createNote(transaction, note) {
    transaction.set(getNoteRef(note.id), {
      ...note,
      authorId: services.userId,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    });
  }

  function updateNote(transaction, serverText) {
    if (hasWriteConflict(draft, serverText)) {
      createNote(transaction, { id: createId(), text: serverText });
    }
    transaction.update(getNoteRef(noteId), {
      text,
      updatedAt: serverTimestamp(),
    });
  }

  async function updateFunction(transaction) {
    serverNote = (await transaction.get(getNoteRef(noteId))).data();
    await beforeCommit();
    if (serverNote) {
      updateNote(transaction, serverNote.text);
    } else {
      createNote(transaction, { id: noteId, text });
    }
  }

  try {
    // The note sync schedules the next attempt, with the newest text.
    await runTransaction(services, updateFunction, { signal, maxAttempts: 1 });
  } catch (error) {
    // A denial is a success if an unacknowledged commit has already stored
    // `text`.
    if (error.code !== "permission-denied" || serverNote?.text !== text) {
      throw error;
    }
  }
  return serverNote?.updatedAt.toDate().toISOString() ?? null;
}
