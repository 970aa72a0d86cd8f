/**
 * @typedef {object} QueueStatus
 * @property {number} unsyncedCount Writes that exist only on this device.
 * @property {number} pendingCount Those of them that `syncNow` would push.
 * @property {boolean} hasFailed True if the last run or a pending write failed.
 * @property {boolean} isPulling
 */

/**
 * Writes that are stored on the device first, and pushed in the background.
 *
 * @typedef {object} Queue
 * @property {"changes"|"messages"|"notes"} kind What the user calls its writes.
 * @property {() => Promise<unknown>} load Completes the counts of `getStatus`.
 * @property {() => QueueStatus} getStatus
 * @property {(listener: Function) => Function} subscribe
 * @property {() => void} start
 * @property {() => Promise<void>} stop Never waits for the network.
 * @property {() => Promise<boolean>} syncNow Resolves with whether it succeeded.
 * @property {() => Promise<string[]>} removeSyncedData Called after `stop`, at
 *   sign-out. Resolves with the storage keys to keep.
 * @property {() => Promise<object>} captureChanges Resolves with ExportChanges by
 *   the export's collection name.
 */

/**
 * Returns a Queue that runs on `scheduler`. `getStatus` gives `unsyncedCount`,
 * and any other QueueStatus value that differs from its default; `stores` are
 * what it reads. `methods` replace the defaults.
 *
 * @returns {Queue}
 */
export function createQueue({
  kind,
  scheduler,
  stores,
  getStatus,
  ...methods
}) {
  function getFullStatus() {
    const {
      unsyncedCount,
      pendingCount = unsyncedCount,
      hasFailed = false,
      isPulling = false,
    } = getStatus();
    return {
      unsyncedCount,
      pendingCount,
      hasFailed: hasFailed || scheduler.store.getState().error !== null,
      isPulling,
    };
  }

  return {
    kind,
    getStatus: getFullStatus,
    subscribe: (listener) =>
      subscribeToAll([scheduler.store, ...stores], listener),
    start: scheduler.start,
    stop: scheduler.stop,
    syncNow: scheduler.requestRun,
    load: async () => {},
    removeSyncedData: async () => [],
    captureChanges: async () => ({}),
    ...methods,
  };
}

/** Subscribes `listener` to each of `sources`. Returns the unsubscribe function. */
export function subscribeToAll(sources, listener) {
  const unsubscribers = sources.map((source) => source.subscribe(listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
