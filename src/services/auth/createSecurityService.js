import { retry } from "es-toolkit";
import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithCustomToken,
  updatePassword,
} from "firebase/auth";

import { AppError, getErrorReason } from "#domain/errors";
import { assertOnline } from "#services/app/connectivity";
import { createFunctionCaller } from "#services/firebase/createFunctionCaller";

const SIGN_IN_RETRY_OPTIONS = { retries: 2, delay: 1000 };

/**
 * A signed-in user's changes to their own account. `identityProof` is
 * `{ currentPassword }`, or `{ code }` with an e-mailed code.
 */
export function createSecurityService({
  auth,
  functions,
  connectivity,
  account,
  credentials,
}) {
  const callFunction = createFunctionCaller({ functions, connectivity });

  /** Returns true while Auth has not reported the user yet. */
  function hasPassword() {
    const isPasswordProvider = ({ providerId }) =>
      providerId === EmailAuthProvider.PROVIDER_ID;
    return auth.currentUser?.providerData.some(isPasswordProvider) ?? true;
  }

  async function reauthenticate({ currentPassword, code }) {
    assertOnline(connectivity);
    await auth.authStateReady();
    const { email } = auth.currentUser;
    if (code) {
      await credentials.signInWithCode({ email, code });
      return;
    }
    try {
      const credential = EmailAuthProvider.credential(email, currentPassword);
      await reauthenticateWithCredential(auth.currentUser, credential);
    } catch (error) {
      throw getErrorReason(error) === "invalid-credentials"
        ? new AppError("wrong-password")
        : error;
    }
  }

  async function setPassword({ newPassword, ...identityProof }) {
    await reauthenticate(identityProof);
    await account.pauseServerAccess(() =>
      updatePassword(auth.currentUser, newPassword),
    );
  }

  function signOutOtherDevices() {
    return account.pauseServerAccess(async () => {
      const { customToken } = await callFunction("revokeTokens");
      // Until this succeeds, this device's sign-in is revoked too.
      await retry(
        () => signInWithCustomToken(auth, customToken),
        SIGN_IN_RETRY_OPTIONS,
      );
    });
  }

  async function deleteAccount(identityProof) {
    await reauthenticate(identityProof);
    await account.deleteAccount(() => callFunction("requestAccountDeletion"));
  }

  return { hasPassword, setPassword, signOutOtherDevices, deleteAccount };
}
