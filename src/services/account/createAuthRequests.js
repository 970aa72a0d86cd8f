import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from "firebase/auth";

import { AppError } from "#domain/common/errors";
import { assertOnline } from "#services/app/connectivity";
import { runWithDeadline } from "#services/firebase/deadline";

/** The requests to Firebase Auth. Each has a deadline, and takes an abort `signal`. */
export function createAuthRequests({ auth, connectivity, timeouts }) {
  async function sendRequest(request, signal) {
    assertOnline(connectivity);
    await runWithDeadline(request, { timeouts, signal });
  }

  // At launch, Auth reloads its stored user from the server before reporting it.
  async function requireCurrentUser(signal) {
    await sendRequest(() => auth.authStateReady(), signal);
    if (!auth.currentUser) {
      throw new AppError("unauthenticated", "auth.currentUser is null");
    }
    return auth.currentUser;
  }

  async function reauthenticate(password, signal) {
    const user = await requireCurrentUser(signal);
    const credential = EmailAuthProvider.credential(user.email, password);
    await sendRequest(
      () => reauthenticateWithCredential(user, credential),
      signal,
    );
  }

  return {
    requireCurrentUser,
    reauthenticate,
    createAccount: ({ email, password }, signal) =>
      sendRequest(
        () => createUserWithEmailAndPassword(auth, email, password),
        signal,
      ),
    signInWithPassword: ({ email, password }, signal) =>
      sendRequest(
        () => signInWithEmailAndPassword(auth, email, password),
        signal,
      ),
    signInWithToken: (customToken, signal) =>
      sendRequest(() => signInWithCustomToken(auth, customToken), signal),
  };
}
