import { createStore } from "zustand/vanilla";

import { createId } from "#domain/common/ids";

const KEY_PREFIX = "quarantine/";
const SYNCED_KEY_PREFIX = `${KEY_PREFIX}synced-`;

export const isQuarantineKey = (key) => key.startsWith(KEY_PREFIX);

/** True if the server had all of the value under `quarantineKey`. */
export function wasSynced(quarantineKey) {
  return quarantineKey.startsWith(SYNCED_KEY_PREFIX);
}

/** Returns the `key` of "quarantine/{id}/{key}". */
export function getOriginalKey(quarantineKey) {
  return quarantineKey.split("/").slice(2).join("/");
}

/** Keeps an unchanged copy of each undecodable text of `textStorage`. */
export function createQuarantine(textStorage) {
  const uncopiedEntriesByKey = new Map();
  const lastKeyStore = createStore(() => null);

  function markDamaged(key, text, { isSynced }) {
    if (uncopiedEntriesByKey.get(key)?.text !== text) {
      const prefix = isSynced ? SYNCED_KEY_PREFIX : KEY_PREFIX;
      const quarantineKey = `${prefix}${createId()}/${key}`;
      uncopiedEntriesByKey.set(key, { quarantineKey, text });
      lastKeyStore.setState(quarantineKey, true);
    }
  }

  /** Must succeed before any of `keys` is overwritten or removed. */
  async function copyDamagedTexts(keys) {
    for (const key of keys) {
      const entry = uncopiedEntriesByKey.get(key);
      if (entry) {
        await textStorage.setText(entry.quarantineKey, entry.text);
        uncopiedEntriesByKey.delete(key);
      }
    }
  }

  async function listKeys() {
    return (await textStorage.listKeys()).filter(isQuarantineKey);
  }

  return {
    markDamaged,
    copyDamagedTexts,
    listKeys,
    /** Returns the keys whose damaged text has no copy yet, as on a full disk. */
    getUncopiedKeys: () => [...uncopiedEntriesByKey.keys()],
    /** Calls a listener with the quarantine key of each newly damaged value. */
    subscribe: lastKeyStore.subscribe,
    clear: async () => textStorage.removeTexts(await listKeys()),
  };
}
