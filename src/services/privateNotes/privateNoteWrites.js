import { pick } from "es-toolkit";
import { serverTimestamp } from "firebase/firestore/lite";

import { hasWriteConflict } from "#domain/sessionNotes/sessionNotes";
import {
  changeDocument,
  createDocumentUnlessExists,
} from "#services/firebase/transactions";

function getNotePath({ userId }, noteId) {
  return `users/${userId}/privateNotes/${noteId}`;
}

/** Resolves with false if another device has changed or deleted the note. */
async function updateNote(services, { noteId, baseText, text }) {
  let isUpdated = false;
  const path = getNotePath(services, noteId);
  await changeDocument(services, path, (transaction, note) => {
    isUpdated =
      note.exists() &&
      !hasWriteConflict({ text, knownTexts: [baseText] }, note.get("text"));
    if (isUpdated) {
      transaction.update(note.ref, { text, updatedAt: serverTimestamp() });
    }
  });
  return isUpdated;
}

/**
 * Saves a draft of privateNoteDrafts.js. An edit that conflicts with another
 * device's becomes a new note, so that both texts remain. Idempotent.
 */
export async function savePrivateNote(services, { id, subject, text }) {
  if (subject.noteId && (await updateNote(services, { ...subject, text }))) {
    return;
  }
  await createDocumentUnlessExists(services, getNotePath(services, id), {
    ...pick(subject, ["connectionId", "clientId", "sessionId"]),
    id,
    text,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });
}

export function deletePrivateNote(services, noteId) {
  const path = getNotePath(services, noteId);
  return changeDocument(services, path, (transaction, note) => {
    transaction.delete(note.ref);
  });
}
