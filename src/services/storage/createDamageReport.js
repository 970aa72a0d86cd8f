import { compact, difference, union, uniq } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { getOriginalKey, wasSynced } from "#services/storage/createQuarantine";

const DISMISSED_KEYS_KEY = "dismissedQuarantineKeys";

const LOSS_KINDS_BY_KEY_ROOT = {
  drafts: "drafts",
  profile: "profile",
  settings: "settings",
  unsentFiles: "messages",
};

/** Returns the kind of data loss that damage to `key` can cause, or null. */
function getLossKind(key) {
  const [root, name] = key.split("/");
  if (root !== "collections") {
    return LOSS_KINDS_BY_KEY_ROOT[root] ?? null;
  }
  if (name === "outbox") {
    return "messages";
  }
  return COLLECTION_DEFINITIONS[name]?.isTopLevel ? null : "changes";
}

/**
 * Tracks the possible data loss from the quarantined values of `storage`. The
 * state of `store` is `{ lossKinds }`, which lasts across launches until
 * `dismiss`.
 */
export function createDamageReport({ storage, reportError }) {
  const { quarantine } = storage;
  const store = createStore(() => ({ lossKinds: [] }));
  let quarantineKeys = [];
  let dismissedKeys = [];

  function addKeys(keys) {
    quarantineKeys = union(quarantineKeys, keys);
    const lossKinds = difference(quarantineKeys, dismissedKeys)
      .filter((key) => !wasSynced(key))
      .map(getOriginalKey)
      .map(getLossKind);
    store.setState({ lossKinds: uniq(compact(lossKinds)) });
  }

  async function load() {
    const keys = await quarantine.listKeys();
    if (keys.length > 0) {
      dismissedKeys = (await storage.getItem(DISMISSED_KEYS_KEY)) ?? [];
      addKeys(keys);
    }
  }

  function dismiss() {
    dismissedKeys = quarantineKeys;
    store.setState({ lossKinds: [] });
    return storage
      .setItem(DISMISSED_KEYS_KEY, dismissedKeys)
      .catch((error) => reportError("storage.dismissDamage", error));
  }

  /** Resolves with the storage keys that a sign-out must keep. */
  async function listRetainedKeys() {
    const keys = [
      ...(await quarantine.listKeys()),
      ...quarantine.getUncopiedKeys(),
    ];
    return keys.length > 0 ? [...keys, DISMISSED_KEYS_KEY] : [];
  }

  quarantine.subscribe((key) => addKeys([key]));

  return { store, load, dismiss, listRetainedKeys };
}
