import { HttpsError } from "firebase-functions/https";

const ERROR_CODES_BY_REASON = {
  "account-suspended": "permission-denied",
  "already-connected": "failed-precondition",
  "already-registered": "already-exists",
  "email-domain-not-allowed": "permission-denied",
  "enrolment-unavailable": "failed-precondition",
  "invalid-authenticator-code": "permission-denied",
  "invalid-code": "permission-denied",
  "invalid-input": "invalid-argument",
  "invalid-institution-code": "permission-denied",
  "invalid-invite": "not-found",
  "mail-not-sent": "unavailable",
  "no-journal": "not-found",
  "not-connected": "permission-denied",
  "not-found": "not-found",
  "rate-limited": "resource-exhausted",
  "recent-sign-in-required": "failed-precondition",
  "second-factor-required": "permission-denied",
  "therapist-deactivated": "permission-denied",
  "too-many-steps": "failed-precondition",
  unauthenticated: "unauthenticated",
  "unread-messages": "failed-precondition",
  "wrong-role": "permission-denied",
};

/** The app selects its text by `reason`; `message` is for programmers. */
export function createCallableError(reason, message, details) {
  return new HttpsError(ERROR_CODES_BY_REASON[reason], message, {
    ...details,
    reason,
  });
}
