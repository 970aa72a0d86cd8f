import { groupBy } from "es-toolkit";

import { addDays } from "#domain/common/calendar";
import {
  findNewestRegistration,
  selectFromUtcDate,
} from "#domain/journal/recentRegistrations";
import { getRegistrationDate } from "#domain/journal/registration";

const WINDOW_DAY_COUNTS = [30, 120, 480, 1920];

function compareNewestFirst(a, b) {
  if (a.occurredAt === b.occurredAt) {
    return a.id < b.id ? -1 : 1;
  }
  return a.occurredAt > b.occurredAt ? -1 : 1;
}

/** Returns one `{ date, registrations }` a recorded day, both newest first. */
export function groupRegistrationsByDay(registrations) {
  const registrationsByDate = groupBy(registrations, getRegistrationDate);
  return Object.keys(registrationsByDate)
    .sort()
    .reverse()
    .map((date) => ({
      date,
      registrations: registrationsByDate[date].sort(compareNewestFirst),
    }));
}

function selectFromDate(registrations, startDate) {
  return selectFromUtcDate(registrations, addDays(startDate, -1)).filter(
    (registration) => getRegistrationDate(registration) >= startDate,
  );
}

/**
 * Returns the newest whole days that hold at least `minimumCount`
 * registrations, in no particular order, without sorting the journal.
 */
export function selectNewestDays(registrations, minimumCount) {
  if (registrations.length <= minimumCount) {
    return registrations;
  }
  const endDate = getRegistrationDate(findNewestRegistration(registrations));
  for (const dayCount of WINDOW_DAY_COUNTS) {
    const selected = selectFromDate(registrations, addDays(endDate, -dayCount));
    if (selected.length >= minimumCount) {
      return selected;
    }
  }
  return registrations;
}

/** Returns the registrations of `date`, newest first. */
export function selectDayRegistrations(registrations, date) {
  return selectFromDate(registrations, date)
    .filter((registration) => getRegistrationDate(registration) === date)
    .sort(compareNewestFirst);
}
