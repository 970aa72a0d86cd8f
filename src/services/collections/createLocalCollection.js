import { mapValues, pick } from "es-toolkit";

import { normalizeRecord } from "#domain/collections/normalizeRecord";
import { keepUnknownFields } from "#domain/collections/unknownFields";
import { createId } from "#domain/common/ids";
import { getNextBases } from "#domain/conflicts/bases";
import { mergeRecords } from "#domain/conflicts/mergeRecords";
import { createShardedStore } from "#services/collections/createShardedStore";
import { createSharingState } from "#services/collections/createSharingState";
import { getContent } from "#services/collections/recordContent";

const isLive = (record) => record !== undefined && !record.isDeleted;
const isSameVersion = (record, other) =>
  record.revision === other?.revision && record.saveId === other?.saveId;
const indexById = (records) =>
  new Map(records.map((record) => [record.id, record]));

/**
 * Creates a collection of records on the device. Every write resolves once it
 * is on disk, and only then shows in reads. `definition` is a
 * CollectionDefinition.
 */
export function createLocalCollection({
  storage,
  name,
  definition,
  reportError,
}) {
  const { shardCount, tombstoneFields = [] } = definition;
  const shardedStore = createShardedStore({
    storage,
    name,
    shardCount,
    normalizeRecord: (record) => normalizeRecord(definition, record),
    reportError,
  });
  const sharingState = createSharingState(shardedStore, {
    name,
    definition,
    reportError,
  });
  const { store, load, updateRecords, getStoredRecord, getStoredIds } =
    shardedStore;

  function createLocalRecord(record, storedRecord) {
    const content = keepUnknownFields(
      definition,
      normalizeRecord(definition, getContent(record)),
      storedRecord && getContent(storedRecord),
    );
    const { serverSaveIds } =
      record.isDeleted && record.revision === storedRecord?.revision
        ? storedRecord
        : record;
    return {
      // Memory must equal the disk, where JSON has no undefined and no -0.
      ...JSON.parse(JSON.stringify(content)),
      isDeleted: record.isDeleted ?? false,
      revision: record.revision ?? 0,
      foreignRevision: storedRecord?.foreignRevision ?? 0,
      ...(serverSaveIds && { serverSaveIds }),
      saveId: createId(),
      syncState: "local",
      isSharedOnServer: sharingState.isSharedOnServer(record.id),
    };
  }

  function createEdit(record, storedRecord, base) {
    const localRecord = createLocalRecord(record, storedRecord);
    return isLive(base) && isLive(record)
      ? { ...localRecord, bases: getNextBases(base, getContent(base)) }
      : localRecord;
  }

  /**
   * Returns the result of mergeRecords if `storedRecord` is an unsynced save that
   * the editor of `record` never saw, or else null. A push merges a synced one.
   */
  function mergeMissedSave(record, storedRecord, base) {
    const hasMissedSave =
      isLive(storedRecord) &&
      storedRecord.syncState !== "synced" &&
      !isSameVersion(base, storedRecord);
    if (!hasMissedSave) {
      return null;
    }
    const versions = { base, local: record, remote: storedRecord };
    return mergeRecords(
      definition,
      mapValues(versions, getContent),
      createId(),
    );
  }

  function createSavedRecord(record, storedRecord, base) {
    if (!base) {
      return isSameVersion(record, storedRecord)
        ? createEdit(record, storedRecord, storedRecord)
        : createLocalRecord(record, storedRecord);
    }
    const merge = mergeMissedSave(record, storedRecord, base);
    if (!merge) {
      return createEdit(record, storedRecord, base);
    }
    const version = pick(storedRecord, ["revision", "serverSaveIds"]);
    return createEdit(
      { ...merge.resolved, ...version },
      storedRecord,
      storedRecord,
    );
  }

  /** Returns null for a record that is absent, deleted or not loaded yet. */
  function getRecord(id) {
    const record = getStoredRecord(id);
    return isLive(record) ? record : null;
  }

  /** If it rejects, the records of some shards may have been saved. */
  function saveMany(records) {
    const recordsById = indexById(records);
    return updateRecords([...recordsById.keys()], (storedRecord, id) =>
      createSavedRecord(recordsById.get(id), storedRecord),
    );
  }

  /**
   * Resolves with the stored record. `record.revision` is the revision that the
   * editor opened; a new record has none. `base` is the whole record that it
   * opened, and can be omitted if that is still the stored one.
   */
  async function save(record, { base } = {}) {
    const merge =
      base && mergeMissedSave(record, getStoredRecord(record.id), base);
    if (merge?.copy) {
      // The displaced text is on disk before the edit replaces it.
      await saveMany([merge.copy]);
    }
    await updateRecords([record.id], (storedRecord) =>
      createSavedRecord(record, storedRecord, base),
    );
    return getRecord(record.id);
  }

  /**
   * Saves records that any device can derive. Until `save` edits one, it is
   * insert-if-absent, here and on the server. A tombstone counts as present.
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

  /**
   * Applies `changes` that any device can derive. In a write conflict the remote
   * version wins, unless the record also has an unsynced edit.
   */
  function updateGenerated(id, changes) {
    return updateRecords([id], (storedRecord) => {
      if (!isLive(storedRecord)) {
        return storedRecord;
      }
      const record = createSavedRecord(
        { ...storedRecord, ...changes },
        storedRecord,
      );
      const hasEdit =
        storedRecord.syncState !== "synced" && !storedRecord.isGenerated;
      return hasEdit ? record : { ...record, isGenerated: true };
    });
  }

  /**
   * Replaces each `{ id, revision }` of `records` with a tombstone. `revision`
   * is the revision that the user saw, by default the stored one.
   */
  function removeMany(records) {
    const recordsById = indexById(records);
    return updateRecords([...recordsById.keys()], (storedRecord, id) => {
      if (!isLive(storedRecord)) {
        return storedRecord;
      }
      const tombstone = {
        ...pick(storedRecord, ["id", ...tombstoneFields]),
        revision: recordsById.get(id).revision ?? storedRecord.revision,
        isDeleted: true,
      };
      return createLocalRecord(tombstone, storedRecord);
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
    ...sharingState,
    name,
    definition,
    subscribe: store.subscribe,
    getRecord,
    save,
    saveMany,
    saveManyGenerated,
    updateGenerated,
    remove: (id, { revision } = {}) => removeMany([{ id, revision }]),
    removeMany,
    purgeSynced,
    retry,
  };
}
