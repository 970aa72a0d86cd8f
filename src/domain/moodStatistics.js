import { round, sumBy } from "es-toolkit";

/** The number of registrations that each side of a comparison needs. */
export const MIN_COMPARISON_COUNT = 5;

/** Returns the mean mood to one decimal, a half rounded up, or null if empty. */
function calculateMeanMood(registrations) {
  if (registrations.length === 0) {
    return null;
  }
  const moodSum = sumBy(registrations, ({ mood }) => mood);
  // Scaling before the division keeps a half exact in floating point.
  return Math.round((moodSum * 10) / registrations.length) / 10;
}

export function summarizeMood(registrations) {
  return {
    count: registrations.length,
    meanMood: calculateMeanMood(registrations),
  };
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
