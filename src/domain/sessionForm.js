import dayjs from "dayjs";
import { compact, pick, pickBy } from "es-toolkit";
import { z } from "zod";

import { toDeviceDate, toDeviceTime, toInstant } from "#domain/calendar";
import { isHttpsUrl } from "#domain/session";
import { createTextSchema } from "#domain/text";

export const MAX_AGENDA_LENGTH = 2000;
const MAX_VIDEO_URL_LENGTH = 500;

export function toSessionValues(session) {
  return {
    ...pick(session, ["id", "connectionId", "agenda"]),
    date: toDeviceDate(session.scheduledAt),
    time: toDeviceTime(session.scheduledAt),
    videoUrl: session.videoUrl ?? "",
  };
}

/** Returns the values of a new session at the next full hour. */
export function createSessionValues({ id, connectionId, now }) {
  const scheduledAt = dayjs(now).add(1, "hour").startOf("hour").toISOString();
  return toSessionValues({ id, connectionId, scheduledAt, agenda: "" });
}

/** Returns the fields of a session that its therapist can edit. */
export function toSessionDetails({ date, time, agenda, videoUrl }) {
  return {
    scheduledAt: toInstant(date, time),
    agenda,
    videoUrl: videoUrl || null,
  };
}

export function pickChanges(values, baseValues) {
  return pickBy(values, (value, name) => value !== baseValues[name]);
}

/** Returns what was typed, rather than picked, among the changed values. */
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
    agenda: createTextSchema(
      MAX_AGENDA_LENGTH,
      "sessions:errors.agendaTooLong",
    ),
    videoUrl: createTextSchema(
      MAX_VIDEO_URL_LENGTH,
      "sessions:errors.videoUrlTooLong",
    ).refine(
      (url) => url === "" || isHttpsUrl(url),
      "sessions:errors.videoUrl",
    ),
  });
}
