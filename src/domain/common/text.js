import { deburr, memoize } from "es-toolkit";
import { z } from "zod";

/**
 * Returns a schema of trimmed text with at most `maxLength` UTF-16 code units,
 * as the Firestore rules count. In later zod releases, `max` counts code points.
 */
export function createTextSchema(maxLength, tooLongMessage) {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength, tooLongMessage);
}

// Bounded, because `normalize` takes quadratic time in a run of combining marks.
const DECOMPOSED_CHUNK_LENGTH = 512;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
// Combining marks, Latin letters and apostrophes. Other scripts need no call.
const FOLDABLE_CHARACTER =
  /[\u20d0-\u20ff\ufe20-\ufe2f\u00b4-\u036f\u2018\u2019]/g;

const foldCharacter = memoize((character) =>
  deburr(character).replace(/[‘’ʼ´]/, "'"),
);

function decomposeText(text) {
  let result = "";
  for (let index = 0; index < text.length; index += DECOMPOSED_CHUNK_LENGTH) {
    result += text
      .slice(index, index + DECOMPOSED_CHUNK_LENGTH)
      .normalize("NFD");
  }
  return result;
}

/**
 * Returns `text` for searching: in lower case, without accents, with letters
 * such as ø, ł and ß in ASCII, and with one kind of apostrophe.
 */
export function normalizeSearchText(text) {
  const lowerCaseText = text.toLowerCase();
  return NON_ASCII_CHARACTER.test(lowerCaseText)
    ? decomposeText(lowerCaseText).replace(FOLDABLE_CHARACTER, foldCharacter)
    : lowerCaseText;
}
