import { uniq } from "es-toolkit";

export const MAX_FEELING_COUNT = 20;
export const MAX_FEELING_LENGTH = 40;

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
