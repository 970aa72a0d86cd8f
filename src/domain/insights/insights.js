import { countBy } from "es-toolkit";

import {
  createPeriod,
  getPreviousPeriod,
  listDates,
} from "#domain/common/periods";
import { findMoodAssociations } from "#domain/insights/moodAssociations";
import { groupMoods, summarizeGroups } from "#domain/insights/moodGroups";
import { compareMood } from "#domain/insights/moodStatistics";
import {
  groupIntoDays,
  selectCountedRegistrations,
  summarizeDay,
  summarizeRecordedDays,
} from "#domain/insights/recordedDays";
import { countFeelings } from "#domain/journal/feelings";
import {
  getRegistrationDate,
  REGISTRATION_TYPES,
} from "#domain/journal/registration";

export const DEFAULT_DAY_COUNT = 30;
export const YEAR_DAY_COUNT = 365;
export const INSIGHTS_DAY_COUNTS = [7, 30, 90, YEAR_DAY_COUNT];
/** The period option that spans the whole journal. Every other is a day count. */
export const ALL_TIME = "all";

/** The number of registrations, in the whole journal, that Insights needs. */
export const MIN_INSIGHTS_COUNT = 3;

const TOP_FEELING_COUNT = 5;

/** Returns the length of the period from the first registration to `endDate`. */
export function countJournalDays(registrations, endDate) {
  const first = registrations.reduce(
    (earliest, other) =>
      other.occurredAt < earliest.occurredAt ? other : earliest,
    registrations[0],
  );
  const startDate = first ? getRegistrationDate(first) : endDate;
  return Math.max(
    createPeriod(startDate, endDate).dayCount,
    INSIGHTS_DAY_COUNTS[0],
  );
}

/** Returns a result of `summarizeDay` for each day of `period`, oldest first. */
export function summarizeDays(registrations, period) {
  const daysByDate = new Map(
    summarizeRecordedDays(registrations, period).map((day) => [day.date, day]),
  );
  return listDates(period).map(
    (date) => daysByDate.get(date) ?? summarizeDay(date),
  );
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

/**
 * Returns every figure that Insights and the report show for `period`.
 * `activityNames` goes to `findMoodAssociations`.
 */
export function calculateInsights(registrations, period, activityNames) {
  const current = selectCountedRegistrations(registrations, period);
  const previous = selectCountedRegistrations(
    registrations,
    getPreviousPeriod(period),
  );
  const recordedDays = groupIntoDays(current);
  const moodGroups = groupMoods(recordedDays);

  return {
    period,
    recordedDays,
    mood: compareMood(current, previous),
    typeCounts: countTypes(current),
    topFeelings: findTopFeelings(current),
    associations: findMoodAssociations(current, {
      ...period,
      activityNames,
      moodGroups,
    }),
    moodByWeekday: summarizeGroups(moodGroups, "weekday"),
    moodByDayPart: summarizeGroups(moodGroups, "dayPart"),
  };
}
