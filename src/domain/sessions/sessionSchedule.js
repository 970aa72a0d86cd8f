import { range } from "es-toolkit";

import { addDays, toInstant } from "#domain/common/calendar";
import { getPlannedEnd, getSessionStart } from "#domain/sessions/session";

export const INTERVAL_DAYS_BY_REPEAT = { none: 0, weekly: 7, biweekly: 14 };

/** Returns the instants of the form's sessions, each at the local `time`. */
export function listStartInstants({ date, time, repeat, sessionCount }) {
  return range(repeat === "none" ? 1 : sessionCount).map((index) =>
    toInstant(addDays(date, index * INTERVAL_DAYS_BY_REPEAT[repeat]), time),
  );
}

function isOverlapping(session, otherSession) {
  return (
    getSessionStart(session) < getPlannedEnd(otherSession) &&
    getSessionStart(otherSession) < getPlannedEnd(session)
  );
}

/** Returns the other `upcomingSessions` that overlap one of the form's `values`. */
export function listOverlaps(values, upcomingSessions) {
  const plannedSessions = listStartInstants(values).map(
    (scheduledAt, index) => ({
      id: getSeriesSessionId(values.id, index),
      scheduledAt,
      durationMinutes: values.durationMinutes,
    }),
  );
  return upcomingSessions.filter(
    (session) =>
      plannedSessions.every(({ id }) => id !== session.id) &&
      plannedSessions.some((planned) => isOverlapping(planned, session)),
  );
}

/** A series has the id of its first session. Derived ids make a retry idempotent. */
export function getSeriesSessionId(seriesId, index) {
  return index === 0 ? seriesId : `${seriesId}_${index}`;
}
