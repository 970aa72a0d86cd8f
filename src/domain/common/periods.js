// A period is `{ endDate, dayCount }`: the days up to and including `endDate`.
import {
  addDays,
  countDaysBetween,
  listDatesBetween,
} from "#domain/common/calendar";
import { selectFromUtcDate } from "#domain/journal/recentRegistrations";
import { getRegistrationDate } from "#domain/journal/registration";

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
export function listDates(period) {
  const { startDate, endDate } = getDateRange(period);
  return listDatesBetween(startDate, endDate);
}

/** Returns the registrations whose own local date is in `period`. */
export function filterByPeriod(registrations, period) {
  const { startDate, endDate } = getDateRange(period);
  // A local date is within a day of the UTC date, so comparing ISO strings
  // decides most of a long journal without date arithmetic.
  const [outerStart, innerStart] = [
    addDays(startDate, -1),
    addDays(startDate, 1),
  ];
  const outerEnd = addDays(endDate, 2);

  return selectFromUtcDate(registrations, outerStart).filter((registration) => {
    const { occurredAt } = registration;
    if (occurredAt > innerStart && occurredAt < endDate) {
      return true;
    }
    if (occurredAt > outerEnd) {
      return false;
    }
    const date = getRegistrationDate(registration);
    return date >= startDate && date <= endDate;
  });
}
