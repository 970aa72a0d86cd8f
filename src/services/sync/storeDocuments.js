import { getContent } from "#services/collections/recordContent";

function createSyncedRecord(document, storedRecord, deviceId) {
  return {
    ...getContent(document),
    revision: document.revision,
    foreignRevision:
      document.deviceId === deviceId
        ? (storedRecord?.foreignRevision ?? 0)
        : document.revision,
    syncState: "synced",
  };
}

/**
 * Stores server documents as synced records; of several with one id, the last.
 * An unsynced record is replaced only if its saveId is in `pushedSaveIds`.
 */
export function storeDocuments(
  { collection, deviceId },
  documents,
  pushedSaveIds = [],
) {
  const documentsById = new Map(
    documents.map((document) => [document.id, document]),
  );

  function canReplace(storedRecord, document) {
    return storedRecord.syncState === "synced"
      ? storedRecord.revision < document.revision
      : pushedSaveIds.includes(storedRecord.saveId);
  }

  return collection.updateRecords(
    [...documentsById.keys()],
    (storedRecord, id) => {
      const document = documentsById.get(id);
      return !storedRecord || canReplace(storedRecord, document)
        ? createSyncedRecord(document, storedRecord, deviceId)
        : storedRecord;
    },
  );
}
