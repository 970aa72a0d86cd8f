import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { addTeardown } from "../common/teardowns.js";

/** Returns a markdown file's text. A value is raw YAML; null omits its key. */
export function buildArticleFile({
  body = "Rest counts too.",
  ...fields
} = {}) {
  const frontMatter = Object.entries({
    title: "On resting",
    summary: "Why a pause helps.",
    category: "sleep",
    feelings: "[]",
    publishedAt: "2027-01-07",
    ...fields,
  })
    .filter(([, value]) => value !== null)
    .map(([key, value]) => `${key}: ${value}`);
  return ["---", ...frontMatter, "---", "", body, ""].join("\n");
}

/** Returns the text of a translation file, like buildArticleFile. */
export function buildTranslationFile(fields) {
  return buildArticleFile({
    title: "Over rusten",
    summary: "Waarom een pauze helpt.",
    translatedBy: "model",
    body: "Rust telt ook.",
    category: null,
    feelings: null,
    publishedAt: null,
    ...fields,
  });
}

/** Writes `contentsByPath` to a temporary directory, and returns its path. */
export function writeArticleDirectory(contentsByPath) {
  const directory = mkdtempSync(join(tmpdir(), "tidenote-articles-"));
  addTeardown(() => rmSync(directory, { recursive: true }));
  for (const [path, content] of Object.entries(contentsByPath)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), content);
  }
  return directory;
}
