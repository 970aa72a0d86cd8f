import { buildYearGrid } from "#domain/insights/moodCalendar";
import { buildMoodSeries, getDayIndexes } from "#domain/insights/moodSeries";
import { summarizeRecordedDays } from "#domain/insights/recordedDays";

import { buildMoods } from "../../support/insights/moods.js";

const END_DATE = "2027-02-14";

const buildJournal = (moodsByDate) =>
  Object.entries(moodsByDate).flatMap(([date, moods]) =>
    buildMoods(date, moods),
  );

function buildSeries(moodsByDate, { dayCount, isWeekly }) {
  const period = { endDate: END_DATE, dayCount };
  const days = summarizeRecordedDays(buildJournal(moodsByDate), period);
  return buildMoodSeries(days, period, { isWeekly });
}

const getMoods = (points) => points.map(({ meanMood }) => meanMood);

test("smooths the trend, and keeps gaps and each day's exact mean", () => {
  const { points, trendSegments } = buildSeries(
    {
      "2027-02-01": [4, 5],
      "2027-02-12": [2],
      "2027-02-13": [8],
      "2027-02-14": [2],
    },
    { dayCount: 30, isWeekly: false },
  );

  expect(getMoods(points)).toEqual([4.5, 2, 8, 2]);
  expect(trendSegments.map(getMoods)).toEqual([[4.5], [4, 32 / 7, 4]]);
});

test("takes weekly means from Monday, and leaves an empty week open", () => {
  const { days, points, trendSegments } = buildSeries(
    {
      "2027-01-20": [9],
      "2027-02-01": [2, 2],
      "2027-02-07": [8],
      "2027-02-08": [6],
    },
    { dayCount: 365, isWeekly: true },
  );

  expect(points).toMatchObject([
    { date: "2027-01-18", count: 1, meanMood: 9 },
    { date: "2027-02-01", count: 3, meanMood: 4 },
    { date: "2027-02-08", count: 1, meanMood: 6 },
  ]);
  expect(trendSegments.map(getMoods)).toEqual([[9], [5.5, 5.2]]);
  expect(getMoods(days)).toEqual([9, 2, 8, 6]);
});

test("indexes only the dates within the period", () => {
  const dates = ["2027-02-07", "2027-02-08", "2027-02-14", "2027-02-15"];

  expect(getDayIndexes(dates, { endDate: END_DATE, dayCount: 7 })).toEqual([
    0, 6,
  ]);
});

test("the year grid has every day of twelve months, under its weekday", () => {
  const months = buildYearGrid(
    buildJournal({ "2028-02-29": [4, 7] }),
    "2028-02",
  );

  expect(months.flatMap(({ cells }) => cells)).toHaveLength(366);
  expect(months[0]).toMatchObject({ month: "2027-03", meanMood: null });
  expect(months[11].cells.at(-1)).toEqual({ column: 1, row: 4, meanMood: 5.5 });
});
