import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { parseArticle } from "./parseArticle.js";

export const DEFAULT_ARTICLE_DIRECTORY = "content/articles";

// Leaves out hidden files, such as the "._name.md" that macOS adds.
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

/**
 * Returns the articles in `directory`, but not in its subdirectories. If any
 * file is invalid, throws one error with the name and cause of each.
 */
export function readArticles(directory) {
  const fileNames = listMarkdownFiles(directory);
  const articlesById = new Map();
  const failures = [];

  for (const fileName of fileNames) {
    try {
      const article = parseArticle(
        fileName,
        readFileSync(join(directory, fileName)),
      );
      if (articlesById.has(article.id)) {
        throw new Error(`another file also has the id "${article.id}"`);
      }
      articlesById.set(article.id, article);
    } catch (error) {
      failures.push(`  ${fileName}: ${error.message}`);
    }
  }
  if (failures.length > 0) {
    throw new Error(
      `nothing was published. Invalid files (${failures.length} of ${fileNames.length}):\n${failures.join("\n")}`,
    );
  }
  return [...articlesById.values()];
}
