import { storeDocuments } from "#services/sync/storeDocuments";

import { buildSyncedDocuments } from "../../../dev/seed/documents.js";

/** Stores another device's version of `record` in a rendered `app`, as a pull would. */
export function storePulledRecord(app, collectionName, record) {
  const collection = app.getUserServices().collections[collectionName];
  const { revision, serverSaveIds } = collection.getStoredRecord(record.id);
  const [document] = buildSyncedDocuments([record], revision);
  const saveIds = [...serverSaveIds, ...document.saveIds];
  return storeDocuments({ collection }, [{ ...document, saveIds }]);
}
