// Each session draft has `text`, and a `sessionId` or, if the session has not
// been created, a `connectionId` that can be null.

const KEY_PREFIX = "session/";
const NOTE_KEY_PREFIX = `${KEY_PREFIX}note/`;

export function getNoteDraftKey(noteId) {
  return NOTE_KEY_PREFIX + noteId;
}

export function getTopicDraftKey(sessionId) {
  return `${KEY_PREFIX}topic/${sessionId}`;
}

export function getFormDraftKey({ sessionId, connectionId }) {
  return `${KEY_PREFIX}form/${sessionId ?? connectionId ?? "new"}`;
}

export function selectSessionDraftKeys(draftsByKey) {
  return Object.keys(draftsByKey).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Returns the note drafts, in creation order. */
export function selectNoteDrafts(draftsByKey) {
  return Object.keys(draftsByKey)
    .filter((key) => key.startsWith(NOTE_KEY_PREFIX))
    .map((key) => draftsByKey[key]);
}
