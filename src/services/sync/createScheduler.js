import { Mutex } from "async-mutex";

export const MIN_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 60000;

/**
 * Runs `runTask(signal)` at start, on request, after a reconnect and, with
 * exponential backoff, after a failure; never twice at once. `signal` is
 * aborted while the device is offline, and by `stop`.
 */
export function createScheduler({ connectivity, runTask, onError }) {
  const mutex = new Mutex();
  let unsubscribe = null;
  let abortController = null;
  let queuedRun = null;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function scheduleRetry() {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(requestRun, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function executeRun() {
    queuedRun = null;
    if (!unsubscribe) {
      return false;
    }
    clearTimeout(retryTimer);
    const { signal } = abortController;
    try {
      await runTask(signal);
      retryDelayMs = MIN_RETRY_DELAY_MS;
      return true;
    } catch (error) {
      if (!signal.aborted) {
        onError(error);
        scheduleRetry();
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
    if (!connectivity.isOnline()) {
      abortController.abort();
    } else if (abortController.signal.aborted) {
      abortController = new AbortController();
    }
    retryDelayMs = MIN_RETRY_DELAY_MS;
    requestRun();
  }

  function start() {
    if (!unsubscribe) {
      abortController = new AbortController();
      unsubscribe = connectivity.subscribe(handleConnectivityChange);
      handleConnectivityChange();
    }
  }

  async function stop() {
    unsubscribe?.();
    unsubscribe = null;
    abortController?.abort();
    clearTimeout(retryTimer);
    await mutex.waitForUnlock();
  }

  return { start, stop, requestRun, scheduleRetry };
}
