import { Mutex } from "async-mutex";
import { compact, omit, sortBy, union } from "es-toolkit";
import { createStore } from "zustand/vanilla";

const STORAGE_KEY_PREFIX = "drafts/";

const getStorageKey = (key) => STORAGE_KEY_PREFIX + key;

/**
 * Keeps unfinished input by key, in `store` in order of creation. Each draft is
 * one stored value, `{ key, sequence, draft }`. A change is visible at once; its
 * promise resolves after the write, and never rejects.
 */
export function createDraftStore({ storage, reportError }) {
  const store = createStore(() => ({}));
  const writeStore = createStore(() => ({ hasFailed: false }));
  const writeMutex = new Mutex();
  const storedDraftsByKey = new Map();
  const sequencesByKey = new Map();

  const getDraft = (key) => store.getState()[key] ?? null;
  const listKeys = () => Object.keys(store.getState());

  async function load() {
    const storageKeys = await storage.listKeys();
    const entries = await storage.getItems(
      storageKeys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)),
    );
    const sortedEntries = sortBy(compact(entries), ["sequence"]);
    for (const { key, sequence, draft } of sortedEntries) {
      storedDraftsByKey.set(key, draft);
      sequencesByKey.set(key, sequence);
    }
    store.setState(Object.fromEntries(storedDraftsByKey), true);
  }

  function listUnwrittenKeys() {
    return union(listKeys(), [...storedDraftsByKey.keys()]).filter(
      (key) => getDraft(key) !== storedDraftsByKey.get(key),
    );
  }

  async function writeDraft(key) {
    const draft = getDraft(key);
    if (draft === null) {
      await storage.removeItems([getStorageKey(key)]);
      storedDraftsByKey.delete(key);
    } else {
      const sequence = sequencesByKey.get(key);
      await storage.setItem(getStorageKey(key), { key, sequence, draft });
      storedDraftsByKey.set(key, draft);
    }
  }

  // Changes made during a write share the next one, which also retries failures.
  async function writeChanges() {
    const results = await Promise.allSettled(
      listUnwrittenKeys().map(writeDraft),
    );
    const failure = results.find(({ status }) => status === "rejected");
    if (failure) {
      reportError("storage.writeDrafts", failure.reason);
    }
    writeStore.setState({ hasFailed: Boolean(failure) });
  }

  function saveDraft(key, draft) {
    if (getDraft(key) === null) {
      sequencesByKey.set(key, Math.max(0, ...sequencesByKey.values()) + 1);
    }
    store.setState({ [key]: draft });
    return writeMutex.runExclusive(writeChanges);
  }

  function removeDraft(key) {
    sequencesByKey.delete(key);
    store.setState(omit(store.getState(), [key]), true);
    return writeMutex.runExclusive(writeChanges);
  }

  function removeDraftsByPrefix(keyPrefix) {
    const keys = listKeys().filter((key) => key.startsWith(keyPrefix));
    return Promise.all(keys.map(removeDraft));
  }

  /** Removes the draft under `key` only if its `id` is still `draftId`. */
  async function removeUnchangedDraft(key, draftId) {
    if (getDraft(key)?.id === draftId) {
      await removeDraft(key);
    }
  }

  return {
    store,
    writeStore,
    load,
    getDraft,
    saveDraft,
    removeDraft,
    removeDraftsByPrefix,
    removeUnchangedDraft,
    countDrafts: () => listKeys().length,
    waitForWrites: () => writeMutex.runExclusive(() => {}),
    removeSyncedData: async () => listKeys().map(getStorageKey),
  };
}
