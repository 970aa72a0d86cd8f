import { groupBy, mapValues, sumBy } from "es-toolkit";

import { subscribeToAll } from "#services/queues/createQueue";

/** Derives the sync status, a sign-out's kept data and the export from `queues`. */
export function createQueueList(queues) {
  const mapQueues = (callback) => Promise.all(queues.map(callback));

  function getStatus() {
    const statuses = queues.map((queue) => queue.getStatus());
    return {
      pendingCount: sumBy(statuses, ({ pendingCount }) => pendingCount),
      hasFailed: statuses.some(({ hasFailed }) => hasFailed),
      isPulling: statuses.some(({ isPulling }) => isPulling),
    };
  }

  /** Resolves with the number of writes that exist only on this device, by kind. */
  async function countUnsynced() {
    await mapQueues((queue) => queue.load());
    return mapValues(
      groupBy(queues, ({ kind }) => kind),
      (group) => sumBy(group, (queue) => queue.getStatus().unsyncedCount),
    );
  }

  /** Rejects if a queue is unreadable, since the export would miss its writes. */
  async function captureChanges() {
    return Object.assign(
      {},
      ...(await mapQueues((queue) => queue.captureChanges())),
    );
  }

  /** Resolves with false if a queue needs the network and is offline, or fails. */
  async function syncNow() {
    return (await mapQueues((queue) => queue.syncNow())).every(Boolean);
  }

  async function stop() {
    await mapQueues((queue) => queue.stop());
  }

  /** Stops, and resolves with the storage keys that hold unsynced or unreadable data. */
  async function removeSyncedData() {
    await stop();
    return (await mapQueues((queue) => queue.removeSyncedData())).flat();
  }

  return {
    getStatus,
    subscribe: (listener) => subscribeToAll(queues, listener),
    countUnsynced,
    captureChanges,
    syncNow,
    start: () => queues.forEach((queue) => queue.start()),
    stop,
    removeSyncedData,
  };
}
