import { AESEncryptionKey } from "expo-crypto";

import { decryptText, encryptText } from "#services/storage/encryption";

const SCHEMA_VERSION = 1;

/** A value was read but cannot be used, so reading it again will not help. */
export class InvalidValueError extends Error {}

/**
 * Returns a store of JSON values under `namespace`, encrypted with that
 * namespace's own key. A read gives null for an absent value, and throws for
 * one that cannot be read.
 */
export function createEncryptedStorage({
  keyValueStorage,
  keyStore,
  namespace,
}) {
  const keyName = `tidenote.${namespace}`;
  const prefix = `${namespace}:`;
  const addPrefix = (key) => prefix + key;
  let encryptionKeyPromise = null;

  async function loadOrGenerateKey() {
    const encodedKey = await keyStore.getItemAsync(keyName);
    if (encodedKey !== null) {
      return AESEncryptionKey.import(encodedKey, "base64");
    }
    // A device transfer can copy values without their key. They can never be
    // decrypted, and would fail every launch.
    await removeItems(await listKeys());
    const key = await AESEncryptionKey.generate();
    await keyStore.setItemAsync(keyName, await key.encoded("base64"));
    return key;
  }

  function getEncryptionKey() {
    encryptionKeyPromise ??= loadOrGenerateKey().catch((error) => {
      encryptionKeyPromise = null;
      throw error;
    });
    return encryptionKeyPromise;
  }

  async function decodeEntry([key, encryptedText], encryptionKey) {
    if (encryptedText === null) {
      return null;
    }
    const text = await decryptText(encryptedText, encryptionKey).catch(
      ({ message }) => {
        throw new InvalidValueError(`Cannot decrypt ${key}: ${message}`);
      },
    );
    const { schemaVersion, value } = JSON.parse(text);
    if (schemaVersion !== SCHEMA_VERSION) {
      throw new InvalidValueError(
        `schemaVersion ${schemaVersion} of ${key} is not ${SCHEMA_VERSION}`,
      );
    }
    return value;
  }

  async function getItems(keys) {
    const encryptionKey = await getEncryptionKey();
    const entries = await keyValueStorage.multiGet(keys.map(addPrefix));
    return Promise.all(
      entries.map((entry) => decodeEntry(entry, encryptionKey)),
    );
  }

  async function getItem(key) {
    const [value] = await getItems([key]);
    return value;
  }

  async function setItem(key, value) {
    const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
    const encryptedText = await encryptText(text, await getEncryptionKey());
    await keyValueStorage.setItem(addPrefix(key), encryptedText);
  }

  async function removeItems(keys) {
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

  /** Removes every value of the namespace, then its encryption key. */
  async function destroy() {
    await removeItems(await listKeys());
    await keyStore.deleteItemAsync(keyName);
    encryptionKeyPromise = null;
  }

  return { getItem, getItems, setItem, removeItems, listKeys, destroy };
}
