import { toDeviceDate } from "#domain/common/calendar";
import { listAttempts } from "#domain/attempts/results";
import {
  getAnswer,
  getCompletionTime,
  getOccurrenceId,
} from "#domain/tasks/occurrence";
import {
  findScheduledDate,
  getCurrentDate,
  isRoutine,
  isScheduledOn,
} from "#domain/tasks/schedule";
import { applyTicks } from "#domain/tasks/task";
import {
  getOpenDate,
  listIntervalOccurrences,
  listOccurrences,
} from "#domain/tasks/taskSeries";

/**
 * A Task as one row shows it. It is derived, and never stored. For a routine,
 * `dueDate`, `status`, `completedAt` and `steps` are those of one date.
 *
 * @typedef {object} TaskItem
 * @property {string} key Unique among all items.
 * @property {string|null} date The date of its Occurrence, or null if the task
 *   itself holds the progress.
 * @property {"open"|"done"|"ended"} status
 * @property {boolean} isSkipped Whether its answer is "It didn't happen".
 */

const SYNC_STATES_BY_PRIORITY = ["failed", "local", "synced"];

function combineSyncStates(records) {
  return SYNC_STATES_BY_PRIORITY.find((syncState) =>
    records.some((record) => record?.syncState === syncState),
  );
}

/** Returns the item of a task that does not repeat, or of an ended routine. */
export function createTaskItem(series) {
  const { task } = series;
  const occurrences = listOccurrences(series);
  const isDone = task.status === "done";
  const hasEnded = !isDone && (task.isHidden || isRoutine(task));
  return {
    ...task,
    key: task.id,
    date: null,
    status: hasEnded ? "ended" : task.status,
    isSkipped:
      !isDone &&
      !hasEnded &&
      listAttempts(occurrences).at(-1)?.status === "skipped",
    syncState: combineSyncStates([task, ...occurrences]),
  };
}

export function createOccurrenceItem({ task, occurrencesByDate }, date) {
  const occurrence = occurrencesByDate[date];
  const answer = getAnswer(occurrence);
  return {
    ...task,
    key: getOccurrenceId(task, date),
    date,
    dueDate: date,
    status: answer === "done" ? "done" : "open",
    completedAt: getCompletionTime(occurrence),
    steps: applyTicks(task.steps, occurrence?.doneStepIds ?? []),
    isSkipped: answer === "skipped",
    syncState: combineSyncStates([task, occurrence]),
  };
}

/** Returns a routine's open item, or else the item of the task itself. */
export function getMainItem(series, now) {
  const date = isRoutine(series.task) ? getOpenDate(series, now) : null;
  return date ? createOccurrenceItem(series, date) : createTaskItem(series);
}

/** As getCurrentDate, but a date that was answered before midnight has passed. */
function getShownDate({ task, occurrencesByDate }, now) {
  const today = toDeviceDate(now);
  const date = getCurrentDate(task, now);
  const occurrence = occurrencesByDate[date];
  const wasAnsweredEarlier =
    getAnswer(occurrence) && toDeviceDate(occurrence.updatedAt) < today;
  return wasAnsweredEarlier && isScheduledOn(task, today) ? today : date;
}

/** As getMainItem, but a routine stays at an answered date until that has passed. */
export function getCurrentItem(series, now) {
  const { task, occurrencesByDate } = series;
  if (!isRoutine(task) || task.isHidden) {
    return createTaskItem(series);
  }
  const today = toDeviceDate(now);
  const date = getShownDate(series, now);
  // Between two dates, a routine can be done in addition, or early.
  const occurrences = date
    ? listIntervalOccurrences(series, date)
    : [today, findScheduledDate(task, today)].map(
        (day) => occurrencesByDate[day],
      );
  const answered =
    occurrences.find(getCompletionTime) ?? occurrences.find(getAnswer);
  return answered
    ? createOccurrenceItem(series, answered.date)
    : getMainItem(series, now);
}
