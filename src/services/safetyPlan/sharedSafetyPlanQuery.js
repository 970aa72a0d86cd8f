import { collection, query, where } from "firebase/firestore";

import { subscribeToQuery } from "#services/firebase/snapshots";

/** Returns the live query of the items that `clientId` shares with `userId`. */
export function createSharedSafetyPlanQuery({ firestore, userId }, clientId) {
  const itemsQuery = query(
    collection(firestore, "users", clientId, "safetyPlanItems"),
    where("sharedWithTherapistId", "==", userId),
  );
  return {
    queryKey: ["sharedSafetyPlan", clientId],
    subscribe: (onValue, onError) =>
      subscribeToQuery(itemsQuery, onValue, onError),
  };
}
