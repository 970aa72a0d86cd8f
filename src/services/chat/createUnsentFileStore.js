import { difference } from "es-toolkit";

import { AppError } from "#domain/common/errors";
import {
  cacheAttachment,
  getAttachmentUri,
  getChunkIndexes,
  readChunk,
} from "#services/media/attachmentFiles";

const KEY_PREFIX = "unsentFiles/";

const getChunkKey = ({ id }, index) => `${KEY_PREFIX}${id}/${index}`;

function getChunkKeys(attachment) {
  return getChunkIndexes(attachment).map((index) =>
    getChunkKey(attachment, index),
  );
}

/**
 * Keeps the files of drafts and unsent messages in the encrypted `storage`,
 * because the cache is cleared at each launch and sign-out.
 */
export function createUnsentFileStore({ storage, fileSystem }) {
  /** Copies the chunks that the storage lacks from the cached file of `attachment`. */
  async function save(attachment) {
    const uri = getAttachmentUri(fileSystem, attachment);
    const storedKeys = await listStorageKeys();
    const missingIndexes = getChunkIndexes(attachment).filter(
      (index) => !storedKeys.includes(getChunkKey(attachment, index)),
    );
    for (const index of missingIndexes) {
      const chunk = await readChunk(fileSystem, uri, index);
      await storage.setItem(getChunkKey(attachment, index), chunk);
    }
  }

  /** Resolves with the file's URI in the cache, after restoring it if needed. */
  function getUri(attachment) {
    return cacheAttachment(fileSystem, attachment, async (index) => {
      const chunk = await storage.getItem(getChunkKey(attachment, index));
      if (chunk === null) {
        throw new AppError(
          "not-found",
          `Unsent file ${attachment.id} lacks chunk ${index}`,
        );
      }
      return chunk;
    });
  }

  async function listStorageKeys() {
    const keys = await storage.listKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function removeAllExcept(attachments) {
    const usedKeys = attachments.flatMap(getChunkKeys);
    await storage.removeItems(difference(await listStorageKeys(), usedKeys));
  }

  return {
    save,
    getUri,
    listStorageKeys,
    removeAllExcept,
    removeFromCache: (attachment) =>
      fileSystem.removeFile(getAttachmentUri(fileSystem, attachment)),
  };
}
