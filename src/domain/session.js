import dayjs from "dayjs";
import { z } from "zod";

export const MAX_TOPIC_LENGTH = 500;
export const ENDED_SESSION_PAGE_SIZE = 20;

// How far from `scheduledAt` a start is still expected.
const START_TOLERANCE_MINUTES = 60;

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

/** Returns the status of `session`, or "overdue" if it was not started in time. */
export function getDisplayStatus(session, now) {
  return isOverdue(session, now) ? "overdue" : session.status;
}

export function isEarlyStart({ scheduledAt }, now) {
  return dayjs(scheduledAt).diff(now, "minute") > START_TOLERANCE_MINUTES;
}

/** Returns the instant at which a session started, or is due to start. */
export function getSessionStart({ startedAt, scheduledAt }) {
  return startedAt ?? scheduledAt;
}

/**
 * Returns the live session, else the first that is not overdue, else null.
 * `upcomingSessions` is ordered by `scheduledAt`.
 */
export function findNextSession(upcomingSessions, now) {
  return (
    upcomingSessions.findLast(({ status }) => status === "live") ??
    upcomingSessions.find((session) => !isOverdue(session, now)) ??
    null
  );
}

/** Returns the `{ name, role }` of the member `authorId` of `connection`. */
export function getAuthor(connection, authorId) {
  return authorId === connection.clientId
    ? { name: connection.clientName, role: "client" }
    : { name: connection.therapistName, role: "therapist" };
}
