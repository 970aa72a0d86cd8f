import { normalizeRecord } from "#domain/collections/normalizeRecord";
import { hasLostSaves } from "#domain/conflicts/saveHistory";
import { getContent } from "#services/collections/recordContent";
import { requeueRecord } from "#services/sync/reconciliation";

/**
 * Stores server documents as synced records; of several with one id, the last.
 * An unsynced record is replaced only if its saveId is in `pushedSaveIds`.
 */
export function storeDocuments(
  { collection, deviceId },
  documents,
  pushedSaveIds = [],
) {
  const isPull = pushedSaveIds.length === 0;
  const documentsById = new Map(
    documents.map((document) => [document.id, document]),
  );

  const readContent = (document) =>
    normalizeRecord(collection.definition, getContent(document));

  function canReplace(storedRecord, document) {
    return storedRecord.syncState === "synced"
      ? storedRecord.revision < document.revision
      : pushedSaveIds.includes(storedRecord.saveId);
  }

  function createSyncedRecord(storedRecord, document) {
    return {
      ...readContent(document),
      revision: document.revision,
      ...(document.saveIds && { serverSaveIds: document.saveIds }),
      foreignRevision:
        document.deviceId === deviceId
          ? (storedRecord?.foreignRevision ?? 0)
          : document.revision,
      syncState: "synced",
    };
  }

  function updateSharedOnServer(unsyncedRecord, document) {
    // An unconfirmed push can commit after a pull, so a pull never clears it.
    const isSharedOnServer =
      collection.isShared(readContent(document)) ||
      (isPull && unsyncedRecord.isSharedOnServer);
    return isSharedOnServer === unsyncedRecord.isSharedOnServer
      ? unsyncedRecord
      : { ...unsyncedRecord, isSharedOnServer };
  }

  function getNextRecord(storedRecord, id) {
    const document = documentsById.get(id);
    if (
      storedRecord?.syncState === "synced" &&
      hasLostSaves(storedRecord, document)
    ) {
      return requeueRecord(collection, storedRecord);
    }
    if (!storedRecord || canReplace(storedRecord, document)) {
      return createSyncedRecord(storedRecord, document);
    }
    return storedRecord.syncState === "synced"
      ? storedRecord
      : updateSharedOnServer(storedRecord, document);
  }

  // A full disk must not keep the next batch from reaching the server.
  const update = isPull ? collection.updateRecords : collection.updateSyncState;
  return update([...documentsById.keys()], getNextRecord);
}
