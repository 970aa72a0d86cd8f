// A schedule is `{ dueDate, repeat, weekdays, endDate }`. For a routine,
// `dueDate` is the date on which the schedule starts.
import { isEqual, pick } from "es-toolkit";

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getIsoWeekday,
  toDeviceDate,
  toDeviceTime,
  toInstant,
} from "#domain/common/calendar";

export const DEFAULT_REMINDER_TIME = "09:00";
export const MAX_PAST_SCHEDULE_COUNT = 20;
/** The days, up to today, that can be ticked and unticked. */
const RECENT_DAY_COUNT = 7;
/** ISO 8601: 1 is Monday. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const INTERVAL_DAYS = { daily: 1, weekly: 7, biweekly: 14 };
// Until this time, a routine that was due yesterday still counts for yesterday.
const DAY_ROLLOVER_TIME = "04:00";

export const REPEAT_OPTIONS = ["none", ...Object.keys(INTERVAL_DAYS)];

export function isRoutine({ repeat }) {
  return repeat !== "none";
}

export function getIntervalDays({ repeat }) {
  return INTERVAL_DAYS[repeat] ?? 1;
}

export function getSchedule(task) {
  return pick(task, ["dueDate", "repeat", "weekdays", "endDate"]);
}

export function getRecentRange(today) {
  return { startDate: addDays(today, 1 - RECENT_DAY_COUNT), endDate: today };
}

function includesDate(schedule, date) {
  const { dueDate, repeat, weekdays, endDate } = schedule;
  if (!isRoutine(schedule) || date < dueDate || (endDate && date > endDate)) {
    return false;
  }
  return repeat === "daily"
    ? weekdays.includes(getIsoWeekday(date))
    : countDaysBetween(dueDate, date) % getIntervalDays(schedule) === 0;
}

/** Returns the schedule that applied on `date`, so an edit changes no past day. */
export function getScheduleOn(task, date) {
  return task.pastSchedules.find(({ replacedOn }) => date < replacedOn) ?? task;
}

export function isScheduledOn(task, date) {
  return includesDate(getScheduleOn(task, date), date);
}

/** Returns the first date of `schedule` from `fromDate` on, or null. */
export function findScheduledDate(schedule, fromDate) {
  const startDate = fromDate > schedule.dueDate ? fromDate : schedule.dueDate;
  const dayCount = Math.max(DAYS_PER_WEEK, getIntervalDays(schedule));
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset += 1) {
    const date = addDays(startDate, dayOffset);
    if (includesDate(schedule, date)) {
      return date;
    }
  }
  return null;
}

/** Uses the schedule that applied on `date`, so an edit makes no past day due. */
function isStillDue(task, date, today) {
  const nextDate = addDays(date, getIntervalDays(getScheduleOn(task, date)));
  return isScheduledOn(task, date) && date <= today && today < nextDate;
}

/**
 * Returns the date for which the routine `task` is due at the instant `now`, or
 * null. A weekly or biweekly routine stays due until its next date.
 */
export function getCurrentDate(task, now) {
  const today = toDeviceDate(now);
  const yesterday = addDays(today, -1);
  const time = toDeviceTime(now);
  const isBeforeRollover =
    time < DAY_ROLLOVER_TIME && time < (task.dueTime ?? DEFAULT_REMINDER_TIME);
  if (isBeforeRollover && includesDate(task, yesterday)) {
    return yesterday;
  }
  if (isScheduledOn(task, today)) {
    return today;
  }
  const hasEnded = task.endDate !== null && task.endDate < today;
  const intervalStart = addDays(today, 1 - getIntervalDays(task));
  const date = findScheduledDate(task, intervalStart);
  return date && !hasEnded && isStillDue(task, date, today) ? date : null;
}

/** Returns the `pastSchedules` of `task` once it has the schedule of `values`. */
export function getPastSchedules(task, values, today) {
  const schedule = getSchedule(task);
  if (isEqual(schedule, getSchedule(values))) {
    return task.pastSchedules;
  }
  const pastSchedules = task.pastSchedules.map((past) =>
    past.replacedOn > today ? { ...past, replacedOn: today } : past,
  );
  const hasPastDates =
    isRoutine(task) &&
    task.dueDate < today &&
    pastSchedules.at(-1)?.replacedOn !== today;
  if (hasPastDates) {
    pastSchedules.push({ ...schedule, replacedOn: today });
  }
  return pastSchedules.slice(-MAX_PAST_SCHEDULE_COUNT);
}

/** Returns today, or tomorrow if `dueTime` has passed at the instant `now`. */
export function getFirstDueDate(dueTime, now) {
  const hasPassed = dueTime !== null && dueTime <= toDeviceTime(now);
  return addDays(toDeviceDate(now), hasPassed ? 1 : 0);
}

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

/** Returns whether a task's reminder, or a routine's first one today, is past. */
export function hasMissedReminder(task, now) {
  const isRelevant = isRoutine(task)
    ? task.dueDate === toDeviceDate(now) && task.dueTime !== null
    : task.dueDate !== null;
  return isRelevant && getReminderTime(task) <= now;
}
