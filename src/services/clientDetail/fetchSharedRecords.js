import { limit, orderBy, where } from "firebase/firestore/lite";

import { parseSharedRecords } from "#domain/clientDetail/sharedRecords";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { buildSharedConstraints } from "#services/clientDetail/sharedConstraints";
import { fetchDocuments } from "#services/firebase/fetchDocuments";

/**
 * Reads the result of createSharedRecordsQuery once, through Lite. It leaves out
 * records above `maxRevision`.
 */
export async function fetchSharedRecords(
  services,
  collectionName,
  criteria,
  { maxRevision = Infinity, signal } = {},
) {
  const { clientId, maxCount } = criteria;
  const documents = await fetchDocuments(
    services,
    `users/${clientId}/${collectionName}`,
    buildSharedConstraints({ where, orderBy, limit }, collectionName, criteria),
    { signal },
  );
  return {
    ...parseSharedRecords(
      COLLECTION_DEFINITIONS[collectionName],
      documents.filter(({ revision }) => revision <= maxRevision),
      criteria,
    ),
    clientId,
    hasMore: documents.length === maxCount,
  };
}
