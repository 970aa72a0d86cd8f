import { Mutex } from "async-mutex";
import { compact } from "es-toolkit";

import { createId } from "#domain/common/ids";
import {
  getChatDraftKey,
  selectDraftAttachments,
} from "#services/chat/chatDrafts";
import { createLocalCollection } from "#services/collections/createLocalCollection";

/**
 * Persists unsent messages in FIFO order, with their `files`. A record's
 * `syncState` is "failed" after a non-retryable error, and `hasCommitStarted`
 * is true if the server may have it.
 */
export function createOutboxStore({
  storage,
  files,
  drafts,
  clock,
  reportError,
}) {
  const collection = createLocalCollection({
    storage,
    reportError,
    name: "outbox",
    definition: { shardCount: 1 },
  });
  // Prevents the cleanup from deleting a file before its record is written.
  const fileMutex = new Mutex();

  const getAttachments = () => [
    ...compact(collection.getRecords().map(({ attachment }) => attachment)),
    ...selectDraftAttachments(drafts.store.getState()),
  ];

  // After a failure, the next call or launch removes the same files.
  function removeUnusedFiles() {
    return fileMutex.runExclusive(async () => {
      if ((await collection.load()) === "ready") {
        await files
          .removeAllExcept(getAttachments())
          .catch((error) => reportError("chat.removeUnusedFiles", error));
      }
    });
  }

  /** Keeps `attachment` and its file for the next message of a chat. */
  function saveDraftAttachment(connectionId, attachment) {
    return fileMutex.runExclusive(async () => {
      // After a failure, the file is still in the cache, and `add` retries.
      await files
        .save(attachment)
        .catch((error) => reportError("storage.writeDrafts", error));
      await drafts.saveDraft(
        getChatDraftKey("attachment", connectionId),
        attachment,
      );
    });
  }

  async function removeDraftAttachment(connectionId) {
    await drafts.removeDraft(getChatDraftKey("attachment", connectionId));
    await removeUnusedFiles();
  }

  function add({
    connectionId,
    body = null,
    attachment = null,
    reference = null,
  }) {
    return fileMutex.runExclusive(async () => {
      if (attachment) {
        await files.save(attachment);
      }
      return collection.save({
        id: createId(),
        connectionId,
        body,
        attachment,
        reference,
        createdAt: clock.getInstant(),
        hasCommitStarted: false,
      });
    });
  }

  /** Resolves with the changed record, or with null if it has been removed. */
  async function update(id, changes) {
    await collection.updateSyncState(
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

  /** Removes a record that the server has, also on a full disk. */
  async function removeSent(id) {
    const record = collection.getRecord(id);
    await collection.updateSyncState([id], () => undefined);
    if (record?.attachment) {
      await removeUnusedFiles();
    }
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
    saveDraftAttachment,
    removeDraftAttachment,
    add,
    update,
    remove,
    removeSent,
    removeUnusedFiles,
    getStorageKeys,
    waitForWrites,
    getPendingRecords: () =>
      collection.getRecords().filter(({ syncState }) => syncState === "local"),
  };
}
