import { countBy, groupBy } from "es-toolkit";

import { countFeelings } from "#domain/feelings";
import { compareMood, summarizeMood } from "#domain/moodStatistics";
import {
  calculateMoodByDayPart,
  calculateMoodByWeekday,
} from "#domain/patterns";
import { filterByPeriod, getPreviousPeriod, listDates } from "#domain/periods";
import { getRegistrationDate, REGISTRATION_TYPES } from "#domain/registration";

export const INSIGHTS_DAY_COUNTS = [7, 30, 90];
export const DEFAULT_DAY_COUNT = 30;

/** The number of registrations, in the whole journal, that Insights needs. */
export const MIN_INSIGHTS_COUNT = 3;

const TOP_FEELING_COUNT = 5;

/** Returns `{ date, registrations, count, meanMood }` a day, oldest first. */
export function summarizeDays(registrations, period) {
  const registrationsByDate = groupBy(
    filterByPeriod(registrations, period),
    getRegistrationDate,
  );
  return listDates(period).map((date) => {
    const dayRegistrations = registrationsByDate[date] ?? [];
    return {
      date,
      registrations: dayRegistrations,
      ...summarizeMood(dayRegistrations),
    };
  });
}

/** Returns `{ date, meanMood }` a day, oldest first, with null for a gap. */
export function calculateDailyMeanMood(registrations, { endDate, dayCount }) {
  return summarizeDays(registrations, { endDate, dayCount }).map(
    ({ date, meanMood }) => ({ date, meanMood }),
  );
}

export function findTopFeelings(registrations) {
  return countFeelings(registrations).slice(0, TOP_FEELING_COUNT);
}

function countTypes(registrations) {
  const countsByType = countBy(registrations, ({ type }) => type);
  return REGISTRATION_TYPES.map((type) => ({
    type,
    count: countsByType[type] ?? 0,
  }));
}

/** Returns every figure that Insights and the report show for `period`. */
export function calculateInsights(registrations, period) {
  const days = summarizeDays(registrations, period);
  const current = days.flatMap((day) => day.registrations);
  const previous = filterByPeriod(registrations, getPreviousPeriod(period));

  return {
    days,
    recordedDays: days.filter(({ count }) => count > 0),
    mood: compareMood(current, previous),
    typeCounts: countTypes(current),
    topFeelings: findTopFeelings(current),
    moodByWeekday: calculateMoodByWeekday(current),
    moodByDayPart: calculateMoodByDayPart(current),
  };
}
