import { parse } from "node:path";

import { isString, without } from "es-toolkit";

import { LANGUAGES } from "#domain/common/language";
import { SOURCE_LANGUAGE } from "#domain/library/article";

import { decodeText } from "../files.js";
import { articleFileSchema, translationFileSchema } from "./articleSchema.js";
import { splitFrontMatter } from "./splitFrontMatter.js";

const MAX_FILE_BYTES = 100_000;
const WORDS_PER_MINUTE = 200;
const ID_PATTERN = /^[a-z\d][a-z\d-]{0,127}$/;
const TRANSLATION_LANGUAGES = without(LANGUAGES, SOURCE_LANGUAGE);

/** Counts the words of `markdown`, without marks such as "##" and "-". */
export function countWords(markdown) {
  return markdown.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word))
    .length;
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

function parseFileName(fileName) {
  const { name: id, ext: suffix } = parse(parse(fileName).name);
  if (!ID_PATTERN.test(id)) {
    throw new Error(
      "the file name must be at most 128 lower-case letters, digits and dashes",
    );
  }
  if (!suffix) {
    return { id };
  }
  const language = suffix.slice(1).toLowerCase();
  if (!TRANSLATION_LANGUAGES.includes(language)) {
    throw new Error(
      `"${language}" in the file name is not a translation language: ${TRANSLATION_LANGUAGES.join(", ")}`,
    );
  }
  return { id, language };
}

/**
 * Returns the article in a markdown file named "ID.md", or the translation,
 * with its `language`, in "ID.LANGUAGE.md". Throws an error that names each
 * cause.
 */
export function parseArticle(fileName, bytes) {
  const identity = parseFileName(fileName);
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error(`the file is larger than ${MAX_FILE_BYTES} bytes`);
  }
  const schema = identity.language ? translationFileSchema : articleFileSchema;
  const { data, error } = schema.safeParse(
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
  return { ...identity, ...frontMatter, body, readingMinutes };
}
