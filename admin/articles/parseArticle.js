import { isUtf8 } from "node:buffer";
import { parse } from "node:path";

import { isString } from "es-toolkit";

import { articleFileSchema } from "./articleSchema.js";
import { splitFrontMatter } from "./splitFrontMatter.js";

const MAX_FILE_BYTES = 100_000;
const WORDS_PER_MINUTE = 200;
const ID_PATTERN = /^[a-z\d][a-z\d-]{0,127}$/;

/** Counts the words of `markdown`, without marks such as "##" and "-". */
export function countWords(markdown) {
  return markdown.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word))
    .length;
}

function decodeText(bytes) {
  if (bytes.length === 0) {
    throw new Error("the file is empty");
  }
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error(`the file is larger than ${MAX_FILE_BYTES} bytes`);
  }
  if (!isUtf8(bytes)) {
    throw new Error("the file is not UTF-8: save it with that encoding");
  }
  if (bytes.includes(0)) {
    throw new Error("the file has a NUL byte: save it as plain UTF-8 text");
  }
  return new TextDecoder().decode(bytes);
}

/** Removes the invisible differences between editors and operating systems. */
function normalizeText(text) {
  return (
    text
      .normalize("NFC")
      .replace(/\r*\n|\r/g, "\n")
      .replaceAll("\u00a0", " ")
      // Two trailing spaces within a paragraph are a line break in markdown.
      .replace(/( {2}) *(?=\n *\S)|[ \t]+$/gm, "$1")
      .trimStart()
  );
}

/**
 * Returns the article in a markdown file, whose id is `fileName` without its
 * extension. Throws an error that names each cause.
 */
export function parseArticle(fileName, bytes) {
  const id = parse(fileName).name;
  if (!ID_PATTERN.test(id)) {
    throw new Error(
      "the file name must be at most 128 lower-case letters, digits and dashes",
    );
  }
  const { data, error } = articleFileSchema.safeParse(
    splitFrontMatter(normalizeText(decodeText(bytes))),
  );
  if (error) {
    throw new Error(
      error.issues
        .map(({ path, message }) => `${path.findLast(isString)} ${message}`)
        .join("; "),
    );
  }
  const { frontMatter, body } = data;
  const readingMinutes = Math.ceil(countWords(body) / WORDS_PER_MINUTE);
  return { id, ...frontMatter, body, readingMinutes };
}
