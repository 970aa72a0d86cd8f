// A reminder is `{ id, fireAt, title, target }`. `fireAt` is an instant, and
// `target` is what a tap opens: a `kind`, with the `taskId` or `sessionId`.
import dayjs from "dayjs";
import { compact, range, sortBy } from "es-toolkit";

import {
  addDays,
  toDeviceDate,
  toDeviceTime,
  toInstant,
} from "#domain/common/calendar";
import { getRegistrationDate } from "#domain/journal/registration";
import {
  getLocalDueTime,
  getReminderTime,
  isRoutine,
} from "#domain/tasks/schedule";
import { isOpenTask } from "#domain/tasks/task";
import { sortByDueTime } from "#domain/tasks/taskGroups";
import { findOpenDate } from "#domain/tasks/taskSeries";

// iOS keeps 64 pending notifications.
export const MAX_REMINDER_COUNT = 60;
const SESSION_LEAD_MINUTES = 15;

/** Returns the task of `series` on its first open date from `fromDate`, or null. */
function findDueTask(series, fromDate) {
  const { task } = series;
  const dueDate = isRoutine(task)
    ? findOpenDate(series, fromDate)
    : task.dueDate;
  return dueDate && dueDate >= fromDate ? { ...task, dueDate, series } : null;
}

function createTaskReminder(dueTask) {
  const { id, seriesId, dueDate, title } = dueTask;
  return {
    id: isRoutine(dueTask) ? `${seriesId}@${dueDate}` : id,
    fireAt: getReminderTime(dueTask),
    title,
    target: { kind: "task", taskId: id },
  };
}

/** A routine gets one reminder for each date that has no answer yet. */
function deriveTaskReminders({ taskSeries, now }) {
  const today = toDeviceDate(now);
  const localNow = `${today}T${toDeviceTime(now)}`;
  const firstDueTasks = taskSeries
    .filter(({ task }) => isOpenTask(task))
    .map((series) => {
      const hasPassed =
        getLocalDueTime({ ...series.task, dueDate: today }) <= localNow;
      return findDueTask(series, addDays(today, hasPassed ? 1 : 0));
    });
  const reminders = [];
  let queue = sortByDueTime(compact(firstDueTasks));
  while (queue.length > 0 && reminders.length < MAX_REMINDER_COUNT) {
    const [earliest, ...others] = queue.slice(0, MAX_REMINDER_COUNT);
    const next = findDueTask(earliest.series, addDays(earliest.dueDate, 1));
    reminders.push(createTaskReminder(earliest));
    queue = sortByDueTime(compact([...others, next]));
  }
  return reminders;
}

function hasRegistrationOn(registrations, date) {
  // Comparing strings first avoids a date calculation for each older entry.
  const earliestUtcDate = addDays(date, -1);
  return registrations.some(
    (registration) =>
      registration.occurredAt >= earliestUtcDate &&
      getRegistrationDate(registration) === date,
  );
}

function deriveJournalReminders({ registrations, settings, texts, now }) {
  const today = toDeviceDate(now);
  const firstDayOffset = hasRegistrationOn(registrations, today) ? 1 : 0;
  return range(firstDayOffset, MAX_REMINDER_COUNT)
    .map((dayOffset) => addDays(today, dayOffset))
    .map((date) => ({
      id: `journal@${date}`,
      fireAt: toInstant(date, settings.journalReminderTime),
      title: texts.journalTitle,
      target: { kind: "journal" },
    }));
}

function deriveSessionReminders({ sessions, texts }) {
  return sessions
    .filter((session) => session.status === "scheduled")
    .map(({ id, scheduledAt }) => ({
      id: `session@${id}`,
      fireAt: dayjs(scheduledAt)
        .subtract(SESSION_LEAD_MINUTES, "minute")
        .toISOString(),
      title: texts.sessionTitle,
      target: { kind: "session", sessionId: id },
    }));
}

/** For each kind: the setting that enables it, and the source of its records. */
export const REMINDER_KINDS = {
  task: {
    settingName: "isTaskReminderEnabled",
    sourceName: "taskSeries",
    derive: deriveTaskReminders,
  },
  journal: {
    settingName: "journalReminderTime",
    sourceName: "registrations",
    derive: deriveJournalReminders,
  },
  session: {
    settingName: "isSessionReminderEnabled",
    sourceName: "sessions",
    derive: deriveSessionReminders,
  },
};

/**
 * Returns the earliest MAX_REMINDER_COUNT reminders after the instant `now`.
 * `sources` is `{ taskSeries, registrations, sessions, settings, texts, now }`,
 * where a list that has not loaded is null.
 */
export function deriveReminders(sources) {
  const reminders = Object.values(REMINDER_KINDS)
    .filter(
      ({ settingName, sourceName }) =>
        sources.settings[settingName] && sources[sourceName],
    )
    .flatMap((kind) => kind.derive(sources))
    .filter((reminder) => reminder.fireAt > sources.now);
  return sortBy(reminders, ["fireAt"]).slice(0, MAX_REMINDER_COUNT);
}

/** Returns the enabled kinds whose records have not loaded. */
export function getUnloadedKinds(sources) {
  return Object.keys(REMINDER_KINDS).filter((kind) => {
    const { settingName, sourceName } = REMINDER_KINDS[kind];
    return sources.settings[settingName] && !sources[sourceName];
  });
}
