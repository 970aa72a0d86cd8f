import { round, sumBy } from "es-toolkit";

/** The minimum sample size of each group in a comparison. */
export const MIN_COMPARISON_COUNT = 5;

/** Returns the mean to one decimal, a half rounded up, or null if `count` is 0. */
export function roundMean(moodSum, count) {
  // Scaling before the division keeps a tie (x.5) exact in floating point.
  return count === 0 ? null : Math.round((moodSum * 10) / count) / 10;
}

const getMood = ({ mood }) => mood;

export function sumMoods(registrations) {
  return sumBy(registrations, getMood);
}

export function summarizeMood(registrations) {
  const count = registrations.length;
  return { count, meanMood: roundMean(sumMoods(registrations), count) };
}

/** Returns `summarizeMood` of the registrations of `days`, from each day's totals. */
export function combineDayMoods(days) {
  const count = sumBy(days, (day) => day.count);
  const moodSum = sumBy(days, (day) => day.moodSum);
  return { count, meanMood: roundMean(moodSum, count) };
}

/** Returns the difference of two summaries' `meanMood`, to one decimal. */
export function subtractMeanMoods(minuend, subtrahend) {
  return round(minuend.meanMood - subtrahend.meanMood, 1);
}

export function isComparable({ count }) {
  return count >= MIN_COMPARISON_COUNT;
}

/**
 * Returns `{ current, previous, change }`. `change` is the difference of the
 * two rounded means, or null unless both sides are comparable.
 */
export function compareMood(currentRegistrations, previousRegistrations) {
  const current = summarizeMood(currentRegistrations);
  const previous = summarizeMood(previousRegistrations);
  const change =
    isComparable(current) && isComparable(previous)
      ? subtractMeanMoods(current, previous)
      : null;
  return { current, previous, change };
}
