import { randomUUID } from "expo-crypto";

import { createAuthRequests } from "#services/account/createAuthRequests";
import { createFunctionCaller } from "#services/firebase/createFunctionCaller";

/**
 * The requests that prove who a user is, and that give them a role. Each takes
 * `(input, signal)`.
 */
export function createCredentialService(server) {
  const callFunction = createFunctionCaller(server);
  const authRequests = createAuthRequests(server);
  // The server accepts a used code again only with the token of its first use.
  let retryToken = null;

  /** Signs in with a code, then runs `operation`. The code stays valid until both succeed. */
  async function runWithCode(input, signal, operation) {
    retryToken ??= randomUUID();
    const { customToken } = await callFunction(
      "verifySignInCode",
      { ...input, retryToken },
      { signal },
    );
    await authRequests.signInWithToken(customToken, signal);
    await operation?.();
    retryToken = null;
  }

  return {
    runWithCode,
    createAccount: authRequests.createAccount,
    signInWithPassword: authRequests.signInWithPassword,
    signInWithCode: ({ email, code }, signal) =>
      runWithCode({ email, code }, signal),
    resetPassword: ({ email, code, password }, signal) =>
      runWithCode({ email, code, newPassword: password }, signal),
    requestCode: (input) => callFunction("requestSignInCode", input),
    registerClient: (input, signal) =>
      callFunction("registerClient", input, { signal }),
    registerTherapist: (input, signal) =>
      callFunction("registerTherapist", input, { signal }),
  };
}
