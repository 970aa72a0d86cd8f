import { AbortError, noop, uniq } from "es-toolkit";
import { FirebaseError } from "firebase/app";
import { createStore } from "zustand/vanilla";

import { captureOutboxChanges } from "#services/chat/captureOutboxChanges";
import { createMessageSender } from "#services/chat/createMessageSender";
import { createOutboxStore } from "#services/chat/createOutboxStore";
import { createSendTracker } from "#services/chat/createSendTracker";
import { createUnsentFileStore } from "#services/chat/createUnsentFileStore";
import { isRejection } from "#services/firebase/transactions";
import { createQueue } from "#services/queues/createQueue";
import { createSchedulerGroup } from "#services/queues/createSchedulerGroup";
import { runAbortable, throwIfAborted } from "#services/sync/abort";
import { createScheduler } from "#services/sync/createScheduler";

function isTransientError(error) {
  return error instanceof FirebaseError && !isRejection(error);
}

/** True if the server rejected the message, or the user removed it. */
function isPermanentFailure(error) {
  return isRejection(error) || error instanceof AbortError;
}

/** Returns whether the server may have `record` without having confirmed it. */
export function isDeliveryUncertain({ hasCommitStarted, syncState }) {
  return hasCommitStarted && syncState === "local";
}

/**
 * A persistent queue of messages, FIFO within each chat. A timed-out message keeps
 * its position and is retried; a rejected one waits for `retry` and blocks nothing.
 */
export function createOutbox(dependencies) {
  const { getMediaStore, reportError } = dependencies;
  const files = createUnsentFileStore(dependencies);
  const outboxStore = createOutboxStore({ ...dependencies, files });
  const { collection } = outboxStore;
  const tracker = createSendTracker(dependencies);
  const lastSentStore = createStore(() => null);
  const sendMessage = createMessageSender({
    ...dependencies,
    outboxStore,
    files,
    onProgress: tracker.reportProgress,
  });
  const scheduler = createScheduler({
    ...dependencies,
    runTask: resumeChats,
    name: "outbox",
  });
  const chatSchedulers = createSchedulerGroup({
    ...dependencies,
    runTask: sendPendingRecords,
    name: "outbox",
  });
  const abortSendById = new Map();
  let unsubscribe = noop;

  async function sendRecord(record, runSignal) {
    const controller = new AbortController();
    const { signal } = controller;
    const abort = () => controller.abort();
    abortSendById.set(record.id, abort);
    runSignal.addEventListener("abort", abort);
    try {
      await runAbortable(() => sendMessage(record, signal), signal);
    } catch (error) {
      if (runSignal.aborted || isTransientError(error)) {
        throw error;
      }
      if (!isPermanentFailure(error)) {
        reportError("chat.sendMessage", error);
      }
      await outboxStore.update(record.id, { syncState: "failed" });
      return;
    } finally {
      abortSendById.delete(record.id);
      runSignal.removeEventListener("abort", abort);
    }
    lastSentStore.setState(record, true);
    await outboxStore.removeSent(record.id);
  }

  async function sendPendingRecords(connectionId, signal) {
    const getNextRecord = () =>
      outboxStore
        .getPendingRecords()
        .find((record) => record.connectionId === connectionId);
    while (getNextRecord()) {
      throwIfAborted(signal);
      await sendRecord(getNextRecord(), signal);
    }
  }

  async function sendAllChats() {
    const connectionIds = uniq(
      outboxStore.getPendingRecords().map(({ connectionId }) => connectionId),
    );
    const results = await Promise.all(
      connectionIds.map(chatSchedulers.requestRun),
    );
    return results.every(Boolean);
  }

  async function resumeChats() {
    await collection.load();
    collection.assertLoaded();
    // Not awaited: each chat's scheduler handles its own failures.
    sendAllChats();
  }

  /** Resolves with the record once the message and its file are on disk. */
  async function enqueue(message) {
    const record = await outboxStore.add(message);
    chatSchedulers.requestRun(record.connectionId);
    return record;
  }

  async function retry(id) {
    const record = await outboxStore.update(id, { syncState: "local" });
    if (record) {
      tracker.restartTimeouts();
      chatSchedulers.requestRun(record.connectionId);
    }
  }

  /**
   * Removes the message `id`. Resolves with "removed" if it will not be
   * delivered, "uncertain" if a commit is unacknowledged, or "sent" if one is
   * acknowledged.
   */
  async function remove(id) {
    const record = await outboxStore.remove(id);
    if (!record) {
      return "sent";
    }
    abortSendById.get(id)?.();
    if (record.attachment && !record.hasCommitStarted) {
      // If this fails, the server's daily cleanup deletes the upload.
      getMediaStore(record.connectionId)
        .remove(record.attachment.id)
        .catch((error) => reportError("chat.removeUpload", error));
      await files.removeFromCache(record.attachment);
    }
    return isDeliveryUncertain(record) ? "uncertain" : "removed";
  }

  function start() {
    unsubscribe = collection.subscribe(() =>
      tracker.setTrackedIds(
        outboxStore.getPendingRecords().map(({ id }) => id),
      ),
    );
    outboxStore.removeUnusedFiles();
    chatSchedulers.start();
    scheduler.start();
  }

  async function stop() {
    unsubscribe();
    tracker.setTrackedIds([]);
    await Promise.all([scheduler.stop(), chatSchedulers.stop()]);
    await outboxStore.waitForWrites();
  }

  function getStatus() {
    return {
      unsyncedCount: collection.getRecords().length,
      pendingCount: outboxStore.getPendingRecords().length,
      hasFailed: chatSchedulers.hasFailed(),
    };
  }

  return {
    collection,
    sendStore: tracker.store,
    /** Calls a listener with each record that the server has confirmed. */
    subscribeToSent: lastSentStore.subscribe,
    getAttachmentUri: files.getUri,
    saveDraftAttachment: outboxStore.saveDraftAttachment,
    removeDraftAttachment: outboxStore.removeDraftAttachment,
    confirmSent: outboxStore.removeSent,
    enqueue,
    retry,
    remove,
    queue: createQueue({
      kind: "messages",
      scheduler,
      stores: [collection.store, chatSchedulers.store],
      getStatus,
      load: collection.load,
      start,
      stop,
      syncNow: async () => (await scheduler.requestRun()) && sendAllChats(),
      // Every outbox record is unsynced, so a sign-out keeps all its storage
      // keys.
      removeSyncedData: outboxStore.getStorageKeys,
      captureChanges: () =>
        captureOutboxChanges({ ...dependencies, collection, files }),
    }),
  };
}
