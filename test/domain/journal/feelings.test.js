import {
  BUILT_IN_FEELINGS,
  normalizeFeelings,
  suggestFeelings,
} from "#domain/journal/feelings";

test('treats "Tired" and "tired " as one feeling', () => {
  expect(normalizeFeelings(["Tired", "tired ", " "])).toEqual(["tired"]);
});

test("suggests the built-in feelings for an empty journal", () => {
  expect(suggestFeelings([])).toEqual(BUILT_IN_FEELINGS);
});

test("suggests the most used feelings first, the user's own included", () => {
  const suggestions = suggestFeelings([
    { feelings: ["numb", "wistful"] },
    { feelings: ["wistful"] },
  ]);

  expect(suggestions.slice(0, 2)).toEqual(["wistful", "numb"]);
  expect(suggestions).toHaveLength(BUILT_IN_FEELINGS.length + 1);
});

test("suggests first what the user felt at a similar mood, then what fits it", () => {
  const registrations = [
    { mood: 8, feelings: ["happy"] },
    { mood: 8, feelings: ["happy"] },
    { mood: 4, feelings: ["wistful"] },
  ];

  expect(suggestFeelings(registrations, 3).slice(0, 3)).toEqual([
    "wistful",
    "sad",
    "anxious",
  ]);
});
