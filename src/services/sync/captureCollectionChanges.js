import { omit } from "es-toolkit";

import { getContent } from "#services/collections/recordContent";
import { createReplacement } from "#services/queues/exportChanges";

/** Resolves with the ExportChanges of `collection`, under its name. */
export async function captureCollectionChanges(collection) {
  await collection.load();
  collection.assertLoaded();
  const unsyncedRecords = collection.getUnsyncedRecords();
  const records = unsyncedRecords
    .filter(({ isDeleted }) => !isDeleted)
    .map((record) => omit(getContent(record), ["isDeleted"]));
  const replacedIds = unsyncedRecords.map(({ id }) => id);
  return { [collection.name]: createReplacement(records, replacedIds) };
}
