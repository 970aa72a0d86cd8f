import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { difference, orderBy, union } from "es-toolkit";

import { listActiveConnections } from "#domain/connections/connection";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useDraftConnectionIds } from "#hooks/chat/useChatDraft";
import { useRecords } from "#hooks/collections/useRecords";
import { useConnections } from "#hooks/connections/useConnections";
import { fetchLastMessage } from "#services/chat/messageQueries";

// A connection's document is deleted with its client's account.
const DELETED_CONNECTION = {
  status: "ended",
  clientName: null,
  lastMessageAt: null,
  unreadCounts: {},
};

/**
 * Returns a therapist's active connections, latest activity first, after the
 * ended or deleted ones for which this device holds a draft or unsent message.
 */
export function useConversations() {
  const { data: connections, status, retry } = useConnections();
  const { data: records } = useRecords(useUserServices().outbox.collection);
  const activeConnections = orderBy(
    listActiveConnections(connections),
    [({ lastMessageAt, connectedAt }) => lastMessageAt ?? connectedAt],
    ["desc"],
  );
  const activeIds = activeConnections.map(({ id }) => id);
  const outboxIds = records.map(({ connectionId }) => connectionId);
  const endedConnections = union(
    useDraftConnectionIds(activeIds),
    difference(outboxIds, activeIds),
  ).map(
    (id) =>
      connections.find((connection) => connection.id === id) ?? {
        ...DELETED_CONNECTION,
        id,
      },
  );

  return {
    data: [...endedConnections, ...activeConnections],
    status,
    retry,
  };
}

/** Returns a connection's newest message, at the cost of one read. */
export function useLastMessage({ id, status, lastMessageAt }) {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: ["lastMessage", id, lastMessageAt],
    queryFn: () => fetchLastMessage(services, id),
    enabled: isOnline && status === "active" && lastMessageAt !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? null;
}
