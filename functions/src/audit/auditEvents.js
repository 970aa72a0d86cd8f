import { FieldValue, Timestamp } from "firebase-admin/firestore";

import { DAY_MS } from "../config/durations.js";

export const AUDIT_RETENTION_DAYS = 730;
/** The `actorId` of the back office. */
export const OPERATOR_ID = "operator";

/**
 * @typedef {object} AuditEvent Holds ids only, never a name, an address or text.
 * @property {string} type
 * @property {string} actorId A user id, or OPERATOR_ID.
 * @property {string[]} userIds The users whom the event concerns.
 * @property {string} [connectionId]
 * @property {string} [institutionId]
 * @property {?string} [consentVersion]
 */

/** Returns the document of `event`. A TTL policy deletes it at `expiresAt`. */
export function buildAuditDocument(event) {
  return {
    ...event,
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: Timestamp.fromMillis(Date.now() + AUDIT_RETENTION_DAYS * DAY_MS),
  };
}

/** Logs an AuditEvent in the transaction that makes the change. */
export function writeAuditEvent(transaction, firestore, event) {
  transaction.create(
    firestore.collection("auditEvents").doc(),
    buildAuditDocument(event),
  );
}

export function queryAuditEvents(firestore, userId) {
  return firestore
    .collection("auditEvents")
    .where("userIds", "array-contains", userId);
}
