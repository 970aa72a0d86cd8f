import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import {
  assertTokenIsCurrent,
  assertUnrestricted,
  assertVerifiedEmail,
} from "../callables/caller.js";
import { definePublicCallable } from "../callables/defineCallable.js";
import { newPasswordSchema } from "../callables/schemas.js";
import { replacePassword } from "./revokeSignIns.js";
import { assertRecentSignIn, createRenewalToken } from "./signInTime.js";

/**
 * Sets the password and revokes every session, also for a caller without a role.
 * Returns a token with which the caller starts a new session.
 */
export const changePassword = definePublicCallable(
  { schema: z.object({ newPassword: newPasswordSchema }) },
  async ({ input, auth }) => {
    assertVerifiedEmail(auth);
    const user = await getFirestore().doc(`users/${auth.uid}`).get();
    if (user.exists) {
      assertTokenIsCurrent(auth, user.data());
      assertUnrestricted(auth, user.data());
    }
    assertRecentSignIn(auth);
    await replacePassword(auth.uid, input.newPassword);
    return { customToken: await createRenewalToken(auth) };
  },
);
