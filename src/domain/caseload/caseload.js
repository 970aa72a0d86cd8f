import { identity, orderBy } from "es-toolkit";

import { listReasons, REASON_KINDS } from "#domain/caseload/reasons";
import { normalizeSearchText } from "#domain/common/text";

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

/** Compares two clients by the first of REASON_KINDS in which they differ. */
function sortByNeed(connections, now) {
  const rows = connections.map((connection) => ({
    connection,
    magnitudes: Object.fromEntries(
      listReasons(connection, now).map(({ kind, magnitude = 1 }) => [
        kind,
        magnitude,
      ]),
    ),
  }));
  const criteria = REASON_KINDS.map(
    (kind) => (row) => row.magnitudes[kind] ?? 0,
  );
  return orderBy(rows, criteria, ["desc"]).map(({ connection }) => connection);
}

function sortByLastActivity(connections) {
  return orderBy(
    connections,
    [({ summary }) => summary?.registrations.lastDate ?? ""],
    ["desc"],
  );
}

const SORT_FUNCTIONS = {
  need: sortByNeed,
  name: identity,
  activity: sortByLastActivity,
};

export const SORT_ORDERS = Object.keys(SORT_FUNCTIONS);

/** Clients who are equal in `sortOrder` are sorted by name. */
export function sortCaseload(connections, sortOrder, { language, now }) {
  return SORT_FUNCTIONS[sortOrder](
    sortByClientName(connections, language),
    now,
  );
}
