import { differenceBy, orderBy } from "es-toolkit";

/** Returns the `{ id, name }` of the member who is not `userId`. */
export function getOtherMember(connection, userId) {
  return connection.clientId === userId
    ? { id: connection.therapistId, name: connection.therapistName }
    : { id: connection.clientId, name: connection.clientName };
}

/** After a connection ends, only its client may read its chat and sessions. */
export function canReadContent(connection, userId) {
  return connection?.status === "active" || connection?.clientId === userId;
}

export function listActiveConnections(connections) {
  return connections.filter(({ status }) => status === "active");
}

/** Returns the ended connections, the most recently ended first. */
export function listEndedConnections(connections) {
  const ended = connections.filter(({ status }) => status === "ended");
  return orderBy(ended, ["endedAt"], ["desc"]);
}

/** Returns the connections that were active in `previous` and are not in `current`. */
export function findNewlyEndedConnections(previous, current) {
  return differenceBy(
    listActiveConnections(previous),
    listActiveConnections(current),
    ({ id }) => id,
  );
}
