import { retry } from "es-toolkit";
// eslint-disable-next-line import/named -- exported by the React Native build only
import { getReactNativePersistence } from "firebase/auth";

import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { FIRST_SCHEMA_VERSION } from "#services/storage/storageMigrations";

/** Returns a Firebase Auth persistence that encrypts the stored tokens. */
export function createAuthPersistence({
  keyValueStorage,
  keyStore,
  timeouts,
  reportError,
}) {
  const storage = createEncryptedStorage({
    keyValueStorage,
    keyStore,
    reportError,
    namespace: "auth",
    // The Auth SDK owns this format, so no migration changes it.
    schemaVersion: FIRST_SCHEMA_VERSION,
  });

  // Auth removes its stored user if a read or a write fails at launch.
  return getReactNativePersistence({
    getItem: (key) =>
      retry(() => storage.getItem(key), {
        retries: Infinity,
        delay: timeouts.storageRetryDelayMs,
      }),
    setItem: (key, value) =>
      storage
        .setItem(key, value)
        .catch((error) => reportError("account.storeTokens", error)),
    removeItem: (key) => storage.removeItems([key]),
  });
}
