/** Returns the query for all connections of `user`, whatever their status. */
export function queryConnections(firestore, { id, role }) {
  return firestore.collection("connections").where(`${role}Id`, "==", id);
}
