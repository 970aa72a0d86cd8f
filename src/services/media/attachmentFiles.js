import { fromByteArray, toByteArray } from "base64-js";
import { range } from "es-toolkit";

import { getCachePathSegments } from "#domain/chat/attachment";
import { createId } from "#domain/common/ids";

// As base64, a chunk fits a Firestore document and an AsyncStorage value.
export const CHUNK_BYTES = 512 * 1024;

export function getChunkIndexes({ sizeBytes }) {
  return range(Math.ceil(sizeBytes / CHUNK_BYTES));
}

/** Returns the chunk at `index` of the file at `uri`, as base64. */
export async function readChunk(fileSystem, uri, index) {
  const byteRange = { offset: index * CHUNK_BYTES, length: CHUNK_BYTES };
  return fromByteArray(await fileSystem.readBytes(uri, byteRange));
}

export function getAttachmentUri(fileSystem, attachment) {
  return fileSystem.getCacheUri(
    "attachments",
    ...getCachePathSegments(attachment),
  );
}

/**
 * Returns the URI of `attachment` in the cache. On a cache miss, it writes each
 * `loadChunk(index)` to a temporary file, and then renames that file.
 */
export async function cacheAttachment(fileSystem, attachment, loadChunk) {
  const uri = getAttachmentUri(fileSystem, attachment);
  if (await fileSystem.hasFile(uri)) {
    return uri;
  }
  const partialUri = `${uri}.${createId()}.part`;
  await fileSystem.createFile(partialUri);
  try {
    for (const index of getChunkIndexes(attachment)) {
      const bytes = toByteArray(await loadChunk(index));
      await fileSystem.appendBytes(partialUri, bytes);
    }
    await fileSystem.moveFile(partialUri, uri);
  } finally {
    await fileSystem.removeFile(partialUri);
  }
  return uri;
}
