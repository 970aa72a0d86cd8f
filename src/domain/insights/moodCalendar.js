// A month is "YYYY-MM".
import dayjs from "dayjs";
import { chunk, groupBy, range } from "es-toolkit";

import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from "#domain/common/calendar";
import { createPeriod } from "#domain/common/periods";
import { summarizeDays } from "#domain/insights/insights";
import { combineDayMoods } from "#domain/insights/moodStatistics";
import { getWeekday, WEEKDAYS } from "#domain/insights/patterns";

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

export function getFirstDate(month) {
  return `${month}-01`;
}

function getLastDate(month) {
  return `${month}-${dayjs(getFirstDate(month)).daysInMonth()}`;
}

export function addMonths(month, monthCount) {
  return dayjs(getFirstDate(month)).add(monthCount, "month").format("YYYY-MM");
}

/**
 * Returns the weeks of `month`, from Monday to Sunday. A cell is a day of
 * `summarizeDays`, or null outside the month.
 */
export function buildMoodCalendar(registrations, month) {
  const endDate = getLastDate(month);
  const dayCount = getDayOfMonth(endDate);
  const leadingCellCount = WEEKDAYS.indexOf(getWeekday(getFirstDate(month)));
  const trailingCellCount =
    DAYS_PER_WEEK - 1 - WEEKDAYS.indexOf(getWeekday(endDate));

  return chunk(
    [
      ...Array(leadingCellCount).fill(null),
      ...summarizeDays(registrations, { endDate, dayCount }),
      ...Array(trailingCellCount).fill(null),
    ],
    DAYS_PER_WEEK,
  );
}

/**
 * Returns `{ month, count, meanMood, cells }` for each of the twelve months up
 * to `lastMonth`. A cell is a day's `{ column, row, meanMood }`, with Monday in
 * column 0.
 */
export function buildYearGrid(registrations, lastMonth) {
  const months = range(1 - MONTHS_PER_YEAR, 1).map((offset) =>
    addMonths(lastMonth, offset),
  );
  const period = createPeriod(getFirstDate(months[0]), getLastDate(lastMonth));
  const daysByMonth = groupBy(
    summarizeDays(registrations, period),
    ({ date }) => getMonth(date),
  );

  return months.map((month) => {
    const days = daysByMonth[month];
    const leadingCellCount = WEEKDAYS.indexOf(getWeekday(days[0].date));
    return {
      month,
      ...combineDayMoods(days),
      cells: days.map(({ meanMood }, index) => ({
        column: (leadingCellCount + index) % DAYS_PER_WEEK,
        row: Math.floor((leadingCellCount + index) / DAYS_PER_WEEK),
        meanMood,
      })),
    };
  });
}
