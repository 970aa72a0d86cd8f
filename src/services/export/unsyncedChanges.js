// A collection's changes are `{ applyToPage(records), readPages() }`. The first
// returns a server page without what this device has replaced or deleted; the
// second gives an iterable of this device's own pages of records.
import { compact, mapValues, omit } from "es-toolkit";

import { AppError } from "#domain/errors";
import { getContent } from "#services/collections/recordContent";
import { getChunkIndexes, readChunk } from "#services/media/attachmentFiles";

/** `records` take the place of the server's records with `replacedIds`. */
function createReplacement(records, replacedIds = records.map(({ id }) => id)) {
  const replacedIdSet = new Set(replacedIds);
  return {
    applyToPage: (page) => page.filter(({ id }) => !replacedIdSet.has(id)),
    readPages: () => [records],
  };
}

function getCollectionChanges(collection) {
  const unsyncedRecords = collection.getUnsyncedRecords();
  return createReplacement(
    unsyncedRecords
      .filter(({ isDeleted }) => !isDeleted)
      .map((record) => omit(getContent(record), ["isDeleted"])),
    unsyncedRecords.map(({ id }) => id),
  );
}

function getOutboxChanges({ outbox, userId }, fileSystem) {
  const records = outbox.collection.getRecords();
  const messages = records.map(({ id, connectionId, body, attachment }) => ({
    id,
    connectionId,
    senderId: userId,
    body,
    attachmentId: attachment?.id ?? null,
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
      const uri = await outbox.getAttachmentUri(attachment);
      for (const index of getChunkIndexes(attachment)) {
        const data = await readChunk(fileSystem, uri, index);
        yield [{ id: String(index), attachmentId: attachment.id, data }];
      }
    }
  }

  const isOfSentFile = ({ attachmentId }) =>
    attachments.every(({ id }) => id !== attachmentId);
  return {
    messages: createReplacement(messages),
    attachments: createReplacement(attachments),
    chunks: {
      applyToPage: (page) => page.filter(isOfSentFile),
      readPages: readChunkPages,
    },
  };
}

/**
 * Resolves with what the server lacks at this moment, by collection name.
 * Rejects if a collection is unreadable, since the export would miss its records.
 */
export async function captureUnsyncedChanges(userServices, fileSystem) {
  const { profile, outbox } = userServices;
  const collections = omit(userServices.collections ?? {}, ["articles"]);
  const statuses = await Promise.all(
    [...Object.values(collections), outbox.collection].map((collection) =>
      collection.load(),
    ),
  );
  if (statuses.includes("error")) {
    throw new AppError("storage-unreadable");
  }
  return {
    users: {
      applyToPage: (page) => page.map(profile.applyPendingChanges),
      readPages: () => [],
    },
    ...mapValues(collections, getCollectionChanges),
    ...getOutboxChanges(userServices, fileSystem),
  };
}
