// A reminder is `{ id, fireAt, title, target }`. `fireAt` is an instant, and
// `target` is what a tap opens: a `kind`, with the `taskId` or `sessionId`.
import dayjs from "dayjs";
import { compact, range, sortBy } from "es-toolkit";

import {
  addDays,
  toDeviceDate,
  toDeviceTime,
  toInstant,
} from "#domain/calendar";
import {
  getLocalDueTime,
  getNextDueDate,
  getReminderTime,
} from "#domain/recurrence";
import { getRegistrationDate } from "#domain/registration";
import { isOpenTask } from "#domain/task";
import { sortByDueTime } from "#domain/taskGroups";

// iOS keeps 64 pending notifications.
export const MAX_REMINDER_COUNT = 60;
const SESSION_LEAD_MINUTES = 15;

/** An occurrence is a task on one of its dates. Returns null after the last. */
function getNextOccurrence(occurrence, now) {
  const dueDate = getNextDueDate(occurrence, now);
  return dueDate && { ...occurrence, dueDate, isRepetition: true };
}

function createTaskReminder(occurrence) {
  const { id, dueDate, title, isRepetition } = occurrence;
  return {
    id: isRepetition ? `${id}@${dueDate}` : id,
    fireAt: getReminderTime(occurrence),
    title,
    target: { kind: "task", taskId: id },
  };
}

/** A routine also gets reminders on its later dates, in case it is missed. */
function deriveTaskReminders({ tasks, now }) {
  const localNow = `${toDeviceDate(now)}T${toDeviceTime(now)}`;
  const firstOccurrences = tasks
    .filter((task) => isOpenTask(task) && task.dueDate)
    .map((task) =>
      getLocalDueTime(task) > localNow ? task : getNextOccurrence(task, now),
    );
  const reminders = [];
  let queue = sortByDueTime(compact(firstOccurrences));
  while (queue.length > 0 && reminders.length < MAX_REMINDER_COUNT) {
    const [earliest, ...others] = queue.slice(0, MAX_REMINDER_COUNT);
    reminders.push(createTaskReminder(earliest));
    queue = sortByDueTime(
      compact([...others, getNextOccurrence(earliest, now)]),
    );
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
    sourceName: "tasks",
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
 * `sources` is `{ tasks, registrations, sessions, settings, texts, now }`, where
 * a list that has not loaded is null.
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
