import { useEffect, useRef } from "react";

import { findNewlyEndedConnections } from "#domain/connections/connection";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { getChatDraftKey } from "#services/chat/chatDrafts";

/**
 * When a connection ends, removes a therapist's copies of its files, and the draft
 * of its delivered closing message.
 */
export function useEndedConnectionCleanup() {
  const { connectionFiles, drafts } = useUserServices();
  const { data: connections, status } = useConnections();
  const previousRef = useRef(connections);

  useEffect(() => {
    // A denied listener drops its connections, although none has ended.
    if (status !== "ready") {
      return;
    }
    const endings = findNewlyEndedConnections(previousRef.current, connections);
    previousRef.current = connections;
    endings.forEach(({ id }) => connectionFiles.removeFiles(id));
    for (const { id, closingMessageId } of connections) {
      if (closingMessageId) {
        drafts.removeUnchangedDraft(
          getChatDraftKey("text", id),
          closingMessageId,
        );
      }
    }
  }, [connectionFiles, drafts, connections, status]);
}
