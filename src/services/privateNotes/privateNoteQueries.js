import { collection, limit, orderBy, query, where } from "firebase/firestore";

import { subscribeToQuery } from "#services/firebase/snapshots";

/**
 * Returns the live query of the user's `maxCount` newest private notes on one
 * session or, if `sessionId` is null, on a client and all of their sessions.
 */
export function createPrivateNotesQuery(
  { firestore, userId },
  { clientId, sessionId, maxCount },
) {
  const notesQuery = query(
    collection(firestore, "users", userId, "privateNotes"),
    sessionId
      ? where("sessionId", "==", sessionId)
      : where("clientId", "==", clientId),
    orderBy("createdAt", "desc"),
    limit(maxCount),
  );
  return {
    queryKey: ["privateNotes", clientId, sessionId, maxCount],
    subscribe: (onValue, onError) =>
      subscribeToQuery(notesQuery, onValue, onError),
  };
}

/** Returns the live query of a therapist's `maxCount` connections that ended last. */
export function createEndedConnectionsQuery({ firestore, userId }, maxCount) {
  const connectionsQuery = query(
    collection(firestore, "connections"),
    where("therapistId", "==", userId),
    where("status", "==", "ended"),
    orderBy("endedAt", "desc"),
    limit(maxCount),
  );
  return {
    queryKey: ["endedConnections", maxCount],
    subscribe: (onValue, onError) =>
      subscribeToQuery(connectionsQuery, onValue, onError),
  };
}
