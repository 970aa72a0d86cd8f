import { useConnections } from "#hooks/connections/useConnections";

/** Returns the connections in which a session can be held. */
export function useActiveConnections() {
  const { connections, ...loadState } = useConnections();
  return {
    connections: connections.filter(({ status }) => status === "active"),
    ...loadState,
  };
}
