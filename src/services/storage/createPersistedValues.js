import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

/**
 * Returns a zustand `store` of one small object that is kept under `key`.
 * A change shows at once; its promise resolves when it is on disk.
 * `recoveryValues` replace a damaged value. `isSynced(values)` returns whether
 * the server has all of them.
 */
export function createPersistedValues({
  storage,
  key,
  defaultValues,
  recoveryValues,
  isSynced = () => false,
}) {
  const store = createStore(() => defaultValues);
  const writeMutex = new Mutex();
  let storedValues = null;

  async function load() {
    const values = await storage.getItem(key, {
      recover: () => recoveryValues,
    });
    storedValues = { ...defaultValues, ...values };
    store.setState(storedValues, true);
  }

  // Writes the newest state, so changes made during a write share the next one.
  async function writeValues() {
    const values = store.getState();
    if (values !== storedValues) {
      await storage.setItem(key, values, { isSynced: isSynced(values) });
      storedValues = values;
    }
  }

  async function replace(values) {
    store.setState(values, true);
    if (storedValues === null) {
      throw new Error(`Cannot write key "${key}" before it has been read`);
    }
    await writeMutex.runExclusive(writeValues);
  }

  return {
    key,
    store,
    load,
    replace,
    getValues: store.getState,
    update: (changes) => replace({ ...store.getState(), ...changes }),
    waitForWrites: () => writeMutex.runExclusive(() => {}),
  };
}
