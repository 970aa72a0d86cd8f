import { zipObject } from "es-toolkit";
import { limit, orderBy, where } from "firebase/firestore/lite";

import { fetchDocuments } from "#services/firebase/fetchDocuments";

async function fetchLastInstant(firestore, clientId) {
  const [registration] = await fetchDocuments(
    firestore,
    `users/${clientId}/registrations`,
    [where("isPrivate", "==", false), orderBy("occurredAt", "desc"), limit(1)],
  );
  return registration?.occurredAt ?? null;
}

/**
 * Returns the `occurredAt` of each client's newest shared registration, or
 * null, by client id. It costs one read a client.
 */
export async function fetchLastActivity({ firestore }, clientIds) {
  const instants = await Promise.all(
    clientIds.map((clientId) => fetchLastInstant(firestore, clientId)),
  );
  return zipObject(clientIds, instants);
}
