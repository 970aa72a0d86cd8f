import { compact, escapeRegExp, memoize, trim, uniq } from "es-toolkit";

import { normalizeSearchText } from "#domain/common/text";
import { THOUGHT_RECORD_TEXT_FIELDS } from "#domain/journal/registration";

const MAX_SEARCH_LENGTH = 200;
// Quotation marks are separators, because their code points vary by keyboard.
const TERM_SEPARATOR = /[\s"“”„]+/;
// The most characters before a hit that still leave it on a preview's first line.
const MAX_EXCERPT_LEAD_LENGTH = 20;

const removeApostrophes = (text) => text.replaceAll("'", "");

function listAnswers(thoughtRecord) {
  return thoughtRecord
    ? THOUGHT_RECORD_TEXT_FIELDS.map((name) => thoughtRecord[name])
    : [];
}

/** Holds a text with apostrophes in both spellings, so "cant" finds "can't". */
function toSearchableText(text) {
  const normalizedText = normalizeSearchText(text);
  return normalizedText.includes("'")
    ? `${normalizedText} ${removeApostrophes(normalizedText)}`
    : normalizedText;
}

export const getSearchableText = memoize(
  ({ text, situation, thoughtRecord }) =>
    toSearchableText(
      [text, situation, ...listAnswers(thoughtRecord)].join(" "),
    ),
  { cache: new WeakMap() },
);

/** Without its apostrophe, a term matches only a whole word: "I'm" is not in "time". */
function createTermMatcher(term) {
  if (!term.includes("'")) {
    return (text) => text.includes(term);
  }
  const wordPattern = new RegExp(
    `\\b${escapeRegExp(removeApostrophes(term))}\\b`,
  );
  return (text) => text.includes(term) || wordPattern.test(text);
}

function createTermMatchers(searchText) {
  const terms = normalizeSearchText(searchText)
    .trim()
    .slice(0, MAX_SEARCH_LENGTH)
    .split(TERM_SEPARATOR)
    .map((term) => trim(term, "'"));
  return uniq(compact(terms)).map(createTermMatcher);
}

/**
 * Returns one predicate for each term of `searchText`. It accepts a registration
 * with that term in a text field, or in the label of a feeling or an activity.
 */
export function createSearchPredicates(
  searchText,
  { getFeelingLabel, getActivityLabel },
) {
  return createTermMatchers(searchText).map((hasTerm) => {
    const createLabelMatcher = (getLabel) =>
      memoize((key) => hasTerm(toSearchableText(getLabel(key))));
    const matchesFeeling = createLabelMatcher(getFeelingLabel);
    const matchesActivity = createLabelMatcher(getActivityLabel);
    return (registration) =>
      hasTerm(getSearchableText(registration)) ||
      registration.feelings.some(matchesFeeling) ||
      registration.activities.some(matchesActivity);
  });
}

/** Returns `text` on one line from just before its first hit, or null. */
function findExcerpt(text, termMatchers) {
  const words = text.split(/\s+/);
  const hitIndex = words.findIndex((word) => {
    const searchableWord = toSearchableText(word);
    return termMatchers.some((hasTerm) => hasTerm(searchableWord));
  });
  if (hitIndex === -1) {
    return null;
  }
  let startIndex = hitIndex;
  while (
    startIndex > 0 &&
    words.slice(startIndex - 1, hitIndex).join(" ").length <=
      MAX_EXCERPT_LEAD_LENGTH
  ) {
    startIndex -= 1;
  }
  return (startIndex > 0 ? "… " : "") + words.slice(startIndex).join(" ");
}

/**
 * Returns the `text` and `situation` of a preview, which start near a hit of
 * `searchText`. A thought record's hit replaces a `text` that has none.
 */
export function getPreviewTexts(
  { text, situation, thoughtRecord },
  searchText,
) {
  const termMatchers = createTermMatchers(searchText);
  if (termMatchers.length === 0) {
    return { text, situation };
  }
  const findFirstExcerpt = (texts) =>
    compact(texts)
      .map((candidate) => findExcerpt(candidate, termMatchers))
      .find(Boolean);
  return {
    text: findFirstExcerpt([text, ...listAnswers(thoughtRecord)]) ?? text,
    situation: findFirstExcerpt([situation]) ?? situation,
  };
}
