import { randomUUID } from "node:crypto";

import dayjs from "dayjs";
import { keyBy } from "es-toolkit";
import {
  collection,
  getDocs,
  orderBy,
  query,
  where,
} from "firebase/firestore/lite";

import { buildSessionDocument } from "../../../dev/seed/sessionDocument.js";
import { createConnectedUsers } from "../account/accounts.js";
import { waitUntil } from "../common/waitUntil.js";
import {
  adminFirestore,
  readCollection,
  updateDocument,
  writeDocument,
  writeDocuments,
} from "../firebase/adminFirestore.js";

/** Writes a session for each of `overridesList` in one commit, and returns their ids. */
export async function writeSessions(
  { client, therapist, connectionId },
  overridesList,
) {
  const sessions = overridesList.map((overrides) =>
    buildSessionDocument({
      id: randomUUID(),
      connectionId,
      clientId: client.id,
      therapistId: therapist.id,
      status: "scheduled",
      scheduledAt: dayjs().add(30, "minute").startOf("minute").toDate(),
      ...overrides,
    }),
  );
  await writeDocuments(keyBy(sessions, ({ id }) => `sessions/${id}`));
  return sessions.map(({ id }) => id);
}

/** Writes a session, by default scheduled in 30 minutes, and returns its id. */
export async function writeSession(users, overrides) {
  const [sessionId] = await writeSessions(users, [overrides]);
  return sessionId;
}

/** Resolves with the session documents of a connection, earliest first. */
export async function readSessions(connectionId) {
  const snapshot = await getDocs(
    query(
      collection(adminFirestore, "sessions"),
      where("connectionId", "==", connectionId),
      orderBy("scheduledAt"),
    ),
  );
  return snapshot.docs.map((document) => document.data());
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
