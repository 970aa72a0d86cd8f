import { clamp, range } from "es-toolkit";

import { listDates } from "#domain/common/periods";

export const END_DATE = "2027-02-14";
export const EFFECT_ACTIVITY = "activity-0";

const DEFAULT_MODEL = {
  dayCount: 90,
  /** The standard deviation of a day's mood, and its lag-1 autocorrelation. */
  deviation: 1.5,
  autocorrelation: 0,
  /** The amplitude of a sine with a period of two to eight months. */
  drift: 0,
  /** The probability of a day that is 5 points lower. */
  outlierRate: 0,
  recordedDayRate: 1,
  maxEntriesPerDay: 1,
  activityCount: 15,
  activityRate: 1 / 3,
  /** The probability that an activity keeps the previous day's state. */
  activityPersistence: 0,
  /** Returns the true effect on one entry's mood. */
  getEffect: () => 0,
};

/** The Park-Miller generator, with normal values by the Box-Muller transform. */
function createGenerator(seed) {
  let state = seed;
  function nextUniform() {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  }
  const nextNormal = () =>
    Math.sqrt(-2 * Math.log(nextUniform())) *
    Math.cos(2 * Math.PI * nextUniform());
  return { nextUniform, nextNormal };
}

function simulateJournal(dates, model, { nextUniform, nextNormal }) {
  const { autocorrelation, activityRate, maxEntriesPerDay } = model;
  const keys = range(model.activityCount).map((index) => `activity-${index}`);
  const driftPeriod = 60 + 180 * nextUniform();
  const driftPhase = nextUniform();
  let noise = nextNormal();
  let activityStates = keys.map(() => nextUniform() < activityRate);

  return dates.flatMap((date, dayIndex) => {
    noise =
      autocorrelation * noise +
      Math.sqrt(1 - autocorrelation ** 2) * nextNormal();
    activityStates = activityStates.map((state) =>
      nextUniform() < model.activityPersistence
        ? state
        : nextUniform() < activityRate,
    );
    if (nextUniform() >= model.recordedDayRate) {
      return [];
    }
    const activities = keys.filter((_, index) => activityStates[index]);
    const dayMood =
      5.5 +
      model.deviation * noise +
      model.drift *
        Math.sin(2 * Math.PI * (dayIndex / driftPeriod + driftPhase)) -
      (nextUniform() < model.outlierRate ? 5 : 0);

    return range(Math.ceil(nextUniform() * maxEntriesPerDay)).map(() => {
      const hour = 7 + Math.floor(16 * nextUniform());
      const mood =
        dayMood +
        model.getEffect({ activities }) +
        (maxEntriesPerDay > 1 ? nextNormal() : 0);
      return {
        mood: clamp(Math.round(mood), 1, 10),
        activities,
        occurredAt: `${date}T${String(hour).padStart(2, "0")}:00:00.000Z`,
        utcOffsetMinutes: 0,
        conflictOfId: null,
      };
    });
  });
}

/** Returns `journalCount` journals that end on END_DATE, equal in every run. */
export function simulateJournals(overrides, { journalCount, seed }) {
  const model = { ...DEFAULT_MODEL, ...overrides };
  const dates = listDates({ endDate: END_DATE, dayCount: model.dayCount });
  const generator = createGenerator(seed);
  return range(journalCount).map(() =>
    simulateJournal(dates, model, generator),
  );
}
