/**
 * What the server lacks of one collection of the export.
 *
 * @typedef {object} ExportChanges
 * @property {(page: object[]) => object[]} applyToPage Returns a server page
 *   without what this device has replaced or deleted.
 * @property {() => Iterable|AsyncIterable} readPages This device's own pages.
 */

/** `records` replace the server's records with `replacedIds`. */
export function createReplacement(
  records,
  replacedIds = records.map(({ id }) => id),
) {
  const replacedIdSet = new Set(replacedIds);
  return {
    applyToPage: (page) => page.filter(({ id }) => !replacedIdSet.has(id)),
    readPages: () => [records],
  };
}
