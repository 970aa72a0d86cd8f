import { calculateInsights, countJournalDays } from "#domain/insights/insights";

import { buildMoods } from "../../support/insights/moods.js";

const PERIOD = { endDate: "2027-02-14", dayCount: 7 };
const FIRST_DATE = "2027-02-08";
const PREVIOUS_DATE = "2027-02-07";

test("counts each type within the period", () => {
  const registrations = [
    ...buildMoods(FIRST_DATE, [5, 5], { type: "thought" }),
    ...buildMoods(FIRST_DATE, [5], { type: "behaviour" }),
    ...buildMoods(PREVIOUS_DATE, [5], { type: "feeling" }),
  ];

  expect(calculateInsights(registrations, PERIOD).typeCounts).toEqual([
    { type: "thought", count: 2 },
    { type: "feeling", count: 0 },
    { type: "interaction", count: 0 },
    { type: "behaviour", count: 1 },
  ]);
});

test("a conflict copy counts in no figure", () => {
  const originals = buildMoods(FIRST_DATE, [5]);
  const copies = [FIRST_DATE, PREVIOUS_DATE].flatMap((date) =>
    buildMoods(date, [1], { conflictOfId: originals[0].id }),
  );

  expect(calculateInsights([...originals, ...copies], PERIOD)).toEqual(
    calculateInsights(originals, PERIOD),
  );
});

test.each([
  ["2025-02-15", 730],
  ["2027-02-13", 7],
])("a journal that starts on %s spans %i days", (date, expected) => {
  const registrations = [
    ...buildMoods(PERIOD.endDate, [5]),
    ...buildMoods(date, [5]),
  ];

  expect(countJournalDays(registrations, PERIOD.endDate)).toBe(expected);
});

test("returns the five most frequent feelings, whatever their names", () => {
  const registrations = [
    ...buildMoods(FIRST_DATE, [5], { feelings: ["angry"] }),
    ...buildMoods(FIRST_DATE, [5, 5], {
      feelings: ["calm", "numb", "sad", "tired"],
    }),
    ...buildMoods(FIRST_DATE, [5, 5, 5], { feelings: ["constructor"] }),
  ];

  const { topFeelings } = calculateInsights(registrations, PERIOD);

  expect(topFeelings.map(({ feeling }) => feeling)).toEqual([
    "constructor",
    "calm",
    "numb",
    "sad",
    "tired",
  ]);
});

test("compares with the equally long period before, and nothing older", () => {
  const registrations = [
    ...buildMoods(FIRST_DATE, [6, 6, 6, 6, 7]),
    ...buildMoods(PREVIOUS_DATE, [4, 4, 4]),
    ...buildMoods("2027-02-01", [5, 5]),
    ...buildMoods("2027-01-31", [1]),
  ];

  expect(calculateInsights(registrations, PERIOD).mood).toEqual({
    current: { count: 5, meanMood: 6.2 },
    previous: { count: 5, meanMood: 4.4 },
    change: 1.8,
  });
});

test.each([
  [4, 5],
  [5, 4],
])(
  "gives no change for %i entries against %i",
  (currentCount, previousCount) => {
    const registrations = [
      ...buildMoods(FIRST_DATE, Array(currentCount).fill(8)),
      ...buildMoods(PREVIOUS_DATE, Array(previousCount).fill(2)),
    ];

    expect(calculateInsights(registrations, PERIOD).mood.change).toBeNull();
  },
);
