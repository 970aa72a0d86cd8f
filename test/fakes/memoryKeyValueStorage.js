import { markInjectedError } from "../support/app/reportedErrors.js";

async function runHook(hook, ...parameters) {
  try {
    await hook?.(...parameters);
  } catch (error) {
    throw markInjectedError(error);
  }
}

/**
 * An in-memory AsyncStorage. A test assigns `beforeRead(keys)` or
 * `beforeWrite(key, value)` to delay an operation, or to fail it by throwing.
 */
export function createMemoryKeyValueStorage() {
  const values = new Map();
  const storage = {
    values,
    beforeRead: null,
    beforeWrite: null,
    async multiGet(keys) {
      await runHook(storage.beforeRead, keys);
      return keys.map((key) => [key, values.get(key) ?? null]);
    },
    async setItem(key, value) {
      await runHook(storage.beforeWrite, key, value);
      values.set(key, value);
    },
    async multiRemove(keys) {
      keys.forEach((key) => values.delete(key));
    },
    async getAllKeys() {
      return [...values.keys()];
    },
  };
  return storage;
}
