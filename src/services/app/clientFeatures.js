import { createQueueList } from "#services/queues/createQueueList";
import { createEndedSessionSync } from "#services/sessions/createEndedSessionSync";
import { createSyncedCollections } from "#services/sync/createSyncedCollections";
import { createTaskService } from "#services/tasks/createTaskService";

function createSyncFeature(dependencies) {
  const { collections, queues, pullOnlyQueues } =
    createSyncedCollections(dependencies);
  const { syncNow } = createQueueList([...queues, ...pullOnlyQueues]);
  const { start, stop } = createQueueList(pullOnlyQueues);
  return { services: { collections, sync: { syncNow } }, queues, start, stop };
}

function createTasksFeature(dependencies) {
  const { start, stop, ...tasks } = createTaskService(dependencies);
  return { services: { tasks }, start, stop };
}

/** The Feature factories of a client. Each can use the services before it. */
export const CLIENT_FEATURES = [
  createSyncFeature,
  createTasksFeature,
  createEndedSessionSync,
];
