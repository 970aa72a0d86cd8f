import { Mutex } from "async-mutex";
import { FirebaseError } from "firebase/app";
import { createStore } from "zustand/vanilla";

import { runAbortable } from "#services/sync/abort";

/**
 * Runs `runTask(signal)` at start, on request, after a reconnect and, with
 * exponential backoff, after a failure; never twice at once. `signal` is
 * aborted by `stop`, and while `syncConnectivity` is offline, as it is in an app
 * below the minimum version. Online, a run first waits for its `appConfig`. The
 * `error` in `store` is that of the last run, or null.
 */
export function createScheduler({
  name,
  connectivity,
  syncConnectivity = connectivity,
  clock,
  timeouts,
  reportError,
  runTask,
}) {
  const store = createStore(() => ({ error: null }));
  const mutex = new Mutex();
  let unsubscribe = null;
  let abortController = null;
  let queuedRun = null;
  let cancelRetry = null;
  let isRetrying = false;
  let retryDelayMs = timeouts.minRetryDelayMs;

  function retry() {
    isRetrying = true;
    requestRun();
  }

  function resetBackoff() {
    isRetrying = false;
    retryDelayMs = timeouts.minRetryDelayMs;
  }

  function scheduleRetry() {
    cancelRetry?.();
    cancelRetry = clock.startTimer(retry, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, timeouts.maxRetryDelayMs);
  }

  function handleFailure(error) {
    // One failed request is normal: links drop, and transactions contend.
    if (isRetrying || !(error instanceof FirebaseError)) {
      reportError(`sync.${name}`, error);
    }
    store.setState({ error });
    scheduleRetry();
  }

  async function executeRun() {
    queuedRun = null;
    if (!unsubscribe) {
      return false;
    }
    cancelRetry?.();
    const { signal } = abortController;
    try {
      if (syncConnectivity.appConfig && !signal.aborted) {
        await runAbortable(syncConnectivity.appConfig.waitUntilCurrent, signal);
      }
      await runTask(signal);
      resetBackoff();
      store.setState({ error: null });
      return true;
    } catch (error) {
      if (!signal.aborted) {
        handleFailure(error);
      }
      return false;
    }
  }

  /** Resolves with whether a run that began after this call succeeded. */
  function requestRun() {
    queuedRun ??= mutex.runExclusive(executeRun);
    return queuedRun;
  }

  function handleConnectivityChange() {
    if (!syncConnectivity.isOnline()) {
      abortController.abort();
    } else if (abortController.signal.aborted) {
      abortController = new AbortController();
    }
    resetBackoff();
    requestRun();
  }

  function start() {
    if (!unsubscribe) {
      abortController = new AbortController();
      unsubscribe = syncConnectivity.subscribe(handleConnectivityChange);
      handleConnectivityChange();
    }
  }

  async function stop() {
    unsubscribe?.();
    unsubscribe = null;
    abortController?.abort();
    cancelRetry?.();
    await mutex.waitForUnlock();
  }

  return { store, start, stop, requestRun, scheduleRetry };
}
