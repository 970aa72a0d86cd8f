import { groupBy } from "es-toolkit";

import { normalizeSearchText } from "#domain/common/text";

const getNameKey = ({ clientName }) =>
  normalizeSearchText(clientName ?? "").replace(/\s+/g, " ");
const getLocalPart = ({ clientEmail }) => clientEmail.split("@")[0];

/**
 * Adds to each `clientName` that two clients have the start of the e-mail
 * address, or the whole address if that is equal too: "Sam (s.jansen)".
 */
export function disambiguateClientNames(connections) {
  const connectionsByName = groupBy(connections, getNameKey);

  return connections.map((connection) => {
    const sameNameConnections = connectionsByName[
      getNameKey(connection)
    ].filter(({ clientId }) => clientId !== connection.clientId);
    if (sameNameConnections.length === 0) {
      return connection;
    }
    const localPart = getLocalPart(connection);
    const suffix = sameNameConnections.map(getLocalPart).includes(localPart)
      ? connection.clientEmail
      : localPart;
    return {
      ...connection,
      clientName: `${connection.clientName} (${suffix})`,
    };
  });
}
