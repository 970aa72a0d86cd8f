import { collection, query, where } from "firebase/firestore";

import { subscribeToQuery } from "#services/firebase/snapshots";

/** Returns the live query of a user's connections, of every status. */
export function createConnectionsQuery({ firestore, userId, role }) {
  const memberField = role === "client" ? "clientId" : "therapistId";
  return {
    queryKey: ["connections"],
    subscribe: (onValue, onError) =>
      subscribeToQuery(
        query(
          collection(firestore, "connections"),
          where(memberField, "==", userId),
        ),
        onValue,
        onError,
      ),
  };
}
