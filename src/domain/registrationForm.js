// `original` is the registration as its editor opened it. A new one is blank,
// and has no `revision`.
import dayjs from "dayjs";
import { z } from "zod";

import { toInstant } from "#domain/calendar";
import { addTypedFeelings } from "#domain/feelings";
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
} from "#domain/registration";

const EMPTY_THOUGHT_RECORD = {
  evidenceFor: "",
  evidenceAgainst: "",
  balancedThought: "",
  moodAfter: null,
};

export function createBlankRegistration({ id, clientId, mood = null, now }) {
  return {
    id,
    clientId,
    type: "feeling",
    mood,
    feelings: [],
    text: "",
    situation: null,
    occurredAt: now,
    utcOffsetMinutes: getDeviceUtcOffset(now),
    isPrivate: false,
    thoughtRecord: null,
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
    text: original.text,
    situation: original.situation ?? "",
    thoughtRecord: original.thoughtRecord ?? EMPTY_THOUGHT_RECORD,
    timestamp: {
      date: getRegistrationDate(original),
      time: getRegistrationTime(original),
    },
    isPrivate: original.isPrivate,
  };
}

/**
 * An unchanged timestamp keeps its seconds. A changed one stays in the time
 * zone where it was recorded, with the clock changes of the device's own zone.
 */
function resolveTimestamp({ date, time }, original) {
  const { occurredAt, utcOffsetMinutes } = original;
  if (
    date === getRegistrationDate(original) &&
    time === getRegistrationTime(original)
  ) {
    return { occurredAt, utcOffsetMinutes };
  }
  if (utcOffsetMinutes === getDeviceUtcOffset(occurredAt)) {
    const instant = toInstant(date, time);
    return {
      occurredAt: instant,
      utcOffsetMinutes: getDeviceUtcOffset(instant),
    };
  }
  return {
    occurredAt: dayjs(`${date}T${time}Z`)
      .subtract(utcOffsetMinutes, "minute")
      .toISOString(),
    utcOffsetMinutes,
  };
}

const fieldsSchema = z.looseObject({
  mood: z
    .string()
    .refine(
      (text) => moodSchema.safeParse(Number(text)).success,
      "journal:errors.mood",
    ),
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
    const { occurredAt } = resolveTimestamp(values.timestamp, original);

    if (feelingsError) {
      addIssue("feelings", feelingsError.issues[0].message);
    }
    if (!hasTextOrFeeling({ text: values.text, feelings })) {
      addIssue("text", "journal:errors.empty");
    }
    // An unchanged timestamp may come from a device whose clock is ahead.
    if (occurredAt !== original.occurredAt && occurredAt > getNow()) {
      addIssue("timestamp", "journal:errors.future");
    }
  }

  function toRegistration(values) {
    return {
      ...original,
      ...resolveTimestamp(values.timestamp, original),
      type: values.type,
      mood: Number(values.mood),
      feelings: addTypedFeelings(values, getFeelingLabel),
      text: values.text,
      situation: values.situation,
      thoughtRecord: hasAnswers(values.thoughtRecord)
        ? thoughtRecordSchema.parse(values.thoughtRecord)
        : null,
      isPrivate: values.isPrivate,
      // A conflict copy that the user saves becomes an ordinary registration.
      conflictOfId: null,
      updatedAt: getNow(),
    };
  }

  return fieldsSchema.superRefine(checkRelatedFields).transform(toRegistration);
}
