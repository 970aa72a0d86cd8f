import { noop } from "es-toolkit";
import { FirebaseError } from "firebase/app";
import { createStore } from "zustand/vanilla";

import { createMessageSender } from "#services/chat/createMessageSender";
import { createOutboxQueue } from "#services/chat/createOutboxQueue";
import { createSendTracker } from "#services/chat/createSendTracker";
import { createUnsentFileStore } from "#services/chat/createUnsentFileStore";
import { runAbortable, throwIfAborted } from "#services/sync/abort";
import { createScheduler } from "#services/sync/createScheduler";

function isTransientError(error) {
  return error instanceof FirebaseError && error.code !== "permission-denied";
}

/** Returns whether the server may have `record` without having confirmed it. */
export function isDeliveryUncertain({ hasCommitStarted, syncState }) {
  return hasCommitStarted && syncState === "local";
}

/**
 * Sends messages in the order typed, whichever screen is open. A message that
 * has timed out keeps its position and is tried again; one that was refused
 * waits for `retry`, and does not hold up the others.
 */
export function createOutbox(dependencies) {
  const { storage, connectivity, getMediaStore } = dependencies;
  const files = createUnsentFileStore(dependencies);
  const queue = createOutboxQueue({ storage, files });
  const { collection } = queue;
  const tracker = createSendTracker();
  const lastSentStore = createStore(() => null);
  const sendMessage = createMessageSender({
    ...dependencies,
    queue,
    files,
    onProgress: tracker.reportProgress,
  });
  const scheduler = createScheduler({
    connectivity,
    runTask: sendPendingRecords,
    onError: noop,
  });
  let currentSend = null;
  let unsubscribe = noop;

  async function sendRecord(record, runSignal) {
    const controller = new AbortController();
    const { signal } = controller;
    const abort = () => controller.abort();
    currentSend = { id: record.id, abort };
    runSignal.addEventListener("abort", abort);
    try {
      await runAbortable(() => sendMessage(record, signal), signal);
    } catch (error) {
      if (runSignal.aborted || isTransientError(error)) {
        throw error;
      }
      await queue.update(record.id, { syncState: "failed" });
      return;
    } finally {
      runSignal.removeEventListener("abort", abort);
    }
    lastSentStore.setState(record, true);
    await queue.remove(record.id);
  }

  async function sendPendingRecords(signal) {
    if ((await collection.load()) !== "ready") {
      throw new Error("The outbox collection is unreadable");
    }
    while (queue.getPendingRecords().length > 0) {
      throwIfAborted(signal);
      await sendRecord(queue.getPendingRecords()[0], signal);
    }
  }

  /** Resolves with the record once the message and its file are on disk. */
  async function enqueue({ connectionId, body = null, attachment = null }) {
    const record = await queue.add({ connectionId, body, attachment });
    scheduler.requestRun();
    return record;
  }

  async function retry(id) {
    await collection.retry(id);
    tracker.restartTimeouts();
    scheduler.requestRun();
  }

  /**
   * Takes a message out of the outbox. Resolves with "removed" if it will not
   * arrive, "uncertain" if a commit went unanswered, or "sent" if it has left.
   */
  async function remove(id) {
    const record = await queue.remove(id);
    if (!record) {
      return "sent";
    }
    if (currentSend?.id === id) {
      currentSend.abort();
    }
    if (record.attachment && !record.hasCommitStarted) {
      // If this fails, the server's daily cleanup deletes the upload.
      getMediaStore(record.connectionId)
        .remove(record.attachment.id)
        .catch(noop);
      await files.removeFromCache(record.attachment);
    }
    return isDeliveryUncertain(record) ? "uncertain" : "removed";
  }

  function start() {
    unsubscribe = collection.subscribe(() =>
      tracker.setTrackedIds(queue.getPendingRecords().map(({ id }) => id)),
    );
    queue.removeUnusedFiles();
    scheduler.start();
  }

  async function stop() {
    unsubscribe();
    tracker.setTrackedIds([]);
    await scheduler.stop();
    await queue.waitForWrites();
  }

  async function countUnsent() {
    await collection.load();
    return collection.getRecords().length;
  }

  return {
    collection,
    sendStore: tracker.store,
    /** Calls a listener with each record that the server has confirmed. */
    subscribeToSent: lastSentStore.subscribe,
    getAttachmentUri: files.getUri,
    confirmSent: queue.remove,
    enqueue,
    retry,
    remove,
    start,
    stop,
    countUnsent,
    // Nothing in the outbox is on the server, so a sign-out keeps all of it.
    removeSyncedData: queue.getStorageKeys,
  };
}
