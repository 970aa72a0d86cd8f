import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { MINUTE_MS, SECOND_MS } from "../config/durations.js";
import { getSignInCodeRef } from "../signIn/signInCodes.js";
import { endAccess } from "./endAccess.js";
import { getSignInTime } from "./getSignInTime.js";

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

function assertRecentSignIn(auth) {
  const signInAgeMs = Date.now() - getSignInTime(auth) * SECOND_MS;
  if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw createCallableError(
      "recent-sign-in-required",
      `signInAgeMs ${signInAgeMs} exceeds MAX_SIGN_IN_AGE_MS ${MAX_SIGN_IN_AGE_MS}`,
    );
  }
}

/** Setting `deletedAt` denies the user's tokens, and triggers the purge. */
export const requestAccountDeletion = defineUserCallable(
  {},
  async ({ user, auth }) => {
    assertRecentSignIn(auth);
    const firestore = getFirestore();
    await firestore
      .batch()
      .update(firestore.doc(`users/${user.id}`), {
        deletedAt: FieldValue.serverTimestamp(),
      })
      .delete(getSignInCodeRef(user.email))
      .commit();
    await endAccess(user);
    return {};
  },
);
