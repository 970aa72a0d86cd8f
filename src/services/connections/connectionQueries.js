import dayjs from "dayjs";
import {
  and,
  collection,
  limit,
  or,
  orderBy,
  query,
  where,
} from "firebase/firestore";

import { disambiguateClientNames } from "#domain/caseload/clientNames";
import { subscribeToQuery } from "#services/firebase/snapshots";

// Without this bound, each launch would read every ended connection.
const ENDED_CONNECTION_DAYS = 90;
const MAX_CONNECTION_COUNT = 1000;

function buildFilter({ userId, role, clock }) {
  if (role === "client") {
    return where("clientId", "==", userId);
  }
  const cutoff = dayjs(clock.getTime())
    .subtract(ENDED_CONNECTION_DAYS, "day")
    .toDate();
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
 * those of the last ENDED_CONNECTION_DAYS, and no two clients have the same name.
 */
export function createConnectionsQuery({ firestore, userId, role, clock }) {
  return {
    queryKey: ["connections"],
    subscribe: (onValue, onError) =>
      subscribeToQuery(
        query(
          collection(firestore, "connections"),
          buildFilter({ userId, role, clock }),
          // Null sorts first, so the limit drops ended connections before others.
          orderBy("endedAt"),
          limit(MAX_CONNECTION_COUNT),
        ),
        (connections) => onValue(disambiguateClientNames(connections)),
        onError,
      ),
  };
}
