import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { initializeFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

/**
 * Each signed-in user gets a Firestore instance from `createFirestore`, which
 * is terminated at sign-out, so its cache never reaches the next user.
 */
export function createFirebaseClient({
  config,
  functionsRegion,
  persistence,
  appName,
  firestoreSettings = {},
}) {
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, functionsRegion),
    createFirestore: () => initializeFirestore(app, firestoreSettings),
  };
}
