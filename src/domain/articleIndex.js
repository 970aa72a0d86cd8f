import MiniSearch from "minisearch";

import { normalizeSearchText } from "#domain/text";

// Too common to tell articles apart, and slow to index.
const STOP_WORDS = new Set(
  `a about am an and are as at be but by can do for from have how i if im in is
  it me my of on or so than that the then there they this to was what when which
  why will with you your`.split(/\s+/),
);

// Tried in order until one finds something: all words, typos, any word.
const SEARCH_STRATEGIES = [
  { combineWith: "AND" },
  { combineWith: "AND", fuzzy: (term) => term.length > 3 && 0.3, maxFuzzy: 2 },
  { combineWith: "OR" },
];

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
  const words = tokenize(text);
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
      prefix: true,
      boost: { title: 4, summary: 2, category: 2 },
    },
  });
}

/** Returns the ids of the articles that match `searchText`, best first. */
export function searchArticleIndex(index, searchText) {
  for (const options of SEARCH_STRATEGIES) {
    const results = index.search(searchText, options);
    if (results.length > 0) {
      return results.map(({ id }) => id);
    }
  }
  return [];
}
