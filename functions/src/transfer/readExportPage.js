import { Buffer } from "node:buffer";

import { logExport } from "../audit/logExport.js";
import { createCallableError } from "../callables/errors.js";
import { getExportSources } from "./exportSources.js";
import { iterateSource } from "./iterateSource.js";
import { toExportRecord } from "./toExportRecord.js";

const MAX_PAGE_BYTES = 3 * 1024 * 1024;
const RECORD_BATCH_SIZE = 500;
const CHUNK_BATCH_SIZE = 5;

/** Returns the records that fit in a page, and the cursor of the first that does not. */
async function readPage(collectionName, source, startIds) {
  const batchSize =
    collectionName === "chunks" ? CHUNK_BATCH_SIZE : RECORD_BATCH_SIZE;
  const documents = iterateSource(source, { startIds, batchSize });
  const records = [];
  let pageBytes = 0;
  for await (const { snapshot, ids } of documents) {
    const record = toExportRecord(snapshot);
    pageBytes += Buffer.byteLength(JSON.stringify(record));
    if (pageBytes > MAX_PAGE_BYTES && records.length > 0) {
      return { records, cursor: [collectionName, ...ids].join("/") };
    }
    records.push(record);
  }
  return { records, cursor: null };
}

/**
 * Returns one page of one collection. Every collection has at least one page,
 * and its pages are consecutive.
 */
export async function readExportPage(user, { cursor: startCursor, actorId }) {
  const sources = getExportSources(user);
  const collectionNames = Object.keys(sources);
  const [collectionName, ...startIds] = (
    startCursor ?? collectionNames[0]
  ).split("/");
  const collectionIndex = collectionNames.indexOf(collectionName);
  if (collectionIndex === -1) {
    throw createCallableError(
      "invalid-input",
      "cursor names no exported collection",
    );
  }
  await logExport({ actorId, userId: user.id, timeMs: Date.now() });
  const { records, cursor } = await readPage(
    collectionName,
    sources[collectionName],
    startIds,
  );
  const nextCursor = cursor ?? collectionNames[collectionIndex + 1] ?? null;
  return { collectionName, records, nextCursor };
}
