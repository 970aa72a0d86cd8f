import { getFirestore } from "firebase-admin/firestore";

import { createCallableError } from "../callables/errors.js";

/** Returns the client's user reference, only to their active therapist. */
export async function requireConnectedClient(
  transaction,
  therapistId,
  clientId,
) {
  const client = await transaction.get(getFirestore().doc(`users/${clientId}`));
  if (
    client.get("activeTherapistId") !== therapistId ||
    client.get("deletedAt")
  ) {
    throw createCallableError(
      "not-connected",
      `Therapist ${therapistId} is not connected to client ${clientId}`,
    );
  }
  return client.ref;
}
