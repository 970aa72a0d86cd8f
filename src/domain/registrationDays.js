import { countBy, groupBy } from "es-toolkit";

import { addDays } from "#domain/calendar";
import { getRegistrationDate } from "#domain/registration";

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
  const lowerBound = addDays(startDate, -1);
  return registrations.filter(
    (registration) =>
      registration.occurredAt > lowerBound &&
      getRegistrationDate(registration) >= startDate,
  );
}

/**
 * Returns the newest whole days that hold at least `minimumCount`
 * registrations, in no particular order, without sorting the journal.
 */
export function selectNewestDays(registrations, minimumCount) {
  const countsByUtcMonth = countBy(registrations, ({ occurredAt }) =>
    occurredAt.slice(0, 7),
  );
  let count = 0;
  for (const month of Object.keys(countsByUtcMonth).sort().reverse()) {
    count += countsByUtcMonth[month];
    if (count >= minimumCount) {
      // A local date is within a day of the UTC date.
      return selectFromDate(registrations, addDays(`${month}-01`, -1));
    }
  }
  return registrations;
}
