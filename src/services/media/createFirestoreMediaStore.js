import {
  collection,
  doc,
  getCount,
  getDoc,
  serverTimestamp,
} from "firebase/firestore/lite";

import { AppError } from "#domain/common/errors";
import { runWithDeadline } from "#services/firebase/deadline";
import {
  getDocumentRef,
  isRejection,
  runTransaction,
} from "#services/firebase/transactions";
import {
  cacheAttachment,
  getChunkIndexes,
  readChunk,
} from "#services/media/attachmentFiles";
import { inspectFile } from "#services/media/inspectFile";

const MAX_CHUNK_TIMEOUT_MS = 400_000;

/**
 * Returns the MediaStore of one connection, which keeps a file as chunks under
 * its attachment document. `onProgress` receives a fraction from 0 to 1.
 */
export function createFirestoreMediaStore(services) {
  const { fileSystem, timeouts, userId, connectionId } = services;
  const getAttachmentRef = (id) =>
    getDocumentRef(services, `connections/${connectionId}/attachments/${id}`);
  const getChunksRef = (id) => collection(getAttachmentRef(id), "chunks");
  const getChunkRef = (id, index) => doc(getChunksRef(id), String(index));
  let chunkTimeoutMs = timeouts.transferMs;

  async function fetchData(sendRequest, options) {
    const deadline = { timeouts, ...options };
    return (await runWithDeadline(sendRequest, deadline)).data();
  }

  const fetchDocument = (reference, options) =>
    fetchData(() => getDoc(reference), options);

  async function createDocument(reference, data, options) {
    const write = async (transaction) => transaction.set(reference, data);
    try {
      await runTransaction(services, write, { ...options, maxAttempts: 1 });
    } catch (error) {
      // The rules deny this write if a timed-out one has arrived meanwhile.
      if (!isRejection(error) || !(await fetchDocument(reference, options))) {
        throw error;
      }
    }
  }

  /** A timeout doubles the next `timeoutMs`, so that a slow link still finishes. */
  async function transferChunk(transfer) {
    try {
      return await transfer(chunkTimeoutMs);
    } catch (error) {
      if (error.code === "deadline-exceeded") {
        chunkTimeoutMs = Math.min(chunkTimeoutMs * 2, MAX_CHUNK_TIMEOUT_MS);
      }
      throw error;
    }
  }

  /** Resolves with the number of chunks that an earlier attempt has stored. */
  async function openUpload(attachment, options) {
    const { id } = attachment;
    if (await fetchDocument(getAttachmentRef(id), options)) {
      return (await fetchData(() => getCount(getChunksRef(id)), options)).count;
    }
    const data = {
      ...attachment,
      ownerId: userId,
      storagePath: getAttachmentRef(id).path,
      chunkCount: getChunkIndexes(attachment).length,
      hasMessage: false,
      createdAt: serverTimestamp(),
    };
    await createDocument(getAttachmentRef(id), data, options);
    return 0;
  }

  /**
   * Stores `file`, a `{ uri, name }`, and resolves with its attachment. A second
   * call with the same `id` resumes the upload. `thumbnail` is stored in the
   * attachment document, so that a chat shows it without a download.
   */
  async function put(file, { id, thumbnail = null, onProgress, signal }) {
    const attachment = { id, ...(await inspectFile(fileSystem, file)) };
    const indexes = getChunkIndexes(attachment);
    const storedCount = await openUpload(
      { ...attachment, thumbnail },
      { signal },
    );
    for (const index of indexes.slice(storedCount)) {
      const data = await readChunk(fileSystem, file.uri, index);
      await transferChunk((timeoutMs) =>
        createDocument(getChunkRef(id, index), { data }, { signal, timeoutMs }),
      );
      onProgress?.((index + 1) / indexes.length);
    }
    return attachment;
  }

  /** Downloads a file once, and resolves with its `file://` URI in the cache. */
  async function getUrl(id, { onProgress } = {}) {
    const attachment = await fetchDocument(getAttachmentRef(id));
    if (!attachment) {
      throw new AppError("not-found", `Attachment ${id} does not exist`);
    }
    return cacheAttachment(fileSystem, attachment, async (index) => {
      const chunk = await transferChunk((timeoutMs) =>
        fetchDocument(getChunkRef(id, index), { timeoutMs }),
      );
      if (!chunk) {
        throw new AppError(
          "not-found",
          `Attachment ${id} lacks chunk ${index}`,
        );
      }
      onProgress?.((index + 1) / attachment.chunkCount);
      return chunk.data;
    });
  }

  function remove(id) {
    return runTransaction(services, async (transaction) => {
      const attachment = await transaction.get(getAttachmentRef(id));
      if (attachment.exists()) {
        for (const index of getChunkIndexes(attachment.data())) {
          transaction.delete(getChunkRef(id, index));
        }
        transaction.delete(attachment.ref);
      }
    });
  }

  return { put, getUrl, remove };
}
