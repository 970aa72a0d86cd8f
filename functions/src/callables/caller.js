import { getFirestore } from "firebase-admin/firestore";

import { createCallableError } from "./errors.js";

export function assertVerifiedEmail(auth) {
  if (!auth?.token.email_verified) {
    throw createCallableError(
      "unauthenticated",
      "The request has no ID token with email_verified",
    );
  }
}

/**
 * An ID token outlives a deletion or a revocation by up to an hour. A custom
 * token can be redeemed an hour late, so its `issuedAt` replaces `auth_time`.
 */
export function assertTokenIsCurrent(auth, user) {
  const issuedAt = auth.token.issuedAt ?? auth.token.auth_time;
  if (!user || user.deletedAt || issuedAt < user.tokensValidAfter) {
    throw createCallableError(
      "unauthenticated",
      `User ${auth.uid} is unregistered or deleted, or the ID token is revoked`,
    );
  }
}

function hasPassedSecondFactor({ token }, { secondFactorId }) {
  return Boolean(secondFactorId) && token.secondFactorId === secondFactorId;
}

/** The counterpart of `isUnrestricted` in firestore.rules. */
export function assertUnrestricted(auth, user, { isSecondFactorExempt } = {}) {
  if (user.suspendedAt) {
    throw createCallableError(
      "account-suspended",
      `User ${user.id} is suspended`,
    );
  }
  const isFactorRequired = user.isSecondFactorRequired && !isSecondFactorExempt;
  if (isFactorRequired && !hasPassedSecondFactor(auth, user)) {
    throw createCallableError(
      "second-factor-required",
      `The ID token lacks the secondFactorId of user ${user.id}`,
    );
  }
}

/** Returns the caller's user document. Throws if `role` is given and differs. */
export async function requireUser(auth, { role, isSecondFactorExempt }) {
  assertVerifiedEmail(auth);
  const snapshot = await getFirestore().doc(`users/${auth.uid}`).get();
  const user = snapshot.data();
  assertTokenIsCurrent(auth, user);
  assertUnrestricted(auth, user, { isSecondFactorExempt });
  if (role && user.role !== role) {
    throw createCallableError(
      "wrong-role",
      `Expected role ${role}, got ${user.role}`,
    );
  }
  return user;
}
