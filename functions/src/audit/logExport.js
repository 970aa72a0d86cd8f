import { getFirestore, GrpcStatus } from "firebase-admin/firestore";

import { hashValues } from "../codes/hashValues.js";
import { HOUR_MS } from "../config/durations.js";
import { buildAuditDocument } from "./auditEvents.js";

/**
 * Logs at most one export for each actor, user and hour of `timeMs`. Call it for
 * every page, because a caller can start at any cursor.
 */
export async function logExport({ actorId, userId, timeMs }) {
  const type = "dataExported";
  const hourIndex = Math.floor(timeMs / HOUR_MS);
  const id = hashValues(type, actorId, userId, String(hourIndex));
  try {
    await getFirestore()
      .doc(`auditEvents/${id}`)
      .create(buildAuditDocument({ type, actorId, userIds: [userId] }));
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) {
      throw error;
    }
  }
}
