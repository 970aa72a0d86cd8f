import { keyBy } from "es-toolkit";
import { doc, writeBatch } from "firebase/firestore/lite";

import { buildSyncedDocuments } from "../../../dev/seed/documents.js";
import { addTeardown } from "../common/teardowns.js";
import {
  adminFirestore,
  readCollection,
  readDocument,
} from "./adminFirestore.js";
import { waitForIdleChannels } from "./channelRequests.js";

// The emulator scans all of a project's documents for each query.
const MAX_RETAINED_RECORD_COUNT = 20;

function deleteRecords(account, name, records) {
  const batch = writeBatch(adminFirestore);
  for (const { id } of records) {
    batch.delete(doc(adminFirestore, "users", account.id, name, id));
  }
  return batch.commit();
}

/** Adds `records` to the synced collection `name` of `account`, on the server. */
export async function writeSyncedRecords(account, name, records) {
  const counterPath = `users/${account.id}/syncCounters/${name}`;
  const lastRevision = (await readDocument(counterPath))?.revision ?? 0;
  const existingById = keyBy(
    await readCollection(`users/${account.id}/${name}`),
    ({ id }) => id,
  );
  const batch = writeBatch(adminFirestore);
  for (const document of buildSyncedDocuments(records, lastRevision)) {
    batch.set(doc(adminFirestore, "users", account.id, name, document.id), {
      ...document,
      saveIds: [
        ...(existingById[document.id]?.saveIds ?? []),
        ...document.saveIds,
      ],
    });
  }
  batch.set(doc(adminFirestore, counterPath), {
    revision: lastRevision + records.length,
  });
  await waitForIdleChannels();
  await batch.commit();
  if (records.length > MAX_RETAINED_RECORD_COUNT) {
    addTeardown(() => deleteRecords(account, name, records));
  }
}
