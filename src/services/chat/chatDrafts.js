// A chat's next message has up to three drafts, so that typing rewrites only the text.
import { uniq } from "es-toolkit";

const KEY_PREFIXES = {
  text: "chat/",
  attachment: "chatAttachment/",
  reference: "chatReference/",
};

/** `part` is "text", "attachment" or "reference". */
export function getChatDraftKey(part, connectionId) {
  return KEY_PREFIXES[part] + connectionId;
}

/** Returns the ids of the connections that have a draft of one of `parts`. */
export function selectDraftConnectionIds(draftsByKey, parts) {
  return uniq(
    parts.flatMap((part) =>
      Object.keys(draftsByKey)
        .filter((key) => key.startsWith(KEY_PREFIXES[part]))
        .map((key) => key.slice(KEY_PREFIXES[part].length)),
    ),
  );
}

export function selectDraftAttachments(draftsByKey) {
  return selectDraftConnectionIds(draftsByKey, ["attachment"]).map(
    (connectionId) => draftsByKey[getChatDraftKey("attachment", connectionId)],
  );
}
