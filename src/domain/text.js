import { z } from "zod";

/**
 * Returns a schema of trimmed text with at most `maxLength` UTF-16 code units,
 * as the Firestore rules count. zod's own `max` counts code points.
 */
export function createTextSchema(maxLength, tooLongMessage) {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength, tooLongMessage);
}

/** Returns `text` in lower case and without accents, for searching. */
export function normalizeSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
