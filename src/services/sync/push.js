import { chunk, difference, noop, union } from "es-toolkit";

import { runAbortable, throwIfAborted } from "#services/sync/abort";
import { planWrite } from "#services/sync/planWrite";
import { storeDocuments } from "#services/sync/storeDocuments";

const PUSH_BATCH_SIZE = 50;

function commitRecords({ remote, deviceId, resolveConflict, signal }, records) {
  function getWrites(documents) {
    // The SDK retries an abandoned transaction, which must not undo a later one.
    throwIfAborted(signal);
    return records.flatMap((record, index) =>
      planWrite({
        record,
        document: documents[index],
        deviceId,
        resolveConflict,
      }),
    );
  }
  const ids = records.map((record) => record.id);
  return runAbortable(() => remote.commitBatch(ids, getWrites), signal);
}

function markFailed(collection, { id, saveId }) {
  return collection.updateRecords([id], (storedRecord) =>
    storedRecord.saveId === saveId && storedRecord.syncState === "local"
      ? { ...storedRecord, syncState: "failed" }
      : storedRecord,
  );
}

async function pushBatch(context, ids) {
  const { collection, cursor } = context;
  const records = ids.map(collection.getStoredRecord);
  const result = await commitRecords(context, records);

  if (!result.isRejected) {
    const saveIds = records.map((record) => record.saveId);
    await storeDocuments(context, result.documents, saveIds);
    // With no other writer in between, there is nothing to pull back.
    if (cursor.getRevision() === result.baseRevision) {
      await cursor.save({ revision: result.revision });
    }
  } else if (ids.length === 1) {
    await markFailed(collection, records[0]);
  } else {
    await pushInBatches(context, ids, Math.ceil(ids.length / 2));
  }
}

async function pushInBatches(context, ids, batchSize) {
  const { cursor } = context;
  // A full disk must not keep records from reaching the server.
  const saveUnconfirmedIds = (unconfirmedIds) =>
    cursor.save({ unconfirmedIds }).catch(noop);

  for (const batchIds of chunk(ids, batchSize)) {
    await saveUnconfirmedIds(union(cursor.getUnconfirmedIds(), batchIds));
    await pushBatch(context, batchIds);
    await saveUnconfirmedIds(difference(cursor.getUnconfirmedIds(), batchIds));
  }
}

/**
 * Sends the unsynced records in shard order, so that a reply rewrites few
 * shards. A rejected batch is halved until the rejected records are isolated.
 */
export function push(context, { includeFailed }) {
  const ids = context.collection
    .getUnsyncedRecords()
    .filter((record) => includeFailed || record.syncState === "local")
    .map((record) => record.id);
  return pushInBatches(context, ids, PUSH_BATCH_SIZE);
}
