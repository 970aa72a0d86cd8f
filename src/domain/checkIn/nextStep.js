const MAX_LOW_MOOD = 3;
// A check-in with a lower `mood` is offered no "thoughtRecord" step.
const MIN_THOUGHT_RECORD_MOOD = 3;
const MAX_THOUGHT_RECORD_MOOD = 6;

const GROUNDING_FEELINGS = ["overwhelmed", "numb"];
const BREATHING_FEELINGS = [
  "anxious",
  "stressed",
  "restless",
  "angry",
  "irritated",
];
const THOUGHT_RECORD_FEELINGS = ["ashamed", "guilty", "sad"];

/**
 * Returns the step to offer after a check-in: "whatHelps", "grounding",
 * "breathing", "thoughtRecord" or "article". It never reads a typed text.
 */
export function selectNextStep(
  { mood, feelings },
  { hasCopingStrategies, hasArticle },
) {
  const hasAnyFeeling = (keys) => keys.some((key) => feelings.includes(key));

  if (mood <= MAX_LOW_MOOD && hasCopingStrategies) {
    return "whatHelps";
  }
  if (hasAnyFeeling(GROUNDING_FEELINGS)) {
    return "grounding";
  }
  if (hasAnyFeeling(BREATHING_FEELINGS)) {
    return "breathing";
  }
  if (mood < MIN_THOUGHT_RECORD_MOOD) {
    return "grounding";
  }
  if (
    mood <= MAX_THOUGHT_RECORD_MOOD &&
    hasAnyFeeling(THOUGHT_RECORD_FEELINGS)
  ) {
    return "thoughtRecord";
  }
  return hasArticle ? "article" : "breathing";
}
