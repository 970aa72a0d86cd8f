import {
  collection,
  doc,
  getCountFromServer,
  getDoc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  waitForPendingWrites,
  writeBatch,
} from "firebase/firestore";

import { AppError } from "#domain/errors";
import {
  cacheAttachment,
  getChunkIndexes,
  readChunk,
} from "#services/media/attachmentFiles";
import { inspectFile } from "#services/media/inspectFile";
import { throwIfAborted } from "#services/sync/abort";

/**
 * Returns the MediaStore of one connection, which keeps a file as chunks under
 * its attachment document. `onProgress` receives a fraction from 0 to 1.
 */
export function createFirestoreMediaStore({
  firestore,
  fileSystem,
  userId,
  connectionId,
}) {
  const getAttachmentRef = (id) =>
    doc(firestore, "connections", connectionId, "attachments", id);
  const getChunksRef = (id) => collection(getAttachmentRef(id), "chunks");
  const getChunkRef = (id, index) => doc(getChunksRef(id), String(index));

  async function readUpload(id) {
    // The SDK can still hold a write of an interrupted upload.
    await waitForPendingWrites(firestore);
    return (await getDocFromServer(getAttachmentRef(id))).data();
  }

  /** Resolves with the number of chunks that an earlier attempt has stored. */
  async function openUpload(attachment) {
    const { id } = attachment;
    if (await readUpload(id)) {
      return (await getCountFromServer(getChunksRef(id))).data().count;
    }
    await setDoc(getAttachmentRef(id), {
      ...attachment,
      ownerId: userId,
      storagePath: getAttachmentRef(id).path,
      chunkCount: getChunkIndexes(attachment).length,
      hasMessage: false,
      createdAt: serverTimestamp(),
    });
    return 0;
  }

  /**
   * Stores `file`, a `{ uri, name }`, and resolves with its attachment. A second
   * call with the same `id` resumes the upload.
   */
  async function put(
    file,
    { id, onProgress, signal = new AbortController().signal },
  ) {
    const attachment = { id, ...(await inspectFile(fileSystem, file)) };
    const indexes = getChunkIndexes(attachment);
    const storedCount = await openUpload(attachment);
    for (const index of indexes.slice(storedCount)) {
      const data = await readChunk(fileSystem, file.uri, index);
      throwIfAborted(signal);
      await setDoc(getChunkRef(id, index), { data });
      onProgress?.((index + 1) / indexes.length);
    }
    return attachment;
  }

  /** Downloads a file once, and resolves with its `file://` URI in the cache. */
  async function getUrl(id, { onProgress } = {}) {
    const attachment = (await getDoc(getAttachmentRef(id))).data();
    if (!attachment) {
      throw new AppError("not-found", `Attachment ${id} does not exist`);
    }
    return cacheAttachment(fileSystem, attachment, async (index) => {
      const chunk = await getDocFromServer(getChunkRef(id, index));
      if (!chunk.exists()) {
        throw new AppError(
          "not-found",
          `Attachment ${id} lacks chunk ${index}`,
        );
      }
      onProgress?.((index + 1) / attachment.chunkCount);
      return chunk.get("data");
    });
  }

  async function remove(id) {
    const attachment = await readUpload(id);
    if (!attachment) {
      return;
    }
    const batch = writeBatch(firestore);
    for (const index of getChunkIndexes(attachment)) {
      batch.delete(getChunkRef(id, index));
    }
    await batch.delete(getAttachmentRef(id)).commit();
  }

  return { put, getUrl, remove };
}
