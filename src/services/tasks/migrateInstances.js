import { isEqual, keyBy, partition } from "es-toolkit";

import {
  convertInstances,
  needsConversion,
} from "#domain/tasks/convertInstances";
import { groupBySeries } from "#domain/tasks/taskSeries";
import { getContent } from "#services/collections/recordContent";

const isSynced = (record) => record.syncState === "synced";

async function migrateSeries({ tasks, taskOccurrences }, instances) {
  const storedOccurrences = taskOccurrences
    .getRecords()
    .filter(({ seriesId }) => seriesId === instances[0].seriesId);
  const storedByDate = keyBy(storedOccurrences, ({ date }) => date);
  const { task, convertedByDate } = convertInstances(instances, storedByDate);
  const converted = Object.values(convertedByDate);
  const [[storedTask], obsoleteInstances] = partition(
    instances,
    ({ id }) => id === task.id,
  );
  const areInstancesSynced = instances.every(isSynced);

  // Every device derives the same from synced instances, so those occurrences are
  // insert-if-absent: another device may have stored and edited them.
  const [generated, edited] = partition(
    converted,
    ({ date }) => areInstancesSynced && !storedByDate[date],
  );
  await taskOccurrences.saveManyGenerated(generated);
  await taskOccurrences.saveMany(edited);

  if (tasks.getRecord(task.id) !== storedTask) {
    // A pull has replaced it, which causes another run.
    return;
  }
  if (!isEqual(task, storedTask)) {
    await tasks.updateGenerated(task.id, getContent(task));
  } else if (
    converted.length === 0 &&
    areInstancesSynced &&
    storedOccurrences.every(isSynced)
  ) {
    await tasks.removeMany(obsoleteInstances);
  }
}

/**
 * Stores the next stage of convertInstances. An instance is deleted only once
 * the server has what replaces it, so call this again after each sync.
 * Idempotent: an interrupted run can be retried.
 */
export async function migrateInstances(collections) {
  const instanceLists = Object.values(
    groupBySeries(collections.tasks.getRecords()),
  );
  for (const instances of instanceLists.filter(needsConversion)) {
    await migrateSeries(collections, instances);
  }
}
