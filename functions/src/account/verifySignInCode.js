import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { definePublicCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import {
  emailSchema,
  newPasswordSchema,
  typedCodeSchema,
} from "../callables/schemas.js";
import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { deleteAuthAccount, findAuthAccount } from "./authAccounts.js";
import { replacePassword } from "./revokeSignIns.js";
import { consumeSignInCode } from "./signInCodes.js";
import { createSignInToken } from "./signInTime.js";

const schema = z.object({
  email: emailSchema,
  code: typedCodeSchema,
  retryToken: z.uuid().optional(),
  newPassword: newPasswordSchema.optional(),
});

async function requireValidCode(input) {
  if (!(await consumeSignInCode(input))) {
    throw createCallableError(
      "invalid-code",
      "code is wrong, used, expired or out of attempts",
    );
  }
}

/** Returns the Auth account for a caller who has proved to own `email`. */
async function claimAuthAccount(email, callerId) {
  const account = await findAuthAccount({ email });
  if (account?.emailVerified) {
    return account;
  }
  if (account && account.uid === callerId) {
    return getAuth().updateUser(account.uid, { emailVerified: true });
  }
  if (account) {
    // An unverified account has no data, and anyone can have created it. A new
    // uid invalidates its password and its tokens.
    await deleteAuthAccount(account.uid);
  }
  const newAccount = await getAuth().createUser({ email, emailVerified: true });
  if (account) {
    // `registerUser` replaces this claim with the role.
    await getAuth().setCustomUserClaims(newAccount.uid, {
      isPasswordRemoved: true,
    });
  }
  return newAccount;
}

/** Returns the Auth account of a registered user, and never creates one. */
async function resetPassword({ email, newPassword }) {
  const account = await findAuthAccount({ email });
  const user =
    account && (await getFirestore().doc(`users/${account.uid}`).get()).data();
  if (!user || user.deletedAt) {
    throw createCallableError("no-journal", "email has no registered user");
  }
  await replacePassword(account.uid, newPassword);
  return account;
}

/** With `newPassword`, it also resets the password and revokes every session. */
export const verifySignInCode = definePublicCallable(
  { schema },
  async ({ input, auth, ipAddress }) => {
    await runRateLimited(
      "guessSignInCode",
      { subject: input.email, ipAddress },
      () => requireValidCode(input),
    );
    const account = input.newPassword
      ? await resetPassword(input)
      : await claimAuthAccount(input.email, auth?.uid);
    return { customToken: await createSignInToken(account.uid) };
  },
);
