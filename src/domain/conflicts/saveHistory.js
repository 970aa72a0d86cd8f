// A document's `saveIds` are its history. A record's `serverSaveIds` are those
// of the document that it came from. Unlike a revision, a save id is never
// reused after the server is restored from a backup.

export const MAX_SAVE_IDS = 20;

/** True if the history `saveIds` contains the history `ancestorIds`. */
export function includesHistory(saveIds, ancestorIds) {
  const isTruncated = saveIds.length >= MAX_SAVE_IDS;
  const requiredIds = isTruncated ? ancestorIds.slice(-1) : ancestorIds;
  return requiredIds.every((saveId) => saveIds.includes(saveId));
}

/** True if `document` lacks a save that the server once confirmed to `record`. */
export function hasLostSaves(
  { serverSaveIds, revision, isRequeued },
  document,
) {
  // Format 1 stored no `serverSaveIds`.
  if (!serverSaveIds) {
    return Boolean(isRequeued) && document.revision <= revision;
  }
  if (includesHistory(document.saveIds, serverSaveIds)) {
    return false;
  }
  const isPastHistoryLimit =
    document.saveIds.length >= MAX_SAVE_IDS &&
    document.revision > revision &&
    !includesHistory(serverSaveIds, document.saveIds);
  return !isPastHistoryLimit;
}
