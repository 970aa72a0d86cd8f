import dayjs from "dayjs";
import { groupBy, orderBy } from "es-toolkit";
import { z } from "zod";

export const MAX_TOPIC_LENGTH = 500;
export const ENDED_SESSION_PAGE_SIZE = 20;
// Also the length of a session of release 1.0.0, which has no `durationMinutes`.
const DEFAULT_DURATION_MINUTES = 45;

// The tolerance around `scheduledAt` outside which a start is early or overdue.
const START_TOLERANCE_MINUTES = 60;
// The overrun after which a live session counts as left live.
const END_TOLERANCE_MINUTES = 120;

// The pattern is that of the Firestore rules.
const httpsUrlSchema = z
  .string()
  .regex(/^https:\/\/\S+$/i)
  .pipe(z.url());

export function isHttpsUrl(text) {
  return httpsUrlSchema.safeParse(text).success;
}

function isOverdue(session, now) {
  return (
    session.status === "scheduled" &&
    dayjs(now).diff(session.scheduledAt, "minute") > START_TOLERANCE_MINUTES
  );
}

export function getDurationMinutes({ durationMinutes }) {
  return durationMinutes ?? DEFAULT_DURATION_MINUTES;
}

/** Returns the instant at which a session is due to end. */
export function getPlannedEnd(session) {
  return dayjs(getSessionStart(session))
    .add(getDurationMinutes(session), "minute")
    .toISOString();
}

/** True if a live session is over END_TOLERANCE_MINUTES past its planned end. */
export function isLeftLive(session, now) {
  return (
    session.status === "live" &&
    dayjs(now).diff(getPlannedEnd(session), "minute") > END_TOLERANCE_MINUTES
  );
}

/** Returns "missed", "cancelled", "leftLive", "overdue" or the status. */
export function getDisplayStatus(session, now) {
  if (session.cancelledAt) {
    return session.isMissed ? "missed" : "cancelled";
  }
  if (isLeftLive(session, now)) {
    return "leftLive";
  }
  return isOverdue(session, now) ? "overdue" : session.status;
}

export function canMarkAsMissed({ status, scheduledAt }, now) {
  return status === "live" || (status === "scheduled" && scheduledAt < now);
}

export function isEarlyStart({ scheduledAt }, now) {
  return dayjs(scheduledAt).diff(now, "minute") > START_TOLERANCE_MINUTES;
}

/** Returns the instant at which a session started, or is due to start. */
export function getSessionStart({ startedAt, scheduledAt }) {
  return startedAt ?? scheduledAt;
}

/**
 * Returns the session in progress, else the first that is not overdue, else
 * null. `upcomingSessions` is ordered by `scheduledAt`.
 */
export function findNextSession(upcomingSessions, now) {
  const hasStatus = (status) => (session) =>
    getDisplayStatus(session, now) === status;
  return (
    upcomingSessions.findLast(hasStatus("live")) ??
    upcomingSessions.find(hasStatus("scheduled")) ??
    null
  );
}

/** Returns the ended or left-live session that started last, or null. */
export function findLastSession(sessions, now) {
  const heldSessions = sessions.filter(
    (session) => session.endedAt || isLeftLive(session, now),
  );
  return orderBy(heldSessions, [getSessionStart], ["desc"])[0] ?? null;
}

/** Returns those of `sessionIds` that have ended, or that `sessions` lacks. */
export function listClosedSessionIds(sessionIds, sessions) {
  return sessionIds.filter((sessionId) =>
    sessions.every(({ id, status }) => id !== sessionId || status === "ended"),
  );
}

/** Returns the scheduled sessions that follow `session` in its series. */
export function listLaterInSeries(session, upcomingSessions) {
  return upcomingSessions.filter(
    ({ seriesId, status, scheduledAt }) =>
      Boolean(seriesId) &&
      seriesId === session.seriesId &&
      status === "scheduled" &&
      scheduledAt > session.scheduledAt,
  );
}

function getSectionKey(session, now) {
  const status = getDisplayStatus(session, now);
  const isFuture = dayjs(session.scheduledAt).isAfter(now);
  const hasOwnSection =
    status === "leftLive" || (status === "cancelled" && isFuture);
  return hasOwnSection ? status : session.status;
}

/**
 * Returns the non-empty `{ key, sessions }` sections of a list. A cancelled
 * session has its own section until its time, and then joins the ended ones.
 */
export function groupSessions(sessions, now) {
  const {
    live,
    leftLive,
    scheduled,
    cancelled = [],
    ended = [],
  } = groupBy(sessions, (session) => getSectionKey(session, now));
  return [
    { key: "live", sessions: live },
    { key: "leftLive", sessions: leftLive },
    { key: "scheduled", sessions: scheduled },
    {
      key: "cancelled",
      sessions: orderBy(cancelled, ["scheduledAt"], ["asc"]),
    },
    { key: "ended", sessions: orderBy(ended, [getSessionStart], ["desc"]) },
  ].filter((section) => section.sessions?.length > 0);
}

/** Returns the `{ name, role }` of the member `authorId` of `connection`. */
export function getAuthor(connection, authorId) {
  return authorId === connection.clientId
    ? { name: connection.clientName, role: "client" }
    : { name: connection.therapistName, role: "therapist" };
}
