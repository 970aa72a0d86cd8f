import { groupBy } from "es-toolkit";

import { filterByPeriod } from "#domain/common/periods";
import { omitConflictCopies } from "#domain/conflicts/conflictCopies";
import { summarizeMood } from "#domain/insights/moodStatistics";
import { getRegistrationDate } from "#domain/journal/registration";

/** Returns the registrations that count in the figures of `period`. */
export function selectCountedRegistrations(registrations, period) {
  return omitConflictCopies(filterByPeriod(registrations, period));
}

export function summarizeDay(date, registrations = []) {
  const { count, meanMood } = summarizeMood(registrations);
  return { date, registrations, count, meanMood };
}

/**
 * Returns `{ date, registrations, count, meanMood }` for each day of `period`
 * that has a registration, oldest first.
 */
export function summarizeRecordedDays(registrations, period) {
  const registrationsByDate = groupBy(
    selectCountedRegistrations(registrations, period),
    getRegistrationDate,
  );
  return Object.keys(registrationsByDate)
    .sort()
    .map((date) => summarizeDay(date, registrationsByDate[date]));
}
