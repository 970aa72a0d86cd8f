import { getAuth } from "firebase-admin/auth";
import { z } from "zod";

import { definePublicCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { emailSchema, typedCodeSchema } from "../callables/schemas.js";
import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { deleteAuthAccount, findAuthAccount } from "../users/authAccounts.js";
import { consumeSignInCode } from "./signInCodes.js";

const schema = z.object({ email: emailSchema, code: typedCodeSchema });

async function requireValidCode({ email, code }) {
  if (!(await consumeSignInCode(email, code))) {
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
    // Anyone can have registered it, and it cannot have stored data. Under a
    // new uid, neither its password nor its tokens reach the owner's journal.
    await deleteAuthAccount(account.uid);
  }
  return getAuth().createUser({ email, emailVerified: true });
}

export const verifySignInCode = definePublicCallable(
  { schema },
  async ({ input, auth, ipAddress }) => {
    await runRateLimited(
      "guessSignInCode",
      { subject: input.email, ipAddress },
      () => requireValidCode(input),
    );
    const account = await claimAuthAccount(input.email, auth?.uid);
    return { customToken: await getAuth().createCustomToken(account.uid) };
  },
);
