import { memoize, orderBy, sumBy, uniq } from "es-toolkit";
import MiniSearch from "minisearch";

import { SEARCH_LANGUAGES } from "#domain/library/searchLanguages";
import {
  countWordForms,
  listCompoundParts,
  normalizeWords,
  splitWords,
} from "#domain/library/searchText";

const FIELD_BOOSTS = { keywords: 4, title: 2, summary: 1, labels: 0.5 };
// A shorter word is a prefix only if it is not indexed: "die" is not "diet".
const MIN_PREFIX_LENGTH = 5;
// A body with fewer occurrences of a word is not about that word.
const MIN_TOPIC_OCCURRENCES = 3;
const MAX_GUESS_COUNT = 6;

export const NO_RESULTS = { ids: [], isGuess: false };

// A transposition has edit distance 2.
function getMaxEditDistance({ length }) {
  if (length < 4) {
    return 0;
  }
  return length < 7 ? 1 : 2;
}

/** `hits` has an entry for each query word, with its `scores` by article id. */
function rankIds(ids, hits, hasExactKeyword = () => false) {
  const results = ids.map((id) => ({
    id,
    isExact: hasExactKeyword(id),
    score:
      hits.filter(({ scores }) => scores.has(id)).length *
      sumBy(hits, ({ scores }) => scores.get(id) ?? 0),
  }));
  return orderBy(results, ["isExact", "score"], ["desc"]).map(({ id }) => id);
}

/**
 * Returns an empty search index of articles in `language`. `t` translates the
 * names of their categories and feelings. Bodies are scanned at each search,
 * which costs far less than stemming and indexing all of their words.
 */
export function createArticleIndex({ language, t }) {
  const { stopWords, hasClosedCompounds } = SEARCH_LANGUAGES[language];
  const stemWord = memoize(SEARCH_LANGUAGES[language].stemWord);
  const splitTopicWords = (text) =>
    splitWords(text).filter((word) => !stopWords.has(word));
  const joinStems = (words) => words.map((word) => stemWord(word)).join(" ");
  const translateLabel = memoize(t);
  const textsById = new Map();
  const fieldIndex = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitTopicWords,
    // A typed prefix can be longer than the stem, so the word is indexed too.
    processTerm: memoize((word) => uniq([word, stemWord(word)])),
    searchOptions: { boost: FIELD_BOOSTS },
    autoVacuum: false,
  });

  function addArticle(article) {
    const { id, category, feelings, keywords = [], body } = article;
    const labels = [
      translateLabel(`library:categories.${category}.name`),
      ...feelings.map((feeling) =>
        translateLabel(`journal:feelings.${feeling}`),
      ),
    ];
    fieldIndex.add({ ...article, labels });
    textsById.set(id, {
      body: normalizeWords(body),
      keywords: keywords.map((keyword) => joinStems(splitTopicWords(keyword))),
    });
  }

  function removeArticle(id) {
    fieldIndex.discard(id);
    textsById.delete(id);
  }

  function scoreFields(word, options) {
    // MiniSearch sums the scores of the word and its stem, and multiplies by
    // their number. Undone here, so that an inflected word has no extra weight.
    return new Map(
      fieldIndex
        .search(word, options)
        .map(({ id, score, queryTerms }) => [
          id,
          score / queryTerms.length ** 2,
        ]),
    );
  }

  function findWord(word) {
    const isPrefix =
      word.length >= MIN_PREFIX_LENGTH || scoreFields(word).size === 0;
    const scores = scoreFields(word, {
      tokenize: splitWords,
      prefix: (term) => isPrefix && term === word,
    });
    const countInBody = memoize((id) =>
      countWordForms(textsById.get(id).body, word, stemWord),
    );
    return { word, scores, countInBody };
  }

  function findMatches(hits, minOccurrences) {
    const ids = [...textsById.keys()].filter((id) =>
      hits.every(
        ({ scores, countInBody }) =>
          scores.has(id) || countInBody(id) >= minOccurrences,
      ),
    );
    const phrase = joinStems(hits.map(({ word }) => word));
    return rankIds(ids, hits, (id) =>
      textsById.get(id).keywords.includes(phrase),
    );
  }

  function correctWord(hit) {
    // A word that occurs anywhere is no typo: "rest" must not match "test".
    if (hit.scores.size > 0 || findMatches([hit], 1).length > 0) {
      return hit;
    }
    const scores = scoreFields(hit.word, { fuzzy: getMaxEditDistance });
    return scores.size === 0 && hasClosedCompounds
      ? { scores: scoreFields(listCompoundParts(hit.word).join(" ")) }
      : { scores };
  }

  function findGuesses(hits) {
    const correctedHits = hits.map(correctWord);
    const ids = correctedHits.flatMap(({ scores }) => [...scores.keys()]);
    return rankIds(uniq(ids), correctedHits).slice(0, MAX_GUESS_COUNT);
  }

  /**
   * Returns `{ ids, isGuess }`, best first. A match has every word of
   * `searchText`. A guess has only some, or a similarly spelt one.
   */
  function search(searchText) {
    const topicWords = splitTopicWords(searchText);
    // A query of only stop words is kept as a prefix: "the" matches "therapy".
    const words = topicWords.length > 0 ? topicWords : splitWords(searchText);
    if (words.length === 0) {
      return NO_RESULTS;
    }
    const hits = uniq(words).map(findWord);
    const matchIds = findMatches(hits, MIN_TOPIC_OCCURRENCES);
    if (matchIds.length > 0) {
      return { ids: matchIds, isGuess: false };
    }
    const guessIds = findGuesses(hits);
    return guessIds.length > 0
      ? { ids: guessIds, isGuess: true }
      : { ids: findMatches(hits, 1), isGuess: false };
  }

  return { addArticle, removeArticle, search };
}
