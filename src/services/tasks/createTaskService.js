import { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit";

import { AppError } from "#domain/errors";
import {
  createNextInstance,
  getNextInstanceId,
  hasNextInstance,
  isUnchangedNextInstance,
} from "#domain/recurrence";
import { createTask } from "#domain/task";
import { applyTaskEdits } from "#domain/taskEdits";
import { markStep, markTask } from "#domain/taskProgress";

/**
 * Changes a client's tasks in `collection`. Changes run one at a time, each on
 * the result of the one before, so none overwrites another.
 */
export function createTaskService({ collection, userId }) {
  const mutex = new Mutex();
  const getNextInstance = (task) =>
    collection.getRecord(getNextInstanceId(task));

  async function showNextInstance(completedTask) {
    const instance = createNextInstance(completedTask);
    if (collection.getRecord(instance.id)?.isHidden) {
      await collection.updateGenerated(instance.id, instance);
    } else {
      await collection.saveGenerated(instance);
    }
  }

  /** An instance that the user has ticked or edited stays visible. */
  async function hideNextInstance(completedTask) {
    const instance = getNextInstance(completedTask);
    if (instance && isUnchangedNextInstance(instance, completedTask)) {
      await collection.updateGenerated(instance.id, { isHidden: true });
    }
  }

  // The order of the writes leaves a series with an open instance if one fails.
  async function saveChange(storedTask, changedTask) {
    const now = new Date().toISOString();
    const isDone = changedTask.status === "done";
    const task = {
      ...changedTask,
      completedAt: isDone ? (storedTask.completedAt ?? now) : null,
      updatedAt: now,
    };
    if (hasNextInstance(task) && !hasNextInstance(storedTask)) {
      await showNextInstance(task);
    }
    await collection.save(task);
    if (hasNextInstance(storedTask) && !isDone) {
      await hideNextInstance(storedTask);
    }
  }

  /**
   * Resolves with the stored `task`, its `nextInstance` or null, and whether
   * this change completed it.
   */
  function updateTask(taskId, changeTask) {
    return mutex.runExclusive(async () => {
      const storedTask = collection.getRecord(taskId);
      if (!storedTask) {
        throw new AppError("not-found", `Task ${taskId} does not exist`);
      }
      const changedTask = changeTask(storedTask);
      if (!isEqual(changedTask, storedTask)) {
        await saveChange(storedTask, changedTask);
      }
      return {
        task: collection.getRecord(taskId),
        nextInstance: getNextInstance(storedTask),
        isCompletion:
          storedTask.status === "open" && changedTask.status === "done",
      };
    });
  }

  function addTask(id, values) {
    const now = new Date().toISOString();
    const task = createTask(values, { id, ownerId: userId, now });
    return mutex.runExclusive(() => collection.save(task));
  }

  /** Also removes a next instance that Undo has hidden, as it has the same text. */
  function removeTask(taskId) {
    return mutex.runExclusive(async () => {
      const task = collection.getRecord(taskId);
      const nextInstance = task && getNextInstance(task);
      await collection.remove(taskId);
      if (nextInstance?.isHidden) {
        await collection.remove(nextInstance.id);
      }
    });
  }

  return {
    addTask,
    /** `edits` is `{ base, edited }`: the editor's first and last values. */
    editTask: (taskId, edits) =>
      updateTask(taskId, (task) => applyTaskEdits(task, edits)),
    setTaskDone: (taskId, isDone) =>
      updateTask(taskId, (task) => markTask(task, isDone)),
    setStepDone: (taskId, stepId, isDone) =>
      updateTask(taskId, (task) => markStep(task, stepId, isDone)),
    removeTask,
    retrySync: collection.retry,
  };
}
