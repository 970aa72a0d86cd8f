import { range, sum, sumBy } from "es-toolkit";

import { countDaysBetween } from "#domain/common/calendar";
import { roundMean } from "#domain/insights/moodStatistics";

/**
 * What the server derives from a client's shared records. Each part but
 * `sessionTimes` has a `version` that changes with its shared records, and a
 * `newCount` of those above `reviewedRevision`.
 *
 * @typedef {object} ConnectionSummary
 * @property {{ lastDate: string|null, moodSums: number[], moodCounts: number[] }}
 *   registrations Index `i` is the day `i` days before `lastDate`.
 * @property {{ scores: object[], markedAnswer: object|null }} questionnaireResponses
 * @property {object} tasks
 * @property {object} taskOccurrences
 * @property {string[]} sessionTimes The first booked sessions, earliest first.
 */

export const MOOD_DAY_COUNT = 14;
/** The most connections in one call of `updateSummaries`. */
export const SUMMARY_BATCH_SIZE = 25;

function listDays({ lastDate, moodSums, moodCounts }, endDate) {
  const offset = countDaysBetween(endDate, lastDate ?? endDate);
  return range(offset, offset + MOOD_DAY_COUNT)
    .reverse()
    .map((index) => ({
      moodSum: moodSums[index] ?? 0,
      count: moodCounts[index] ?? 0,
    }));
}

/** Returns `{ count, meanMood, dailyMoods }` of MOOD_DAY_COUNT days until `endDate`. */
export function getRecentMood({ registrations }, endDate) {
  const days = listDays(registrations, endDate);
  const count = sumBy(days, (day) => day.count);
  return {
    count,
    meanMood: roundMean(sum(days.map((day) => day.moodSum)), count),
    dailyMoods: days.map((day) => roundMean(day.moodSum, day.count)),
  };
}

/** Counts the records that arrived since the therapist last opened the client. */
export function countNewRecords(summary = {}) {
  return sumBy(Object.values(summary), ({ newCount = 0 }) => newCount);
}
