import dayjs from "dayjs";
import { chunk, compact } from "es-toolkit";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import { createCandidates, getEntryKey } from "#domain/daylio/createCandidates";
import { openDaylioCsv } from "#domain/daylioImport";
import { ImportFileError } from "#domain/importErrors";
import { openJsonExport } from "#domain/jsonImport";
import { iterateCooperatively } from "#services/transfer/iterateCooperatively";

const ROWS_PER_BATCH = 200;
const ID_DIGEST_LENGTH = 32;
const JSON_START = /^\s*(?:\[\s*)?\{/;

/** Identical rows of one file are numbered, so that each gets its own id. */
function createDaylioConverter() {
  const countsByKey = new Map();
  return async function convertEntry(entry) {
    const key = getEntryKey(entry);
    const occurrenceIndex = countsByKey.get(key) ?? 0;
    countsByKey.set(key, occurrenceIndex + 1);
    const digest = await digestStringAsync(
      CryptoDigestAlgorithm.SHA256,
      `${occurrenceIndex} ${key}`,
    );
    return createCandidates(entry, digest.slice(0, ID_DIGEST_LENGTH));
  };
}

function openSource(text) {
  if (JSON_START.test(text)) {
    const convertEntry = (registration) => [registration];
    return { name: "tidenote", ...openJsonExport(text), convertEntry };
  }
  const convertEntry = createDaylioConverter();
  return { name: "daylio", ...openDaylioCsv(text), convertEntry };
}

/**
 * Resolves with `{ sourceName, candidates, rowErrors }` for a Daylio or Tidenote
 * export, and writes nothing. `onProgress` receives a fraction.
 */
export async function parseImportText(text, { onProgress }) {
  const source = openSource(text);
  if (source.rows.length === 0) {
    throw new ImportFileError("empty");
  }
  // The margin admits a file that was just written in another time zone.
  const latestInstant = dayjs().add(1, "day").toISOString();

  async function convertRow(row) {
    const { entry, rowError } = source.parseRow(row);
    if (rowError) {
      return { rowError };
    }
    const candidates = await source.convertEntry(entry);
    return candidates[0].occurredAt > latestInstant
      ? { rowError: { rowNumber: row.rowNumber, reason: "future", value: "" } }
      : { candidates };
  }

  const results = [];
  const batches = chunk(source.rows, ROWS_PER_BATCH);
  for await (const rows of iterateCooperatively(batches)) {
    results.push(...(await Promise.all(rows.map(convertRow))));
    onProgress(results.length / source.rows.length);
  }
  return {
    sourceName: source.name,
    candidates: results.flatMap(({ candidates }) => candidates ?? []),
    rowErrors: compact(results.map(({ rowError }) => rowError)),
  };
}
