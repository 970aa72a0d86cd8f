import { Mutex } from "async-mutex";
import { chunk, compact, delay, groupBy, range, sumBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { AppError } from "#domain/common/errors";
import { getShardIndex } from "#services/collections/getShardIndex";

const SHARDS_PER_READ = 16;

function createShard(records) {
  const unsyncedRecords = records.filter(
    (record) => record.syncState !== "synced",
  );
  return {
    recordsById: new Map(records.map((record) => [record.id, record])),
    liveRecords: records.filter((record) => !record.isDeleted),
    unsyncedRecords,
    failedCount: unsyncedRecords.filter(
      (record) => record.syncState === "failed",
    ).length,
  };
}

/**
 * Keeps records in `shardCount` storage values, and a copy in memory that
 * changes only after the storage write has succeeded. Each record that it
 * reads passes through `normalizeRecord`.
 */
export function createShardedStore({
  storage,
  name,
  shardCount,
  normalizeRecord,
  reportError,
}) {
  // A shard is null until it has been read.
  const shards = new Array(shardCount).fill(null);
  const store = createStore(() => ({
    status: "loading",
    storedCount: 0,
    unsyncedCount: 0,
    failedCount: 0,
  }));
  const writeMutex = new Mutex();
  const pendingUpdates = new Set();
  let pendingLoad = null;
  let cachedRecords = null;
  let readError = null;
  let handleDamage = null;

  const getShardKey = (index) => `collections/${name}/${index}`;
  const getUnreadIndexes = () =>
    range(shardCount).filter((index) => !shards[index]);

  function publishState(status = store.getState().status) {
    const loadedShards = compact(shards);
    cachedRecords = null;
    store.setState({
      status,
      storedCount: sumBy(loadedShards, (shard) => shard.recordsById.size),
      unsyncedCount: sumBy(
        loadedShards,
        (shard) => shard.unsyncedRecords.length,
      ),
      failedCount: sumBy(loadedShards, (shard) => shard.failedCount),
    });
  }

  async function recoverShard() {
    await handleDamage?.();
    return null;
  }

  async function readShards(indexes) {
    try {
      const values = await storage.getItems(indexes.map(getShardKey), {
        recover: recoverShard,
      });
      values.forEach((records, valueIndex) => {
        shards[indexes[valueIndex]] ??= createShard(
          (records ?? []).map(normalizeRecord),
        );
      });
    } catch (error) {
      // One unreadable value fails the whole read. Only its shard stays null.
      if (indexes.length > 1) {
        await Promise.all(indexes.map((index) => readShards([index])));
      } else {
        readError = error;
        reportError(`storage.read.${name}`, error);
      }
    }
  }

  async function readUnreadShards() {
    store.setState({ status: "loading" });
    for (const indexes of chunk(getUnreadIndexes(), SHARDS_PER_READ)) {
      await readShards(indexes);
      // Yields to the event loop, so that touch events are handled.
      await delay(0);
    }
    pendingLoad = null;
    publishState(getUnreadIndexes().length === 0 ? "ready" : "error");
  }

  /** Reads the shards that are not in memory. Resolves with the status. */
  async function load() {
    if (store.getState().status !== "ready") {
      pendingLoad ??= readUnreadShards();
      await pendingLoad;
    }
    return store.getState().status;
  }

  /** Throws unless every shard is in memory. */
  function assertLoaded() {
    const { status } = store.getState();
    if (status !== "ready") {
      throw new AppError(
        "storage-unreadable",
        `Collection ${name} has status ${status}`,
        { cause: readError },
      );
    }
  }

  async function updateShard(index, ids, { getNextRecord, onWriteError }) {
    const key = getShardKey(index);
    if (!shards[index]) {
      await load();
    }
    if (!shards[index]) {
      throw new Error(`Shard ${key} is unreadable and cannot be written`, {
        cause: readError,
      });
    }
    const previousRecordsById = shards[index].recordsById;
    const recordsById = new Map(previousRecordsById);
    for (const id of ids) {
      recordsById.set(id, getNextRecord(recordsById.get(id), id));
    }
    if (
      ids.every((id) => recordsById.get(id) === previousRecordsById.get(id))
    ) {
      return false;
    }
    const records = compact([...recordsById.values()]);
    const shard = createShard(records);
    const isSynced = shard.unsyncedRecords.length === 0;
    const write =
      records.length > 0
        ? storage.setItem(key, records, { isSynced })
        : storage.removeItems([key]);
    await write.catch(onWriteError);
    shards[index] = shard;
    return true;
  }

  async function updateShards(ids, { onProgress, ...options }) {
    const idsByShard = groupBy(ids, (id) => getShardIndex(id, shardCount));
    let hasChanged = false;
    let completedCount = 0;
    try {
      // One lock per shard, so that a save does not wait for a whole import.
      for (const [index, shardIds] of Object.entries(idsByShard)) {
        const hasShardChanged = await writeMutex.runExclusive(() =>
          updateShard(Number(index), shardIds, options),
        );
        hasChanged ||= hasShardChanged;
        completedCount += shardIds.length;
        onProgress?.(completedCount / ids.length);
      }
    } finally {
      if (hasChanged) {
        publishState();
      }
    }
  }

  function trackUpdate(update) {
    pendingUpdates.add(update);
    return update.finally(() => pendingUpdates.delete(update));
  }

  /**
   * Replaces each record with `getNextRecord(storedRecord, id)`; undefined
   * means an absent record in both. Atomic per shard, not across shards.
   * `onProgress` receives the completed fraction after each shard.
   */
  function updateRecords(ids, getNextRecord, onProgress) {
    return trackUpdate(updateShards(ids, { getNextRecord, onProgress }));
  }

  /**
   * Like `updateRecords`, but the memory changes even if the write fails. Only
   * for changes that an idempotent push repeats after a restart.
   */
  function updateSyncState(ids, getNextRecord) {
    const onWriteError = (error) => reportError(`storage.write.${name}`, error);
    return trackUpdate(updateShards(ids, { getNextRecord, onWriteError }));
  }

  /** Returns the records without tombstones, in no particular order. */
  function getRecords() {
    cachedRecords ??= compact(shards).flatMap((shard) => shard.liveRecords);
    return cachedRecords;
  }

  return {
    store,
    load,
    assertLoaded,
    updateRecords,
    updateSyncState,
    getRecords,
    /** A damaged shard reads as empty only after `handler()` has resolved. */
    setDamageHandler(handler) {
      handleDamage = handler;
    },
    getStoredRecord: (id) =>
      shards[getShardIndex(id, shardCount)]?.recordsById.get(id),
    getStoredIds: () =>
      compact(shards).flatMap((shard) => [...shard.recordsById.keys()]),
    /** Includes tombstones. Records of one shard are adjacent. */
    getUnsyncedRecords: () =>
      compact(shards).flatMap((shard) => shard.unsyncedRecords),
    /** Returns the keys of the shards that hold records or are unread. */
    getStorageKeys: () =>
      range(shardCount)
        .filter((index) => shards[index]?.recordsById.size !== 0)
        .map(getShardKey),
    waitForIdle: () => Promise.allSettled([pendingLoad, ...pendingUpdates]),
  };
}
