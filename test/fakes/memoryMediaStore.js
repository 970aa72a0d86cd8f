import { AppError } from "#domain/common/errors";
import {
  cacheAttachment,
  getChunkIndexes,
  readChunk,
} from "#services/media/attachmentFiles";
import { inspectFile } from "#services/media/inspectFile";
import { throwIfAborted } from "#services/sync/abort";

/**
 * Returns a server in memory, whose `createMediaStore` stands in for the
 * adapter. A test assigns `beforeChunk(index)` to delay the transfer of a
 * chunk, or to fail it by throwing.
 */
export function createMemoryMediaServer() {
  const filesById = new Map();
  const server = { filesById, beforeChunk: null, holdChunk, createMediaStore };

  /** Stalls a transfer at `heldIndex`, and resolves with its release function. */
  function holdChunk(heldIndex) {
    return new Promise((resolve) => {
      server.beforeChunk = (index) =>
        index === heldIndex ? new Promise((release) => resolve(release)) : null;
    });
  }

  function createMediaStore({ fileSystem }) {
    async function put(
      file,
      { id, onProgress, signal = new AbortController().signal },
    ) {
      const attachment = { id, ...(await inspectFile(fileSystem, file)) };
      const indexes = getChunkIndexes(attachment);
      const chunks = filesById.get(id)?.chunks ?? [];
      filesById.set(id, { attachment, chunks });
      for (const index of indexes.slice(chunks.length)) {
        await server.beforeChunk?.(index);
        throwIfAborted(signal);
        chunks[index] = await readChunk(fileSystem, file.uri, index);
        onProgress?.((index + 1) / indexes.length);
      }
      return attachment;
    }

    async function getUrl(id, { onProgress } = {}) {
      const { attachment, chunks } = filesById.get(id) ?? {};
      if (!attachment || chunks.length < getChunkIndexes(attachment).length) {
        throw new AppError("not-found");
      }
      return cacheAttachment(fileSystem, attachment, async (index) => {
        await server.beforeChunk?.(index);
        onProgress?.((index + 1) / chunks.length);
        return chunks[index];
      });
    }

    return { put, getUrl, remove: async (id) => void filesById.delete(id) };
  }

  return server;
}
