import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { partition } from "es-toolkit";

import { parseArticle } from "./parseArticle.js";

export const DEFAULT_ARTICLE_DIRECTORY = "content/articles";

// Excludes hidden files, such as the "._name.md" that macOS adds.
const MARKDOWN_FILE_PATTERN = /^[^.].*\.(md|markdown)$/i;

function listMarkdownFiles(directory) {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${directory} is not a directory`);
  }
  const fileNames = readdirSync(directory).filter((fileName) =>
    MARKDOWN_FILE_PATTERN.test(fileName),
  );
  if (fileNames.length === 0) {
    throw new Error(`${directory} has no .md files`);
  }
  return fileNames.sort();
}

function formatFailures(failures, fileCount) {
  const lines = failures.map(
    ({ fileName, cause }) => `  ${fileName}: ${cause}`,
  );
  return `nothing was published. Invalid files (${lines.length} of ${fileCount}):\n${lines.join("\n")}`;
}

function parseFiles(directory, fileNames) {
  const filesByKey = new Map();
  const failures = [];

  for (const fileName of fileNames) {
    try {
      const { id, language, ...fields } = parseArticle(
        fileName,
        readFileSync(join(directory, fileName)),
      );
      const key = language ? `${id}.${language}` : id;
      if (filesByKey.has(key)) {
        throw new Error(`another file also has the id "${key}"`);
      }
      filesByKey.set(key, { fileName, id, language, fields });
    } catch (error) {
      failures.push({ fileName, cause: error.message });
    }
  }
  if (failures.length > 0) {
    throw new Error(formatFailures(failures, fileNames.length));
  }
  return [...filesByKey.values()];
}

/**
 * Returns the articles in `directory`, but not in its subdirectories, each
 * with its `translations` by language if it has any. If any file is invalid,
 * throws one error with the name and cause of each.
 */
export function readArticles(directory) {
  const files = parseFiles(directory, listMarkdownFiles(directory));
  const [translations, sources] = partition(files, ({ language }) =>
    Boolean(language),
  );
  const articlesById = new Map(
    sources.map(({ id, fields }) => [id, { id, ...fields }]),
  );
  const failures = [];

  for (const { fileName, id, language, fields } of translations) {
    const article = articlesById.get(id);
    if (article) {
      article.translations = { ...article.translations, [language]: fields };
    } else {
      failures.push({ fileName, cause: `its original, ${id}.md, is missing` });
    }
  }
  if (failures.length > 0) {
    throw new Error(formatFailures(failures, files.length));
  }
  return [...articlesById.values()];
}
