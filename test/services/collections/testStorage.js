import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

import { createMemoryKeyStore } from "../../fakes/memoryKeyStore.js";
import { createMemoryKeyValueStorage } from "../../fakes/memoryKeyValueStorage.js";

/** Returns an encrypted `storage`, and the `keyValueStorage` under it. */
export function createTestStorage() {
  const keyValueStorage = createMemoryKeyValueStorage();
  const storage = createEncryptedStorage({
    keyValueStorage,
    keyStore: createMemoryKeyStore(),
    namespace: "user",
  });
  return { storage, keyValueStorage };
}

export function throwStorageError() {
  throw new Error("Storage failed");
}

/** Runs `operation`, and resolves with the length of the values it wrote. */
export async function countWrittenBytes(keyValueStorage, operation) {
  let byteCount = 0;
  keyValueStorage.beforeWrite = (key, value) => {
    byteCount += value.length;
  };
  await operation();
  keyValueStorage.beforeWrite = null;
  return byteCount;
}
