import { openSyncedCollection } from "../sync/openSyncedCollection.js";

const PAGE_SIZE = 200;
// Tasks come first: from then on, the rules deny a new shared occurrence.
const COLLECTION_NAMES = ["tasks", "taskOccurrences"];

/** Resolves with whether another page may follow. */
function releasePage(clientRef, collectionName) {
  const collectionRef = clientRef.collection(collectionName);
  return clientRef.firestore.runTransaction(async (transaction) => {
    const client = (await transaction.get(clientRef)).data();
    if (!client || client.deletedAt || client.activeTherapistId) {
      return false;
    }
    const page = await transaction.get(
      collectionRef.where("assignedBy", "!=", null).limit(PAGE_SIZE),
    );
    if (page.empty) {
      return false;
    }
    const { writeRecord, writeTombstone } = await openSyncedCollection(
      transaction,
      collectionRef,
    );
    for (const snapshot of page.docs) {
      const document = snapshot.data();
      const writeDocument = document.isDeleted ? writeTombstone : writeRecord;
      writeDocument(snapshot, {
        ...document,
        ...(document.assignment && { assignment: null }),
        assignedBy: null,
      });
    }
    return page.size === PAGE_SIZE;
  });
}

/**
 * Makes the assigned tasks and occurrences of an unconnected client their own.
 * A stale `assignedBy` would grant access again after a reconnection.
 * Idempotent: an interrupted run can be retried.
 */
export async function releaseAssignedTasks(clientRef) {
  for (const collectionName of COLLECTION_NAMES) {
    let hasMore = true;
    while (hasMore) {
      hasMore = await releasePage(clientRef, collectionName);
    }
  }
}
