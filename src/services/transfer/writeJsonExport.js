import { toDeviceDate } from "#domain/common/calendar";
import { getErrorReason } from "#domain/common/errors";
import {
  buildExportHeader,
  EXPORT_FORMAT,
  serializePages,
} from "#domain/transfer/exportFormat";
import { throwIfAborted } from "#services/sync/abort";
import {
  listIncompleteCollections,
  readDevicePages,
} from "#services/transfer/readDevicePages";
import {
  fetchServerPages,
  readExportPages,
} from "#services/transfer/readExportPages";
import { writeTextFile } from "#services/transfer/shareFile";

// The server gives no total, so progress is estimated from the registrations
// on the device, plus a fixed cost for each collection's first request.
const EXPECTED_COLLECTION_COUNT = 16;
const COLLECTION_COST_IN_RECORDS = 200;

const NETWORK_REASONS = ["offline", "unreachable"];

function estimateFraction({ recordCount, collectionCount, registrationCount }) {
  const cost = recordCount + collectionCount * COLLECTION_COST_IN_RECORDS;
  const totalCost =
    Math.max(recordCount, registrationCount) +
    EXPECTED_COLLECTION_COUNT * COLLECTION_COST_IN_RECORDS;
  return Math.min(cost / totalCost, 1);
}

/**
 * Writes the user's export to a cache file, one page at a time, and resolves
 * with `{ uri, isComplete }`. Without a server, the file holds the device's data
 * and `incompleteNotice`. `services` are a client's, if the user is one.
 * `onProgress` receives `{ recordCount, fraction }`.
 */
export async function writeJsonExport(
  services,
  { fileSystem, incompleteNotice, signal, onProgress },
) {
  const { userId, clock, collections } = services;
  const exportedAt = clock.getInstant();
  const header = buildExportHeader(userId, exportedAt);
  const registrationCount =
    collections?.registrations?.getRecords().length ?? 0;

  function handlePage(counts) {
    throwIfAborted(signal);
    const fraction = estimateFraction({ ...counts, registrationCount });
    onProgress({ recordCount: counts.recordCount, fraction });
  }

  function writeFile(sourcePages, extraHeader) {
    return writeTextFile(fileSystem, {
      fileName: `${EXPORT_FORMAT}-${toDeviceDate(exportedAt)}.json`,
      textParts: serializePages(
        { ...header, ...extraHeader },
        readExportPages(services, sourcePages),
        handlePage,
      ),
    });
  }

  try {
    const uri = await writeFile(fetchServerPages(services, signal));
    return { uri, isComplete: true };
  } catch (error) {
    if (!NETWORK_REASONS.includes(getErrorReason(error))) {
      throw error;
    }
  }
  const incomplete = {
    notice: incompleteNotice,
    collections: listIncompleteCollections(services),
  };
  const uri = await writeFile(readDevicePages(services), { incomplete });
  return { uri, isComplete: false };
}
