import { intersectionBy } from "es-toolkit";
import { useEffect, useMemo, useState } from "react";

import { canReadContent, getOtherMember } from "#domain/connections/connection";
import { listMessages } from "#domain/chat/messageHistory";
import { buildMessageRows } from "#domain/chat/messageRows";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useReportError } from "#hooks/app/useReportError";
import { useUserServices } from "#hooks/app/useUserServices";
import { useMessageHistory } from "#hooks/chat/useMessageHistory";
import { useUnsentMessages } from "#hooks/chat/useOutbox";
import { useReadAt } from "#hooks/chat/useReadReceipts";

/** Removes an outbox message that is in `serverMessages`: its response was lost. */
function useDeliveryConfirmation(unsentMessages, serverMessages) {
  const reportError = useReportError();
  const { outbox } = useUserServices();

  useEffect(() => {
    intersectionBy(unsentMessages, serverMessages, ({ id }) => id).forEach(
      ({ id }) =>
        outbox
          .confirmSent(id)
          .catch((error) => reportError("chat.confirmSent", error)),
    );
  }, [outbox, unsentMessages, serverMessages, reportError]);
}

/**
 * Returns the rows of a chat, sent and unsent, with the newest first.
 * `connection` is null if it has been deleted.
 */
export function useMessageRows(connectionId, connection) {
  const { userId } = useCurrentUser();
  const isReadable = canReadContent(connection, userId);
  const {
    data: history,
    newestPage,
    ...historyState
  } = useMessageHistory(connectionId, {
    isReadable,
    lastMessageAt: connection?.lastMessageAt,
  });
  const { data: unsentMessages, ...outboxState } =
    useUnsentMessages(connectionId);
  const recipientReadAt = useReadAt(
    connectionId,
    isReadable ? getOtherMember(connection, userId).id : null,
  );
  const [unreadAtOpening] = useState({
    unreadCount: connection?.unreadCounts[userId] ?? 0,
    lastMessageAt: connection?.lastMessageAt,
  });
  useDeliveryConfirmation(unsentMessages, newestPage);

  const rows = useMemo(
    () =>
      buildMessageRows(listMessages(history, unsentMessages), {
        ...unreadAtOpening,
        userId,
        recipientReadAt,
      }),
    [history, unsentMessages, unreadAtOpening, userId, recipientReadAt],
  );
  return { data: rows, ...historyState, outboxState };
}
