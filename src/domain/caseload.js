import { orderBy } from "es-toolkit";

import { normalizeSearchText } from "#domain/text";

/** Each term must occur in the client's name or address, in any case or accent. */
export function filterClients(connections, searchText) {
  const terms = normalizeSearchText(searchText).split(/[\s'’]+/);
  return connections.filter(({ clientName, clientEmail }) => {
    const text = normalizeSearchText([clientName, clientEmail].join(" "));
    return terms.every((term) => text.includes(term));
  });
}

export function sortByClientName(connections, language) {
  const { compare } = new Intl.Collator(language);
  return [...connections].sort((first, second) =>
    compare(first.clientName, second.clientName),
  );
}

/**
 * Sorts by the instants in `lastActivityByClientId`, newest first. Clients
 * without one come last, in their given order.
 */
export function sortByLastActivity(connections, lastActivityByClientId) {
  return orderBy(
    connections,
    [({ clientId }) => lastActivityByClientId[clientId] ?? ""],
    ["desc"],
  );
}
