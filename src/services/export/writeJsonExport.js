import { toDeviceDate } from "#domain/calendar";
import { EXPORT_FORMAT, EXPORT_VERSION } from "#domain/exportFormat";
import { readExportPages } from "#services/export/readExportPages";
import { writeTextFile } from "#services/files/shareFile";

// The server gives no total, so progress is estimated from the registrations
// on the device, plus a fixed cost for each collection's first request.
const EXPECTED_COLLECTION_COUNT = 16;
const COLLECTION_COST_IN_RECORDS = 200;

function estimateFraction({ recordCount, collectionCount, registrationCount }) {
  const cost = recordCount + collectionCount * COLLECTION_COST_IN_RECORDS;
  const totalCost =
    Math.max(recordCount, registrationCount) +
    EXPECTED_COLLECTION_COUNT * COLLECTION_COST_IN_RECORDS;
  return Math.min(cost / totalCost, 1);
}

/** Yields one JSON object: `header`'s keys, then an array for each collection. */
async function* serializePages(header, pages, onPage) {
  const collectionNames = new Set();
  let recordCount = 0;
  let separator;

  yield JSON.stringify(header).slice(0, -1);
  for await (const { collectionName, records } of pages) {
    if (!collectionNames.has(collectionName)) {
      const arrayEnd = collectionNames.size > 0 ? "]" : "";
      yield `${arrayEnd},\n${JSON.stringify(collectionName)}:[`;
      collectionNames.add(collectionName);
      separator = "\n";
    }
    if (records.length > 0) {
      const lines = records.map((record) => JSON.stringify(record));
      yield separator + lines.join(",\n");
      separator = ",\n";
    }
    recordCount += records.length;
    onPage({ recordCount, collectionCount: collectionNames.size });
  }
  yield "]}\n";
}

/**
 * Writes the user's export to a cache file, one page at a time, and resolves
 * with its URI. `onProgress` receives `{ recordCount, fraction }`.
 */
export function writeJsonExport(
  userServices,
  { fileSystem, signal, onProgress },
) {
  const { userId, collections } = userServices;
  const exportedAt = new Date().toISOString();

  function handlePage(counts) {
    const registrationCount =
      collections?.registrations.getRecords().length ?? 0;
    const fraction = estimateFraction({ ...counts, registrationCount });
    onProgress({ recordCount: counts.recordCount, fraction });
  }

  return writeTextFile(fileSystem, {
    fileName: `${EXPORT_FORMAT}-${toDeviceDate(exportedAt)}.json`,
    textParts: serializePages(
      { format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt, userId },
      readExportPages(userServices, { fileSystem, signal }),
      handlePage,
    ),
  });
}
