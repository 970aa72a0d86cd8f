import { Mutex } from "async-mutex";
import { compact, noop } from "es-toolkit";

import { createId } from "#domain/ids";
import { createLocalCollection } from "#services/collections/createLocalCollection";

/**
 * Keeps unsent messages on the device, in the order typed, with their `files`.
 * A record's `syncState` is "failed" if sending it again would not help, and
 * `hasCommitStarted` says that the server may have it.
 */
export function createOutboxQueue({ storage, files }) {
  const collection = createLocalCollection({
    storage,
    name: "outbox",
    shardCount: 1,
  });
  // A file is stored before its record, and is not unused in between.
  const fileMutex = new Mutex();

  const getAttachments = () =>
    compact(collection.getRecords().map(({ attachment }) => attachment));

  // After a failure, the next call or launch removes the same files.
  function removeUnusedFiles() {
    return fileMutex.runExclusive(async () => {
      if ((await collection.load()) === "ready") {
        await files.removeAllExcept(getAttachments()).catch(noop);
      }
    });
  }

  function add({ connectionId, body, attachment }) {
    return fileMutex.runExclusive(async () => {
      if (attachment) {
        await files.save(attachment);
      }
      return collection.save({
        id: createId(),
        connectionId,
        body,
        attachment,
        createdAt: new Date().toISOString(),
        hasCommitStarted: false,
      });
    });
  }

  /** Resolves with the changed record, or with null if it has been removed. */
  async function update(id, changes) {
    await collection.updateRecords(
      [id],
      (record) => record && { ...record, ...changes },
    );
    return collection.getRecord(id);
  }

  /** Resolves with the record as it was when removed, or with null. */
  async function remove(id) {
    let removedRecord = null;
    await collection.updateRecords([id], (record = null) => {
      removedRecord = record;
      return undefined;
    });
    if (removedRecord?.attachment) {
      await removeUnusedFiles();
    }
    return removedRecord;
  }

  async function getStorageKeys() {
    await removeUnusedFiles();
    return [...collection.getStorageKeys(), ...(await files.listStorageKeys())];
  }

  async function waitForWrites() {
    await fileMutex.waitForUnlock();
    await collection.waitForIdle();
  }

  return {
    collection,
    add,
    update,
    remove,
    removeUnusedFiles,
    getStorageKeys,
    waitForWrites,
    getPendingRecords: () =>
      collection.getRecords().filter(({ syncState }) => syncState === "local"),
  };
}
