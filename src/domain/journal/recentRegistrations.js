// Home, Journal and Insights read the same immutable array, and mostly its last
// weeks. These results are cached by that array, so each change costs two scans.
import { memoize } from "es-toolkit";

import { addDays } from "#domain/common/calendar";

// Covers the Journal's first page, and 30 days of Insights with the period before.
const RECENT_DAY_COUNT = 125;

/** `registrations` must not be empty. */
export const findNewestRegistration = memoize(
  (registrations) =>
    registrations.reduce((newest, other) =>
      other.occurredAt > newest.occurredAt ? other : newest,
    ),
  { cache: new WeakMap() },
);

const getRecentWindow = memoize(
  (registrations) => {
    const { occurredAt } = findNewestRegistration(registrations);
    const startDate = addDays(occurredAt.slice(0, 10), -RECENT_DAY_COUNT);
    return {
      startDate,
      recent: registrations.filter((other) => other.occurredAt > startDate),
    };
  },
  { cache: new WeakMap() },
);

/** Returns the registrations from the start of `utcDate` on, in their given order. */
export function selectFromUtcDate(registrations, utcDate) {
  if (registrations.length === 0) {
    return [];
  }
  const { startDate, recent } = getRecentWindow(registrations);
  const candidates = utcDate >= startDate ? recent : registrations;
  return candidates.filter(({ occurredAt }) => occurredAt > utcDate);
}
