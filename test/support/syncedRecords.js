import { doc, writeBatch } from "firebase/firestore/lite";

import { buildSyncedDocuments } from "../../dev/seed/documents.js";
import { adminFirestore, readDocument } from "./adminFirestore.js";
import { waitForIdleChannels } from "./channelRequests.js";

/** Adds `records` to the synced collection `name` of `account`, on the server. */
export async function writeSyncedRecords(account, name, records) {
  const counterPath = `users/${account.id}/syncCounters/${name}`;
  const lastRevision = (await readDocument(counterPath))?.revision ?? 0;
  const batch = writeBatch(adminFirestore);
  for (const document of buildSyncedDocuments(records, lastRevision)) {
    batch.set(
      doc(adminFirestore, "users", account.id, name, document.id),
      document,
    );
  }
  batch.set(doc(adminFirestore, counterPath), {
    revision: lastRevision + records.length,
  });
  await waitForIdleChannels();
  await batch.commit();
}
