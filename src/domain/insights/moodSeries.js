import { groupBy, range, sumBy } from "es-toolkit";

import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
} from "#domain/common/calendar";
import { getDateRange } from "#domain/common/periods";
import { combineDayMoods } from "#domain/insights/moodStatistics";
import { getWeekday, WEEKDAYS } from "#domain/insights/patterns";

// The smoothing radius grows by one interval for each of these.
const DAYS_PER_RADIUS_STEP = 14;
const WEEKS_PER_RADIUS_STEP = 25;
const MAX_RADIUS = 6;

function summarizeWeeks(days, { startDate, dayCount }) {
  const weekdayOffset = WEEKDAYS.indexOf(getWeekday(startDate));
  const getWeekIndex = ({ dayIndex }) =>
    Math.floor((dayIndex + weekdayOffset) / DAYS_PER_WEEK);

  return Object.values(groupBy(days, getWeekIndex)).map((weekDays) => {
    const intervalIndex = getWeekIndex(weekDays[0]);
    const mondayIndex = intervalIndex * DAYS_PER_WEEK - weekdayOffset;
    const firstIndex = Math.max(mondayIndex, 0);
    const lastIndex = Math.min(mondayIndex + DAYS_PER_WEEK, dayCount) - 1;
    return {
      date: addDays(startDate, mondayIndex),
      dayIndex: (firstIndex + lastIndex) / 2,
      intervalIndex,
      ...combineDayMoods(weekDays),
    };
  });
}

/** A moving mean with triangular weights, over `radius` intervals on each side. */
function smoothMood(points, index, radius) {
  const neighbors = points.slice(
    Math.max(index - radius, 0),
    index + radius + 1,
  );
  const getWeight = ({ intervalIndex }) =>
    Math.max(
      radius + 1 - Math.abs(intervalIndex - points[index].intervalIndex),
      0,
    );
  return (
    sumBy(neighbors, (point) => getWeight(point) * point.meanMood) /
    sumBy(neighbors, getWeight)
  );
}

/** An isolated point keeps its exact mean, since no line passes through it. */
function buildTrendSegments(points, radius) {
  const startIndexes = range(points.length).filter(
    (index) =>
      points[index - 1]?.intervalIndex !== points[index].intervalIndex - 1,
  );
  return startIndexes.map((startIndex, segmentIndex) => {
    const indexes = range(
      startIndex,
      startIndexes[segmentIndex + 1] ?? points.length,
    );
    return indexes.map((index) => ({
      dayIndex: points[index].dayIndex,
      meanMood: smoothMood(points, index, indexes.length > 1 ? radius : 0),
    }));
  });
}

/**
 * Returns the data of the mood chart. A `dayIndex` counts from the first day of
 * `period`.
 *
 * - `days`: each of `recordedDays` with its `dayIndex`, without registrations.
 * - `points`: the same or, if `isWeekly`, one for each week from Monday.
 * - `trendSegments`: the smoothed `points`, split at each gap.
 */
export function buildMoodSeries(recordedDays, period, { isWeekly }) {
  const { dayCount } = period;
  const { startDate } = getDateRange(period);
  const days = recordedDays.map(({ date, count, moodSum, meanMood }) => {
    const dayIndex = countDaysBetween(startDate, date);
    return {
      date,
      dayIndex,
      intervalIndex: dayIndex,
      count,
      moodSum,
      meanMood,
    };
  });
  const points = isWeekly
    ? summarizeWeeks(days, { startDate, dayCount })
    : days;
  const radius = isWeekly
    ? Math.floor(dayCount / DAYS_PER_WEEK / WEEKS_PER_RADIUS_STEP)
    : Math.floor(dayCount / DAYS_PER_RADIUS_STEP);

  return {
    dayCount,
    days,
    points,
    trendSegments: buildTrendSegments(points, Math.min(radius, MAX_RADIUS)),
  };
}

/** Returns the `dayIndex` of each of `dates` that is in `period`. */
export function getDayIndexes(dates, period) {
  const { startDate, endDate } = getDateRange(period);
  return dates
    .filter((date) => date >= startDate && date <= endDate)
    .map((date) => countDaysBetween(startDate, date));
}
