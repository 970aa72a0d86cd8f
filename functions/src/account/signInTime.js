import { getAuth } from "firebase-admin/auth";

import { createCallableError } from "../callables/errors.js";
import { MINUTE_MS, SECOND_MS } from "../config/durations.js";

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Returns when the user last entered a password or a code, in epoch seconds. */
function getSignInTime({ token }) {
  return token.signedInAt ?? token.auth_time;
}

/** Returns a custom token that any later revocation invalidates. */
export function createSignInToken(userId, claims) {
  const issuedAt = Math.floor(Date.now() / SECOND_MS);
  return getAuth().createCustomToken(userId, { ...claims, issuedAt });
}

/**
 * Returns a custom token that renews `auth_time`, but not the sign-in time. By
 * default it keeps the second factor that the caller's sign-in has passed.
 */
export function createRenewalToken(
  auth,
  secondFactorId = auth.token.secondFactorId,
) {
  return createSignInToken(auth.uid, {
    signedInAt: getSignInTime(auth),
    secondFactorId,
  });
}

export function assertRecentSignIn(auth) {
  const signInAgeMs = Date.now() - getSignInTime(auth) * SECOND_MS;
  if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw createCallableError(
      "recent-sign-in-required",
      `signInAgeMs ${signInAgeMs} exceeds MAX_SIGN_IN_AGE_MS ${MAX_SIGN_IN_AGE_MS}`,
    );
  }
}
