import { toDeviceDate } from "#domain/common/calendar";
import { AppError } from "#domain/common/errors";
import { MAX_ATTEMPT_COUNT } from "#domain/attempts/attempt";
import { isRoutine } from "#domain/tasks/schedule";
import { createTask } from "#domain/tasks/task";
import { applyTaskEdits } from "#domain/tasks/taskEdits";
import { createOccurrenceItem, getMainItem } from "#domain/tasks/taskItems";
import {
  replaceSteps,
  setStepStatus,
  setTaskStatus,
} from "#domain/tasks/taskProgress";
import { getOpenDate } from "#domain/tasks/taskSeries";
import { createTaskStore } from "#services/tasks/createTaskStore";
import { createTaskWriter } from "#services/tasks/createTaskWriter";

function addAttempt(attempts, attempt, replacedId) {
  const otherAttempts = attempts.filter(
    ({ id }) => id !== attempt.id && id !== replacedId,
  );
  if (otherAttempts.length >= MAX_ATTEMPT_COUNT) {
    throw new AppError(
      "too-many-attempts",
      `attempts.length would exceed MAX_ATTEMPT_COUNT ${MAX_ATTEMPT_COUNT}`,
    );
  }
  return [...otherAttempts, attempt];
}

/**
 * Reads and changes a client's tasks. A `target` is the `{ id, date }` of a
 * TaskItem.
 */
export function createTaskService(dependencies) {
  const { collections, userId, clock } = dependencies;
  const { changeSeries, requireSeries, ...store } =
    createTaskStore(dependencies);
  const writer = createTaskWriter(dependencies);
  const getToday = () => toDeviceDate(clock.getTime());

  /** Resolves with whether this completed the item, and the routine's `nextDate`. */
  async function changeProgress(series, date, changeItem) {
    const { task } = series;
    const item = date
      ? createOccurrenceItem(series, date)
      : { ...task, date: null };
    const changedItem = changeItem(item);
    await writer.saveProgress(series, changedItem);
    return {
      isCompletion: item.status === "open" && changedItem.status === "done",
      nextDate: isRoutine(task)
        ? getOpenDate(requireSeries(task.id), clock.getInstant())
        : null,
    };
  }

  // A task can get a repeat on another device after its item was shown.
  function getTargetDate({ task }, { date }) {
    return date ?? (isRoutine(task) ? getToday() : null);
  }

  function updateProgress(target, changeItem) {
    return changeSeries(target.id, (series) =>
      changeProgress(series, getTargetDate(series, target), changeItem),
    );
  }

  function addTask(id, values) {
    const now = clock.getInstant();
    return collections.tasks.save(
      createTask(values, { id, ownerId: userId, now }),
    );
  }

  /** `edits` is `{ base, edited }`: the editor's first and last values. */
  function editTask(taskId, edits) {
    return changeSeries(taskId, async ({ task }) => {
      await writer.saveTask(task, applyTaskEdits(task, edits, getToday()));
      const series = requireSeries(taskId);
      const item = getMainItem(series, clock.getInstant());
      if (isRoutine(task) && item.date) {
        // Removing the last unticked step completes the open occurrence.
        await writer.saveProgress(series, replaceSteps(item, item.steps));
      }
    });
  }

  /**
   * Stores `attempt`, in place of `plannedAttempt` if there is one. The status
   * "done" also ticks the task. Idempotent for one `attempt.id`.
   */
  function saveAttempt(target, attempt, plannedAttempt) {
    return changeSeries(target.id, async (series) => {
      const { task } = series;
      const date = plannedAttempt?.date ?? target.date ?? getToday();
      const recordedAt = clock.getInstant();
      const record = { ...attempt, kind: task.kind, recordedAt };
      await writer.updateOccurrence(task, date, ({ attempts }) => ({
        attempts: addAttempt(attempts, record, plannedAttempt?.id),
      }));
      if (task.assignedBy && task.status === "done") {
        // A therapist's queries find a finished task only by its `updatedAt`.
        await writer.saveTask(task, { ...task, updatedAt: recordedAt });
      } else if (attempt.status === "done") {
        await changeProgress(
          requireSeries(task.id),
          isRoutine(task) ? date : null,
          (item) => setTaskStatus(item, true),
        );
      }
    });
  }

  function removeAttempt(taskId, attempt) {
    return changeSeries(taskId, ({ task }) =>
      writer.updateOccurrence(task, attempt.date, ({ attempts }) => ({
        attempts: attempts.filter(({ id }) => id !== attempt.id),
      })),
    );
  }

  /** Queues the failed records of a series for another push. */
  async function retrySync(seriesId) {
    for (const collection of [collections.tasks, collections.taskOccurrences]) {
      const records = collection
        .getUnsyncedRecords()
        .filter((record) => record.seriesId === seriesId);
      await Promise.all(records.map(({ id }) => collection.retry(id)));
    }
  }

  return {
    ...store,
    addTask,
    editTask,
    setTaskDone: (target, isDone) =>
      updateProgress(target, (item) => setTaskStatus(item, isDone)),
    setStepDone: (target, stepId, isDone) =>
      updateProgress(target, (item) => setStepStatus(item, stepId, isDone)),
    saveAttempt,
    removeAttempt,
    removeTask: (taskId) => changeSeries(taskId, writer.removeSeries),
    retrySync,
  };
}
