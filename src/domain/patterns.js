import { groupBy, maxBy, memoize, minBy } from "es-toolkit";

import { getDayPart } from "#domain/calendar";
import {
  isComparable,
  subtractMeanMoods,
  summarizeMood,
} from "#domain/moodStatistics";
import { getRegistrationDate, getRegistrationTime } from "#domain/registration";

export const WEEKDAYS = [
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
  "sunday",
];

/** Groups whose means differ by less than this are not ranked. */
const MIN_NOTABLE_DIFFERENCE = 0.5;

const ORDERED_DAY_PARTS = ["morning", "afternoon", "evening", "night"];

export function getWeekday(date) {
  // getUTCDay returns 0 for Sunday.
  return WEEKDAYS.at(new Date(date).getUTCDay() - 1);
}

/** Returns the first `lowest` and `highest` of `items` that have a `meanMood`. */
export function findMoodExtremes(items) {
  const ratedItems = items.filter(({ meanMood }) => meanMood !== null);
  return {
    lowest: minBy(ratedItems, ({ meanMood }) => meanMood) ?? null,
    highest: maxBy(ratedItems, ({ meanMood }) => meanMood) ?? null,
  };
}

export function isNotableDifference({ lowest, highest }) {
  return subtractMeanMoods(highest, lowest) >= MIN_NOTABLE_DIFFERENCE;
}

/**
 * Returns one `{ key, count, meanMood }` for each of `keys`. `meanMood` is null
 * unless that group and at least one other are comparable.
 */
function compareGroups(registrations, keys, getKey) {
  const registrationsByKey = groupBy(registrations, getKey);
  const groups = keys.map((key) => ({
    key,
    ...summarizeMood(registrationsByKey[key] ?? []),
  }));
  const hasComparison = groups.filter(isComparable).length >= 2;

  return groups.map((group) =>
    hasComparison && isComparable(group) ? group : { ...group, meanMood: null },
  );
}

export function calculateMoodByWeekday(registrations) {
  const getCachedWeekday = memoize(getWeekday);
  return compareGroups(registrations, WEEKDAYS, (registration) =>
    getCachedWeekday(getRegistrationDate(registration)),
  );
}

export function calculateMoodByDayPart(registrations) {
  return compareGroups(registrations, ORDERED_DAY_PARTS, (registration) =>
    getDayPart(getRegistrationTime(registration)),
  );
}
