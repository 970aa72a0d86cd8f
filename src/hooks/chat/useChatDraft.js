import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useDraft } from "#hooks/app/useDraft";
import { useUserServices } from "#hooks/app/useUserServices";

const KEY_PREFIX = "chat/";

/** Returns the text in a chat's composer, which is kept on the device. */
export function useChatDraft(connectionId) {
  const { drafts } = useUserServices();
  const key = KEY_PREFIX + connectionId;
  const text = useDraft(key) ?? "";

  function setText(nextText) {
    return nextText ? drafts.saveDraft(key, nextText) : drafts.removeDraft(key);
  }

  /** Removes `sentText`, and keeps what was typed while it was being saved. */
  function removeSentText(sentText) {
    const currentText = drafts.getDraft(key) ?? "";
    if (currentText.startsWith(sentText)) {
      setText(currentText.slice(sentText.length));
    }
  }

  return { text, setText, removeSentText };
}

/** Returns the ids of the connections with a draft, besides `excludedIds`. */
export function useDraftConnectionIds(excludedIds) {
  const { drafts } = useUserServices();
  const selectIds = (draftsByKey) =>
    Object.keys(draftsByKey)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length))
      .filter((id) => !excludedIds.includes(id));
  return useStore(drafts.store, useShallow(selectIds));
}
