import { randomInt } from "node:crypto";

// Excludes the ambiguous characters 0, O, 1, I and L.
const UNAMBIGUOUS_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Returns `length` characters of `alphabet` from a cryptographic source. */
export function generateCode(length, alphabet = UNAMBIGUOUS_ALPHABET) {
  return Array.from(
    { length },
    () => alphabet[randomInt(alphabet.length)],
  ).join("");
}
