import { noop } from "es-toolkit";
import { AESEncryptionKey } from "expo-crypto";

import { AppError } from "#domain/common/errors";
import {
  createQuarantine,
  isQuarantineKey,
} from "#services/storage/createQuarantine";
import { createTextStorage } from "#services/storage/createTextStorage";
import { decryptText, encryptText } from "#services/storage/encryption";
import { SCHEMA_VERSION } from "#services/storage/storageMigrations";

// Precedes the ciphertext, so it is readable when that is not. Base64 has no colon.
const SYNCED_PREFIX = "synced:";

/** A value was read but cannot be decoded. Not retryable. */
export class InvalidValueError extends Error {
  name = "InvalidValueError";
}

/** Throws reason "update-required" for data that a newer app wrote. */
export function assertSupportedVersion(storedVersion, schemaVersion) {
  if (storedVersion > schemaVersion) {
    throw new AppError(
      "update-required",
      `storedVersion ${storedVersion} exceeds schemaVersion ${schemaVersion}`,
    );
  }
}

/**
 * Returns a store of JSON values under `namespace`, encrypted with that
 * namespace's own key. A read gives null for an absent value, and throws if the
 * device fails. Each value is stored in an envelope, `{ schemaVersion, value }`.
 *
 * A value that was read and cannot be decoded is quarantined, and replaced with
 * the result of the read's `recover()` option, by default null. It stays in place
 * until `recover` has succeeded, so an interrupted recovery runs again.
 */
export function createEncryptedStorage({
  keyValueStorage,
  keyStore,
  namespace,
  reportError = noop,
  schemaVersion = SCHEMA_VERSION,
}) {
  const keyName = `tidenote.${namespace}`;
  const textStorage = createTextStorage({ keyValueStorage, namespace });
  const quarantine = createQuarantine(textStorage);
  let encryptionKeyPromise = null;

  async function removeAllTexts() {
    await textStorage.removeTexts(await textStorage.listKeys());
  }

  async function loadOrGenerateKey() {
    const encodedKey = await keyStore.getItemAsync(keyName);
    if (encodedKey !== null) {
      return AESEncryptionKey.import(encodedKey, "base64");
    }
    // A device transfer can copy values without their key. They can never be
    // decrypted, and would fail every launch.
    await removeAllTexts();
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

  async function decodeText(key, text, encryptionKey) {
    if (text === null) {
      return null;
    }
    const isSynced = text.startsWith(SYNCED_PREFIX);
    const encryptedText = isSynced ? text.slice(SYNCED_PREFIX.length) : text;
    const envelope = await decryptText(encryptedText, encryptionKey)
      .then(JSON.parse)
      .catch(({ name }) => {
        quarantine.markDamaged(key, text, { isSynced });
        throw new InvalidValueError(`Cannot decode key ${key}: ${name}`);
      });
    assertSupportedVersion(envelope.schemaVersion, schemaVersion);
    return envelope;
  }

  /** Rejects with an InvalidValueError for a damaged value, and leaves it in place. */
  async function getEnvelope(key) {
    const encryptionKey = await getEncryptionKey();
    const [text] = await textStorage.getTexts([key]);
    return decodeText(key, text, encryptionKey);
  }

  async function replaceDamagedText(key, damagedText, value) {
    await quarantine.copyDamagedTexts([key]);
    const [text] = await textStorage.getTexts([key]);
    if (text === damagedText) {
      await (value === null ? removeItems([key]) : setItem(key, value));
    }
  }

  async function getItems(keys, { recover = noop } = {}) {
    const encryptionKey = await getEncryptionKey();
    const texts = await textStorage.getTexts(keys);

    async function decodeOrRecover(key, text) {
      try {
        const envelope = await decodeText(key, text, encryptionKey);
        return envelope && envelope.value;
      } catch (error) {
        if (!(error instanceof InvalidValueError)) {
          throw error;
        }
        reportError("storage.quarantine", error);
      }
      const value = (await recover()) ?? null;
      // On a full disk the damaged text stays, and the app still opens.
      await replaceDamagedText(key, text, value).catch((error) =>
        reportError("storage.quarantine", error),
      );
      return value;
    }

    return Promise.all(
      keys.map((key, index) => decodeOrRecover(key, texts[index])),
    );
  }

  async function getItem(key, options) {
    const [value] = await getItems([key], options);
    return value;
  }

  async function setEnvelope(key, envelope, { isSynced = false } = {}) {
    const text = JSON.stringify(envelope);
    const encryptedText = await encryptText(text, await getEncryptionKey());
    await quarantine.copyDamagedTexts([key]);
    const prefix = isSynced ? SYNCED_PREFIX : "";
    await textStorage.setText(key, prefix + encryptedText);
  }

  /** `options.isSynced` says that the server has all of `value`, so damage loses nothing. */
  function setItem(key, value, options) {
    return setEnvelope(key, { schemaVersion, value }, options);
  }

  async function removeItems(keys) {
    await quarantine.copyDamagedTexts(keys);
    await textStorage.removeTexts(keys);
  }

  async function listKeys() {
    const keys = await textStorage.listKeys();
    return keys.filter((key) => !isQuarantineKey(key));
  }

  /** Removes every value of the namespace, quarantined or not, then its encryption key. */
  async function destroy() {
    await removeAllTexts();
    await keyStore.deleteItemAsync(keyName);
    encryptionKeyPromise = null;
  }

  return {
    getItem,
    getItems,
    setItem,
    getEnvelope,
    setEnvelope,
    removeItems,
    listKeys,
    destroy,
    quarantine,
  };
}
