// The header values of a JSON export. See docs/export-format.md.
export const EXPORT_FORMAT = "tidenote-export";
export const EXPORT_VERSION = 2;

export function buildExportHeader(userId, exportedAt) {
  return { format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt, userId };
}

/** Yields one JSON object: `header`'s keys, then an array for each collection. */
export async function* serializePages(header, pages, onPage) {
  const collectionNames = new Set();
  let recordCount = 0;
  let separator;

  yield JSON.stringify(header).slice(0, -1);
  for await (const { collectionName, records } of pages) {
    if (!collectionNames.has(collectionName)) {
      const arrayEnd = collectionNames.size > 0 ? "]" : "";
      yield `${arrayEnd},\n${JSON.stringify(collectionName)}:[`;
      collectionNames.add(collectionName);
      separator = "\n";
    }
    if (records.length > 0) {
      const lines = records.map((record) => JSON.stringify(record));
      yield separator + lines.join(",\n");
      separator = ",\n";
    }
    recordCount += records.length;
    onPage?.({ recordCount, collectionCount: collectionNames.size });
  }
  yield "]}\n";
}
