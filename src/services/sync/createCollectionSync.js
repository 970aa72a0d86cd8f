import { createStore } from "zustand/vanilla";

import { throwIfAborted } from "#services/sync/abort";
import { createCursor } from "#services/sync/createCursor";
import { createScheduler } from "#services/sync/createScheduler";
import { pull } from "#services/sync/pull";
import { push } from "#services/sync/push";

/**
 * Decides when one collection pushes and pulls. Without `resolveConflict` it
 * only pulls.
 */
export function createCollectionSync({
  collection,
  remote,
  resolveConflict,
  storage,
  connectivity,
  getDeviceId,
}) {
  const syncStore = createStore(() => ({
    hasCompletedFirstPull: false,
    pullProgress: null,
    syncError: null,
  }));
  const cursor = createCursor({
    storage,
    name: collection.name,
    onChange: ({ hasCompletedFirstPull }) =>
      syncStore.setState({ hasCompletedFirstPull }),
  });
  const scheduler = createScheduler({
    connectivity,
    runTask: runSync,
    onError: (syncError) => syncStore.setState({ syncError }),
  });
  let remoteRevision = 0;
  let isListening = false;
  let shouldForcePull = false;
  let shouldPushFailed = false;

  function listenToCounter(signal) {
    const unsubscribe = remote.subscribeToRevision(
      (revision) => {
        remoteRevision = revision;
        if (revision > cursor.getRevision()) {
          scheduler.requestRun();
        }
      },
      () => {
        // The forced pull reports the cause, and keeps the backoff growing.
        stopListening();
        shouldForcePull = true;
        scheduler.scheduleRetry();
      },
    );
    function stopListening() {
      signal.removeEventListener("abort", stopListening);
      unsubscribe();
      isListening = false;
    }
    signal.addEventListener("abort", stopListening);
    isListening = true;
  }

  async function pushChanges(context) {
    const includeFailed = shouldPushFailed;
    shouldPushFailed = false;
    try {
      await push(context, { includeFailed });
    } catch (error) {
      shouldPushFailed ||= includeFailed;
      throw error;
    }
  }

  async function pullChanges(context) {
    const startRevision = cursor.getRevision();
    function handleProgress({ pulledCount, revision }) {
      const endRevision = Math.max(remoteRevision, revision);
      const fraction =
        (revision - startRevision) / (endRevision - startRevision);
      syncStore.setState({ pullProgress: { pulledCount, fraction } });
    }

    shouldForcePull = false;
    try {
      await pull(context, { onProgress: handleProgress });
    } catch (error) {
      shouldForcePull = true;
      throw error;
    } finally {
      syncStore.setState({ pullProgress: null });
    }
  }

  function isPullDue() {
    return (
      shouldForcePull ||
      remoteRevision > cursor.getRevision() ||
      !syncStore.getState().hasCompletedFirstPull
    );
  }

  async function runSync(signal) {
    // Screens need the cursor and the records offline too.
    const isLoading = collection.store.getState().status === "loading";
    await Promise.all([cursor.load(), isLoading && collection.load()]);
    throwIfAborted(signal);
    if (!isListening) {
      listenToCounter(signal);
    }

    const deviceId = await getDeviceId();
    const context = {
      collection,
      remote,
      cursor,
      resolveConflict,
      deviceId,
      signal,
    };
    if (resolveConflict) {
      await pushChanges(context);
    }
    const { status } = collection.store.getState();
    if (status !== "ready") {
      throw new Error(`Cannot pull ${collection.name} with status ${status}`);
    }
    if (isPullDue()) {
      await pullChanges(context);
    }
    syncStore.setState({ syncError: null });
  }

  function start() {
    shouldPushFailed = true;
    scheduler.start();
  }

  async function stop() {
    await scheduler.stop();
    await collection.waitForIdle();
  }

  function syncNow() {
    shouldPushFailed = true;
    shouldForcePull = true;
    return scheduler.requestRun();
  }

  async function removeSyncedData() {
    // A cursor that outlived its records would hide them from every pull.
    await cursor.remove();
    await collection.purgeSynced();
    return collection.getStorageKeys();
  }

  /** Also true for a record whose push may have landed without a reply. */
  function isOnServer({ id, revision }) {
    return revision > 0 || cursor.getUnconfirmedIds().includes(id);
  }

  collection.subscribe((state, previousState) => {
    const hasLocalRecords = state.unsyncedCount > state.failedCount;
    const hasLoaded =
      state.status === "ready" && previousState.status !== "ready";
    if (hasLocalRecords || hasLoaded) {
      scheduler.requestRun();
    }
  });

  return {
    collection: { ...collection, syncStore, isOnServer },
    start,
    stop,
    syncNow,
    removeSyncedData,
  };
}
