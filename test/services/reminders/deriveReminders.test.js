/** @jest-environment ./test/support/setup/timeZoneEnvironment.cjs */
import { range } from "es-toolkit";

import { addDays, toInstant } from "#domain/common/calendar";
import { deriveReminders } from "#services/reminders/deriveReminders";

import { buildRegistration } from "../../support/journal/registrations.js";
import { buildTask } from "../../support/tasks/tasks.js";
import { buildSources, TEXTS } from "./reminderFixtures.js";

const SESSION = {
  id: "intake",
  status: "scheduled",
  scheduledAt: "2027-02-20T10:00:00.000Z",
};

/** Derives the reminders, by default at noon on 10 February 2027. */
function getReminders(overrides) {
  const now = toInstant("2027-02-10", "12:00");
  return deriveReminders(buildSources({ now, ...overrides }));
}

function getFirstTimes(overrides, count = 2) {
  return getReminders(overrides)
    .slice(0, count)
    .map((reminder) => reminder.fireAt);
}

function buildRegistrationAt(date, time) {
  const occurredAt = toInstant(date, time);
  const utcOffsetMinutes = -new Date(occurredAt).getTimezoneOffset();
  return buildRegistration({ occurredAt, utcOffsetMinutes });
}

test("a daily task in New York stays at 08:00 across the clock change", () => {
  globalThis.setTimeZone("America/New_York");
  const tasks = [
    buildTask({ dueDate: "2027-03-12", dueTime: "08:00", repeat: "daily" }),
  ];

  expect(getFirstTimes({ tasks }, 4)).toEqual([
    "2027-03-12T13:00:00.000Z",
    "2027-03-13T13:00:00.000Z",
    "2027-03-14T12:00:00.000Z",
    "2027-03-15T12:00:00.000Z",
  ]);
});

describe.each(["America/Los_Angeles", "Europe/Amsterdam", "Asia/Tokyo"])(
  "in %s",
  (timeZone) => {
    beforeAll(() => globalThis.setTimeZone(timeZone));

    test("a task is reminded at its due time, with its title", () => {
      const task = buildTask({ dueDate: "2027-02-10", dueTime: "12:01" });

      expect(getReminders({ tasks: [task] })).toEqual([
        {
          id: task.id,
          fireAt: toInstant("2027-02-10", "12:01"),
          title: task.title,
          target: { kind: "task", taskId: task.id },
        },
      ]);
    });

    test.each([
      ["undated", { dueDate: null }],
      ["past its time", { dueDate: "2027-02-10", dueTime: "12:00" }],
      ["done", { status: "done" }],
      ["hidden", { isHidden: true }],
    ])("a task that is %s has no reminder", (_description, overrides) => {
      const tasks = [buildTask({ dueDate: "2027-02-11", ...overrides })];

      expect(getReminders({ tasks })).toEqual([]);
    });

    test.each([
      ["daily", ["2027-02-11", "2027-02-12"]],
      ["weekly", ["2027-02-15", "2027-02-22"]],
    ])("a missed %s routine keeps reminding", (repeat, expectedDates) => {
      const tasks = [buildTask({ dueDate: "2027-02-01", repeat })];

      expect(getFirstTimes({ tasks })).toEqual(
        expectedDates.map((date) => toInstant(date, "09:00")),
      );
    });

    test("of 100 tasks the earliest 60 are reminded, and the rest follow", () => {
      const dates = range(100).map((index) => addDays("2027-03-01", index));
      const tasks = dates.map((id) => buildTask({ id, dueDate: id })).reverse();

      const firstReminders = getReminders({ tasks });
      const now = firstReminders.at(-1).fireAt;
      const laterReminders = getReminders({ tasks, now });

      expect(firstReminders.map(({ id }) => id)).toEqual(dates.slice(0, 60));
      expect(laterReminders.map(({ id }) => id)).toEqual(dates.slice(60));
    });

    test.each([
      ["2027-02-09", "23:59", ["2027-02-10", "2027-02-11"]],
      ["2027-02-10", "00:00", ["2027-02-11", "2027-02-12"]],
    ])(
      "after an entry on %s at %s, the journal reminders are on %j",
      (date, time, expectedDates) => {
        const times = getFirstTimes({
          registrations: [buildRegistrationAt(date, time)],
          settings: { journalReminderTime: "20:30" },
        });

        expect(times).toEqual(
          expectedDates.map((day) => toInstant(day, "20:30")),
        );
      },
    );
  },
);

test("a live session has no reminder", () => {
  const sessions = [{ ...SESSION, status: "live" }];

  expect(getReminders({ sessions })).toEqual([]);
});

test("a scheduled session is reminded 15 minutes before", () => {
  expect(getReminders({ sessions: [SESSION] })).toEqual([
    {
      id: "session@intake",
      fireAt: "2027-02-20T09:45:00.000Z",
      title: TEXTS.sessionTitle,
      target: { kind: "session", sessionId: "intake" },
    },
  ]);
});

test.each([
  ["isTaskReminderEnabled", "session"],
  ["isSessionReminderEnabled", "task"],
])("without %s only the %s reminder remains", (settingName, kind) => {
  const reminders = getReminders({
    tasks: [buildTask({ dueDate: "2027-02-11" })],
    sessions: [SESSION],
    settings: { [settingName]: false },
  });

  expect(reminders).toMatchObject([{ target: { kind } }]);
});

test("all kinds together have 60 reminders, each with its own id", () => {
  const reminders = getReminders({
    tasks: [buildTask({ dueDate: "2027-02-11", repeat: "daily" })],
    sessions: [SESSION],
    settings: { journalReminderTime: "20:30" },
  });

  expect(reminders).toHaveLength(60);
  expect(new Set(reminders.map(({ id }) => id)).size).toBe(60);
});
