// A month is "YYYY-MM".
import dayjs from "dayjs";
import { chunk } from "es-toolkit";

import { summarizeDays } from "#domain/insights";
import { getWeekday, WEEKDAYS } from "#domain/patterns";

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

export function getFirstDate(month) {
  return `${month}-01`;
}

export function addMonths(month, monthCount) {
  return dayjs(getFirstDate(month)).add(monthCount, "month").format("YYYY-MM");
}

/**
 * Returns the weeks of `month`, from Monday to Sunday. A cell is a day of
 * `summarizeDays`, or null outside the month.
 */
export function buildMoodCalendar(registrations, month) {
  const dayCount = dayjs(getFirstDate(month)).daysInMonth();
  const endDate = `${month}-${dayCount}`;
  const leadingCellCount = WEEKDAYS.indexOf(getWeekday(getFirstDate(month)));
  const trailingCellCount =
    WEEKDAYS.length - 1 - WEEKDAYS.indexOf(getWeekday(endDate));

  return chunk(
    [
      ...Array(leadingCellCount).fill(null),
      ...summarizeDays(registrations, { endDate, dayCount }),
      ...Array(trailingCellCount).fill(null),
    ],
    WEEKDAYS.length,
  );
}
