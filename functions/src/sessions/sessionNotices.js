import { getNoticeRef, writeNotice } from "../notices/notices.js";

const SERIES_KINDS = ["seriesBooked", "seriesCancelled"];
const SINGLE_CHANGE_KINDS = ["sessionMoved", "sessionCancelled"];

export function hasSameSchedule(session, otherSession) {
  return (
    session.status === otherSession?.status &&
    session.scheduledAt.isEqual(otherSession.scheduledAt)
  );
}

/**
 * Returns null if the change needs no notice. Of sessions that are booked or
 * cancelled together, only the first has one.
 */
export function getNoticeKind(previousSession, session) {
  const { id, seriesId, cancelledFromId } = session;
  if (cancelledFromId) {
    return id === cancelledFromId ? "seriesCancelled" : null;
  }
  if (session.status !== "scheduled") {
    return session.cancelledAt && !session.isMissed ? "sessionCancelled" : null;
  }
  if (previousSession) {
    return "sessionMoved";
  }
  if (seriesId) {
    return id === seriesId ? "seriesBooked" : null;
  }
  return "sessionBooked";
}

/** A "seriesBooked" notice states the time of the series' first session. */
function updateBookingNotice(transaction, notice, { session, hasBegun }) {
  const isStale = hasBegun || notice.get("sessionId") === session.id;
  if (notice.get("kind") !== "seriesBooked" || !isStale) {
    return;
  }
  if (session.status === "scheduled") {
    transaction.update(notice.ref, { scheduledAt: session.scheduledAt });
  } else {
    transaction.delete(notice.ref);
  }
}

/** Writes the notice of `kind`, if any, and deletes those that it makes stale. */
export function updateNotices(firestore, session, kind) {
  const { id: sessionId, clientId, connectionId, scheduledAt } = session;
  const fields = { kind, connectionId, sessionId, scheduledAt };
  const getRef = (subjectType, subjectId) =>
    getNoticeRef(firestore, clientId, subjectType, subjectId);

  return firestore.runTransaction(async (transaction) => {
    // Events arrive in any order, and also after the connection has ended.
    const storedSession = (
      await transaction.get(firestore.doc(`sessions/${sessionId}`))
    ).data();
    if (
      !hasSameSchedule(session, storedSession) ||
      !storedSession.activeTherapistId
    ) {
      return;
    }
    const hasBegun = session.status === "live" || session.isMissed;
    if (session.seriesId && (hasBegun || SINGLE_CHANGE_KINDS.includes(kind))) {
      const notice = await transaction.get(getRef("series", session.seriesId));
      updateBookingNotice(transaction, notice, { session, hasBegun });
    }
    if (SERIES_KINDS.includes(kind)) {
      writeNotice(transaction, getRef("series", session.seriesId), fields);
      transaction.delete(getRef("session", sessionId));
    } else if (kind) {
      writeNotice(transaction, getRef("session", sessionId), fields);
    } else {
      transaction.delete(getRef("session", sessionId));
    }
  });
}
