import { z } from "zod";

import { activityKeysSchema } from "#domain/activities/activities";
import { MS_PER_MINUTE, padNumber } from "#domain/common/calendar";
import {
  MAX_FEELING_COUNT,
  MAX_FEELING_LENGTH,
  normalizeFeelings,
} from "#domain/journal/feelings";
import { createTextSchema } from "#domain/common/text";

export const REGISTRATION_TYPES = [
  "thought",
  "feeling",
  "interaction",
  "behaviour",
];
export const THOUGHT_RECORD_TEXT_FIELDS = [
  "evidenceFor",
  "evidenceAgainst",
  "balancedThought",
];

export const MIN_MOOD = 1;
export const MAX_MOOD = 10;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_SITUATION_LENGTH = 1000;
export const MAX_THOUGHT_RECORD_TEXT_LENGTH = 2000;
export const MAX_UTC_OFFSET_MINUTES = 840;

const MINUTES_PER_DAY = 1440;

// A schema's error message is the key of its translation.

export const moodSchema = z
  .int("journal:errors.mood")
  .min(MIN_MOOD, "journal:errors.mood")
  .max(MAX_MOOD, "journal:errors.mood");

export const feelingsSchema = z
  .array(z.string())
  .transform(normalizeFeelings)
  .refine(
    (feelings) => feelings.length <= MAX_FEELING_COUNT,
    "journal:errors.tooManyFeelings",
  )
  .refine(
    (feelings) => feelings.every(({ length }) => length <= MAX_FEELING_LENGTH),
    "journal:errors.feelingTooLong",
  );

export const textSchema = createTextSchema(
  MAX_TEXT_LENGTH,
  "journal:errors.textTooLong",
);

export const situationSchema = createTextSchema(
  MAX_SITUATION_LENGTH,
  "journal:errors.situationTooLong",
).transform((situation) => situation || null);

const thoughtRecordTextSchema = createTextSchema(
  MAX_THOUGHT_RECORD_TEXT_LENGTH,
  "journal:errors.answerTooLong",
);

export const thoughtRecordSchema = z.object({
  evidenceFor: thoughtRecordTextSchema,
  evidenceAgainst: thoughtRecordTextSchema,
  balancedThought: thoughtRecordTextSchema,
  moodAfter: moodSchema.nullable(),
});

const instantSchema = z.iso.datetime({ precision: 3 });

export function hasTextOrFeeling({ text, feelings }) {
  return text.trim() !== "" || feelings.length > 0;
}

/** False for a tombstone, which has no `isPrivate`. */
export function isSharedRegistration({ isPrivate }) {
  return isPrivate === false;
}

/** A stored registration. Parsing drops sync metadata and unknown keys. */
export const registrationSchema = z
  .object({
    id: z.string().min(1),
    clientId: z.string().min(1),
    type: z.enum(REGISTRATION_TYPES),
    mood: moodSchema,
    feelings: feelingsSchema,
    activities: activityKeysSchema.default([]),
    text: textSchema,
    situation: situationSchema.nullable(),
    occurredAt: instantSchema,
    utcOffsetMinutes: z
      .int()
      .min(-MAX_UTC_OFFSET_MINUTES)
      .max(MAX_UTC_OFFSET_MINUTES),
    updatedAt: instantSchema,
    isPrivate: z.boolean(),
    conflictOfId: z.string().nullable(),
    thoughtRecord: thoughtRecordSchema.nullable(),
  })
  .refine(hasTextOrFeeling, {
    path: ["text"],
    message: "journal:errors.empty",
  });

/**
 * Minutes since 00:00 on the UTC date: can be negative or exceed
 * MINUTES_PER_DAY.
 */
function getLocalMinute({ occurredAt, utcOffsetMinutes }) {
  const hour = Number(occurredAt.slice(11, 13));
  return hour * 60 + Number(occurredAt.slice(14, 16)) + utcOffsetMinutes;
}

function getLocalDateTime({ occurredAt, utcOffsetMinutes }) {
  const localMs = Date.parse(occurredAt) + utcOffsetMinutes * MS_PER_MINUTE;
  return new Date(localMs).toISOString();
}

/** Returns the "YYYY-MM-DD" in the time zone where it was recorded. */
export function getRegistrationDate(registration) {
  // Most registrations fall on their UTC date, and a Date is slow to format.
  const localMinute = getLocalMinute(registration);
  const isOnUtcDate = localMinute >= 0 && localMinute < MINUTES_PER_DAY;
  const dateTime = isOnUtcDate
    ? registration.occurredAt
    : getLocalDateTime(registration);
  return dateTime.slice(0, 10);
}

/** Returns the minutes since midnight in the time zone where it was recorded. */
export function getMinuteOfDay(registration) {
  return (getLocalMinute(registration) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the "HH:mm" in the time zone where it was recorded. */
export function getRegistrationTime(registration) {
  const minute = getMinuteOfDay(registration);
  return `${padNumber(Math.floor(minute / 60))}:${padNumber(minute % 60)}`;
}

/** Returns the device's `utcOffsetMinutes` at `instant`, east positive. */
export function getDeviceUtcOffset(instant) {
  // Negation would give -0 in UTC, which Firestore does not store as an integer.
  return 0 - new Date(instant).getTimezoneOffset();
}
