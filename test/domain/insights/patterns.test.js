import { addMonths, buildMoodCalendar } from "#domain/moodCalendar";
import {
  calculateMoodByDayPart,
  calculateMoodByWeekday,
  isNotableDifference,
} from "#domain/patterns";

import { buildMoods } from "../../support/moods.js";

const MONDAY = "2027-02-08";
const TUESDAY = "2027-02-09";
const SUNDAY = "2027-02-14";

const selectNonEmpty = (groups) => groups.filter(({ count }) => count > 0);

test("gives a mean only for the weekdays with five entries", () => {
  const groups = calculateMoodByWeekday([
    ...buildMoods(MONDAY, [3, 3, 3, 3, 4]),
    ...buildMoods(TUESDAY, [9, 9, 9, 9]),
    ...buildMoods(SUNDAY, [7, 7, 7, 7, 7]),
  ]);

  expect(selectNonEmpty(groups)).toEqual([
    { key: "monday", count: 5, meanMood: 3.2 },
    { key: "tuesday", count: 4, meanMood: null },
    { key: "sunday", count: 5, meanMood: 7 },
  ]);
});

test("gives no mean for a group that has no other side", () => {
  const groups = calculateMoodByWeekday(buildMoods(MONDAY, [3, 3, 3, 3, 3]));

  expect(selectNonEmpty(groups)).toEqual([
    { key: "monday", count: 5, meanMood: null },
  ]);
});

test("groups by the weekday and the time where an entry was recorded", () => {
  const inTokyo = buildMoods(SUNDAY, [5], {
    time: "21:15",
    utcOffsetMinutes: 540,
  });

  expect(selectNonEmpty(calculateMoodByWeekday(inTokyo))[0].key).toBe("monday");
  expect(selectNonEmpty(calculateMoodByDayPart(inTokyo))[0].key).toBe(
    "morning",
  );
});

test("compares the parts of the day", () => {
  const groups = calculateMoodByDayPart([
    ...buildMoods(MONDAY, [2, 2, 2, 2, 2], { time: "05:59" }),
    ...buildMoods(MONDAY, [6, 6, 6, 6, 6], { time: "06:00" }),
  ]);

  expect(selectNonEmpty(groups)).toEqual([
    { key: "morning", count: 5, meanMood: 6 },
    { key: "night", count: 5, meanMood: 2 },
  ]);
});

test.each([
  [4, false],
  [4.1, true],
])("a mean of %d differs notably from 3.6: %s", (meanMood, expected) => {
  expect(
    isNotableDifference({ lowest: { meanMood: 3.6 }, highest: { meanMood } }),
  ).toBe(expected);
});

test("lays a month out in whole weeks from Monday", () => {
  const weeks = buildMoodCalendar(buildMoods("2028-02-29", [4, 7]), "2028-02");

  expect(weeks.map((week) => week.length)).toEqual([7, 7, 7, 7, 7]);
  expect(weeks[0].slice(0, 2)).toMatchObject([null, { date: "2028-02-01" }]);
  expect(weeks[4].slice(1, 3)).toMatchObject([{ meanMood: 5.5 }, null]);
});

test("the month before January is in the previous year", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});
