import { doc, runTransaction, serverTimestamp } from "firebase/firestore";

import { AppError } from "#domain/errors";
import { assertOnline } from "#services/app/connectivity";

/**
 * Calls `write(transaction, snapshot)` for the document at `path`. Unlike a plain
 * write, a transaction is never queued. Its reply can be lost, so each operation
 * below is safe to repeat.
 */
async function changeDocument({ firestore, connectivity }, path, write) {
  assertOnline(connectivity);
  await runTransaction(firestore, async (transaction) => {
    write(transaction, await transaction.get(doc(firestore, path)));
  });
}

function changeSession(services, sessionId, write) {
  return changeDocument(services, `sessions/${sessionId}`, write);
}

function assertExists(session) {
  if (!session.exists()) {
    throw new AppError("not-found");
  }
}

function assertScheduled(session) {
  assertExists(session);
  if (session.get("status") !== "scheduled") {
    throw new AppError("session-started");
  }
}

function toDocumentFields({ scheduledAt, ...fields }) {
  return scheduledAt
    ? { ...fields, scheduledAt: new Date(scheduledAt) }
    : fields;
}

/** `details` is `{ scheduledAt, agenda, videoUrl }`. */
export function createSession(services, { sessionId, connection, details }) {
  return changeSession(services, sessionId, (transaction, session) => {
    transaction.set(session.ref, {
      id: sessionId,
      connectionId: connection.id,
      clientId: connection.clientId,
      therapistId: services.userId,
      activeTherapistId: services.userId,
      status: "scheduled",
      startedAt: null,
      endedAt: null,
      ...toDocumentFields(details),
    });
  });
}

/** `details` holds only the changed fields. */
export function updateSession(services, { sessionId, details }) {
  return changeSession(services, sessionId, (transaction, session) => {
    assertScheduled(session);
    transaction.update(session.ref, toDocumentFields(details));
  });
}

export function cancelSession(services, sessionId) {
  return changeSession(services, sessionId, (transaction, session) => {
    if (session.exists()) {
      assertScheduled(session);
      transaction.delete(session.ref);
    }
  });
}

function changeStatus(services, sessionId, { fromStatus, changes }) {
  return changeSession(services, sessionId, (transaction, session) => {
    assertExists(session);
    if (session.get("status") === fromStatus) {
      transaction.update(session.ref, changes);
    }
  });
}

export function startSession(services, sessionId) {
  return changeStatus(services, sessionId, {
    fromStatus: "scheduled",
    changes: { status: "live", startedAt: serverTimestamp() },
  });
}

/** Sends the therapist's own notes first, and fails if that does. */
export async function endSession(services, sessionId) {
  assertOnline(services.connectivity);
  await services.noteSync.flush(sessionId);
  await changeStatus(services, sessionId, {
    fromStatus: "live",
    changes: { status: "ended", endedAt: serverTimestamp() },
  });
}

function changeTopic(services, { sessionId, topicId }, write) {
  const path = `sessions/${sessionId}/agendaTopics/${topicId}`;
  return changeDocument(services, path, write);
}

export function addTopic(services, { sessionId, topicId, text }) {
  return changeTopic(services, { sessionId, topicId }, (transaction, topic) => {
    if (!topic.exists()) {
      transaction.set(topic.ref, {
        id: topicId,
        authorId: services.userId,
        text,
        createdAt: serverTimestamp(),
      });
    }
  });
}

export function removeTopic(services, { sessionId, topicId }) {
  return changeTopic(services, { sessionId, topicId }, (transaction, topic) => {
    if (topic.exists()) {
      transaction.delete(topic.ref);
    }
  });
}
