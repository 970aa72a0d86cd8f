// Progress summaries of the tasks that a therapist assigned. A range is
// `{ startDate, endDate }`.
import { differenceBy, isEqual, pick, sortBy, unionBy } from "es-toolkit";

import { toDeviceDate } from "#domain/common/calendar";
import { listAttempts } from "#domain/attempts/results";
import { getCompletionTime } from "#domain/tasks/occurrence";
import {
  getFirstDueDate,
  getIntervalDays,
  isRoutine,
} from "#domain/tasks/schedule";
import { EMPTY_TASK_VALUES, isOpenTask } from "#domain/tasks/task";
import { getCurrentItem } from "#domain/tasks/taskItems";
import {
  listDays,
  listIntervalOccurrences,
  listOccurrences,
} from "#domain/tasks/taskSeries";

/** The days of history that a therapist reads at once. */
export const HOMEWORK_DAY_COUNT = 28;

const TIMING_FIELDS = ["dueDate", "dueTime", "repeat", "weekdays", "endDate"];

function isInRange(instant, { startDate, endDate }) {
  const date = instant && toDeviceDate(instant);
  return Boolean(date) && date >= startDate && date <= endDate;
}

/** Returns how often a routine was done in `range`, and how often it was due. */
export function countCompletions(series, range) {
  const days = listDays(series, range);
  const openDays = days.filter(
    ({ date, isScheduled }) =>
      isScheduled &&
      !listIntervalOccurrences(series, date).some(getCompletionTime),
  );
  // A weekly routine that is done late is stored under its scheduled date.
  const lateOccurrences = listOccurrences(series).filter(
    (occurrence) =>
      getIntervalDays(series.task) > 1 &&
      occurrence.date < range.startDate &&
      isInRange(getCompletionTime(occurrence), range),
  );
  const doneCount =
    days.filter(({ answer }) => answer === "done").length +
    lateOccurrences.length;
  return { doneCount, dueCount: doneCount + openDays.length };
}

/** Returns `item` with the assigned steps that the client removed, as `isRemoved`. */
function restoreRemovedSteps(item) {
  const getId = (step) => step.id;
  const removedSteps = differenceBy(
    item.assignment?.steps ?? [],
    item.steps,
    getId,
  ).map((step) => ({ ...step, done: false, isRemoved: true }));
  return { ...item, steps: unionBy(item.steps, removedSteps, getId) };
}

function hasChangedTiming({ assignment, ...task }) {
  return (
    assignment !== null &&
    !isEqual(pick(task, TIMING_FIELDS), pick(assignment, TIMING_FIELDS))
  );
}

function summarizeSeries(series, { range, now }) {
  const item = restoreRemovedSteps(getCurrentItem(series, now));
  return {
    series,
    item,
    ...countCompletions(series, range),
    isActive: isOpenTask(series.task) && item.status !== "ended",
    removedStepCount: item.steps.filter((step) => step.isRemoved).length,
    hasChangedTiming: hasChangedTiming(series.task),
    attempts: listAttempts(listOccurrences(series)).filter(({ recordedAt }) =>
      isInRange(recordedAt, range),
    ),
  };
}

/**
 * Returns the progress of each series in `range`, the active ones first:
 * `{ series, item, doneCount, dueCount, isActive, removedStepCount,
 * hasChangedTiming, attempts }`.
 */
export function summarizeHomework(seriesList, { range, now }) {
  return sortBy(
    seriesList.map((series) => summarizeSeries(series, { range, now })),
    [
      ({ isActive }) => Number(!isActive),
      ({ item }) => item.title.toLowerCase(),
      ({ item }) => item.seriesId,
    ],
  );
}

/** Returns whether a result of summarizeHomework has anything to report. */
export function isRelevantInRange(progress, range) {
  const { isActive, dueCount, attempts, item } = progress;
  return (
    isActive ||
    dueCount > 0 ||
    attempts.length > 0 ||
    isInRange(item.completedAt, range) ||
    (item.removedBy === "client" && isInRange(item.removedAt, range))
  );
}

/** Returns the values of a new task that repeats `template` from `now` on. */
export function createValuesFromTemplate(template, now) {
  const values = { ...EMPTY_TASK_VALUES, ...template };
  const needsDate = isRoutine(values) || values.dueTime !== null;
  return {
    ...values,
    dueDate: needsDate ? getFirstDueDate(values.dueTime, now) : null,
    endDate: null,
  };
}
