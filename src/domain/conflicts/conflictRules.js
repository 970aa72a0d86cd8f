/** An edit beats a delete. Of two edits, the pushed one, `local`, wins. */
export function selectWinner({ local, remote }) {
  return local.isDeleted ? remote : local;
}

/**
 * Returns whether `local` would overwrite text in `remote`. `getTexts` lists a
 * record's text fields in a fixed order.
 */
export function hasDisplacedText({ local, remote }, getTexts) {
  if (local.isDeleted || remote.isDeleted) {
    return false;
  }
  const localTexts = getTexts(local);
  return getTexts(remote).some(
    (text, index) => Boolean(text) && text !== localTexts[index],
  );
}
