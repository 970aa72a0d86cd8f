import {
  BUILT_IN_FEELINGS,
  normalizeFeelings,
  suggestFeelings,
} from "#domain/feelings";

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
