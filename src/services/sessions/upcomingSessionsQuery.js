import { collection, orderBy, query, where } from "firebase/firestore";

import { subscribeToQuery } from "#services/firebase/snapshots";

/** Returns the live query of a user's scheduled and live sessions, earliest first. */
export function createUpcomingSessionsQuery({ firestore, userId, role }) {
  const memberField = role === "client" ? "clientId" : "activeTherapistId";
  return {
    queryKey: ["upcomingSessions"],
    subscribe: (onValue, onError) =>
      subscribeToQuery(
        query(
          collection(firestore, "sessions"),
          where(memberField, "==", userId),
          where("status", "in", ["scheduled", "live"]),
          orderBy("scheduledAt"),
        ),
        onValue,
        onError,
      ),
  };
}
