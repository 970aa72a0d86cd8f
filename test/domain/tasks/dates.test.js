/** @jest-environment ./test/support/setup/timeZoneEnvironment.cjs */
import { toDeviceDate, toInstant } from "#domain/common/calendar";
import { getReminderTime } from "#domain/tasks/schedule";
import { getGroupName } from "#domain/tasks/taskGroups";
import { getOpenDate } from "#domain/tasks/taskSeries";

import {
  buildCompletion,
  buildRoutine,
  buildSeries,
  buildTask,
} from "../../support/tasks/tasks.js";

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
    [{ dueTime: "08:00" }, "02-08 12:00", "02-08", "02-09"],
    [{ dueTime: "13:00" }, "02-08 12:30", "02-08", "02-09"],
    [{ dueTime: "22:00" }, "02-08 00:30", "02-07", "02-08"],
    [{ dueTime: "22:00" }, "02-08 04:00", "02-08", "02-09"],
    [{ dueTime: "00:15" }, "02-08 00:30", "02-08", "02-09"],
    [{ dueTime: "08:00" }, "01-20 12:00", "02-01", "02-02"],
    [{ weekdays: [1, 5] }, "02-09 12:00", "02-12", "02-15"],
    [{ weekdays: [7] }, "03-14 12:00", "03-14", "03-21"],
    [{ endDate: "2027-02-08" }, "02-08 12:00", "02-08", null],
    [{ repeat: "weekly" }, "02-10 12:00", "02-08", "02-15"],
    [{ repeat: "biweekly" }, "02-10 12:00", "02-01", "02-15"],
    [{ repeat: "biweekly" }, "04-12 12:00", "04-12", "04-26"],
  ])(
    "a routine from 1 February with %j, ticked on %s, counts for %s and is next due on %s",
    (overrides, localTime, expectedDay, nextDay) => {
      const routine = buildRoutine(overrides);
      const now = toInstant(...`2027-${localTime}`.split(" "));

      const date = getOpenDate(buildSeries(routine), now);
      const tickedSeries = buildSeries(routine, [
        buildCompletion(routine, date),
      ]);

      expect(date).toBe(`2027-${expectedDay}`);
      expect(getOpenDate(tickedSeries, now)).toBe(nextDay && `2027-${nextDay}`);
    },
  );
});
