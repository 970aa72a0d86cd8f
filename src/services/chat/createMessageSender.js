import { AbortError } from "es-toolkit";
import { serverTimestamp } from "firebase/firestore/lite";

import { fetchDocument } from "#services/firebase/fetchDocuments";
import {
  getDocumentRef,
  isRejection,
  runTransaction,
} from "#services/firebase/transactions";
import { throwIfAborted } from "#services/sync/abort";

/** Returns the message of an outbox `record`, with the device's time. */
export function toMessage(record, senderId) {
  const { id, connectionId, body, attachment, createdAt } = record;
  return {
    id,
    connectionId,
    senderId,
    body,
    attachmentId: attachment?.id ?? null,
    ...(record.reference && { reference: record.reference }),
    sentAt: createdAt,
  };
}

function getMessagePath({ id, connectionId }) {
  return `connections/${connectionId}/messages/${id}`;
}

/** Returns the idempotent `sendMessage(record, signal)`. */
export function createMessageSender({
  firestore,
  timeouts,
  userId,
  getMediaStore,
  outboxStore,
  files,
  onProgress,
}) {
  async function isDelivered(record, signal) {
    const server = { app: firestore.app, timeouts, signal };
    return (await fetchDocument(server, getMessagePath(record))) !== null;
  }

  async function uploadAttachment({ id, connectionId, attachment }, signal) {
    const uri = await files.getUri(attachment);
    throwIfAborted(signal);
    await getMediaStore(connectionId).put(
      { uri, name: attachment.fileName },
      {
        id: attachment.id,
        thumbnail: attachment.thumbnail,
        signal,
        onProgress: (progress) => onProgress(id, progress),
      },
    );
  }

  function createMessageUnlessExists(record, signal) {
    const { id } = record;
    const messageRef = getDocumentRef({ firestore }, getMessagePath(record));

    async function updateFunction(transaction) {
      const message = await transaction.get(messageRef);
      if (message.exists()) {
        return;
      }
      // The last cancellation point before the commit.
      throwIfAborted(signal);
      if (!(await outboxStore.update(id, { hasCommitStarted: true }))) {
        throw new AbortError();
      }
      transaction.set(message.ref, {
        ...toMessage(record, userId),
        sentAt: serverTimestamp(),
      });
    }

    // The outbox schedules the next attempt.
    return runTransaction({ firestore, timeouts }, updateFunction, {
      signal,
      maxAttempts: 1,
    });
  }

  return async function sendMessage(record, signal) {
    // On a full disk, a delivered record can outlive its file.
    if (record.attachment && !(await isDelivered(record, signal))) {
      await uploadAttachment(record, signal);
    }
    try {
      await createMessageUnlessExists(record, signal);
    } catch (error) {
      // The rules deny this commit if a timed-out one has arrived meanwhile.
      if (!isRejection(error) || !(await isDelivered(record, signal))) {
        throw error;
      }
    }
  };
}
