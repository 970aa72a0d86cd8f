import { buildSyncedDocuments } from "./documents.js";

/** Adds `records` to a user's synced collection, and raises its counter. */
export async function seedSyncedRecords(firestore, { userId, name, records }) {
  const counter = firestore.doc(`users/${userId}/syncCounters/${name}`);
  const lastRevision = (await counter.get()).data()?.revision ?? 0;
  const batch = firestore.batch();
  for (const document of buildSyncedDocuments(records, lastRevision)) {
    batch.set(
      firestore.doc(`users/${userId}/${name}/${document.id}`),
      document,
    );
  }
  batch.set(counter, { revision: lastRevision + records.length });
  await batch.commit();
}
