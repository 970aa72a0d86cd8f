import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import {
  addConfirmedMessage,
  addOlderPage,
  createHistory,
  getOldestMessage,
  isOutdated,
  replaceNewestPage,
} from "#domain/messageHistory";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { toMessage } from "#services/chat/createMessageSender";
import {
  createNewestMessagesQuery,
  fetchOlderMessages,
} from "#services/chat/messageQueries";

const EMPTY_PAGE = [];

/**
 * Returns a chat's `history`: its newest page, which is live, and the pages that
 * `olderPages.load` has added. It is empty unless `isReadable`. Offline, a stored
 * history that ends before `lastMessageAt` has the `status` "offline".
 */
export function useMessageHistory(connectionId, { isReadable, lastMessageAt }) {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const { outbox, userId } = services;
  const {
    data: newestPage = EMPTY_PAGE,
    status,
    retry,
  } = useLiveQuery(
    isReadable ? createNewestMessagesQuery(services, connectionId) : null,
  );
  const [history, setHistory] = useState(() => createHistory(newestPage));
  if (history.newestPage !== newestPage) {
    setHistory(replaceNewestPage(history, newestPage));
  }

  useEffect(
    () =>
      outbox.subscribeToSent((record) => {
        if (record.connectionId === connectionId) {
          const message = toMessage(record, userId);
          setHistory((current) => addConfirmedMessage(current, message));
        }
      }),
    [outbox, userId, connectionId],
  );

  const { mutate, isPending, error } = useMutation({
    mutationFn: (cursor) => fetchOlderMessages(services, connectionId, cursor),
    onSuccess: (page, cursor) =>
      setHistory((current) => addOlderPage(current, { cursor, page })),
  });

  function loadOlderPage() {
    if (!history.isComplete && !isPending) {
      mutate(getOldestMessage(history));
    }
  }

  function getStatus() {
    if (!isReadable) {
      return "ready";
    }
    return !isOnline && isOutdated(history, lastMessageAt) ? "offline" : status;
  }

  return {
    history,
    status: getStatus(),
    retry,
    olderPages: {
      hasMore: !history.isComplete,
      isLoading: isPending,
      error,
      load: loadOlderPage,
    },
  };
}
