/** @jest-environment ./test/support/setup/timeZoneEnvironment.cjs */
import { toInstant } from "#domain/common/calendar";
import {
  listOverlaps,
  listStartInstants,
} from "#domain/sessions/sessionSchedule";

const VALUES = {
  id: "new",
  date: "2027-03-22",
  time: "10:00",
  durationMinutes: 60,
  repeat: "weekly",
  sessionCount: 2,
};

beforeAll(() => globalThis.setTimeZone("Europe/Amsterdam"));

test.each([
  ["none", ["2027-03-22T09:00:00.000Z"]],
  ["weekly", ["2027-03-22T09:00:00.000Z", "2027-03-29T08:00:00.000Z"]],
  ["biweekly", ["2027-03-22T09:00:00.000Z", "2027-04-05T08:00:00.000Z"]],
])("repeat %s keeps 10:00 across daylight saving", (repeat, expected) => {
  expect(listStartInstants({ ...VALUES, repeat })).toEqual(expected);
});

test.each([
  ["other", "09:15", 0],
  ["other", "09:16", 1],
  ["other", "10:59", 1],
  ["other", "11:00", 0],
  ["new_1", "10:00", 0],
])(
  "session %s of default length at %s in week two has %i overlaps",
  (id, time, expectedCount) => {
    const session = { id, scheduledAt: toInstant("2027-03-29", time) };

    expect(listOverlaps(VALUES, [session])).toHaveLength(expectedCount);
  },
);
