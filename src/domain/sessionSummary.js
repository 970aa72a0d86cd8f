import dayjs from "dayjs";
import { groupBy, orderBy, partition, sortBy } from "es-toolkit";

import { addDays, toDeviceDate } from "#domain/calendar";
import { findTopFeelings } from "#domain/insights";
import { compareMood, summarizeMood } from "#domain/moodStatistics";
import { findMoodExtremes } from "#domain/patterns";
import { groupRegistrationsByDay } from "#domain/registrationDays";

/** The days that the summary covers when no session has been held. */
export const FIRST_SUMMARY_DAY_COUNT = 14;

// Elapsed time, not calendar days, so the bounds are equal in every time zone.
function getBounds({ since, now }) {
  const start = since
    ? dayjs(since)
    : dayjs(now).subtract(FIRST_SUMMARY_DAY_COUNT * 24, "hour");
  const elapsedMs = Math.max(0, dayjs(now).diff(start));
  return {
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

function findExtremeDays(registrations) {
  const days = groupRegistrationsByDay(registrations).map((day) => ({
    date: day.date,
    ...summarizeMood(day.registrations),
  }));
  return findMoodExtremes(days);
}

function summarizeSeries(tasks) {
  const [doneTasks, openTasks] = partition(
    orderBy(tasks, ["updatedAt"], ["desc"]),
    ({ status }) => status === "done",
  );
  const { seriesId, title, steps } = openTasks[0] ?? doneTasks[0];
  return {
    seriesId,
    title,
    doneCount: doneTasks.length,
    stepCount: steps.length,
    doneStepCount: steps.filter(({ done }) => done).length,
  };
}

function summarizeTasks(tasks, { therapistId, startInstant }) {
  const assignedTasks = tasks
    .filter((task) => task.assignedBy === therapistId && !task.isHidden)
    .filter(
      (task) => task.status === "open" || task.completedAt > startInstant,
    );
  const series = Object.values(
    groupBy(assignedTasks, ({ seriesId }) => seriesId),
  ).map(summarizeSeries);
  return sortBy(series, ["doneCount", "seriesId"]);
}

/**
 * Summarises the time after the instant `since`, or the last
 * FIRST_SUMMARY_DAY_COUNT days if it is null, and compares it with an equally
 * long time before. It ignores private registrations and tasks that
 * `therapistId` did not assign, so client and therapist get the same result.
 */
export function calculateSessionSummary({
  registrations,
  tasks,
  therapistId,
  since,
  now,
}) {
  const { startInstant, previousStartInstant } = getBounds({ since, now });
  const [current, previous] = partition(
    registrations.filter(
      ({ isPrivate, occurredAt }) =>
        !isPrivate && occurredAt > previousStartInstant,
    ),
    ({ occurredAt }) => occurredAt > startInstant,
  );

  return {
    mood: compareMood(current, previous),
    extremeDays: findExtremeDays(current),
    topFeelings: findTopFeelings(current),
    taskSeries: summarizeTasks(tasks, { therapistId, startInstant }),
  };
}
