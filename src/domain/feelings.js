import { uniq } from "es-toolkit";

import { normalizeSearchText } from "#domain/text";

export const MAX_FEELING_COUNT = 20;
export const MAX_FEELING_LENGTH = 40;

const MAX_USED_SUGGESTION_COUNT = 40;

/** Keys that the app translates. Any other feeling is the user's own word. */
export const BUILT_IN_FEELINGS = [
  "calm",
  "happy",
  "grateful",
  "hopeful",
  "tired",
  "sad",
  "anxious",
  "stressed",
  "irritated",
  "lonely",
  "proud",
  "relieved",
  "loved",
  "energetic",
  "overwhelmed",
  "angry",
  "ashamed",
  "guilty",
  "numb",
  "restless",
];

/** Returns the stored form of a feeling: trimmed, in lower case. */
export function normalizeFeeling(text) {
  return text.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();
}

/** Returns `feelings` in stored form, without blanks and duplicates. */
export function normalizeFeelings(feelings) {
  return uniq(feelings.map(normalizeFeeling)).filter(Boolean);
}

/** Returns `{ feeling, count }` for each used feeling, most used first. */
export function countFeelings(registrations) {
  const countsByFeeling = new Map();
  for (const { feelings } of registrations) {
    for (const feeling of feelings) {
      countsByFeeling.set(feeling, (countsByFeeling.get(feeling) ?? 0) + 1);
    }
  }
  return [...countsByFeeling]
    .map(([feeling, count]) => ({ feeling, count }))
    .sort((a, b) => b.count - a.count || (a.feeling < b.feeling ? -1 : 1));
}

/** Returns the feelings to offer: the most used, then the other built-in ones. */
export function suggestFeelings(registrations) {
  const usedFeelings = countFeelings(registrations)
    .slice(0, MAX_USED_SUGGESTION_COUNT)
    .map(({ feeling }) => feeling);
  return uniq([...usedFeelings, ...BUILT_IN_FEELINGS]);
}

/**
 * Returns `feelings` plus the comma-separated ones in `typedFeelings`. A word
 * that is the label of a built-in feeling becomes that feeling's key.
 */
export function addTypedFeelings({ feelings, typedFeelings }, getFeelingLabel) {
  const keysByLabel = new Map(
    BUILT_IN_FEELINGS.map((key) => [
      normalizeSearchText(getFeelingLabel(key)),
      key,
    ]),
  );
  const addedFeelings = normalizeFeelings(typedFeelings.split(",")).map(
    (word) => keysByLabel.get(normalizeSearchText(word)) ?? word,
  );
  return uniq([...feelings, ...addedFeelings]);
}
