// `original` is the registration as its editor opened it. A new one is blank,
// and has no `revision`.
import dayjs from "dayjs";
import { isEqual } from "es-toolkit";
import { z } from "zod";

import { activityKeysSchema } from "#domain/activities/activities";
import { toInstant } from "#domain/common/calendar";
import { addTypedFeelings } from "#domain/journal/feelings";
import {
  feelingsSchema,
  getDeviceUtcOffset,
  getRegistrationDate,
  getRegistrationTime,
  hasTextOrFeeling,
  moodSchema,
  situationSchema,
  textSchema,
  THOUGHT_RECORD_TEXT_FIELDS,
  thoughtRecordSchema,
} from "#domain/journal/registration";

export const EMPTY_THOUGHT_RECORD = {
  evidenceFor: "",
  evidenceAgainst: "",
  balancedThought: "",
  moodAfter: null,
};

function getDeviceOccurrence(instant) {
  return { occurredAt: instant, utcOffsetMinutes: getDeviceUtcOffset(instant) };
}

function getTimestamp(occurrence) {
  return {
    date: getRegistrationDate(occurrence),
    time: getRegistrationTime(occurrence),
  };
}

/** `fields` has at least `id` and `clientId`. */
export function createBlankRegistration({ now, ...fields }) {
  return {
    type: "feeling",
    mood: null,
    feelings: [],
    activities: [],
    text: "",
    situation: null,
    ...getDeviceOccurrence(now),
    isPrivate: false,
    thoughtRecord: null,
    ...fields,
  };
}

export function isNewRegistration(original) {
  return original.revision === undefined;
}

export function hasAnswers(thoughtRecord) {
  return (
    thoughtRecord.moodAfter !== null ||
    THOUGHT_RECORD_TEXT_FIELDS.some((name) => thoughtRecord[name].trim())
  );
}

export function getFormValues(original) {
  return {
    type: original.type,
    mood: String(original.mood ?? ""),
    feelings: original.feelings,
    typedFeelings: "",
    activities: original.activities,
    text: original.text,
    situation: original.situation ?? "",
    thoughtRecord: original.thoughtRecord ?? EMPTY_THOUGHT_RECORD,
    timestamp: getTimestamp(original),
    isPrivate: original.isPrivate,
  };
}

function isOriginalTimestamp({ date, time }, original) {
  return isEqual({ date, time }, getTimestamp(original));
}

/**
 * A new registration is dated when it is saved, unless the user picked a date or
 * a time. In a format 1 draft, only a changed value shows that.
 */
function usesCurrentTime(timestamp, original) {
  return (
    isNewRegistration(original) &&
    !timestamp.isPicked &&
    isOriginalTimestamp(timestamp, original)
  );
}

/** Returns the `{ date, time }` that a save at `now` would store. */
export function getDisplayedTimestamp(timestamp, { original, now }) {
  return usesCurrentTime(timestamp, original)
    ? getTimestamp(getDeviceOccurrence(now))
    : timestamp;
}

/**
 * An unchanged timestamp keeps its seconds. A changed one keeps
 * `utcOffsetMinutes`; if that is the device's offset, it follows the device's
 * daylight saving rules.
 */
function resolveTimestamp(timestamp, original, now) {
  const { date, time } = timestamp;
  const { occurredAt, utcOffsetMinutes } = original;
  if (usesCurrentTime(timestamp, original)) {
    return getDeviceOccurrence(now);
  }
  if (isOriginalTimestamp(timestamp, original)) {
    return { occurredAt, utcOffsetMinutes };
  }
  if (utcOffsetMinutes === getDeviceUtcOffset(occurredAt)) {
    return getDeviceOccurrence(toInstant(date, time));
  }
  return {
    occurredAt: dayjs(`${date}T${time}Z`)
      .subtract(utcOffsetMinutes, "minute")
      .toISOString(),
    utcOffsetMinutes,
  };
}

function resolveThoughtRecord(thoughtRecord, original) {
  if (hasAnswers(thoughtRecord)) {
    return thoughtRecordSchema.parse(thoughtRecord);
  }
  // A stored one without answers holds fields that only a newer app knows.
  return isEqual(thoughtRecord, original.thoughtRecord) ? thoughtRecord : null;
}

const fieldsSchema = z.looseObject({
  mood: z
    .string()
    .refine(
      (text) => moodSchema.safeParse(Number(text)).success,
      "journal:errors.mood",
    ),
  activities: activityKeysSchema,
  text: textSchema,
  situation: situationSchema,
  thoughtRecord: z
    .any()
    .refine(
      (thoughtRecord) => thoughtRecordSchema.safeParse(thoughtRecord).success,
      "journal:errors.thoughtRecord",
    ),
});

/** Returns the schema that turns form values into the registration to save. */
export function createRegistrationFormSchema({
  original,
  getNow,
  getFeelingLabel,
}) {
  function checkRelatedFields(values, context) {
    const addIssue = (name, message) =>
      context.addIssue({ code: "custom", path: [name], message });
    const feelings = addTypedFeelings(values, getFeelingLabel);
    const feelingsError = feelingsSchema.safeParse(feelings).error;
    const { occurredAt } = resolveTimestamp(
      values.timestamp,
      original,
      getNow(),
    );

    if (feelingsError) {
      addIssue("feelings", feelingsError.issues[0].message);
    }
    if (!hasTextOrFeeling({ text: values.text, feelings })) {
      // Either of two fields resolves it, so it belongs to neither.
      addIssue("content", "journal:errors.empty");
    }
    // An unchanged timestamp may come from a device whose clock is ahead.
    if (occurredAt !== original.occurredAt && occurredAt > getNow()) {
      addIssue("timestamp", "journal:errors.future");
    }
  }

  function toRegistration(values) {
    return {
      ...original,
      ...resolveTimestamp(values.timestamp, original, getNow()),
      type: values.type,
      mood: Number(values.mood),
      feelings: addTypedFeelings(values, getFeelingLabel),
      activities: values.activities,
      text: values.text,
      situation: values.situation,
      thoughtRecord: resolveThoughtRecord(values.thoughtRecord, original),
      isPrivate: values.isPrivate,
      // A conflict copy that the user saves becomes an ordinary registration.
      conflictOfId: null,
      updatedAt: getNow(),
    };
  }

  return fieldsSchema.superRefine(checkRelatedFields).transform(toRegistration);
}
