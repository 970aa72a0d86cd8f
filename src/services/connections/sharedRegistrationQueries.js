import { compact } from "es-toolkit";
import { collection, limit, orderBy, query, where } from "firebase/firestore";

import {
  getEarliestInstant,
  getLatestInstant,
  parseSharedRegistrations,
} from "#domain/sharedRegistrations";
import { subscribeToQuery } from "#services/firebase/snapshots";

function buildQuery(firestore, criteria) {
  const { clientId, type, startDate, endDate, maxCount } = criteria;
  return query(
    collection(firestore, "users", clientId, "registrations"),
    // The rules deny a therapist any query without this constraint.
    where("isPrivate", "==", false),
    orderBy("occurredAt", "desc"),
    ...compact([
      type && where("type", "==", type),
      startDate && where("occurredAt", ">=", getEarliestInstant(startDate)),
      endDate && where("occurredAt", "<=", getLatestInstant(endDate)),
      maxCount && limit(maxCount),
    ]),
  );
}

/**
 * Returns the live query of a client's shared registrations, newest first.
 * `criteria` is `{ clientId, type?, startDate?, endDate?, maxCount? }`.
 */
export function createSharedRegistrationsQuery({ firestore }, criteria) {
  const toResult = (documents) => ({
    ...parseSharedRegistrations(documents, criteria),
    hasMore: documents.length === criteria.maxCount,
  });
  return {
    queryKey: ["sharedRegistrations", criteria],
    subscribe: (onValue, onError) =>
      subscribeToQuery(
        buildQuery(firestore, criteria),
        (documents) => onValue(toResult(documents)),
        onError,
      ),
  };
}
