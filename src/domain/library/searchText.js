import { compact, range } from "es-toolkit";

import { normalizeSearchText } from "#domain/common/text";

const MIN_SHARED_PREFIX_LENGTH = 3;
const MIN_COMPOUND_PART_LENGTH = 4;
const ASCII_SEPARATORS = /[^a-z\d \u0080-\uffff]+/g;
// Only these pass through the Unicode patterns, whose classes are large.
const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
// With its marks, such as an emoji's variation selector.
const UNICODE_SEPARATOR = /[^\p{L}\p{M}\p{Nd}]\p{M}*/gu;
// These scripts have no spaces between words, so each letter counts as a word.
const UNSPACED_LETTER =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]\p{M}*/gu;

function separateNonAsciiWords(text) {
  return text.replace(UNICODE_SEPARATOR, " ").replace(UNSPACED_LETTER, " $& ");
}

/** Returns the normalized words of `text`, each preceded by a space. */
export function normalizeWords(text) {
  return ` ${normalizeSearchText(text)}`
    .replaceAll("'", "")
    .replace(ASCII_SEPARATORS, " ")
    .replace(NON_ASCII_RUN, separateNonAsciiWords);
}

export function splitWords(text) {
  return compact(normalizeWords(text).split(" "));
}

/** Returns the prefixes and suffixes of `word` that could be words themselves. */
export function listCompoundParts(word) {
  return range(MIN_COMPOUND_PART_LENGTH, word.length - 2).flatMap((length) => [
    word.slice(0, length),
    word.slice(-length),
  ]);
}

/**
 * Counts the words with the stem of `word` in `text`, a result of
 * normalizeWords. Only the words that start like `word` are stemmed.
 */
export function countWordForms(text, word, stemWord) {
  const stem = stemWord(word);
  // A stemmer can rewrite a stem's last letter: "worry" becomes "worri".
  const prefixLength = Math.max(MIN_SHARED_PREFIX_LENGTH, stem.length - 1);
  const prefix = word.slice(0, prefixLength);
  // Most bodies lack `prefix`, and a search that starts with a space is slower.
  if (!text.includes(prefix)) {
    return 0;
  }
  return text
    .split(` ${prefix}`)
    .slice(1)
    .filter((rest) => stemWord(prefix + rest.split(" ", 1)[0]) === stem).length;
}
