import { noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { createQueue } from "#services/queues/createQueue";
import { throwIfAborted } from "#services/sync/abort";
import { captureCollectionChanges } from "#services/sync/captureCollectionChanges";
import { createCounterTracker } from "#services/sync/createCounterTracker";
import { createCursor } from "#services/sync/createCursor";
import { createScheduler } from "#services/sync/createScheduler";
import { pullNewDocuments } from "#services/sync/pullNewDocuments";
import { pushUnsyncedRecords } from "#services/sync/pushUnsyncedRecords";
import {
  CounterRegressionError,
  startReconciliation,
} from "#services/sync/reconciliation";

/** Decides when one collection pushes and pulls. A top-level one only pulls. */
export function createCollectionSync({
  collection,
  remote,
  storage,
  getDeviceId,
  removeDeviceId,
  ...dependencies
}) {
  const { reportError, syncConnectivity } = dependencies;
  const appConfig = syncConnectivity?.appConfig;
  const syncStore = createStore(() => ({
    hasCompletedFirstPull: false,
    pullProgress: null,
    syncError: null,
  }));
  const cursor = createCursor({
    storage,
    name: collection.name,
    reportError,
    onChange: ({ hasCompletedFirstPull }) =>
      syncStore.setState({ hasCompletedFirstPull }),
  });
  const scheduler = createScheduler({
    ...dependencies,
    runTask: runSync,
    name: collection.name,
  });
  scheduler.store.subscribe(({ error }) =>
    syncStore.setState({ syncError: error }),
  );
  const counter = createCounterTracker({ remote, cursor, scheduler });
  let shouldPushFailed = false;
  let shouldRetryLoad = false;
  let hasCounterRegressed = false;
  let unsubscribeFromConfig = null;

  const getServerEpoch = () => appConfig?.store.getState().config.epoch ?? 0;

  async function pushChanges(context) {
    const includeFailed = shouldPushFailed;
    shouldPushFailed = false;
    try {
      await pushUnsyncedRecords(context, { includeFailed });
    } catch (error) {
      shouldPushFailed ||= includeFailed;
      throw error;
    }
  }

  async function pullChanges(context) {
    const startRevision = cursor.getRevision();
    function handleProgress({ pulledCount, revision }) {
      const endRevision = Math.max(counter.getRevision(), revision);
      const fraction =
        (revision - startRevision) / (endRevision - startRevision);
      syncStore.setState({ pullProgress: { pulledCount, fraction } });
    }

    try {
      await pullNewDocuments(context, { onProgress: handleProgress });
    } finally {
      syncStore.setState({ pullProgress: null });
    }
  }

  function isPullDue() {
    return (
      counter.getRevision() > cursor.getRevision() ||
      !syncStore.getState().hasCompletedFirstPull
    );
  }

  function loadLocalState() {
    // A failed load publishes a state, which can request the next run.
    const shouldLoad =
      shouldRetryLoad || collection.store.getState().status === "loading";
    shouldRetryLoad = false;
    return Promise.all([cursor.load(), shouldLoad && collection.load()]);
  }

  async function reconcileIfRestored() {
    const epoch = Math.max(getServerEpoch(), cursor.getEpoch());
    if (hasCounterRegressed || epoch > cursor.getEpoch()) {
      await startReconciliation({ collection, cursor }, epoch);
      hasCounterRegressed = false;
      counter.invalidate();
    }
  }

  async function exchangeChanges(signal) {
    const context = {
      collection,
      remote,
      cursor,
      deviceId: await getDeviceId(),
      signal,
      onRevision: counter.raiseRevision,
    };
    if (!collection.definition.isTopLevel) {
      await pushChanges(context);
    }
    collection.assertLoaded();
    if (counter.isStale()) {
      await counter.refresh(context);
    }
    if (isPullDue()) {
      await pullChanges(context);
    }
  }

  async function runSync(signal) {
    await loadLocalState();
    await reconcileIfRestored();
    throwIfAborted(signal);
    counter.startListening(signal);
    try {
      await exchangeChanges(signal);
    } catch (error) {
      if (!(error instanceof CounterRegressionError)) {
        throw error;
      }
      hasCounterRegressed = true;
      await runSync(signal);
    }
  }

  async function loadAtLaunch() {
    await loadLocalState();
    if (!cursor.wasStoredAtLaunch()) {
      if (collection.store.getState().storedCount > 0) {
        counter.invalidate();
      }
      await collection.markSharedOnServer(collection.getUnsyncedRecords());
    }
  }

  function start() {
    shouldPushFailed = true;
    // A run first waits for the app config; screens must not. It reports a failure.
    loadAtLaunch().catch(noop);
    unsubscribeFromConfig ??= appConfig?.store.subscribe(scheduler.requestRun);
    scheduler.start();
  }

  async function stop() {
    unsubscribeFromConfig?.();
    unsubscribeFromConfig = null;
    await scheduler.stop();
    await collection.waitForIdle();
  }

  function syncNow() {
    shouldPushFailed = true;
    shouldRetryLoad = true;
    counter.invalidate();
    appConfig?.invalidate();
    return scheduler.requestRun();
  }

  async function resetSyncPosition() {
    // Without its records, the device no longer knows what it wrote.
    await removeDeviceId();
    // A cursor that outlived its records would hide them from every pull.
    await cursor.remove();
  }

  async function removeSyncedData() {
    try {
      await loadLocalState();
      await reconcileIfRestored();
    } catch (error) {
      // Any record may be the only copy, so all of them stay.
      reportError("storage.reconcile", error);
      return collection.getStorageKeys();
    }
    await resetSyncPosition();
    await collection.purgeSynced();
    return collection.getStorageKeys();
  }

  function getStatus() {
    const { unsyncedCount, failedCount } = collection.store.getState();
    const { pullProgress, hasCompletedFirstPull } = syncStore.getState();
    return {
      unsyncedCount,
      hasFailed: failedCount > 0,
      isPulling: pullProgress !== null || !hasCompletedFirstPull,
    };
  }

  // The cursor loads first, so that a pending read cannot restore it.
  collection.setDamageHandler(() => cursor.load().then(resetSyncPosition));
  collection.subscribe((state, previousState) => {
    const hasLocalRecords = state.unsyncedCount > state.failedCount;
    const hasLoaded =
      state.status === "ready" && previousState.status !== "ready";
    if (hasLocalRecords || hasLoaded) {
      scheduler.requestRun();
    }
  });

  return {
    collection: { ...collection, syncStore },
    queue: createQueue({
      kind: "changes",
      scheduler,
      stores: [collection.store, syncStore],
      getStatus,
      load: collection.load,
      start,
      stop,
      syncNow,
      removeSyncedData,
      captureChanges: () => captureCollectionChanges(collection),
    }),
  };
}
