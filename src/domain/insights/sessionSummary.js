import dayjs from "dayjs";
import { orderBy, partition } from "es-toolkit";

import { addDays, toDeviceDate } from "#domain/common/calendar";
import { findTopFeelings } from "#domain/insights/insights";
import { compareMood, summarizeMood } from "#domain/insights/moodStatistics";
import { findMoodExtremes } from "#domain/insights/patterns";
import { groupRegistrationsByDay } from "#domain/journal/registrationDays";
import { isRelevantInRange, summarizeHomework } from "#domain/tasks/homework";

/** The summary's length in days if `since` is null. */
export const FIRST_SUMMARY_DAY_COUNT = 14;
// These two bound a therapist's reads, whatever the client's history.
const MAX_SUMMARY_DAY_COUNT = 21;
export const MAX_SUMMARY_REGISTRATION_COUNT = 220;

// Elapsed time, not calendar days, so the bounds are equal in every time zone.
function getBounds({ since, now }) {
  const dayCount = since ? MAX_SUMMARY_DAY_COUNT : FIRST_SUMMARY_DAY_COUNT;
  const earliestStart = dayjs(now).subtract(dayCount * 24, "hour");
  const isShortened = Boolean(since) && earliestStart.isAfter(since);
  const start = since && !isShortened ? dayjs(since) : earliestStart;
  const elapsedMs = Math.max(0, dayjs(now).diff(start));
  return {
    isShortened,
    startInstant: start.toISOString(),
    previousStartInstant: start.subtract(elapsedMs, "ms").toISOString(),
  };
}

/**
 * Returns the `{ startDate, endDate }` of the registrations that
 * `calculateSessionSummary` needs, in whatever time zone they were recorded.
 */
export function getSessionSummaryRange({ since, now }) {
  const { previousStartInstant } = getBounds({ since, now });
  return {
    startDate: addDays(toDeviceDate(previousStartInstant), -2),
    endDate: addDays(toDeviceDate(now), 2),
  };
}

/** Returns the first date of the summary's homework, which is bounded. */
export function getHomeworkStartDate({ since, now }) {
  return toDeviceDate(getBounds({ since, now }).startInstant);
}

/**
 * Returns the shared registrations of the `current` and the `previous` period.
 * `previous` is null if the read limit truncates it.
 */
function selectRegistrations(registrations, bounds) {
  const { startInstant, previousStartInstant, isShortened } = bounds;
  const newest = orderBy(
    registrations.filter(
      ({ isPrivate, occurredAt }) =>
        !isPrivate && occurredAt > previousStartInstant,
    ),
    ["occurredAt"],
    ["desc"],
  ).slice(0, MAX_SUMMARY_REGISTRATION_COUNT);
  const [current, previous] = partition(
    newest,
    ({ occurredAt }) => occurredAt > startInstant,
  );
  if (current.length === MAX_SUMMARY_REGISTRATION_COUNT) {
    return {
      current,
      previous: null,
      shortenedStart: current.at(-1).occurredAt,
    };
  }
  return {
    current,
    previous: newest.length < MAX_SUMMARY_REGISTRATION_COUNT ? previous : null,
    shortenedStart: isShortened ? startInstant : null,
  };
}

function findExtremeDays(registrations) {
  const days = groupRegistrationsByDay(registrations).map((day) => ({
    ...day,
    ...summarizeMood(day.registrations),
  }));
  return findMoodExtremes(days);
}

function summarizeTasks(taskSeries, { therapistId, startDate, now }) {
  const range = { startDate, endDate: toDeviceDate(now) };
  return summarizeHomework(
    taskSeries.filter(({ task }) => task.assignedBy === therapistId),
    { range, now },
  ).filter((progress) => isRelevantInRange(progress, range));
}

/**
 * Summarises the time after the instant `since`, or the last
 * FIRST_SUMMARY_DAY_COUNT days if it is null, and compares it with an equally
 * long time before. It ignores private registrations and tasks that
 * `therapistId` did not assign, so client and therapist get the same result.
 * `shortenedStart` is the instant from which it counts if a limit applies.
 */
export function calculateSessionSummary({
  registrations,
  taskSeries,
  therapistId,
  since,
  now,
  homeworkStartDate = getHomeworkStartDate({ since, now }),
}) {
  const { current, previous, shortenedStart } = selectRegistrations(
    registrations,
    getBounds({ since, now }),
  );

  return {
    shortenedStart,
    hasPreviousPeriod: previous !== null,
    mood: compareMood(current, previous ?? []),
    extremeDays: findExtremeDays(current),
    topFeelings: findTopFeelings(current),
    homework: summarizeTasks(taskSeries, {
      therapistId,
      startDate: homeworkStartDate,
      now,
    }),
  };
}
