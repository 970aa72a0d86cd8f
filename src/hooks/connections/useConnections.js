import { sumBy } from "es-toolkit";

import { listActiveConnections } from "#domain/connection";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createConnectionsQuery } from "#services/connections/connectionQueries";

const NO_CONNECTIONS = [];

/** Returns the user's pending, active and ended connections. */
export function useConnections() {
  const { data, status, retry } = useLiveQuery(
    createConnectionsQuery(useUserServices()),
  );
  return { connections: data ?? NO_CONNECTIONS, status, retry };
}

export function useConnection(connectionId) {
  const { connections, ...state } = useConnections();
  const connection = connections.find(({ id }) => id === connectionId);
  return { connection: connection ?? null, ...state };
}

export function useActiveConnections() {
  const { connections, ...state } = useConnections();
  return { connections: listActiveConnections(connections), ...state };
}

/** Returns a client's one active connection, or null. */
export function useActiveConnection() {
  const { connections, ...state } = useActiveConnections();
  return { connection: connections[0] ?? null, ...state };
}

/** Returns whether a therapist has an active connection with `clientId`. */
export function useIsConnectedTo(clientId) {
  return useActiveConnections().connections.some(
    (connection) => connection.clientId === clientId,
  );
}

/** Returns the number of unread messages over all of the user's connections. */
export function useUnreadCount() {
  const { userId } = useUserServices();
  const { connections } = useConnections();
  return sumBy(connections, ({ unreadCounts }) => unreadCounts[userId] ?? 0);
}
