import { intersectionBy, noop } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";

import { canReadContent, getOtherMember } from "#domain/connection";
import { listMessages } from "#domain/messageHistory";
import { buildMessageRows } from "#domain/messageRows";
import { useUserServices } from "#hooks/app/useUserServices";
import { useMessageHistory } from "#hooks/chat/useMessageHistory";
import { useUnsentMessages } from "#hooks/chat/useOutbox";
import { useReadAt } from "#hooks/chat/useReadReceipts";

/** Takes a message out of the outbox when it has arrived without a reply. */
function useDeliveryConfirmation(unsentMessages, serverMessages) {
  const { outbox } = useUserServices();

  useEffect(() => {
    intersectionBy(unsentMessages, serverMessages, ({ id }) => id).forEach(
      ({ id }) => outbox.confirmSent(id).catch(noop),
    );
  }, [outbox, unsentMessages, serverMessages]);
}

/**
 * Returns the rows of a chat, sent and unsent, with the newest first.
 * `connection` is null if it has been deleted.
 */
export function useMessageRows(connectionId, connection) {
  const { userId } = useUserServices();
  const isReadable = canReadContent(connection, userId);
  const { history, ...historyState } = useMessageHistory(connectionId, {
    isReadable,
    lastMessageAt: connection?.lastMessageAt,
  });
  const { unsentMessages, ...outboxState } = useUnsentMessages(connectionId);
  const recipientReadAt = useReadAt(
    connectionId,
    isReadable ? getOtherMember(connection, userId).id : null,
  );
  const [unreadAtOpening] = useState({
    unreadCount: connection?.unreadCounts[userId] ?? 0,
    lastMessageAt: connection?.lastMessageAt,
  });
  useDeliveryConfirmation(unsentMessages, history.newestPage);

  const rows = useMemo(
    () =>
      buildMessageRows(listMessages(history, unsentMessages), {
        ...unreadAtOpening,
        userId,
        recipientReadAt,
      }),
    [history, unsentMessages, unreadAtOpening, userId, recipientReadAt],
  );
  return { rows, ...historyState, ...outboxState };
}
