import { orderBy } from "es-toolkit";

import { listEndedConnections } from "#domain/connections/connection";

/**
 * @typedef {object} Notice
 * @property {string} id Names its subject. A later event reuses it.
 * @property {string} versionId Random, and new for each event.
 * @property {string} kind
 * @property {string} createdAt
 * @property {boolean} isSeen
 * @property {string} [connectionId]
 * @property {string} [sessionId]
 * @property {string} [scheduledAt]
 * @property {string} [taskId]
 */

/** The type of each kind's subject, in display order. */
export const NOTICE_KINDS = {
  treatmentEnded: "treatment",
  therapistDeactivated: "treatment",
  therapistDeleted: "treatment",
  therapistSuspended: "suspension",
  therapistResumed: "suspension",
  operatorEnded: "client",
  clientDisconnected: "client",
  clientDeleted: "client",
  seriesCancelled: "session",
  sessionCancelled: "session",
  sessionMoved: "session",
  seriesBooked: "series",
  sessionBooked: "session",
  taskAssigned: "task",
};

/** Sorts by kind, then newest first. Omits a kind that only a newer app knows. */
export function listVisibleNotices(notices, dismissedVersionIds) {
  const kinds = Object.keys(NOTICE_KINDS);
  return orderBy(
    notices.filter(
      ({ kind, versionId }) =>
        kinds.includes(kind) && !dismissedVersionIds.includes(versionId),
    ),
    [({ kind }) => kinds.indexOf(kind), "createdAt"],
    ["asc", "desc"],
  );
}

/**
 * Returns notices for a therapist's endings of release 1.0.0, which wrote none
 * and stored the instant `dismissedUntil` on the device.
 */
export function deriveLegacyNotices(connections, dismissedUntil) {
  const hasReconnected = ({ clientId, endedAt }) =>
    connections.some(
      (other) => other.clientId === clientId && other.connectedAt > endedAt,
    );

  return listEndedConnections(connections)
    .filter(
      (connection) =>
        !connection.hasEndingNotice &&
        connection.endedBy !== "therapist" &&
        connection.endedAt > (dismissedUntil ?? "") &&
        !hasReconnected(connection),
    )
    .map(({ id, endedBy, endedAt }) => ({
      id: `connection-${id}`,
      versionId: endedAt,
      kind: endedBy === "client" ? "clientDisconnected" : "operatorEnded",
      createdAt: endedAt,
      isSeen: true,
      connectionId: id,
    }));
}
