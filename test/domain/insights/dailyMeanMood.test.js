/** @jest-environment ./test/support/setup/timeZoneEnvironment.cjs */
import { calculateDailyMeanMood } from "#domain/insights/insights";

import { buildMoods } from "../../support/insights/moods.js";

const DATE = "2027-02-10";

function calculateDayMean(registrations) {
  const [day] = calculateDailyMeanMood(registrations, {
    endDate: DATE,
    dayCount: 1,
  });
  return day.meanMood;
}

test("rounds the mean of 4, 4 and 5 to 4.3", () => {
  expect(calculateDayMean(buildMoods(DATE, [4, 4, 5]))).toBe(4.3);
});

test("rounds a half up: twenty moods that sum to 87 give 4.4", () => {
  const moods = [...Array(13).fill(4), ...Array(7).fill(5)];

  expect(calculateDayMean(buildMoods(DATE, moods))).toBe(4.4);
});

test("returns each day oldest first, with null for a day without entries", () => {
  const registrations = [
    ...buildMoods("2027-02-10", [7]),
    ...buildMoods("2027-02-08", [3]),
  ];

  expect(
    calculateDailyMeanMood(registrations, { endDate: DATE, dayCount: 3 }),
  ).toEqual([
    { date: "2027-02-08", meanMood: 3 },
    { date: "2027-02-09", meanMood: null },
    { date: "2027-02-10", meanMood: 7 },
  ]);
});

test("a day includes 00:00 and 23:59, and not the minutes around them", () => {
  const registrations = [
    ...buildMoods("2027-02-09", [10], { time: "23:59" }),
    ...buildMoods(DATE, [2], { time: "00:00" }),
    ...buildMoods(DATE, [4], { time: "23:59" }),
    ...buildMoods("2027-02-11", [10], { time: "00:00" }),
  ];

  expect(calculateDayMean(registrations)).toBe(3);
});

test.each([
  ["06:15 in Tokyo", "2027-02-09", "21:15", 540],
  ["22:30 in Los Angeles", "2027-02-11", "06:30", -480],
  ["00:00 at the largest offset", "2027-02-09", "10:00", 840],
  ["23:59 at the smallest offset", "2027-02-11", "13:59", -840],
])(
  "an entry of %s keeps its day in Berlin",
  (_, utcDate, time, utcOffsetMinutes) => {
    globalThis.setTimeZone("Europe/Berlin");

    expect(
      calculateDayMean(buildMoods(utcDate, [8], { time, utcOffsetMinutes })),
    ).toBe(8);
  },
);

test("lists each date once across a clock change", () => {
  globalThis.setTimeZone("America/New_York");

  const days = calculateDailyMeanMood([], {
    endDate: "2027-03-15",
    dayCount: 3,
  });

  expect(days.map(({ date }) => date)).toEqual([
    "2027-03-13",
    "2027-03-14",
    "2027-03-15",
  ]);
});
