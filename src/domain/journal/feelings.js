import { partition, uniq } from "es-toolkit";

import { normalizeSearchText } from "#domain/common/text";
import { DEFAULT_MOODS } from "#domain/transfer/daylio/defaultMoods";
import {
  createEditedPredicate,
  isFromDaylio,
} from "#domain/transfer/daylio/importedRegistrations";

export const MAX_FEELING_COUNT = 20;
export const MAX_FEELING_LENGTH = 40;

const MAX_USED_SUGGESTION_COUNT = 40;
const MAX_BAND_SUGGESTION_COUNT = 4;

/** Translation keys. Any other feeling is free text. */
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

/** The built-in feelings that fit moods 1–2, 3–4, and so on, best fit first. */
const FEELINGS_BY_MOOD_BAND = [
  [
    "sad",
    "overwhelmed",
    "anxious",
    "numb",
    "lonely",
    "ashamed",
    "angry",
    "tired",
  ],
  [
    "sad",
    "anxious",
    "tired",
    "stressed",
    "lonely",
    "irritated",
    "guilty",
    "overwhelmed",
  ],
  [
    "calm",
    "tired",
    "restless",
    "hopeful",
    "stressed",
    "relieved",
    "anxious",
    "irritated",
  ],
  [
    "calm",
    "happy",
    "hopeful",
    "grateful",
    "relieved",
    "proud",
    "energetic",
    "tired",
  ],
  [
    "happy",
    "grateful",
    "energetic",
    "loved",
    "proud",
    "calm",
    "hopeful",
    "relieved",
  ],
];

/** Returns the stored form of a feeling: trimmed, in lower case. */
export function normalizeFeeling(text) {
  return text.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();
}

/** Returns `feelings` in stored form, without blanks and duplicates. */
export function normalizeFeelings(feelings) {
  return uniq(feelings.map(normalizeFeeling)).filter(Boolean);
}

/**
 * Returns the feelings of each registration. The first of one from Daylio is its
 * mood label, and is omitted unless an edit has put another word there.
 */
function listNamedFeelings(registrations) {
  const [imported, others] = partition(registrations, isFromDaylio);
  const [edited, unedited] = partition(
    imported,
    createEditedPredicate(imported),
  );
  const moodLabels = new Set([
    ...DEFAULT_MOODS.map(({ label }) => label),
    ...unedited.map(({ feelings }) => feelings[0]),
  ]);
  const isMoodLabel = (word) =>
    moodLabels.has(word) && !BUILT_IN_FEELINGS.includes(word);
  return [
    ...others.map(({ feelings }) => feelings),
    ...unedited.map(({ feelings }) => feelings.slice(1)),
    ...edited.map(({ feelings }) =>
      isMoodLabel(feelings[0]) ? feelings.slice(1) : feelings,
    ),
  ];
}

/** Returns `{ feeling, count }` for each used feeling, most used first. */
export function countFeelings(registrations) {
  const countsByFeeling = new Map();
  const countFeeling = (feeling) =>
    countsByFeeling.set(feeling, (countsByFeeling.get(feeling) ?? 0) + 1);
  listNamedFeelings(registrations).forEach((feelings) =>
    feelings.forEach(countFeeling),
  );
  return [...countsByFeeling]
    .map(([feeling, count]) => ({ feeling, count }))
    .sort((a, b) => b.count - a.count || (a.feeling < b.feeling ? -1 : 1));
}

function listMostUsedFeelings(registrations, maxCount) {
  return countFeelings(registrations)
    .slice(0, maxCount)
    .map(({ feeling }) => feeling);
}

const getMoodBandIndex = (mood) => Math.ceil(mood / 2) - 1;

function listFittingFeelings(registrations, mood) {
  const bandIndex = getMoodBandIndex(mood);
  const bandRegistrations = registrations.filter(
    (registration) => getMoodBandIndex(registration.mood) === bandIndex,
  );
  return [
    ...listMostUsedFeelings(bandRegistrations, MAX_BAND_SUGGESTION_COUNT),
    ...FEELINGS_BY_MOOD_BAND[bandIndex],
  ];
}

/**
 * Returns the feelings to offer: those that fit `mood` if it is given, then the
 * most used, then the other built-in ones.
 */
export function suggestFeelings(registrations, mood) {
  return uniq([
    ...(mood ? listFittingFeelings(registrations, mood) : []),
    ...listMostUsedFeelings(registrations, MAX_USED_SUGGESTION_COUNT),
    ...BUILT_IN_FEELINGS,
  ]);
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
