import { maxBy, minBy } from "es-toolkit";

import { getIsoWeekday } from "#domain/common/calendar";

export const WEEKDAYS = [
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
  "sunday",
];

export function getWeekday(date) {
  return WEEKDAYS[getIsoWeekday(date) - 1];
}

/** Returns the first `lowest` and `highest` of `items` that have a `meanMood`. */
export function findMoodExtremes(items) {
  const ratedItems = items.filter(({ meanMood }) => meanMood !== null);
  return {
    lowest: minBy(ratedItems, ({ meanMood }) => meanMood) ?? null,
    highest: maxBy(ratedItems, ({ meanMood }) => meanMood) ?? null,
  };
}
