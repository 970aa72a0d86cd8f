import { findMoodAssociations } from "#domain/insights/moodAssociations";

import {
  EFFECT_ACTIVITY,
  END_DATE,
  simulateJournals,
} from "../../support/insights/simulatedJournals.js";

const SEED = 20270214;
const RUNS = { autocorrelation: 0.7, activityPersistence: 0.8 };

/** Returns the fraction of journals with an association that `isMatch` accepts. */
function measureRate(model, journalCount, isMatch = () => true) {
  const period = { endDate: END_DATE, dayCount: model.dayCount };
  const matches = simulateJournals(model, { journalCount, seed: SEED }).filter(
    (journal) => findMoodAssociations(journal, period).some(isMatch),
  );
  return matches.length / journalCount;
}

test.each([
  ["independent days", { dayCount: 90 }],
  ["drift over months", { dayCount: 365, drift: 2, activityPersistence: 0.9 }],
  ["several entries a day, for a week", { dayCount: 7, maxEntriesPerDay: 6 }],
  ["several entries a day", { dayCount: 30, maxEntriesPerDay: 5 }],
  ["mood and activities in runs, for a month", { dayCount: 30, ...RUNS }],
  ["mood and activities in runs", { dayCount: 90, ...RUNS }],
  ["few recorded days", { dayCount: 90, recordedDayRate: 0.3, ...RUNS }],
  [
    "rare activities and rare bad days",
    { dayCount: 90, activityRate: 0.06, outlierRate: 0.07, deviation: 0.6 },
  ],
])("names a pattern in at most 5%% of journals with only %s", (_, model) => {
  expect(measureRate(model, 200)).toBeLessThanOrEqual(0.05);
});

test.each([
  { dayCount: 90, journalCount: 400, minimumRate: 0.7 },
  { dayCount: 365, journalCount: 60, minimumRate: 0.95 },
])(
  "finds a 1.5-point effect in $minimumRate of journals of $dayCount days",
  ({ dayCount, journalCount, minimumRate }) => {
    const getEffect = ({ activities }) =>
      activities.includes(EFFECT_ACTIVITY) ? 1.5 : 0;

    const rate = measureRate(
      { dayCount, getEffect },
      journalCount,
      ({ key }) => key === EFFECT_ACTIVITY,
    );

    expect(rate).toBeGreaterThanOrEqual(minimumRate);
  },
);
