/** Returns the part of `keyValueStorage` whose keys start with `namespace`. */
export function createTextStorage({ keyValueStorage, namespace }) {
  const prefix = `${namespace}:`;
  const addPrefix = (key) => prefix + key;

  async function getTexts(keys) {
    const entries = await keyValueStorage.multiGet(keys.map(addPrefix));
    return entries.map(([, text]) => text);
  }

  async function removeTexts(keys) {
    // AsyncStorage on Android rejects an empty list of keys.
    if (keys.length > 0) {
      await keyValueStorage.multiRemove(keys.map(addPrefix));
    }
  }

  async function listKeys() {
    const keys = await keyValueStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  return {
    getTexts,
    setText: (key, text) => keyValueStorage.setItem(addPrefix(key), text),
    removeTexts,
    listKeys,
  };
}
