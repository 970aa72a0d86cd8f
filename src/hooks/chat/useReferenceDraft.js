import { useNavigation } from "@react-navigation/native";
import { difference } from "es-toolkit";
import { useCallback, useEffect } from "react";

import { ROUTES } from "#constants/routes";
import { listActiveConnections } from "#domain/connections/connection";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { useDraft } from "#hooks/drafts/useDraft";
import {
  getChatDraftKey,
  selectDraftConnectionIds,
} from "#services/chat/chatDrafts";

const getDraftKey = (connectionId) =>
  getChatDraftKey("reference", connectionId);

/** Returns the Reference of a chat's next message, or null. */
export function useReferenceDraft(connectionId) {
  const { drafts } = useUserServices();
  return {
    reference: useDraft(getDraftKey(connectionId)) ?? null,
    removeReference: () => drafts.removeDraft(getDraftKey(connectionId)),
  };
}

/** Returns the stable `openChat(connectionId, reference)`, which fills the composer. */
export function useOpenChatWithReference() {
  const { drafts } = useUserServices();
  const navigation = useNavigation();
  return useCallback(
    (connectionId, reference) => {
      drafts.saveDraft(getDraftKey(connectionId), reference);
      navigation.navigate(ROUTES.CHAT, { connectionId });
    },
    [drafts, navigation],
  );
}

/** Removes the reference drafts of ended connections. They hold no text. */
export function useReferenceDraftCleanup() {
  const { drafts } = useUserServices();
  const { data: connections, status } = useConnections();

  useEffect(() => {
    if (status === "ready") {
      difference(
        selectDraftConnectionIds(drafts.store.getState(), ["reference"]),
        listActiveConnections(connections).map(({ id }) => id),
      ).forEach((id) => drafts.removeDraft(getDraftKey(id)));
    }
  }, [drafts, connections, status]);
}
