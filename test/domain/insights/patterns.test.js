import { range } from "es-toolkit";

import { addDays } from "#domain/common/calendar";
import { calculateInsights } from "#domain/insights/insights";

import { buildMoods } from "../../support/insights/moods.js";

const PERIOD = { endDate: "2027-02-15", dayCount: 90 };
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = range(5).map((index) =>
  addDays("2027-02-08", index),
);

function repeatWeekly(lastDate, weekCount, moods, options) {
  return range(weekCount).flatMap((index) =>
    buildMoods(addDays(lastDate, -7 * index), moods, options),
  );
}

const selectNonEmptyGroups = (groups) =>
  groups.filter(({ dayCount }) => dayCount > 0);

test("gives a mean of daily means for the weekdays with five days", () => {
  const { moodByWeekday } = calculateInsights(
    [
      ...repeatWeekly(addDays(MONDAY, -7), 4, [3]),
      ...buildMoods(MONDAY, [8, 8, 8, 8]),
      ...[TUESDAY, WEDNESDAY, THURSDAY].flatMap((date) =>
        repeatWeekly(date, 5, [7]),
      ),
      ...repeatWeekly(FRIDAY, 4, [9, 9]),
    ],
    PERIOD,
  );

  expect(moodByWeekday[0]).toEqual({ key: "monday", dayCount: 5, meanMood: 4 });
  expect(moodByWeekday[4]).toEqual({
    key: "friday",
    dayCount: 4,
    meanMood: null,
  });
});

test("gives no groups if most of them have too few days", () => {
  const insights = calculateInsights(repeatWeekly(MONDAY, 5, [3]), PERIOD);

  expect(insights).toMatchObject({ moodByWeekday: [], moodByDayPart: [] });
});

test("groups by the weekday and the time where an entry was recorded", () => {
  const inTokyo = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY].flatMap((date) => [
    ...repeatWeekly(date, 5, [2], { time: "20:59", utcOffsetMinutes: 540 }),
    ...repeatWeekly(date, 5, [6], { time: "21:00", utcOffsetMinutes: 540 }),
  ]);

  const { moodByWeekday, moodByDayPart } = calculateInsights(inTokyo, PERIOD);

  expect(selectNonEmptyGroups(moodByWeekday)[0].key).toBe("tuesday");
  expect(selectNonEmptyGroups(moodByDayPart)).toEqual([
    { key: "morning", dayCount: 20, meanMood: 6 },
    { key: "night", dayCount: 20, meanMood: 2 },
  ]);
});
