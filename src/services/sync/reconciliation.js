import { createId } from "#domain/common/ids";

/** The server's counter is below a revision that this device has stored. */
export class CounterRegressionError extends Error {}

function getHighestRevision({ collection, cursor }) {
  return collection
    .getRecords()
    .reduce(
      (highest, { syncState, revision }) =>
        syncState === "synced" && revision > highest ? revision : highest,
      cursor.getRevision(),
    );
}

/** Throws a CounterRegressionError if a counter at `revision` has gone back. */
export function assertNoRegression(context, revision) {
  const highestRevision = getHighestRevision(context);
  if (revision < highestRevision) {
    throw new CounterRegressionError(
      `revision ${revision} is below highestRevision ${highestRevision}`,
    );
  }
}

/**
 * Distrusts every revision of a restored server. The next push compares each
 * record with its document, and the next pull starts over. Idempotent.
 */
export async function startReconciliation({ collection, cursor }, epoch) {
  collection.assertLoaded();
  const ids = collection.getStoredIds();
  const resetRecord = (record) =>
    collection.definition.isTopLevel
      ? { ...record, revision: 0 }
      : requeueRecord(collection, record);
  try {
    await collection.updateRecords(ids, resetRecord);
  } catch (error) {
    // On a full disk it continues in memory: without a stored cursor, the next
    // launch finds `epoch` new and starts over. At epoch 0 only the low counter
    // shows the restore, and a push would raise it.
    if (epoch === 0) {
      throw error;
    }
    await cursor.keepInMemoryOnly();
    await collection.updateSyncState(ids, resetRecord);
  }
  await cursor.restart(epoch);
}

/** Returns `record` as unsynced, so that it is pushed and survives a sign-out. */
export function requeueRecord({ definition }, record) {
  const isSharedOnServer = Boolean(definition.isShared);
  return record.syncState === "synced"
    ? {
        ...record,
        syncState: "local",
        saveId: createId(),
        isRequeued: true,
        isSharedOnServer,
      }
    : { ...record, isSharedOnServer };
}
