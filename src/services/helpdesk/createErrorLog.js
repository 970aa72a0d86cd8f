import { Mutex } from "async-mutex";
import { noop, uniq } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { getErrorCode } from "#domain/common/errors";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

const ENTRIES_KEY = "entries";
export const MAX_ENTRY_COUNT = 20;

/**
 * Keeps the last distinct errors on the device, newest first. An entry is
 * "operationName: code", and never has a message, which could quote user text.
 * The log ignores its own storage errors; entries then stay in memory.
 */
export function createErrorLog({ keyValueStorage, keyStore }) {
  const storage = createEncryptedStorage({
    keyValueStorage,
    keyStore,
    namespace: "errorLog",
  });
  const store = createStore(() => []);
  const mutex = new Mutex();
  let isLoaded = false;

  function setEntries(entries) {
    store.setState(uniq(entries).slice(0, MAX_ENTRY_COUNT), true);
  }

  async function loadEntries() {
    if (!isLoaded) {
      const storedEntries = (await storage.getItem(ENTRIES_KEY)) ?? [];
      setEntries([...store.getState(), ...storedEntries]);
      isLoaded = true;
    }
  }

  async function writeEntries() {
    await loadEntries();
    await storage.setItem(ENTRIES_KEY, store.getState());
  }

  function addError(operationName, error) {
    setEntries([
      `${operationName}: ${getErrorCode(error)}`,
      ...store.getState(),
    ]);
    mutex.runExclusive(writeEntries).catch(noop);
  }

  async function removeEntries() {
    setEntries([]);
    isLoaded = true;
    await storage.destroy();
  }

  return {
    store,
    addError,
    load: () => mutex.runExclusive(loadEntries).catch(noop),
    clear: () => mutex.runExclusive(removeEntries),
  };
}
