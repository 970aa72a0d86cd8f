import { memoize, sortBy, sum, sumBy, takeWhile } from "es-toolkit";

import { isStarterActivity } from "#domain/activities/activities";
import {
  groupMoods,
  summarizeMembers,
  summarizeOthers,
} from "#domain/insights/moodGroups";
import {
  MIN_COMPARISON_COUNT,
  subtractMeanMoods,
} from "#domain/insights/moodStatistics";
import { summarizeRecordedDays } from "#domain/insights/recordedDays";
import { testSlope } from "#domain/insights/slopeTest";
import { isSubstanceName } from "#domain/insights/substances";

/**
 * The family-wise error rate. It is under the 5% that the tests allow,
 * because the p-values are approximate for small and skewed samples.
 */
const SIGNIFICANCE_LEVEL = 0.03;
const MIN_MOOD_DIFFERENCE = 0.5;
/** A run is a sequence of consecutive members: one holiday is one run. */
const MIN_RUN_COUNT = 4;

function hasEnoughSamples({ samples, memberIndexes }) {
  const otherCount = samples.length - memberIndexes.length;
  return Math.min(memberIndexes.length, otherCount) >= MIN_COMPARISON_COUNT;
}

function createSeries(samples) {
  const moods = samples.map(({ mood }) => mood);
  return { moods, moodSum: sum(moods) };
}

function countRuns(memberIndexes) {
  return memberIndexes.filter(
    (memberIndex, index) => memberIndexes[index - 1] !== memberIndex - 1,
  ).length;
}

/** A group under MIN_MOOD_DIFFERENCE or MIN_RUN_COUNT has `pValue` 1. */
function testGroup(group, { moods, moodSum }) {
  const { memberIndexes } = group;
  const memberSum = sumBy(memberIndexes, (index) => moods[index]);
  const difference =
    memberSum / memberIndexes.length -
    (moodSum - memberSum) / (moods.length - memberIndexes.length);
  if (
    Math.abs(difference) < MIN_MOOD_DIFFERENCE ||
    countRuns(memberIndexes) < MIN_RUN_COUNT
  ) {
    return { group, slope: 0, pValue: 1 };
  }
  const indicators = new Array(moods.length).fill(0);
  for (const index of memberIndexes) {
    indicators[index] = 1;
  }
  return { group, ...testSlope(indicators, moods) };
}

/** Holm's step-down procedure. Returns the smallest `pValue` first. */
function selectSignificant(results) {
  return takeWhile(
    sortBy(results, ["pValue", ({ group }) => group.key]),
    ({ pValue }, rank) =>
      pValue <= SIGNIFICANCE_LEVEL / (results.length - rank),
  );
}

/** Returns none if drift makes the plain means contradict `slope`. */
function createAssociations({ group, slope }) {
  const members = summarizeMembers(group);
  const others = summarizeOthers(group);
  const meanMoodDifference = subtractMeanMoods(members, others);
  const isSupported =
    others.dayCount >= MIN_COMPARISON_COUNT &&
    meanMoodDifference * Math.sign(slope) >= MIN_MOOD_DIFFERENCE;
  const { kind, key } = group;
  return isSupported
    ? [{ kind, key, meanMoodDifference, members, others }]
    : [];
}

/** An own activity whose name is not loaded could be a substance. */
function isNameable({ kind, key }, activityNames) {
  const isOwnActivity = kind === "activity" && !isStarterActivity(key);
  const name = isOwnActivity && activityNames ? activityNames.get(key) : key;
  return Boolean(name) && !isSubstanceName(name);
}

/**
 * Returns `{ kind, key, meanMoodDifference, members, others }` for each
 * "activity", "weekday" and "dayPart" whose mood differs from the rest of the
 * period by more than chance, the most certain first. `members` and `others`
 * are `{ dayCount, meanMood }`. Every sentence that names a pattern comes from
 * this result.
 *
 * `activityNames` maps the keys of own activities to their names. `moodGroups`
 * is for a caller that has already grouped the period.
 */
export function findMoodAssociations(
  registrations,
  {
    endDate,
    dayCount,
    activityNames,
    moodGroups = groupMoods(
      summarizeRecordedDays(registrations, { endDate, dayCount }),
    ),
  },
) {
  const getSeries = memoize(createSeries);
  const results = moodGroups
    .filter(hasEnoughSamples)
    .map((group) => testGroup(group, getSeries(group.samples)));

  return selectSignificant(results)
    .filter(({ group }) => isNameable(group, activityNames))
    .flatMap(createAssociations);
}
