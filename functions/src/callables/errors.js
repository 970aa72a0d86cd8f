import { HttpsError } from "firebase-functions/https";

const ERROR_CODES_BY_REASON = {
  "already-connected": "failed-precondition",
  "already-registered": "already-exists",
  "invalid-code": "permission-denied",
  "invalid-input": "invalid-argument",
  "invalid-institution-code": "permission-denied",
  "invalid-invite": "not-found",
  "mail-not-sent": "unavailable",
  "not-connected": "permission-denied",
  "not-found": "not-found",
  "rate-limited": "resource-exhausted",
  "recent-sign-in-required": "failed-precondition",
  "therapist-deactivated": "permission-denied",
  unauthenticated: "unauthenticated",
  "wrong-role": "permission-denied",
};

/** The app picks its text by `reason`; `message` is for programmers. */
export function createCallableError(reason, message) {
  return new HttpsError(ERROR_CODES_BY_REASON[reason], message, { reason });
}
