import { compact } from "es-toolkit";

import { toMessage } from "#services/chat/createMessageSender";
import { getChunkIndexes, readChunk } from "#services/media/attachmentFiles";
import { createReplacement } from "#services/queues/exportChanges";

/** Resolves with the ExportChanges of the unsent messages and their files. */
export async function captureOutboxChanges({
  collection,
  files,
  fileSystem,
  userId,
}) {
  await collection.load();
  collection.assertLoaded();
  const records = collection.getRecords();
  const messages = records.map((record) => ({
    ...toMessage(record, userId),
    sentAt: null,
  }));
  const attachments = compact(
    records.map(
      ({ attachment, connectionId, createdAt }) =>
        attachment && {
          ...attachment,
          connectionId,
          ownerId: userId,
          chunkCount: getChunkIndexes(attachment).length,
          storagePath: null,
          createdAt,
        },
    ),
  );

  async function* readChunkPages() {
    for (const attachment of attachments) {
      const uri = await files.getUri(attachment);
      for (const index of getChunkIndexes(attachment)) {
        const data = await readChunk(fileSystem, uri, index);
        yield [{ id: String(index), attachmentId: attachment.id, data }];
      }
    }
  }

  const belongsToSentFile = ({ attachmentId }) =>
    attachments.every(({ id }) => id !== attachmentId);
  return {
    messages: createReplacement(messages),
    attachments: createReplacement(attachments),
    chunks: {
      applyToPage: (page) => page.filter(belongsToSentFile),
      readPages: readChunkPages,
    },
  };
}
