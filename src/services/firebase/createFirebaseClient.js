import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { initializeFirestore, setLogLevel } from "firebase/firestore";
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
  // At its default level the SDK logs a failed request with the user's text.
  setLogLevel("silent");

  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, functionsRegion),
    createFirestore: () => initializeFirestore(app, firestoreSettings),
  };
}
