import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
} from "firebase/firestore";
import { setLogLevel as setLiteLogLevel } from "firebase/firestore/lite";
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
  setLiteLogLevel("silent");

  // The default cache keeps documents after their listener ends, and replays
  // them to the next one even if the user may no longer read them.
  const localCache = memoryLocalCache({
    garbageCollector: memoryEagerGarbageCollector(),
  });
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, functionsRegion),
    createFirestore: () =>
      initializeFirestore(app, { ...firestoreSettings, localCache }),
  };
}
