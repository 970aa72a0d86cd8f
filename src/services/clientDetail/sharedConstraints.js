import { compact } from "es-toolkit";

import {
  getEarliestInstant,
  getLatestInstant,
} from "#domain/clientDetail/sharedRecords";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";

/**
 * Returns the query constraints for what a client shares with
 * `criteria.therapistId`. The first argument holds the full SDK's or Lite's builders.
 */
export function buildSharedConstraints(
  { where, orderBy, limit },
  collectionName,
  { therapistId, fieldValues, startDate, endDate, maxCount, order = "desc" },
) {
  const { getFieldValues, instantField } =
    COLLECTION_DEFINITIONS[collectionName].therapistRead;
  return compact([
    ...Object.entries({ ...fieldValues, ...getFieldValues(therapistId) }).map(
      ([name, value]) => where(name, "==", value),
    ),
    instantField && orderBy(instantField, order),
    startDate && where(instantField, ">=", getEarliestInstant(startDate)),
    endDate && where(instantField, "<=", getLatestInstant(endDate)),
    maxCount && limit(maxCount),
  ]);
}
