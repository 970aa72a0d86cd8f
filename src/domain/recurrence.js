import { isEqual } from "es-toolkit";

import {
  addDays,
  countDaysBetween,
  toDeviceDate,
  toInstant,
} from "#domain/calendar";
import {
  countDoneSteps,
  createTask,
  getTaskValues,
  isOpenTask,
} from "#domain/task";

export const DEFAULT_REMINDER_TIME = "09:00";

const INTERVAL_DAYS = { daily: 1, weekly: 7 };

/**
 * Returns the instant of a task's reminder in the device's time zone, or null
 * if the task has no `dueDate`.
 */
export function getReminderTime({ dueDate, dueTime }) {
  return dueDate && toInstant(dueDate, dueTime ?? DEFAULT_REMINDER_TIME);
}

/** Returns "YYYY-MM-DDTHH:mm", which sorts dated tasks without date parsing. */
export function getLocalDueTime({ dueDate, dueTime }) {
  return `${dueDate}T${dueTime ?? DEFAULT_REMINDER_TIME}`;
}

/**
 * Returns the date of the first occurrence after `task.dueDate` whose reminder
 * time is later than the instant `now`, or null if `task` does not repeat.
 */
export function getNextDueDate(task, now) {
  const intervalDays = INTERVAL_DAYS[task.repeat];
  if (!intervalDays) {
    return null;
  }
  const elapsedDays = countDaysBetween(task.dueDate, toDeviceDate(now));
  const intervalCount = Math.max(1, Math.floor(elapsedDays / intervalDays));
  const dueDate = addDays(task.dueDate, intervalCount * intervalDays);
  const reminderTime = getReminderTime({ dueDate, dueTime: task.dueTime });
  return new Date(reminderTime) > new Date(now)
    ? dueDate
    : addDays(dueDate, intervalDays);
}

/** Returns 0 for the first task of a series, and n for `${seriesId}_${n}`. */
export function getInstanceIndex({ id, seriesId }) {
  return id === seriesId ? 0 : Number(id.slice(seriesId.length + 1));
}

/** Every device derives the same id, so a completion has one next instance. */
export function getNextInstanceId(task) {
  return `${task.seriesId}_${getInstanceIndex(task) + 1}`;
}

export function hasNextInstance({ status, repeat }) {
  return status === "done" && repeat !== "none";
}

/** Returns the instance that follows the completed, repeating `task`. */
export function createNextInstance(task) {
  const { ownerId, seriesId, assignedBy, completedAt: now } = task;
  return createTask(
    { ...getTaskValues(task), dueDate: getNextDueDate(task, now) },
    { id: getNextInstanceId(task), ownerId, seriesId, assignedBy, now },
  );
}

/** Returns whether `instance` is still as the completion of `task` created it. */
export function isUnchangedNextInstance(instance, task) {
  return (
    isOpenTask(instance) &&
    countDoneSteps(instance) === 0 &&
    isEqual(getTaskValues(instance), getTaskValues(createNextInstance(task)))
  );
}
