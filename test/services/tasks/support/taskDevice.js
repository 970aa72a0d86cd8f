import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { getTaskValues } from "#domain/tasks/task";
import { getMainItem } from "#domain/tasks/taskItems";
import { findSeries } from "#domain/tasks/taskSeries";
import { createLocalCollection } from "#services/collections/createLocalCollection";
import { deriveReminders } from "#services/reminders/deriveReminders";
import { createTaskService } from "#services/tasks/createTaskService";

import { createCoreAdapters } from "../../../support/app/testDevice.js";
import { createTestStorage } from "../../collections/testStorage.js";
import { buildSources } from "../../reminders/reminderFixtures.js";

export const COLLECTION_NAMES = ["tasks", "taskOccurrences"];

/** Returns a task service without sync, with shortcuts for the series "walk". */
export async function createTaskDevice(adapters = createCoreAdapters()) {
  const { storage, keyValueStorage } = createTestStorage();
  const { clock } = adapters;
  const collections = {};
  for (const name of COLLECTION_NAMES) {
    const definition = { ...COLLECTION_DEFINITIONS[name], shardCount: 4 };
    collections[name] = createLocalCollection({
      ...adapters,
      storage,
      name,
      definition,
    });
    await collections[name].load();
  }
  const service = createTaskService({
    ...adapters,
    collections,
    userId: "client",
  });
  const getSeries = () => findSeries(service.getSeriesList(), "walk");

  function editTask(changes) {
    const base = getTaskValues(getSeries().task);
    return service.editTask("walk", { base, edited: { ...base, ...changes } });
  }

  function listReminders() {
    const taskSeries = service.getSeriesList();
    return deriveReminders(
      buildSources({ taskSeries, now: clock.getInstant() }),
    );
  }

  return {
    service,
    collections,
    clock,
    keyValueStorage,
    getSeries,
    getItem: () => getMainItem(getSeries(), clock.getInstant()),
    editTask,
    listReminders,
  };
}
