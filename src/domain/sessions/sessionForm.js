import dayjs from "dayjs";
import { compact, pick, pickBy } from "es-toolkit";
import { z } from "zod";

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  toDeviceDate,
  toDeviceTime,
  toInstant,
} from "#domain/common/calendar";
import { createTextSchema } from "#domain/common/text";
import { getDurationMinutes, isHttpsUrl } from "#domain/sessions/session";
import { INTERVAL_DAYS_BY_REPEAT } from "#domain/sessions/sessionSchedule";

export const MAX_AGENDA_LENGTH = 2000;
export const MAX_VIDEO_URL_LENGTH = 500;
export const DURATION_OPTIONS = [15, 30, 45, 50, 60, 75, 90, 120];
export const SESSION_COUNT_OPTIONS = [2, 3, 4, 5, 6, 8, 10, 12, 16, 20];

const DEFAULT_SESSION_COUNT = 12;

const videoUrlSchema = createTextSchema(
  MAX_VIDEO_URL_LENGTH,
  "sessions:errors.videoUrlTooLong",
).refine((url) => url === "" || isHttpsUrl(url), "sessions:errors.videoUrl");

export const videoUrlFormSchema = z.object({ videoUrl: videoUrlSchema });

export function toSessionValues(session) {
  return {
    ...pick(session, ["id", "connectionId", "agenda"]),
    date: toDeviceDate(session.scheduledAt),
    time: toDeviceTime(session.scheduledAt),
    durationMinutes: getDurationMinutes(session),
    repeat: "none",
    sessionCount: DEFAULT_SESSION_COUNT,
    videoUrl: session.videoUrl ?? "",
  };
}

/** Returns the weekday and local time of `instant`, after both its date and today. */
function getNextWeeklyInstant(instant, now) {
  const date = toDeviceDate(instant);
  const elapsedDays = Math.max(0, countDaysBetween(date, toDeviceDate(now)));
  const weekCount = Math.floor(elapsedDays / DAYS_PER_WEEK) + 1;
  return toInstant(
    addDays(date, weekCount * DAYS_PER_WEEK),
    toDeviceTime(instant),
  );
}

/**
 * Returns the values of a new session, in the weekly slot of `previousSession`
 * or else at the next full hour. `videoUrl` is null until it is edited, which
 * selects the connection's last link.
 */
export function createSessionValues({
  id,
  connectionId,
  previousSession,
  now,
}) {
  const scheduledAt = previousSession
    ? getNextWeeklyInstant(previousSession.scheduledAt, now)
    : dayjs(now).add(1, "hour").startOf("hour").toISOString();
  const session = {
    id,
    connectionId,
    scheduledAt,
    durationMinutes: previousSession?.durationMinutes,
    agenda: "",
  };
  return { ...toSessionValues(session), videoUrl: null };
}

/** Returns the fields of a session that its therapist can edit. */
export function toSessionDetails(values) {
  return {
    ...pick(values, ["durationMinutes", "agenda"]),
    scheduledAt: toInstant(values.date, values.time),
    videoUrl: values.videoUrl || null,
  };
}

export function pickChanges(values, baseValues) {
  return pickBy(values, (value, name) => value !== baseValues[name]);
}

/** Returns the free-text fields `agenda` and `videoUrl` as one string. */
export function getTypedText({ agenda, videoUrl }) {
  return compact([agenda, videoUrl]).join("\n").trim();
}

/**
 * An earlier time today is valid, for a session that is entered as it begins.
 * `savedDate` stays valid after it has passed.
 */
export function createSessionSchema({ connectionIds, today, savedDate }) {
  return z.object({
    id: z.string(),
    connectionId: z
      .string()
      .nullable()
      .refine(
        (id) => connectionIds.includes(id),
        "sessions:errors.clientRequired",
      ),
    date: z
      .string()
      .refine(
        (date) => date >= today || date === savedDate,
        "sessions:errors.pastDate",
      ),
    time: z.string(),
    durationMinutes: z.int(),
    repeat: z.enum(Object.keys(INTERVAL_DAYS_BY_REPEAT)),
    sessionCount: z.int(),
    agenda: createTextSchema(
      MAX_AGENDA_LENGTH,
      "sessions:errors.agendaTooLong",
    ),
    videoUrl: videoUrlSchema.nullable(),
  });
}
