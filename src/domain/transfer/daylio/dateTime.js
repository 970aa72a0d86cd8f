import { z } from "zod";

import { MONTHS_PER_YEAR, padNumber } from "#domain/common/calendar";

// Daylio writes ISO dates. A spreadsheet rewrites them, and can add a time.
const DATE_PATTERN = /^(\d+)[-/.](\d\d?)[-/.](\d+)(?:[ T]0?0:00(?::00)?)?$/;
const TIME_PATTERN = /^(\d\d?):([0-5]\d)(?::[0-5]\d)?\s*(?:([ap])\.?\s?m\.?)?$/;
const MIN_YEAR = 1900;

const dateSchema = z.iso.date();

/** Returns "YYYY-MM-DD", or null if there is no such date. */
export function createDate(year, month, day) {
  const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
  return year >= MIN_YEAR && dateSchema.safeParse(date).success ? date : null;
}

/** Returns the date that `text` is in each field order, or null if it is none. */
function parseInEachOrder(text) {
  const [, first, second, third] = DATE_PATTERN.exec(text) ?? [];
  return {
    yearFirst: createDate(first, second, third),
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
  };
}

/**
 * Returns "dayFirst" or "monthFirst" if one of `texts` is valid only in that
 * order and none contradicts it, otherwise null.
 */
export function detectFieldOrder(texts) {
  const orders = new Set();
  for (const text of texts) {
    const [, first, second, third] = DATE_PATTERN.exec(text) ?? [];
    const isFirstFieldDay = Number(first) > MONTHS_PER_YEAR;
    const isSecondFieldDay = Number(second) > MONTHS_PER_YEAR;
    if (Number(third) >= MIN_YEAR && isFirstFieldDay !== isSecondFieldDay) {
      orders.add(isFirstFieldDay ? "dayFirst" : "monthFirst");
    }
  }
  return orders.size === 1 ? [...orders][0] : null;
}

/** Returns every "YYYY-MM-DD" that `text` can mean: none, one or two. */
export function listPossibleDates(text, fieldOrder) {
  const { yearFirst, ...datesByOrder } = parseInEachOrder(text);
  const yearLastDates = fieldOrder
    ? [datesByOrder[fieldOrder]]
    : Object.values(datesByOrder);
  return [...new Set([yearFirst, ...yearLastDates])].filter(Boolean);
}

/** Returns "20:05" for "20:05", "8:05 pm" or "8:05:00 P.M."; null if invalid. */
export function parseTime(text) {
  const [, hour, minute, period] = TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  if (hour === undefined || hour > (period ? 12 : 23)) {
    return null;
  }
  const hourOfDay = period ? (hour % 12) + (period === "p" ? 12 : 0) : hour;
  return `${padNumber(hourOfDay)}:${minute}`;
}
