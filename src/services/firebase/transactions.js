import { doc, runTransaction } from "firebase/firestore";

import { assertOnline } from "#services/app/connectivity";

/**
 * Calls `write(transaction, snapshot)` for the document at `path`. Without a
 * server a transaction fails, whereas a plain write is queued and never settles.
 */
export async function changeDocument({ firestore, connectivity }, path, write) {
  assertOnline(connectivity);
  await runTransaction(firestore, async (transaction) => {
    write(transaction, await transaction.get(doc(firestore, path)));
  });
}

/** A retry after a lost reply neither duplicates nor overwrites the document. */
export function createDocumentUnlessExists(services, path, data) {
  return changeDocument(services, path, (transaction, snapshot) => {
    if (!snapshot.exists()) {
      transaction.set(snapshot.ref, data);
    }
  });
}
