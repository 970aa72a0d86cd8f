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

/** An ID token outlives a deletion or a revocation by up to an hour. */
export function assertTokenIsCurrent(auth, user) {
  if (!user || user.deletedAt || auth.token.auth_time < user.tokensValidAfter) {
    throw createCallableError(
      "unauthenticated",
      `User ${auth.uid} is unregistered or deleted, or the ID token is revoked`,
    );
  }
}

/** Returns the caller's user document. With `role`, refuses the other role. */
export async function requireUser(auth, role) {
  assertVerifiedEmail(auth);
  const snapshot = await getFirestore().doc(`users/${auth.uid}`).get();
  const user = snapshot.data();
  assertTokenIsCurrent(auth, user);
  if (role && user.role !== role) {
    throw createCallableError(
      "wrong-role",
      `Expected role ${role}, got ${user.role}`,
    );
  }
  return user;
}
