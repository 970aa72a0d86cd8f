// `collection` is a top-level collection that phones pull.
import { chunk, isEqual, omit } from "es-toolkit";

import { requireDocument } from "./documents.js";

// Keeps a transaction of the longest articles below Firestore's 10 MiB.
const BATCH_SIZE = 50;
const WRITTEN_OUTCOMES = ["added", "updated"];

// Phones pull the documents whose revision is above the last one they stored.
async function writeRevisions(collection, transaction, documents) {
  const counterRef = collection.firestore.doc(`syncCounters/${collection.id}`);
  let revision = (await transaction.get(counterRef)).get("revision") ?? 0;
  for (const document of documents) {
    revision += 1;
    transaction.set(collection.doc(document.id), { ...document, revision });
  }
  transaction.set(counterRef, { revision });
}

function getOutcome(record, stored, republishedIds) {
  if (!stored) {
    return "added";
  }
  // A tombstone is overwritten only for an id in `republishedIds`.
  if (stored.isDeleted) {
    return republishedIds.includes(record.id) ? "added" : "skipped";
  }
  const isUnchanged = isEqual(record, omit(stored, ["revision", "isDeleted"]));
  return isUnchanged ? "unchanged" : "updated";
}

function publishBatch(collection, records, { isDryRun, republishedIds = [] }) {
  return collection.firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...records.map(({ id }) => collection.doc(id)),
    );
    const results = records.map((record, index) => ({
      id: record.id,
      outcome: getOutcome(record, snapshots[index].data(), republishedIds),
    }));
    const documents = records
      .filter((_, index) => WRITTEN_OUTCOMES.includes(results[index].outcome))
      .map((record) => ({ ...record, isDeleted: false }));

    if (documents.length > 0 && !isDryRun) {
      await writeRevisions(collection, transaction, documents);
    }
    return results;
  });
}

/**
 * Writes the `records` that differ from the stored ones, unless
 * `options.isDryRun`. Resolves with `{ id, outcome }` for each: "added",
 * "updated", "unchanged", or "skipped" for an unpublished one that is not in
 * `options.republishedIds`.
 */
export async function publishDocuments(collection, records, options = {}) {
  const results = [];
  for (const batch of chunk(records, BATCH_SIZE)) {
    results.push(...(await publishBatch(collection, batch, options)));
  }
  return results;
}

export function formatPublishResult({ id, outcome }) {
  return outcome === "skipped"
    ? `skipped ${id}: it was unpublished. To restore it, pass --republish ${id}`
    : `${outcome} ${id}`;
}

/** Replaces a document with a tombstone, which removes it from the phones. */
export async function unpublishDocument(collection, id) {
  const document = await requireDocument(collection, id);
  if (!document.get("isDeleted")) {
    await collection.firestore.runTransaction((transaction) =>
      writeRevisions(collection, transaction, [{ id, isDeleted: true }]),
    );
  }
}
