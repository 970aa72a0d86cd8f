import { identity, uniq } from "es-toolkit";
import MiniSearch from "minisearch";

import { normalizeSearchText } from "#domain/text";

// Too common to tell articles apart, and slow to index.
const STOP_WORDS = new Set(
  `a about am an and are as at be but by can do for from have how i if im in is
  it me my of on or so than that the then there they this to was what when which
  why will with you your`.split(/\s+/),
);

// A shorter prefix matches nearly every body.
const MIN_PREFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;

function tokenize(text) {
  return (
    normalizeSearchText(text)
      .replace(/['‘’]/g, "")
      .match(/[a-z\d]+/g) ?? []
  );
}

const removeStopWords = (words) =>
  words.filter((word) => !STOP_WORDS.has(word));

function tokenizeField(text, fieldName) {
  const words = tokenize(text);
  return fieldName === "title" ? words : removeStopWords(words);
}

// On its own, "the" may be the start of "therapy".
function tokenizeQuery(text) {
  const words = uniq(tokenize(text));
  const keywords = removeStopWords(words);
  return keywords.length > 0 ? keywords : words;
}

function removePluralSuffix(word) {
  return word.length > 3 && word.endsWith("s") ? word.slice(0, -1) : word;
}

/** Returns an empty full-text index of articles. */
export function createArticleIndex() {
  return new MiniSearch({
    fields: ["title", "summary", "category", "feelings", "body"],
    tokenize: tokenizeField,
    processTerm: removePluralSuffix,
    searchOptions: {
      tokenize: tokenizeQuery,
      prefix: (term) => term.length >= MIN_PREFIX_LENGTH,
      boost: { title: 4, summary: 2, category: 2 },
    },
  });
}

/** Returns MiniSearch options, from the strictest to the most lenient. */
function listSearchOptions(index, searchText) {
  if (searchText.length < MIN_PREFIX_LENGTH) {
    return [{ fields: ["title", "summary"], prefix: true }];
  }
  // A word that the library uses is no typo: "rest" must not find "test".
  const isTypo = (term) =>
    term.length >= MIN_TYPO_LENGTH &&
    index.search(term, { prefix: false, processTerm: identity }).length === 0;

  return [
    { combineWith: "AND", fuzzy: (term) => isTypo(term) && 1 },
    // Two swapped letters are two edits. 0.3 allows those from five letters on.
    { combineWith: "AND", fuzzy: (term) => isTypo(term) && 0.3, maxFuzzy: 2 },
    { combineWith: "OR" },
  ];
}

/** Returns the ids of the articles that match `searchText`, best first. */
export function searchArticleIndex(index, searchText) {
  for (const options of listSearchOptions(index, searchText)) {
    const results = index.search(searchText, options);
    if (results.length > 0) {
      return results.map(({ id }) => id);
    }
  }
  return [];
}
