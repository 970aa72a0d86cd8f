import { addMonths, buildMoodCalendar } from "#domain/insights/moodCalendar";

import { buildMoods } from "../../support/insights/moods.js";

test("lays a month out in whole weeks from Monday", () => {
  const weeks = buildMoodCalendar(buildMoods("2028-02-29", [4, 7]), "2028-02");

  expect(weeks.map((week) => week.length)).toEqual([7, 7, 7, 7, 7]);
  expect(weeks[0].slice(0, 2)).toMatchObject([null, { date: "2028-02-01" }]);
  expect(weeks[4].slice(1, 3)).toMatchObject([{ meanMood: 5.5 }, null]);
});

test("the month before January is in the previous year", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});
