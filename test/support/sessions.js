import { randomUUID } from "node:crypto";

import dayjs from "dayjs";

import { buildSessionDocument } from "../../dev/seed/sessionDocument.js";
import { createConnectedUsers } from "./accounts.js";
import {
  readCollection,
  updateDocument,
  writeDocument,
} from "./adminFirestore.js";
import { waitUntil } from "./waitUntil.js";

/** Writes a session, by default scheduled in 30 minutes, and returns its id. */
export async function writeSession(
  { client, therapist, connectionId },
  overrides,
) {
  const id = randomUUID();
  await writeDocument(
    `sessions/${id}`,
    buildSessionDocument({
      id,
      connectionId,
      clientId: client.id,
      therapistId: therapist.id,
      status: "scheduled",
      scheduledAt: dayjs().add(30, "minute").startOf("minute").toDate(),
      ...overrides,
    }),
  );
  return id;
}

/** Returns `{ client, therapist, connectionId, sessionId }`. */
export async function createUsersWithSession(overrides) {
  const users = await createConnectedUsers();
  return { ...users, sessionId: await writeSession(users, overrides) };
}

export function writeServerNote(
  sessionId,
  { id = randomUUID(), author, text },
) {
  const now = new Date();
  return writeDocument(`sessions/${sessionId}/notes/${id}`, {
    id,
    authorId: author.id,
    text,
    createdAt: now,
    updatedAt: now,
  });
}

export function endSessionOnServer(sessionId) {
  return updateDocument(`sessions/${sessionId}`, {
    status: "ended",
    endedAt: new Date(),
  });
}

/** Resolves with the texts of a session's notes, in alphabetical order. */
export async function readNoteTexts(sessionId) {
  const notes = await readCollection(`sessions/${sessionId}/notes`);
  return notes.map(({ text }) => text).sort();
}

export function waitForNoteTexts(sessionId, expectedTexts) {
  return waitUntil(async () =>
    expect(await readNoteTexts(sessionId)).toEqual(expectedTexts),
  );
}
