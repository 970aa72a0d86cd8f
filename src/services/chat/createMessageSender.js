import { AbortError } from "es-toolkit";
import { doc, runTransaction, serverTimestamp } from "firebase/firestore";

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
    sentAt: createdAt,
  };
}

/** Returns `sendMessage(record, signal)`, which is safe to repeat. */
export function createMessageSender({
  firestore,
  userId,
  getMediaStore,
  queue,
  files,
  onProgress,
}) {
  async function uploadAttachment({ id, connectionId, attachment }, signal) {
    const uri = await files.getUri(attachment);
    throwIfAborted(signal);
    await getMediaStore(connectionId).put(
      { uri, name: attachment.fileName },
      {
        id: attachment.id,
        signal,
        onProgress: (progress) => onProgress(id, progress),
      },
    );
  }

  function createMessageUnlessExists(record, signal) {
    const { id, connectionId } = record;
    const path = `connections/${connectionId}/messages/${id}`;

    async function updateFunction(transaction) {
      const message = await transaction.get(doc(firestore, path));
      if (message.exists()) {
        return;
      }
      // This is the last moment at which a removal can stop the message.
      throwIfAborted(signal);
      if (!(await queue.update(id, { hasCommitStarted: true }))) {
        throw new AbortError();
      }
      transaction.set(message.ref, {
        ...toMessage(record, userId),
        sentAt: serverTimestamp(),
      });
    }

    // The outbox schedules the next attempt.
    return runTransaction(firestore, updateFunction, { maxAttempts: 1 });
  }

  return async function sendMessage(record, signal) {
    if (record.attachment) {
      await uploadAttachment(record, signal);
    }
    await createMessageUnlessExists(record, signal);
  };
}
