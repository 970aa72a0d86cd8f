import { noop, retry } from "es-toolkit";
// eslint-disable-next-line import/named -- exported by the React Native build only
import { getReactNativePersistence } from "firebase/auth";

import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

const STORAGE_RETRY_OPTIONS = { retries: 5, delay: 1000 };

/** Returns a Firebase Auth persistence that encrypts the stored tokens. */
export function createAuthPersistence({ keyValueStorage, keyStore }) {
  const storage = createEncryptedStorage({
    keyValueStorage,
    keyStore,
    namespace: "auth",
  });
  return getReactNativePersistence({
    getItem: (key) => retry(() => storage.getItem(key), STORAGE_RETRY_OPTIONS),
    // Auth tests a write at launch, and ignores the stored user if it fails.
    // A full disk would then sign the user out.
    setItem: (key, value) => storage.setItem(key, value).catch(noop),
    removeItem: (key) => storage.removeItems([key]),
  });
}
