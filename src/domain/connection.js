import dayjs from "dayjs";
import { differenceBy, orderBy } from "es-toolkit";

// A device with no dismissal yet would otherwise list every former client.
const ENDED_NOTICE_DAYS = 90;

export function listActiveConnections(connections) {
  return connections.filter(({ status }) => status === "active");
}

/** Returns the ended connections, the most recently ended first. */
export function listEndedConnections(connections) {
  const ended = connections.filter(({ status }) => status === "ended");
  return orderBy(ended, ["endedAt"], ["desc"]);
}

/**
 * Returns the connections that someone other than their therapist ended after
 * `dismissedUntil`, an instant or null.
 */
export function listUndismissedEndings(connections, { dismissedUntil, now }) {
  const cutoff =
    dismissedUntil ??
    dayjs(now).subtract(ENDED_NOTICE_DAYS, "day").toISOString();
  return listEndedConnections(connections).filter(
    ({ endedBy, endedAt }) => endedBy !== "therapist" && endedAt > cutoff,
  );
}

/**
 * Returns `{ clientName, endedBy }` for each connection that was active in
 * `previous` and is not in `current`. A connection's document is deleted only
 * with its client's account.
 */
export function findNewEndings(previous, current) {
  return differenceBy(
    listActiveConnections(previous),
    listActiveConnections(current),
    ({ id }) => id,
  ).map(({ id, clientName }) => ({
    clientName,
    endedBy: current.find((ended) => ended.id === id)?.endedBy ?? "client",
  }));
}
