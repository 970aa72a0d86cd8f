import { difference } from "es-toolkit";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserServices } from "#hooks/app/useUserServices";
import { useTextDraft } from "#hooks/drafts/useTextDraft";
import {
  getChatDraftKey,
  selectDraftConnectionIds,
} from "#services/chat/chatDrafts";

/** Returns the text in a chat's composer, which is kept on the device. */
export function useChatDraft(connectionId) {
  return useTextDraft(getChatDraftKey("text", connectionId));
}

/** Returns the ids of the connections with a draft text or file, besides `excludedIds`. */
export function useDraftConnectionIds(excludedIds) {
  const { drafts } = useUserServices();
  const selectIds = (draftsByKey) =>
    difference(
      selectDraftConnectionIds(draftsByKey, ["text", "attachment"]),
      excludedIds,
    );
  return useStore(drafts.store, useShallow(selectIds));
}
