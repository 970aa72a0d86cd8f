import { chunk, isEqual, pick } from "es-toolkit";

import { requireDocument } from "../documents.js";

// Keeps a transaction of the longest articles below Firestore's 10 MiB.
const BATCH_SIZE = 100;
const WRITTEN_OUTCOMES = ["added", "updated"];

// Phones pull the documents whose revision is above the last one they stored.
async function writeRevisions(firestore, transaction, documents) {
  const counterRef = firestore.doc("syncCounters/articles");
  let revision = (await transaction.get(counterRef)).get("revision") ?? 0;
  for (const document of documents) {
    revision += 1;
    transaction.set(firestore.doc(`articles/${document.id}`), {
      ...document,
      revision,
    });
  }
  transaction.set(counterRef, { revision });
}

function getOutcome(article, stored, republishedIds) {
  if (!stored) {
    return "added";
  }
  // A withdrawn article must not return just because its file still exists.
  if (stored.isDeleted) {
    return republishedIds.includes(article.id) ? "added" : "skipped";
  }
  const isUnchanged = isEqual(article, pick(stored, Object.keys(article)));
  return isUnchanged ? "unchanged" : "updated";
}

function publishBatch(firestore, articles, { isDryRun, republishedIds = [] }) {
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...articles.map(({ id }) => firestore.doc(`articles/${id}`)),
    );
    const results = articles.map((article, index) => ({
      id: article.id,
      outcome: getOutcome(article, snapshots[index].data(), republishedIds),
    }));
    const documents = articles
      .filter((_, index) => WRITTEN_OUTCOMES.includes(results[index].outcome))
      .map((article) => ({ ...article, isDeleted: false }));

    if (documents.length > 0 && !isDryRun) {
      await writeRevisions(firestore, transaction, documents);
    }
    return results;
  });
}

/**
 * Writes the articles that differ from the stored ones, unless
 * `options.isDryRun`. Resolves with `{ id, outcome }` for each: "added",
 * "updated", "unchanged", or "skipped" for an unpublished article that is not
 * in `options.republishedIds`.
 */
export async function publishArticles(firestore, articles, options = {}) {
  const results = [];
  for (const batch of chunk(articles, BATCH_SIZE)) {
    results.push(...(await publishBatch(firestore, batch, options)));
  }
  return results;
}

/** Replaces an article with a tombstone, which removes it from the phones. */
export async function unpublishArticle(firestore, id) {
  const article = await requireDocument(firestore.collection("articles"), id);
  if (!article.get("isDeleted")) {
    await firestore.runTransaction((transaction) =>
      writeRevisions(firestore, transaction, [{ id, isDeleted: true }]),
    );
  }
}
