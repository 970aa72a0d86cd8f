import { getFirestore } from "firebase-admin/firestore";

import { createCallableError } from "../callables/errors.js";

/** Returns the connection's snapshot. Throws "not-found" unless `user` is a member. */
export async function requireOwnConnection(user, connectionId) {
  const connection = await getFirestore()
    .doc(`connections/${connectionId}`)
    .get();
  if (connection.get(`${user.role}Id`) !== user.id) {
    throw createCallableError(
      "not-found",
      `User ${user.id} has no connection ${connectionId}`,
    );
  }
  return connection;
}
