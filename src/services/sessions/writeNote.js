import { doc, runTransaction, serverTimestamp } from "firebase/firestore";

import { createId } from "#domain/ids";
import { erasesUnseenText } from "#domain/sessionNotes";

/**
 * Writes the note of `draft`. Words from the author's other device that it would
 * erase become a note of their own. Awaits `beforeCommit` before any write.
 * Resolves with the `updatedAt` that the note had, or null for a new note.
 */
export async function writeNote({ firestore, userId }, draft, beforeCommit) {
  const { sessionId, noteId, text } = draft;
  const getNoteRef = (id) => doc(firestore, "sessions", sessionId, "notes", id);
  let serverNote;

  function createNote(transaction, note) {
    transaction.set(getNoteRef(note.id), {
      ...note,
      authorId: userId,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    });
  }

  function updateNote(transaction, serverText) {
    if (erasesUnseenText(draft, serverText)) {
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
    await runTransaction(firestore, updateFunction, { maxAttempts: 1 });
  } catch (error) {
    // After a lost reply the text is there, even if End now denies the write.
    if (error.code !== "permission-denied" || serverNote?.text !== text) {
      throw error;
    }
  }
  return serverNote?.updatedAt.toDate().toISOString() ?? null;
}
