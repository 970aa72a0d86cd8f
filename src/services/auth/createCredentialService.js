import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from "firebase/auth";

import { assertOnline } from "#services/app/connectivity";
import { createFunctionCaller } from "#services/firebase/createFunctionCaller";

/** The requests that prove who a user is, and that give them a role. */
export function createCredentialService({ auth, functions, connectivity }) {
  const callFunction = createFunctionCaller({ functions, connectivity });

  async function createAccount({ email, password }) {
    assertOnline(connectivity);
    await createUserWithEmailAndPassword(auth, email, password);
  }

  async function signInWithPassword({ email, password }) {
    assertOnline(connectivity);
    await signInWithEmailAndPassword(auth, email, password);
  }

  async function signInWithCode({ email, code }) {
    const result = await callFunction("verifySignInCode", { email, code });
    await signInWithCustomToken(auth, result.customToken);
  }

  async function resetPassword({ email, code, password }) {
    await signInWithCode({ email, code });
    try {
      await updatePassword(auth.currentUser, password);
    } catch (error) {
      // Staying signed in would hide that the password is unchanged.
      await signOut(auth);
      throw error;
    }
  }

  return {
    createAccount,
    signInWithPassword,
    signInWithCode,
    resetPassword,
    requestCode: (input) => callFunction("requestSignInCode", input),
    registerClient: (input) => callFunction("registerClient", input),
    registerTherapist: (input) => callFunction("registerTherapist", input),
  };
}
