import { groupBy } from "es-toolkit";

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
