import { noop, retry } from "es-toolkit";
// eslint-disable-next-line import/named -- exported by the React Native build only
import { getReactNativePersistence } from "firebase/auth";

import {
  createEncryptedStorage,
  InvalidValueError,
} from "#services/storage/createEncryptedStorage";

const READ_RETRY_OPTIONS = { retries: Infinity, delay: 500 };

function ignoreInvalidValue(error) {
  if (error instanceof InvalidValueError) {
    return null;
  }
  throw error;
}

/** Returns a Firebase Auth persistence that encrypts the stored tokens. */
export function createAuthPersistence({ keyValueStorage, keyStore }) {
  const storage = createEncryptedStorage({
    keyValueStorage,
    keyStore,
    namespace: "auth",
  });
  // Auth removes its stored user if a read or a write fails at launch.
  return getReactNativePersistence({
    getItem: (key) =>
      retry(
        () => storage.getItem(key).catch(ignoreInvalidValue),
        READ_RETRY_OPTIONS,
      ),
    setItem: (key, value) => storage.setItem(key, value).catch(noop),
    removeItem: (key) => storage.removeItems([key]),
  });
}
