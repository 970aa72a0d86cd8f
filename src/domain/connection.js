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

/**
 * Returns the connections that someone other than their therapist ended after
 * `dismissedUntil`, an instant or null.
 */
export function listUndismissedEndings(connections, dismissedUntil) {
  return listEndedConnections(connections).filter(
    ({ endedBy, endedAt }) =>
      endedBy !== "therapist" && endedAt > (dismissedUntil ?? ""),
  );
}

/**
 * Returns `{ id, clientName, endedBy }` for each connection that was active in
 * `previous` and is not in `current`. A connection's document is deleted only
 * with its client's account.
 */
export function findNewEndings(previous, current) {
  return differenceBy(
    listActiveConnections(previous),
    listActiveConnections(current),
    ({ id }) => id,
  ).map(({ id, clientName }) => ({
    id,
    clientName,
    endedBy: current.find((ended) => ended.id === id)?.endedBy ?? "client",
  }));
}
