import { sumBy } from "es-toolkit";

import { listActiveConnections } from "#domain/connections/connection";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createConnectionsQuery } from "#services/connections/connectionQueries";

const NO_CONNECTIONS = [];

/** Returns the user's pending, active and ended connections. */
export function useConnections() {
  const { data, status, retry } = useLiveQuery(
    createConnectionsQuery(useUserServices()),
  );
  return { data: data ?? NO_CONNECTIONS, status, retry };
}

export function useConnection(connectionId) {
  const { data: connections, ...state } = useConnections();
  const connection = connections.find(({ id }) => id === connectionId);
  return { data: connection ?? null, ...state };
}

export function useActiveConnections() {
  const { data: connections, ...state } = useConnections();
  return { data: listActiveConnections(connections), ...state };
}

/** Returns a client's one active connection, or null. */
export function useActiveConnection() {
  const { data: connections, ...state } = useActiveConnections();
  return { data: connections[0] ?? null, ...state };
}

/** Returns the number of unread messages over all of the user's connections. */
export function useUnreadCount() {
  const { userId } = useCurrentUser();
  const { data: connections } = useConnections();
  return sumBy(connections, ({ unreadCounts }) => unreadCounts[userId] ?? 0);
}
