import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import {
  addConfirmedMessage,
  addOlderPage,
  createHistory,
  getOldestMessage,
  replaceNewestPage,
} from "#domain/messageHistory";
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
 * `olderPages.load` has added. It is empty unless `isReadable`.
 */
export function useMessageHistory(connectionId, { isReadable }) {
  const services = useUserServices();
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

  return {
    history,
    status: isReadable ? status : "ready",
    retry,
    olderPages: {
      hasMore: !history.isComplete,
      isLoading: isPending,
      error,
      load: loadOlderPage,
    },
  };
}
