import { Mutex } from "async-mutex";
import { noop } from "es-toolkit";

import { AppError } from "#domain/common/errors";
import { findSeries, listSeries } from "#domain/tasks/taskSeries";
import { migrateInstances } from "#services/tasks/migrateInstances";
import { unshareReleasedRecords } from "#services/tasks/unshareReleasedRecords";

/**
 * Joins the collections `tasks` and `taskOccurrences` into series. Between
 * `start` and `stop` it also brings each record that arrives up to date. A mutex
 * serializes all changes, which prevents lost updates.
 */
export function createTaskStore({ collections, reportError }) {
  const { tasks, taskOccurrences } = collections;
  const sources = [tasks, taskOccurrences];
  const mutex = new Mutex();
  let cache = {};
  let unsubscribers = [];
  let isUpgradeQueued = false;

  /** Returns the same array until a record changes. */
  function getSeriesList() {
    const records = {
      tasks: tasks.getRecords(),
      occurrences: taskOccurrences.getRecords(),
    };
    if (
      records.tasks !== cache.tasks ||
      records.occurrences !== cache.occurrences
    ) {
      cache = { ...records, seriesList: listSeries(records) };
    }
    return cache.seriesList;
  }

  function requireSeries(taskId) {
    const series = findSeries(getSeriesList(), taskId);
    if (!series) {
      throw new AppError("not-found", `Task ${taskId} does not exist`);
    }
    return series;
  }

  /** Resolves with the result of `writeChanges(series)`. */
  function changeSeries(taskId, writeChanges) {
    return mutex.runExclusive(async () => {
      await Promise.all(sources.map((collection) => collection.load()));
      sources.forEach((collection) => collection.assertLoaded());
      await migrateInstances(collections);
      return writeChanges(requireSeries(taskId));
    });
  }

  function isComplete({ store, syncStore }) {
    return (
      store.getState().status === "ready" &&
      syncStore.getState().hasCompletedFirstPull
    );
  }

  async function upgradeRecords() {
    isUpgradeQueued = false;
    if (unsubscribers.length > 0 && sources.every(isComplete)) {
      await unshareReleasedRecords(collections);
      await migrateInstances(collections);
    }
  }

  function requestUpgrade() {
    if (!isUpgradeQueued) {
      isUpgradeQueued = true;
      mutex
        .runExclusive(upgradeRecords)
        .catch((error) => reportError("tasks.upgrade", error));
    }
  }

  function start() {
    unsubscribers = sources
      .flatMap(({ store, syncStore }) => [store, syncStore])
      .map((store) => store.subscribe(requestUpgrade));
    requestUpgrade();
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = [];
    return mutex.runExclusive(noop);
  }

  return { getSeriesList, requireSeries, changeSeries, start, stop };
}
