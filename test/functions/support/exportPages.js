import { groupBy, mapValues } from "es-toolkit";

import { callFunction } from "./functions.js";

export async function exportPages(user, cursor = null) {
  const page = await callFunction(user, "exportUserData", { cursor });
  return page.nextCursor
    ? [page, ...(await exportPages(user, page.nextCursor))]
    : [page];
}

/** Returns the user's whole export as records by collection name. */
export async function exportRecords(user) {
  const pagesByCollection = groupBy(
    await exportPages(user),
    (page) => page.collectionName,
  );
  return mapValues(pagesByCollection, (pages) =>
    pages.flatMap((page) => page.records),
  );
}

/** Returns the first page of one collection. */
export async function exportCollection(user, collectionName) {
  const input = { cursor: collectionName };
  return (await callFunction(user, "exportUserData", input)).records;
}
