/** @jest-environment ./test/support/timeZoneEnvironment.cjs */
import fc from "fast-check";

import { addDays, toDeviceDate, toInstant } from "#domain/calendar";
import { getNextDueDate, getReminderTime } from "#domain/recurrence";
import { getGroupName } from "#domain/taskGroups";

import { buildTask } from "../../support/tasks.js";

// Each zone with the instant of 09:00 on 10 February 2027. Santiago changes its
// clocks at midnight, and Lord Howe by half an hour.
describe.each([
  ["UTC", "2027-02-10T09:00:00.000Z"],
  ["America/Los_Angeles", "2027-02-10T17:00:00.000Z"],
  ["America/New_York", "2027-02-10T14:00:00.000Z"],
  ["America/Santiago", "2027-02-10T12:00:00.000Z"],
  ["Asia/Tokyo", "2027-02-10T00:00:00.000Z"],
  ["Australia/Lord_Howe", "2027-02-09T22:00:00.000Z"],
  ["Pacific/Kiritimati", "2027-02-09T19:00:00.000Z"],
])("in %s", (timeZone, expectedReminderTime) => {
  beforeAll(() => globalThis.setTimeZone(timeZone));

  test("a task without a time is reminded at 09:00 local time", () => {
    const task = buildTask({ dueDate: "2027-02-10" });

    expect(getReminderTime(task)).toBe(expectedReminderTime);
  });

  test.each([
    ["2027-02-09", "23:59", "upcoming"],
    ["2027-02-10", "00:00", "today"],
    ["2027-02-10", "23:59", "today"],
    ["2027-02-11", "00:00", "overdue"],
  ])("on %s at %s, a task due on 10 February is %s", (date, time, expected) => {
    const task = buildTask({ dueDate: "2027-02-10" });
    const today = toDeviceDate(toInstant(date, time));

    expect(getGroupName(task, today)).toBe(expected);
  });

  test.each([
    ["daily", "08:00", "2027-02-08", "12:00", "2027-02-09"],
    ["daily", "08:00", "2027-02-08", "08:00", "2027-02-09"],
    ["daily", "08:00", "2027-02-08", "07:59", "2027-02-08"],
    ["daily", "08:00", "2027-01-20", "12:00", "2027-02-02"],
    ["daily", null, "2027-02-08", "08:30", "2027-02-08"],
    ["weekly", null, "2027-02-10", "12:00", "2027-02-15"],
    ["none", null, "2027-02-10", "12:00", null],
  ])(
    "repeat %s at %s, due 1 February and completed on %s at %s, is next due on %s",
    (repeat, dueTime, date, time, expected) => {
      const task = buildTask({ dueDate: "2027-02-01", dueTime, repeat });

      expect(getNextDueDate(task, toInstant(date, time))).toBe(expected);
    },
  );

  test("getNextDueDate agrees with stepping through every occurrence", () => {
    const cases = fc.record({
      dayOfYear: fc.nat(365),
      elapsedHours: fc.integer({ min: -48, max: 24 * 40 }),
      dueTime: fc.constantFrom(null, "00:00", "02:30", "23:59"),
      repeat: fc.constantFrom("daily", "weekly"),
    });
    const property = fc.property(
      cases,
      ({ dayOfYear, elapsedHours, ...schedule }) => {
        const task = { ...schedule, dueDate: addDays("2027-01-01", dayOfYear) };
        const now = new Date(
          Date.parse(task.dueDate) + elapsedHours * 3_600_000,
        ).toISOString();
        let expected = task.dueDate;
        do {
          expected = addDays(expected, task.repeat === "daily" ? 1 : 7);
        } while (getReminderTime({ ...task, dueDate: expected }) <= now);

        expect(getNextDueDate(task, now)).toBe(expected);
      },
    );

    fc.assert(property, { seed: 4, numRuns: 300 });
  });
});
