// Each operation is idempotent, because a response can be lost.
import { serverTimestamp } from "firebase/firestore/lite";

import { AppError } from "#domain/common/errors";
import { getSeriesSessionId } from "#domain/sessions/sessionSchedule";
import { assertOnline } from "#services/app/connectivity";
import {
  changeDocument,
  createDocumentUnlessExists,
  getDocumentRef,
  runTransaction,
} from "#services/firebase/transactions";
import { waitForPendingNoteWrites } from "#services/sessionNotes/waitForPendingNoteWrites";

function runSessionTransaction(services, sessionId, write) {
  return changeDocument(services, `sessions/${sessionId}`, write);
}

function readSessions(services, transaction, sessionIds) {
  return Promise.all(
    sessionIds.map((id) =>
      transaction.get(getDocumentRef(services, `sessions/${id}`)),
    ),
  );
}

function assertNotCancelled(session) {
  if (!session.exists() || session.get("cancelledAt")) {
    throw new AppError("not-found");
  }
}

function assertScheduled(session) {
  assertNotCancelled(session);
  if (session.get("status") !== "scheduled") {
    throw new AppError("session-started");
  }
}

function toDocumentFields({ scheduledAt, ...fields }) {
  return scheduledAt
    ? { ...fields, scheduledAt: new Date(scheduledAt) }
    : fields;
}

/**
 * `details` is `{ scheduledAt, durationMinutes, agenda, videoUrl }`. With
 * `laterInstants`, it creates a series, of which only the first has the agenda.
 */
export function createSession(
  services,
  { sessionId, connection, details, laterInstants = [] },
) {
  const detailsList = [
    details,
    ...laterInstants.map((scheduledAt) => ({
      ...details,
      scheduledAt,
      agenda: "",
    })),
  ];
  return runSessionTransaction(services, sessionId, (transaction) => {
    for (const [index, sessionDetails] of detailsList.entries()) {
      const id = getSeriesSessionId(sessionId, index);
      transaction.set(getDocumentRef(services, `sessions/${id}`), {
        id,
        connectionId: connection.id,
        clientId: connection.clientId,
        therapistId: services.userId,
        activeTherapistId: services.userId,
        seriesId: laterInstants.length > 0 ? sessionId : null,
        status: "scheduled",
        startedAt: null,
        endedAt: null,
        ...toDocumentFields(sessionDetails),
      });
    }
  });
}

/** `details` holds only the changed fields. */
export function updateSession(services, { sessionId, details }) {
  return runSessionTransaction(services, sessionId, (transaction, session) => {
    assertScheduled(session);
    transaction.update(session.ref, toDocumentFields(details));
  });
}

/** Unlike the other details, `videoUrl` can change while a session is live. */
export async function updateVideoUrl(services, { sessionIds, videoUrl }) {
  assertOnline(services.connectivity);
  await runTransaction(services, async (transaction) => {
    const sessions = await readSessions(services, transaction, sessionIds);
    sessions
      .filter((session) => session.get("status") !== "ended")
      .forEach((session) => transaction.update(session.ref, { videoUrl }));
  });
}

export function cancelSession(services, sessionId) {
  return runSessionTransaction(services, sessionId, (transaction, session) => {
    if (!session.get("cancelledAt")) {
      assertScheduled(session);
      transaction.update(session.ref, {
        status: "ended",
        cancelledAt: serverTimestamp(),
      });
    }
  });
}

/**
 * Atomically cancels those of `sessionIds` that are still scheduled. Each gets
 * the first one's id as `cancelledFromId`, so that the client gets one notice.
 */
export async function cancelSeries(services, sessionIds) {
  assertOnline(services.connectivity);
  await runTransaction(services, async (transaction) => {
    const sessions = await readSessions(services, transaction, sessionIds);
    const scheduledSessions = sessions.filter(
      (session) => session.get("status") === "scheduled",
    );
    for (const session of scheduledSessions) {
      transaction.update(session.ref, {
        status: "ended",
        cancelledAt: serverTimestamp(),
        cancelledFromId: scheduledSessions[0].id,
      });
    }
  });
}

function updateSessionStatus(services, sessionId, { fromStatus, changes }) {
  return runSessionTransaction(services, sessionId, (transaction, session) => {
    assertNotCancelled(session);
    if (session.get("status") === fromStatus) {
      transaction.update(session.ref, changes);
    }
  });
}

export function startSession(services, sessionId) {
  return updateSessionStatus(services, sessionId, {
    fromStatus: "scheduled",
    changes: { status: "live", startedAt: serverTimestamp() },
  });
}

/** Waits for both members' pending note writes. Rejects if the therapist's fail. */
export async function endSession(services, sessionId) {
  assertOnline(services.connectivity);
  await services.noteSync.flush(sessionId);
  await waitForPendingNoteWrites(services, sessionId);
  await updateSessionStatus(services, sessionId, {
    fromStatus: "live",
    changes: { status: "ended", endedAt: serverTimestamp() },
  });
}

/** A missed session is stored as a cancelled one with `isMissed`. */
export async function markSessionMissed(services, sessionId) {
  assertOnline(services.connectivity);
  await services.noteSync.flush(sessionId);
  await runSessionTransaction(services, sessionId, (transaction, session) => {
    if (session.get("status") !== "ended") {
      transaction.update(session.ref, {
        status: "ended",
        cancelledAt: serverTimestamp(),
        isMissed: true,
      });
    }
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

/** Adds a topic that refers to a registration, and copies none of its text. */
export function addEntryTopic(services, { sessionId, registrationId }) {
  const topicId = `registration-${registrationId}`;
  return createDocumentUnlessExists(
    services,
    getTopicPath({ sessionId, topicId }),
    {
      id: topicId,
      authorId: services.userId,
      text: "",
      registrationId,
      createdAt: serverTimestamp(),
    },
  );
}

export function removeTopic(services, { sessionId, topicId }) {
  const path = getTopicPath({ sessionId, topicId });
  return changeDocument(services, path, (transaction, topic) => {
    if (topic.exists()) {
      transaction.delete(topic.ref);
    }
  });
}
