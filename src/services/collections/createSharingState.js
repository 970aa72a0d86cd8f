/**
 * Tracks which records of `shardedStore` are shared on the server. A synced
 * record equals its document. Any other has the field `isSharedOnServer`.
 */
export function createSharingState(
  shardedStore,
  { name, definition, reportError },
) {
  const {
    getStoredRecord,
    getUnsyncedRecords,
    updateRecords,
    updateSyncState,
  } = shardedStore;

  function isShared(record) {
    return !record.isDeleted && Boolean(definition.isShared?.(record));
  }

  /** Also true after a push of a shared version that got no reply. */
  function isSharedOnServer(id) {
    const record = getStoredRecord(id);
    return record?.syncState === "synced"
      ? isShared(record)
      : Boolean(record?.isSharedOnServer);
  }

  /**
   * Call it before the push of `records`, whose reply may never arrive. Resolves
   * with false if a mark is in memory only, as on a full disk.
   */
  async function markSharedOnServer(records) {
    const ids = records
      .filter((record) => isShared(record) && !record.isSharedOnServer)
      .map(({ id }) => id);
    const addMark = (record) => ({ ...record, isSharedOnServer: true });
    try {
      await updateRecords(ids, addMark);
      return true;
    } catch (error) {
      reportError(`storage.write.${name}`, error);
      await updateSyncState(ids, addMark);
      return false;
    }
  }

  /** True if `record` is private or deleted here, and shared on the server. */
  function isPendingUnshare(record) {
    return Boolean(record.isSharedOnServer) && !isShared(record);
  }

  return {
    isShared,
    isSharedOnServer,
    markSharedOnServer,
    isPendingUnshare,
    getPendingUnshares: () => getUnsyncedRecords().filter(isPendingUnshare),
  };
}
