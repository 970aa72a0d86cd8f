import { readdirSync, readFileSync, statSync } from "node:fs";
import { join, sep } from "node:path";

import { parseArticle } from "./parseArticle.js";

export const DEFAULT_ARTICLE_DIRECTORY = "content/articles";

const isHidden = (path) => path.split(sep).some((name) => name.startsWith("."));

function listMarkdownFiles(directory) {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${directory} is not a directory`);
  }
  const paths = readdirSync(directory, { recursive: true }).filter(
    (path) => /\.(md|markdown)$/i.test(path) && !isHidden(path),
  );
  if (paths.length === 0) {
    throw new Error(`${directory} has no .md files`);
  }
  return paths.sort();
}

/**
 * Returns the articles in `directory` and its subdirectories. If any file is
 * invalid, throws one error with the name and cause of each.
 */
export function readArticles(directory) {
  const paths = listMarkdownFiles(directory);
  const articlesById = new Map();
  const failures = [];

  for (const path of paths) {
    try {
      const article = parseArticle(path, readFileSync(join(directory, path)));
      if (articlesById.has(article.id)) {
        throw new Error(`another file also has the id "${article.id}"`);
      }
      articlesById.set(article.id, article);
    } catch (error) {
      failures.push(`  ${path}: ${error.message}`);
    }
  }
  if (failures.length > 0) {
    throw new Error(
      `nothing was published. Invalid files (${failures.length} of ${paths.length}):\n${failures.join("\n")}`,
    );
  }
  return [...articlesById.values()];
}
