import { retry } from "es-toolkit";
import { EmailAuthProvider } from "firebase/auth";

import { AppError, getErrorReason } from "#domain/common/errors";
import { createAuthRequests } from "#services/account/createAuthRequests";
import { createFunctionCaller } from "#services/firebase/createFunctionCaller";

const SIGN_IN_RETRY_COUNT = 2;

/**
 * A signed-in user's changes to their own account. `identityProof` is
 * `{ currentPassword }`, `{ code }` with an e-mailed code, or empty right after
 * a sign-in. It starts a new sign-in, so a user with a second factor adds an
 * `authenticatorCode`.
 */
export function createSecurityService({ account, credentials, ...server }) {
  const { auth, timeouts } = server;
  const callFunction = createFunctionCaller(server);
  const authRequests = createAuthRequests(server);

  /** Returns true while Auth has not reported the user yet. */
  function hasPassword() {
    const isPasswordProvider = ({ providerId }) =>
      providerId === EmailAuthProvider.PROVIDER_ID;
    return auth.currentUser?.providerData.some(isPasswordProvider) ?? true;
  }

  async function verifyPassword(password, signal) {
    try {
      await authRequests.reauthenticate(password, signal);
    } catch (error) {
      throw getErrorReason(error) === "invalid-credentials"
        ? new AppError("wrong-password")
        : error;
    }
  }

  /** Calls a function that returns a custom token, and signs in with that. */
  async function renewSignIn(name, input, signal) {
    const { customToken } = await callFunction(name, input, { signal });
    await retry(() => authRequests.signInWithToken(customToken, signal), {
      retries: SIGN_IN_RETRY_COUNT,
      delay: timeouts.minRetryDelayMs,
      shouldRetry: () => !signal.aborted,
    });
  }

  function verifySecondFactor({ authenticatorCode, enrolmentToken }, signal) {
    return renewSignIn(
      "verifySecondFactor",
      { code: authenticatorCode, enrolmentToken },
      signal,
    );
  }

  async function runWithIdentityProof(
    { currentPassword, code, authenticatorCode },
    signal,
    operation,
  ) {
    async function runWithSecondFactor() {
      if (authenticatorCode) {
        await verifySecondFactor({ authenticatorCode }, signal);
      }
      await operation();
    }

    if (code) {
      const { email } = await authRequests.requireCurrentUser(signal);
      await credentials.runWithCode(
        { email, code },
        signal,
        runWithSecondFactor,
      );
      return;
    }
    if (currentPassword !== undefined) {
      await verifyPassword(currentPassword, signal);
    }
    await runWithSecondFactor();
  }

  function passSecondFactor(input) {
    return account.pauseServerAccess((signal) =>
      verifySecondFactor(input, signal),
    );
  }

  async function changePassword(newPassword, signal) {
    const { email } = await authRequests.requireCurrentUser(signal);
    const requestChange = () =>
      renewSignIn("changePassword", { newPassword }, signal);
    try {
      await requestChange();
    } catch (error) {
      if (getErrorReason(error) !== "unreachable") {
        throw error;
      }
      await requestChange().catch((retryError) => {
        if (getErrorReason(retryError) !== "unauthenticated") {
          throw retryError;
        }
        // The function revokes last, so only its reply was lost. The new sign-in
        // has yet to pass a required second factor.
        return authRequests.signInWithPassword(
          { email, password: newPassword },
          signal,
        );
      });
    }
  }

  function setPassword({ newPassword, ...identityProof }) {
    return account.pauseServerAccess((signal) =>
      runWithIdentityProof(identityProof, signal, () =>
        changePassword(newPassword, signal),
      ),
    );
  }

  function signOutOtherDevices() {
    return account.pauseServerAccess((signal) =>
      renewSignIn("revokeTokens", {}, signal),
    );
  }

  function deleteAccount(identityProof) {
    return account.deleteAccount((signal) =>
      runWithIdentityProof(identityProof, signal, () =>
        callFunction("requestAccountDeletion", {}, { signal }),
      ),
    );
  }

  return {
    hasPassword,
    passSecondFactor,
    setPassword,
    signOutOtherDevices,
    deleteAccount,
  };
}
