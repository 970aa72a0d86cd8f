import { countBy, difference } from "es-toolkit";

import { ARTICLE_FORMAT_HELP } from "../articles/articleSchema.js";
import {
  DEFAULT_ARTICLE_DIRECTORY,
  readArticles,
} from "../articles/readArticles.js";
import { createAction } from "../createAction.js";
import { resolveArgumentPath } from "../files.js";
import {
  formatPublishResult,
  publishDocuments,
  unpublishDocument,
} from "../publishing.js";

const OUTCOMES = ["added", "updated", "unchanged", "skipped"];

async function publishDirectory(firestore, directory, options) {
  const { dryRun: isDryRun, republish: republishedIds = [] } = options;
  const articles = readArticles(directory);
  const [unknownId] = difference(
    republishedIds,
    articles.map(({ id }) => id),
  );
  if (unknownId) {
    throw new Error(`--republish "${unknownId}" has no file in ${directory}`);
  }

  const results = await publishDocuments(
    firestore.collection("articles"),
    articles,
    {
      isDryRun,
      republishedIds,
    },
  );
  const counts = countBy(results, ({ outcome }) => outcome);
  const totals = OUTCOMES.map((name) => `${counts[name] ?? 0} ${name}`);
  return [
    ...results
      .filter(({ outcome }) => outcome !== "unchanged")
      .map(formatPublishResult),
    `${isDryRun ? "Dry run, nothing written" : "Published"}: ${totals.join(", ")}.`,
  ];
}

async function unpublishById(firestore, id) {
  await unpublishDocument(firestore.collection("articles"), id);
  return [`Unpublished ${id}.`];
}

export function addArticleCommands(program) {
  const articles = program
    .command("articles")
    .description("publish and withdraw library articles");

  articles
    .command("publish")
    .description("validate every markdown file, then write those that changed")
    .argument(
      "[directory]",
      "directory of .md files",
      resolveArgumentPath,
      DEFAULT_ARTICLE_DIRECTORY,
    )
    .option("--dry-run", "show what would change, and write nothing")
    .option(
      "--republish <id>",
      "restore this unpublished article; can be repeated",
      (id, earlierIds = []) => [...earlierIds, id],
    )
    .addHelpText("after", ARTICLE_FORMAT_HELP)
    .action(createAction(publishDirectory));

  articles
    .command("unpublish")
    .description("remove an article from the library on every phone")
    .argument("<id>", "the article's file name without .md")
    .action(createAction(unpublishById));
}
