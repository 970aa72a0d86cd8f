import { differenceBy, orderBy, uniqBy } from "es-toolkit";

import { disambiguateClientNames } from "#domain/caseload/clientNames";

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

/**
 * Returns the first of `endedConnections` for each client who is not active in
 * `recentConnections`. Those have distinct names already, which it keeps.
 */
export function listFormerClients(endedConnections, recentConnections) {
  const getClientId = ({ clientId }) => clientId;
  const formerClients = differenceBy(
    uniqBy(endedConnections, getClientId),
    listActiveConnections(recentConnections),
    getClientId,
  );
  return disambiguateClientNames(
    formerClients.map(
      (connection) =>
        recentConnections.find(({ id }) => id === connection.id) ?? connection,
    ),
  );
}
