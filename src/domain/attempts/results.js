import { meanBy, memoize, partition, sortBy } from "es-toolkit";

import { toDeviceDate } from "#domain/common/calendar";
import { getRecentRange } from "#domain/tasks/schedule";
import { getTaskKind } from "#domain/tasks/taskKinds";

const MIN_FEEDBACK_RESULT_COUNT = 3;
const MAX_FEEDBACK_RESULT_COUNT = 10;

// A screen lists the same history several times, and a record is immutable.
const listDatedAttempts = memoize(
  ({ id, date, attempts }) =>
    attempts.map((attempt) => ({ ...attempt, date, occurrenceId: id })),
  { cache: new WeakMap() },
);

/** Returns the attempts in `occurrences`, oldest first, with `date` and `occurrenceId`. */
export function listAttempts(occurrences) {
  const attempts = occurrences
    .filter((occurrence) => occurrence.attempts.length > 0)
    .flatMap(listDatedAttempts);
  return sortBy(attempts, ["date", "recordedAt"]);
}

/**
 * Returns the planned attempt of the TaskItem `item` as `current`, and the latest
 * recently planned one of another date as `earlier`. Either can be undefined.
 */
export function findPlannedAttempts(attempts, item, today) {
  const [own, others] = partition(
    attempts.filter(
      ({ status, kind }) => status === "planned" && kind === item.kind,
    ),
    ({ date }) => item.date === null || date === item.date,
  );
  const { startDate } = getRecentRange(today);
  return {
    current: own.at(-1),
    earlier: others
      .filter(({ recordedAt }) => toDeviceDate(recordedAt) >= startDate)
      .at(-1),
  };
}

/** Returns the finished `attempts` of `kind` that have at least one rating. */
export function listResults(attempts, kind) {
  return attempts.filter(
    (attempt) =>
      attempt.kind === kind &&
      attempt.status === "done" &&
      (attempt.expectedRating !== null || attempt.actualRating !== null),
  );
}

function hasBothRatings({ expectedRating, actualRating }) {
  return expectedRating !== null && actualRating !== null;
}

/** Returns "better", "worse" or "same", or null if a rating is missing. */
export function compareRatings(result) {
  if (!hasBothRatings(result)) {
    return null;
  }
  const improvement =
    (result.actualRating - result.expectedRating) *
    getTaskKind(result).ratingDirection;
  if (improvement === 0) {
    return "same";
  }
  return improvement > 0 ? "better" : "worse";
}

/** Returns the `count` and mean ratings of the `results` with both, or null. */
export function calculateMeanRatings(results) {
  const pairs = results.filter(hasBothRatings);
  if (pairs.length === 0) {
    return null;
  }
  return {
    count: pairs.length,
    expectedRating: meanBy(pairs, (result) => result.expectedRating),
    actualRating: meanBy(pairs, (result) => result.actualRating),
  };
}

/**
 * Returns `{ trend, count, expectedRating, actualRating }` for the latest
 * results, with whole ratings. `trend` is "better" or "worse". Returns null for
 * too few results or no clear difference.
 */
export function getFeedback(attempts, kind) {
  const results = listResults(attempts, kind)
    .filter(hasBothRatings)
    .slice(-MAX_FEEDBACK_RESULT_COUNT);
  if (results.length < MIN_FEEDBACK_RESULT_COUNT) {
    return null;
  }
  const means = calculateMeanRatings(results);
  const ratings = {
    expectedRating: Math.round(means.expectedRating),
    actualRating: Math.round(means.actualRating),
  };
  const trend = compareRatings({ ...ratings, kind });
  // Rounding alone can separate two means such as 4.4 and 4.5.
  const isClear =
    trend !== "same" &&
    Math.abs(means.actualRating - means.expectedRating) >= 0.5;
  return isClear ? { trend, count: means.count, ...ratings } : null;
}

/** Returns each of `rungs` with its `attemptCount` and its last `peakRating`. */
export function summarizeRungs(rungs, attempts) {
  return rungs.map(({ id, text }) => {
    const doneAttempts = attempts.filter(
      ({ rung, status }) => status === "done" && rung?.id === id,
    );
    return {
      id,
      text,
      attemptCount: doneAttempts.length,
      peakRating: doneAttempts.at(-1)?.actualRating ?? null,
    };
  });
}

/** Returns the rung that was picked last, or else the first, or null. */
export function getDefaultRung(rungs, attempts) {
  const lastId = attempts.filter(({ rung }) => rung).at(-1)?.rung.id;
  const rung = rungs.find(({ id }) => id === lastId) ?? rungs[0];
  return rung ? { id: rung.id, text: rung.text } : null;
}
