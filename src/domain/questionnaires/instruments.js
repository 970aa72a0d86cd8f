export const DIRECTIONS = ["lowerIsBetter", "higherIsBetter"];

/**
 * The scoring of the validated instruments that the app knows. It holds none of
 * their wording. `reliableChange` is the smallest reliable difference in points.
 */
export const INSTRUMENTS = [
  {
    name: "PHQ-9",
    direction: "lowerIsBetter",
    reliableChange: 6,
    bands: [
      { name: "minimal", minScore: 0, maxScore: 4 },
      { name: "mild", minScore: 5, maxScore: 9 },
      { name: "moderate", minScore: 10, maxScore: 14 },
      { name: "moderatelySevere", minScore: 15, maxScore: 19 },
      { name: "severe", minScore: 20, maxScore: 27 },
    ],
  },
  {
    name: "GAD-7",
    direction: "lowerIsBetter",
    reliableChange: 4,
    bands: [
      { name: "minimal", minScore: 0, maxScore: 4 },
      { name: "mild", minScore: 5, maxScore: 9 },
      { name: "moderate", minScore: 10, maxScore: 14 },
      { name: "severe", minScore: 15, maxScore: 21 },
    ],
  },
];

export function findInstrument(instrumentName) {
  return INSTRUMENTS.find(({ name }) => name === instrumentName) ?? null;
}

/** Returns the bands of a questionnaire or response, lowest first. */
export function listBands({ instrument }) {
  return findInstrument(instrument)?.bands ?? [];
}

/** Returns null for a response without a total, or an instrument without bands. */
export function findBand(response) {
  const { totalScore } = response;
  if (totalScore === null) {
    return null;
  }
  const bands = listBands(response);
  return bands.find(({ maxScore }) => totalScore <= maxScore) ?? null;
}
