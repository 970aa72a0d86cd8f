import LinkifyIt from "linkify-it";

const linkify = new LinkifyIt({ fuzzyLink: false, fuzzyEmail: false });

// Credentials before the host would disguise it: https://bank.example@other.example
const SAFE_URL_PATTERN = /^https:\/\/[^/?#@]+([/?#]|$)/i;

/** Splits `text` into `{ text, isLink }` parts. Only https URLs are links. */
export function splitLinks(text) {
  const parts = [];
  let offset = 0;
  for (const { index, lastIndex, raw } of linkify.match(text) ?? []) {
    if (SAFE_URL_PATTERN.test(raw)) {
      parts.push(
        { text: text.slice(offset, index), isLink: false },
        { text: raw, isLink: true },
      );
      offset = lastIndex;
    }
  }
  return [...parts, { text: text.slice(offset), isLink: false }];
}
