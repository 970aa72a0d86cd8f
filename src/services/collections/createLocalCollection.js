import { pick } from "es-toolkit";

import { createId } from "#domain/ids";
import { createShardedStore } from "#services/collections/createShardedStore";
import { getContent } from "#services/collections/recordContent";

const isLive = (record) => record !== undefined && !record.isDeleted;
const indexById = (records) =>
  new Map(records.map((record) => [record.id, record]));

function createLocalRecord(record, storedRecord) {
  return {
    // Memory must equal the disk, where JSON has no undefined and no -0.
    ...JSON.parse(JSON.stringify(getContent(record))),
    isDeleted: false,
    revision: record.revision ?? 0,
    foreignRevision: storedRecord?.foreignRevision ?? 0,
    saveId: createId(),
    syncState: "local",
  };
}

/**
 * Creates a collection of records on the device. Every write resolves once it
 * is on disk, and only then shows in reads. A tombstone keeps the fields named
 * in `tombstoneFields`.
 */
export function createLocalCollection({
  storage,
  name,
  shardCount,
  tombstoneFields = [],
}) {
  const shardedStore = createShardedStore({ storage, name, shardCount });
  const { store, load, updateRecords, getStoredRecord, getStoredIds } =
    shardedStore;

  /** Returns null for a record that is absent, deleted or not loaded yet. */
  function getRecord(id) {
    const record = getStoredRecord(id);
    return isLive(record) ? record : null;
  }

  /** If it rejects, the records of some shards may have been saved. */
  function saveMany(records) {
    const recordsById = indexById(records);
    return updateRecords([...recordsById.keys()], (storedRecord, id) =>
      createLocalRecord(recordsById.get(id), storedRecord),
    );
  }

  /**
   * Resolves with the stored record. `record.revision` is the revision that the
   * editor opened; a new record has none.
   */
  async function save(record) {
    await saveMany([record]);
    return getRecord(record.id);
  }

  /**
   * Saves records that any device can derive. Until `save` edits one, it yields
   * to a record or tombstone with the same id, here and on the server.
   */
  function saveManyGenerated(records, onProgress) {
    const recordsById = indexById(records);
    return updateRecords(
      [...recordsById.keys()],
      (storedRecord, id) =>
        storedRecord ?? {
          ...createLocalRecord(recordsById.get(id)),
          isGenerated: true,
        },
      onProgress,
    );
  }

  /** Applies `changes` that do not count as an edit of a generated record. */
  function updateGenerated(id, changes) {
    return updateRecords([id], (storedRecord) =>
      isLive(storedRecord)
        ? {
            ...createLocalRecord({ ...storedRecord, ...changes }, storedRecord),
            ...pick(storedRecord, ["isGenerated"]),
          }
        : storedRecord,
    );
  }

  /**
   * Replaces a record with a tombstone. `revision` is the revision that the
   * user saw, by default the stored one.
   */
  function remove(id, { revision } = {}) {
    return updateRecords([id], (storedRecord) => {
      if (!isLive(storedRecord)) {
        return storedRecord;
      }
      const tombstone = {
        ...pick(storedRecord, ["id", ...tombstoneFields]),
        revision: revision ?? storedRecord.revision,
      };
      return { ...createLocalRecord(tombstone, storedRecord), isDeleted: true };
    });
  }

  async function purgeSynced() {
    await load();
    await updateRecords(getStoredIds(), (storedRecord) =>
      storedRecord?.syncState === "synced" ? undefined : storedRecord,
    );
  }

  /** Queues a failed record for another push. */
  function retry(id) {
    return updateRecords([id], (storedRecord) =>
      storedRecord?.syncState === "failed"
        ? { ...storedRecord, syncState: "local" }
        : storedRecord,
    );
  }

  return {
    ...shardedStore,
    name,
    subscribe: store.subscribe,
    getRecord,
    save,
    saveMany,
    saveGenerated: (record) => saveManyGenerated([record]),
    saveManyGenerated,
    updateGenerated,
    remove,
    purgeSynced,
    retry,
  };
}
