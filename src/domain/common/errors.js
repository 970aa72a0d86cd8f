/** An expected failure. `reason` selects the message that the user sees. */
export class AppError extends Error {
  constructor(
    reason,
    message = `Operation failed with reason ${reason}`,
    options,
  ) {
    super(message, options);
    this.name = "AppError";
    this.reason = reason;
  }
}

const REASONS_BY_FIREBASE_CODE = {
  "auth/email-already-in-use": "email-in-use",
  "auth/invalid-credential": "invalid-credentials",
  "auth/invalid-email": "invalid-email",
  "auth/network-request-failed": "offline",
  "auth/password-does-not-meet-requirements": "weak-password",
  "auth/requires-recent-login": "recent-sign-in-required",
  "auth/too-many-requests": "rate-limited",
  "auth/user-disabled": "invalid-credentials",
  "auth/user-not-found": "invalid-credentials",
  "auth/weak-password": "weak-password",
  "auth/wrong-password": "invalid-credentials",
  "functions/deadline-exceeded": "unreachable",
  "functions/internal": "unreachable",
  "functions/unavailable": "unreachable",
  "deadline-exceeded": "unreachable",
  unavailable: "unreachable",
  // Firestore Lite's code for a request without an HTTP response.
  unknown: "unreachable",
};

/** Returns the reason of an AppError, a callable's error or a Firebase error. */
export function getErrorReason(error) {
  return (
    error.reason ??
    error.details?.reason ??
    REASONS_BY_FIREBASE_CODE[error.code] ??
    "unknown"
  );
}

const ERROR_CODE_PATTERN = /^[\w./-]{1,60}$/;

/** Returns the identifier of any thrown value. It never reads `message`. */
export function getErrorCode(error) {
  const codes = [
    error?.reason,
    error?.details?.reason,
    error?.code,
    error?.name,
  ];
  const isIdentifier = (code) =>
    typeof code === "string" && ERROR_CODE_PATTERN.test(code);
  return codes.find(isIdentifier) ?? "unknown";
}
