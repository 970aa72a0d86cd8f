import { createStore } from "zustand/vanilla";

import { createScheduler } from "#services/sync/createScheduler";

/**
 * Runs `runTask(key, signal)` on one scheduler a key, so that neither a slow run
 * nor a backoff delays another key. `store` has each key's last error, or null.
 */
export function createSchedulerGroup({ runTask, ...dependencies }) {
  const store = createStore(() => ({}));
  const schedulersByKey = new Map();
  let isStarted = false;

  function addScheduler(key) {
    const scheduler = createScheduler({
      ...dependencies,
      runTask: (signal) => runTask(key, signal),
    });
    scheduler.store.subscribe(({ error }) => store.setState({ [key]: error }));
    schedulersByKey.set(key, scheduler);
    return scheduler;
  }

  /** Resolves with whether a run for `key` that began after this call succeeded. */
  async function requestRun(key) {
    if (!isStarted) {
      return false;
    }
    const scheduler = schedulersByKey.get(key) ?? addScheduler(key);
    scheduler.start();
    return scheduler.requestRun();
  }

  function start() {
    isStarted = true;
  }

  async function stop() {
    isStarted = false;
    await Promise.all(
      [...schedulersByKey.values()].map((scheduler) => scheduler.stop()),
    );
  }

  return {
    store,
    start,
    stop,
    requestRun,
    hasFailed: () => Object.values(store.getState()).some(Boolean),
  };
}
