// An unsynced record has `bases`: the versions that it descends from, oldest
// first, each as `{ saveId, content }`. `saveId` is null for a version that
// every device can know. The others are this device's earlier saves, any of
// which may have reached the server without a reply.

const MAX_SAVE_COUNT = 20;

/** Returns the `bases` of an edit of `openedRecord`, whose content is `content`. */
export function getNextBases(openedRecord, content) {
  const { bases = [], saveId, isGenerated, isRequeued } = openedRecord;
  if (!saveId || isGenerated || isRequeued) {
    return [{ saveId: null, content }];
  }
  // A lost reply precedes the offline saves, so the oldest versions stay.
  return [...bases.slice(0, MAX_SAVE_COUNT), { saveId, content }];
}

/** Returns the newest content that both descend from, or undefined. */
export function findBase({ bases = [] }, document) {
  return bases
    .filter(({ saveId }) => !saveId || document.saveIds.includes(saveId))
    .at(-1)?.content;
}
