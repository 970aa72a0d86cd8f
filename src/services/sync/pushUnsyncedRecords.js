import { planWrite } from "#services/sync/planWrite";
import { assertNoRegression } from "#services/sync/reconciliation";
import { storeDocuments } from "#services/sync/storeDocuments";

// Three queries of 30 ids read a batch's documents.
export const MAX_BATCH_SIZE = 90;

/** Returns the records of the most urgent kind that `records` has. */
function selectMostUrgent(collection, records) {
  const isLocal = ({ syncState }) => syncState === "local";
  const isOwnSave = (record) =>
    isLocal(record) && !record.isGenerated && !record.isRequeued;
  const isUrgent = [collection.isPendingUnshare, isOwnSave, isLocal].find(
    (predicate) => records.some(predicate),
  );
  return isUrgent ? records.filter(isUrgent) : records;
}

function commitRecords(context, records) {
  const { collection, remote, deviceId, signal } = context;
  const { definition } = collection;

  function getWrites(documentsById, revision) {
    assertNoRegression(context, revision);
    return records.flatMap((record) => {
      const document = documentsById.get(record.id);
      return planWrite({ record, document, deviceId, definition });
    });
  }
  const ids = records.map((record) => record.id);
  return remote.commitBatch(ids, getWrites, { signal });
}

function markFailed(collection, { id, saveId }) {
  return collection.updateSyncState([id], (storedRecord) =>
    storedRecord.saveId === saveId && storedRecord.syncState === "local"
      ? { ...storedRecord, syncState: "failed" }
      : storedRecord,
  );
}

/** Resolves with false if the server rejects the batch. */
async function pushBatch(context, records) {
  const { collection, cursor, onRevision } = context;
  if (!(await collection.markSharedOnServer(records))) {
    // Without a cursor, the next launch counts every unsynced record as pushed.
    await cursor.keepInMemoryOnly();
  }
  const result = await commitRecords(context, records);
  if (result.isRejected) {
    return false;
  }

  // A conflict copy is left to the pull, which stores it before the cursor moves.
  const ids = new Set(records.map(({ id }) => id));
  const documents = result.documents.filter(({ id }) => ids.has(id));
  await storeDocuments(
    context,
    documents,
    records.map(({ saveId }) => saveId),
  );
  const hasCopies = documents.length < result.documents.length;
  // With no other writer in between, there is nothing to pull back.
  if (cursor.getRevision() === result.baseRevision && !hasCopies) {
    await cursor.save({ revision: result.revision });
  }
  onRevision(result.revision);
  return true;
}

/**
 * Sends unshares, then the user's own saves, then the rest, and selects each
 * batch anew. A batch is in shard order, so that its reply rewrites few shards.
 * Its size halves after a rejection and doubles after a success, which isolates
 * one rejected record in few attempts, and many in one attempt each.
 */
export async function pushUnsyncedRecords(context, { includeFailed }) {
  const { collection } = context;
  const retryIds = new Set(
    includeFailed ? collection.getUnsyncedRecords().map(({ id }) => id) : [],
  );
  const getQueue = () =>
    collection
      .getUnsyncedRecords()
      .filter(({ id, syncState }) => syncState === "local" || retryIds.has(id));
  let batchSize = MAX_BATCH_SIZE;

  for (let queue = getQueue(); queue.length > 0; queue = getQueue()) {
    const records = selectMostUrgent(collection, queue).slice(0, batchSize);
    if (await pushBatch(context, records)) {
      batchSize = Math.min(batchSize * 2, MAX_BATCH_SIZE);
    } else if (records.length > 1) {
      batchSize = Math.floor(records.length / 2);
    } else {
      retryIds.delete(records[0].id);
      await markFailed(collection, records[0]);
    }
  }
}
