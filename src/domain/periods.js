// A period is `{ endDate, dayCount }`: the days up to and including `endDate`.
import { range } from "es-toolkit";

import { addDays, countDaysBetween } from "#domain/calendar";
import { getRegistrationDate } from "#domain/registration";

/** Returns the period from `startDate` up to and including `endDate`. */
export function createPeriod(startDate, endDate) {
  return { endDate, dayCount: countDaysBetween(startDate, endDate) + 1 };
}

export function getDateRange({ endDate, dayCount }) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function getPreviousPeriod({ endDate, dayCount }) {
  return { endDate: addDays(endDate, -dayCount), dayCount };
}

/** Returns the dates of `period`, oldest first. */
export function listDates({ endDate, dayCount }) {
  return range(1 - dayCount, 1).map((dayOffset) => addDays(endDate, dayOffset));
}

/** Returns the registrations whose own local date is in `period`. */
export function filterByPeriod(registrations, period) {
  const { startDate, endDate } = getDateRange(period);
  // A local date is within a day of the UTC date, so comparing ISO strings
  // rejects most of a long journal without date arithmetic.
  const lowerBound = addDays(startDate, -1);
  const upperBound = addDays(endDate, 2);

  return registrations
    .filter(
      ({ occurredAt }) => occurredAt > lowerBound && occurredAt < upperBound,
    )
    .filter((registration) => {
      const date = getRegistrationDate(registration);
      return date >= startDate && date <= endDate;
    });
}
