import { groupBy } from "es-toolkit";

import { filterByPeriod } from "#domain/common/periods";
import { omitConflictCopies } from "#domain/conflicts/conflictCopies";
import { roundMean, sumMoods } from "#domain/insights/moodStatistics";
import { getRegistrationDate } from "#domain/journal/registration";

/** Returns the registrations that count in the figures of `period`. */
export function selectCountedRegistrations(registrations, period) {
  return omitConflictCopies(filterByPeriod(registrations, period));
}

export function summarizeDay(date, registrations = []) {
  const count = registrations.length;
  const moodSum = sumMoods(registrations);
  const meanMood = roundMean(moodSum, count);
  return { date, registrations, count, moodSum, meanMood };
}

/**
 * Returns `{ date, registrations, count, moodSum, meanMood }` for each day of
 * `period` that has a registration, oldest first.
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
