import { collection, limit, orderBy, query, where } from "firebase/firestore";

import { parseSharedRecords } from "#domain/clientDetail/sharedRecords";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { buildSharedConstraints } from "#services/clientDetail/sharedConstraints";
import { subscribeWithBaselines } from "#services/clientDetail/subscribeWithBaselines";

function buildQuery({ firestore }, collectionName, criteria) {
  return query(
    collection(firestore, "users", criteria.clientId, collectionName),
    ...buildSharedConstraints(
      { where, orderBy, limit },
      collectionName,
      criteria,
    ),
  );
}

/** Returns a Map of queries. A result below its limit already holds each baseline. */
function buildBaselineQueries(services, collectionName, criteria, documents) {
  const { getBaselineValues } =
    COLLECTION_DEFINITIONS[collectionName].therapistRead;
  if (!getBaselineValues || documents.length !== criteria.maxCount) {
    return new Map();
  }
  return new Map(
    documents.map(getBaselineValues).map((fieldValues) => [
      JSON.stringify(fieldValues),
      buildQuery(services, collectionName, {
        clientId: criteria.clientId,
        therapistId: criteria.therapistId,
        fieldValues,
        order: "asc",
        maxCount: 1,
      }),
    ]),
  );
}

/**
 * Returns the live query of what a client shares with their therapist. `criteria`
 * is `{ clientId, therapistId, fieldValues?, startDate?, endDate?, maxCount? }`.
 */
export function createSharedRecordsQuery(services, collectionName, criteria) {
  const definition = COLLECTION_DEFINITIONS[collectionName];
  const convertToResult = ({ documents, allDocuments }) => ({
    ...parseSharedRecords(definition, allDocuments, criteria),
    clientId: criteria.clientId,
    hasMore: documents.length === criteria.maxCount,
  });
  return {
    queryKey: ["sharedRecords", collectionName, criteria],
    isPersisted: false,
    subscribe: (onValue, onError) =>
      subscribeWithBaselines(
        {
          query: buildQuery(services, collectionName, criteria),
          getBaselineQueries: (documents) =>
            buildBaselineQueries(services, collectionName, criteria, documents),
        },
        (value) => onValue(convertToResult(value)),
        onError,
      ),
  };
}
