import dayjs from "dayjs";
import { chunk, compact } from "es-toolkit";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import {
  createCandidates,
  getEntryKey,
} from "#domain/transfer/daylio/createCandidates";
import {
  ENTRY_ID_LENGTH,
  MINUTE_DIGEST_LENGTH,
} from "#domain/transfer/daylio/importedRegistrations";
import { openDaylioBackup } from "#domain/transfer/daylioBackup";
import { openDaylioCsv } from "#domain/transfer/daylioImport";
import { ImportFileError } from "#domain/transfer/importErrors";
import { assertNameCount } from "#domain/transfer/importLimits";
import { openJsonExport, startsAsJson } from "#domain/transfer/jsonImport";
import { iterateCooperatively } from "#services/transfer/iterateCooperatively";

const MAX_ROWS_PER_BATCH = 200;
const CHARACTERS_PER_BATCH = 200_000;

const digestText = (text) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

/** Identical rows of one file are numbered, so that each gets its own id. */
function createDaylioConverter() {
  const countsByKey = new Map();
  return async function convertEntry(entry) {
    const key = getEntryKey(entry);
    const occurrenceIndex = countsByKey.get(key) ?? 0;
    countsByKey.set(key, occurrenceIndex + 1);
    const [minuteDigest, contentDigest] = await Promise.all([
      digestText(`${entry.date}T${entry.time}`),
      digestText(`${occurrenceIndex} ${key}`),
    ]);
    const digits = minuteDigest.slice(0, MINUTE_DIGEST_LENGTH) + contentDigest;
    return createCandidates(entry, {
      entryId: digits.slice(0, ENTRY_ID_LENGTH),
      format1EntryId: contentDigest.slice(0, ENTRY_ID_LENGTH),
    });
  };
}

function openSource({ text, isBackup }) {
  if (!isBackup && startsAsJson(text)) {
    return { name: "tidenote", ...openJsonExport(text) };
  }
  return {
    name: "daylio",
    ...(isBackup ? openDaylioBackup(text) : openDaylioCsv(text)),
    convertEntry: createDaylioConverter(),
  };
}

function splitIntoBatches(rows, characterCount) {
  const rowsPerBatch = Math.ceil(
    (rows.length * CHARACTERS_PER_BATCH) / characterCount,
  );
  return chunk(rows, Math.min(rowsPerBatch, MAX_ROWS_PER_BATCH));
}

/**
 * Resolves with `{ sourceName, digest, candidates, rowErrors }` for `content`, a
 * result of `readImportText`, and writes nothing. `onProgress` receives a fraction.
 */
export async function parseImportText(content, { now, onProgress }) {
  const source = openSource(content);
  if (source.rows.length === 0) {
    throw new ImportFileError("empty");
  }
  // The margin admits a file that was just written in another time zone.
  const latestInstant = dayjs(now).add(1, "day").toISOString();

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
  const batches = splitIntoBatches(source.rows, content.text.length);
  for await (const rows of iterateCooperatively(batches)) {
    results.push(...(await Promise.all(rows.map(convertRow))));
    onProgress(results.length / source.rows.length);
  }
  const candidates = results.flatMap((result) => result.candidates ?? []);
  assertNameCount(
    new Set(candidates.flatMap(({ activityNames }) => activityNames)).size,
  );
  return {
    sourceName: source.name,
    digest: await digestText(content.text),
    candidates,
    rowErrors: compact(results.map(({ rowError }) => rowError)),
  };
}
