export const MAX_NOTE_LENGTH = 20_000;

export function hasText({ text }) {
  return text.trim() !== "";
}

/**
 * Returns whether writing `draft` would overwrite a concurrent edit from
 * another device. `knownTexts` are the versions that this device displayed or
 * sent.
 */
export function hasWriteConflict({ text, knownTexts }, serverText) {
  return !knownTexts.includes(serverText) && !text.includes(serverText);
}

/**
 * Returns the text in an author's own input. `lastCommit` covers the time
 * between a commit and its snapshot, in which `serverNote` is still older.
 */
export function selectOwnNoteText({ draft, lastCommit, serverNote }) {
  if (draft) {
    return draft.text;
  }
  if (!serverNote) {
    return lastCommit?.text ?? "";
  }
  const replacedUpdatedAt = lastCommit?.replacedUpdatedAt;
  const isSnapshotStale =
    replacedUpdatedAt && serverNote.updatedAt <= replacedUpdatedAt;
  return isSnapshotStale ? lastCommit.text : serverNote.text;
}

/** Returns plain text of `sections`, each `{ heading, text }`, without blank ones. */
export function renderNotesFile(sections) {
  return sections
    .filter(hasText)
    .map(({ heading, text }) =>
      [heading, "-".repeat(heading.length), text.trimEnd(), ""].join("\n"),
    )
    .join("\n");
}
