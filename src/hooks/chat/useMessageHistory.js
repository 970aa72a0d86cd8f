import { useEffect, useMemo, useState } from "react";

import { isOutdated, MESSAGE_PAGE_SIZE } from "#domain/chat/messageHistory";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { usePagedQuery } from "#hooks/query/usePagedQuery";
import { toMessage } from "#services/chat/createMessageSender";
import {
  createNewestMessagesQuery,
  fetchOlderMessages,
} from "#services/chat/messageQueries";

/** Returns the messages that have left the outbox since `newestPage` arrived. */
function useConfirmedMessages(connectionId, newestPage) {
  const { outbox, userId } = useUserServices();
  const [state, setState] = useState({ newestPage, messages: [] });
  if (state.newestPage !== newestPage) {
    setState({ newestPage, messages: [] });
  }

  useEffect(
    () =>
      outbox.subscribeToSent((record) => {
        if (record.connectionId === connectionId) {
          const message = { ...toMessage(record, userId), state: "sent" };
          setState((current) => ({
            ...current,
            messages: [message, ...current.messages],
          }));
        }
      }),
    [outbox, userId, connectionId],
  );
  return state.messages;
}

/**
 * Returns the loaded messages that the server has, newest first, or none unless
 * `isReadable`. Offline, a stored history that ends before `lastMessageAt` has
 * the `status` "offline".
 */
export function useMessageHistory(connectionId, { isReadable, lastMessageAt }) {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const {
    data: messages,
    status,
    retry,
    newestPage,
    olderPages,
  } = usePagedQuery(
    isReadable ? createNewestMessagesQuery(services, connectionId) : null,
    {
      pageSize: MESSAGE_PAGE_SIZE,
      fetchOlderPage: (cursor) =>
        fetchOlderMessages(services, connectionId, cursor),
    },
  );
  const confirmedMessages = useConfirmedMessages(connectionId, newestPage);
  const data = useMemo(
    () => [...confirmedMessages, ...messages],
    [confirmedMessages, messages],
  );

  function getStatus() {
    if (!isReadable) {
      return "ready";
    }
    return !isOnline && isOutdated(newestPage, lastMessageAt)
      ? "offline"
      : status;
  }

  return { data, status: getStatus(), retry, newestPage, olderPages };
}
