// A sample is the mean mood of one day or, for the parts of the day, of one part
// of one day. A group is `{ kind, key, samples, memberIndexes }`: a time series
// of samples, and the indexes of those that have `key`.
import { groupBy, meanBy, sum } from "es-toolkit";

import { DAY_PARTS } from "#domain/common/calendar";
import {
  MIN_COMPARISON_COUNT,
  roundMean,
} from "#domain/insights/moodStatistics";
import { getWeekday, WEEKDAYS } from "#domain/insights/patterns";
import { getMinuteOfDay } from "#domain/journal/registration";

const MINUTES_PER_DAY_PART = (24 * 60) / DAY_PARTS.length;
const DISPLAYED_DAY_PARTS = ["morning", "afternoon", "evening", "night"];

const getMood = ({ mood }) => mood;

function createDaySample({ date, count, moodSum }) {
  return { date, key: getWeekday(date), mood: moodSum / count };
}

function createDayPartSamples(recordedDays) {
  const samples = [];
  recordedDays.forEach(({ date, registrations }) => {
    const moodSums = [0, 0, 0, 0];
    const counts = [0, 0, 0, 0];
    registrations.forEach((registration) => {
      const partIndex = Math.floor(
        getMinuteOfDay(registration) / MINUTES_PER_DAY_PART,
      );
      moodSums[partIndex] += registration.mood;
      counts[partIndex] += 1;
    });
    DAY_PARTS.forEach((key, partIndex) => {
      if (counts[partIndex] > 0) {
        samples.push({
          date,
          key,
          mood: moodSums[partIndex] / counts[partIndex],
        });
      }
    });
  });
  return samples;
}

function groupByKey(kind, keys, samples) {
  const indexesByKey = Object.fromEntries(keys.map((key) => [key, []]));
  samples.forEach(({ key }, index) => indexesByKey[key].push(index));
  return keys.map((key) => ({
    kind,
    key,
    samples,
    memberIndexes: indexesByKey[key],
  }));
}

function groupByActivity(recordedDays, samples) {
  const indexesByKey = new Map();
  recordedDays.forEach(({ registrations }, dayIndex) => {
    function addMember(key) {
      const indexes = indexesByKey.get(key);
      if (!indexes) {
        indexesByKey.set(key, [dayIndex]);
      } else if (indexes.at(-1) !== dayIndex) {
        indexes.push(dayIndex);
      }
    }
    registrations.forEach(({ activities }) => activities?.forEach(addMember));
  });
  return [...indexesByKey].map(([key, memberIndexes]) => ({
    kind: "activity",
    key,
    samples,
    memberIndexes,
  }));
}

/** Returns a group for each activity, weekday and part of the day. */
export function groupMoods(recordedDays) {
  const daySamples = recordedDays.map(createDaySample);
  return [
    ...groupByActivity(recordedDays, daySamples),
    ...groupByKey("weekday", WEEKDAYS, daySamples),
    ...groupByKey(
      "dayPart",
      DISPLAYED_DAY_PARTS,
      createDayPartSamples(recordedDays),
    ),
  ];
}

/** Returns `{ dayCount, meanMood }` of a group's members. A day has at most one. */
export function summarizeMembers({ samples, memberIndexes }) {
  const moods = memberIndexes.map((index) => samples[index].mood);
  return {
    dayCount: moods.length,
    meanMood: roundMean(sum(moods), moods.length),
  };
}

/** Returns `{ dayCount, meanMood }` of a group's other samples. Each day counts once. */
export function summarizeOthers({ samples, memberIndexes }) {
  const members = new Set(memberIndexes);
  const others = samples.filter((_, index) => !members.has(index));
  const moods = Object.values(groupBy(others, ({ date }) => date)).map(
    (daySamples) => meanBy(daySamples, getMood),
  );
  return {
    dayCount: moods.length,
    meanMood: roundMean(sum(moods), moods.length),
  };
}

/**
 * Returns `{ key, dayCount, meanMood }` for each group of `kind`. `meanMood` is
 * null under MIN_COMPARISON_COUNT days. The result is empty unless at least
 * half of the groups have one.
 */
export function summarizeGroups(groups, kind) {
  const summaries = groups
    .filter((group) => group.kind === kind)
    .map((group) => {
      const { dayCount, meanMood } = summarizeMembers(group);
      const isComparable = dayCount >= MIN_COMPARISON_COUNT;
      return {
        key: group.key,
        dayCount,
        meanMood: isComparable ? meanMood : null,
      };
    });
  const meanCount = summaries.filter(({ meanMood }) => meanMood).length;
  return 2 * meanCount >= summaries.length ? summaries : [];
}
