import dayjs from "dayjs";
import { and, collection, or, query, where } from "firebase/firestore";

import { subscribeToQuery } from "#services/firebase/snapshots";

// Without this bound, each launch would read every client of a whole career.
const ENDED_CONNECTION_DAYS = 90;

function buildFilter({ userId, role }) {
  if (role === "client") {
    return where("clientId", "==", userId);
  }
  const cutoff = dayjs().subtract(ENDED_CONNECTION_DAYS, "day").toDate();
  return and(
    where("therapistId", "==", userId),
    or(
      where("status", "in", ["pending", "active"]),
      where("endedAt", ">", cutoff),
    ),
  );
}

/**
 * Returns the live query of a user's connections. A therapist's ended ones are
 * those of the last ENDED_CONNECTION_DAYS.
 */
export function createConnectionsQuery({ firestore, userId, role }) {
  return {
    queryKey: ["connections"],
    subscribe: (onValue, onError) =>
      subscribeToQuery(
        query(
          collection(firestore, "connections"),
          buildFilter({ userId, role }),
        ),
        onValue,
        onError,
      ),
  };
}
