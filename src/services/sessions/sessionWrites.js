// A reply can be lost, so each of these operations is safe to repeat.
import { serverTimestamp } from "firebase/firestore";

import { AppError } from "#domain/errors";
import { assertOnline } from "#services/app/connectivity";
import {
  changeDocument,
  createDocumentUnlessExists,
} from "#services/firebase/transactions";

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

function getTopicPath({ sessionId, topicId }) {
  return `sessions/${sessionId}/agendaTopics/${topicId}`;
}

/** `topic` is `{ sessionId, topicId, text }`. */
export function addTopic(services, topic) {
  return createDocumentUnlessExists(services, getTopicPath(topic), {
    id: topic.topicId,
    authorId: services.userId,
    text: topic.text,
    createdAt: serverTimestamp(),
  });
}

export function removeTopic(services, { sessionId, topicId }) {
  const path = getTopicPath({ sessionId, topicId });
  return changeDocument(services, path, (transaction, topic) => {
    if (topic.exists()) {
      transaction.delete(topic.ref);
    }
  });
}
