// eslint-disable-next-line import/named -- exported by the React Native build only
import { getReactNativePersistence } from "firebase/auth";

import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

/** Returns a Firebase Auth persistence that encrypts the stored tokens. */
export function createAuthPersistence({ keyValueStorage, keyStore }) {
  const storage = createEncryptedStorage({
    keyValueStorage,
    keyStore,
    namespace: "auth",
  });
  return getReactNativePersistence({
    getItem: storage.getItem,
    setItem: storage.setItem,
    removeItem: (key) => storage.removeItems([key]),
  });
}
