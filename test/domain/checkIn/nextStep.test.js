import { selectNextStep } from "#domain/checkIn/nextStep";

test.each([
  [3, "anxious", { hasCopingStrategies: true }, "whatHelps"],
  [4, "anxious", { hasCopingStrategies: true }, "breathing"],
  [3, "anxious", {}, "breathing"],
  [5, "overwhelmed", {}, "grounding"],
  [2, "ashamed", {}, "grounding"],
  [4, "ashamed", {}, "thoughtRecord"],
  [8, "happy", { hasArticle: true }, "article"],
  [8, "happy", {}, "breathing"],
])("mood %i and %s with %j offers %s", (mood, feeling, options, expected) => {
  expect(selectNextStep({ mood, feelings: [feeling] }, options)).toBe(expected);
});
