import { isEqual, pick } from "es-toolkit";

import { createOccurrence, getOccurrenceId } from "#domain/tasks/occurrence";
import { isRoutine } from "#domain/tasks/schedule";
import { listDoneStepIds } from "#domain/tasks/task";
import { markRemoved, restoreAssignedTexts } from "#domain/tasks/taskEdits";
import {
  keepsHistoryOnRemoval,
  listOccurrences,
} from "#domain/tasks/taskSeries";

/** Writes the records of a series. Call it inside the store's `changeSeries`. */
export function createTaskWriter({ collections, clock }) {
  const { tasks, taskOccurrences } = collections;

  async function saveTask(storedTask, task) {
    if (isEqual(task, storedTask)) {
      return;
    }
    const now = clock.getInstant();
    const keptCompletion = isRoutine(task) ? storedTask.completedAt : null;
    await tasks.save({
      ...task,
      completedAt:
        task.status === "done"
          ? (storedTask.completedAt ?? now)
          : keptCompletion,
      conflictOfId: null,
      updatedAt: now,
    });
  }

  /** Applies the fields that `getChanges(occurrence)` returns. */
  async function updateOccurrence(task, date, getChanges) {
    const now = clock.getInstant();
    const stored =
      taskOccurrences.getRecord(getOccurrenceId(task, date)) ??
      createOccurrence(task, date, now);
    const occurrence = { ...stored, ...getChanges(stored) };
    if (!isEqual(occurrence, stored)) {
      await taskOccurrences.save({
        ...occurrence,
        assignedBy: task.assignedBy,
        stepCount: task.steps.length,
        updatedAt: now,
      });
    }
  }

  /** Stores the `status` and the ticks of the TaskItem `item`. */
  function saveProgress({ task }, item) {
    if (item.date === null) {
      return saveTask(task, { ...task, ...pick(item, ["status", "steps"]) });
    }
    return updateOccurrence(task, item.date, ({ completionTimes }) => {
      const times =
        completionTimes.length > 0 ? completionTimes : [clock.getInstant()];
      return {
        doneStepIds: listDoneStepIds(item),
        completionTimes: item.status === "done" ? times : [],
      };
    });
  }

  /** An assigned task stays as a hidden record, which tells the therapist. */
  async function removeSeries(series) {
    const { task } = series;
    const now = clock.getInstant();
    if (keepsHistoryOnRemoval(series)) {
      await tasks.save(markRemoved(task, now));
      return;
    }
    // Unmigrated instances are deleted first, as they would restore the
    // occurrences.
    await tasks.removeMany(
      tasks
        .getRecords()
        .filter(
          ({ id, seriesId }) => seriesId === task.seriesId && id !== task.id,
        ),
    );
    await taskOccurrences.removeMany(listOccurrences(series));
    if (task.assignedBy) {
      await tasks.save({
        ...markRemoved(restoreAssignedTexts(task), now),
        // A completion keeps a withdrawn task visible, and `removedBy` is final.
        ...(task.removedBy === "therapist" && {
          status: "open",
          completedAt: null,
        }),
      });
    } else {
      await tasks.remove(task.id);
    }
  }

  return { saveTask, updateOccurrence, saveProgress, removeSeries };
}
