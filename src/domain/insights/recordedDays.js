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
 * Returns `{ date, registrations, count, moodSum, meanMood }` for each day that
 * has a registration, oldest first.
 */
export function groupIntoDays(registrations) {
  const registrationsByDate = groupBy(registrations, getRegistrationDate);
  return Object.keys(registrationsByDate)
    .sort()
    .map((date) => summarizeDay(date, registrationsByDate[date]));
}

/** Returns `groupIntoDays` of the registrations that count in `period`. */
export function summarizeRecordedDays(registrations, period) {
  return groupIntoDays(selectCountedRegistrations(registrations, period));
}
