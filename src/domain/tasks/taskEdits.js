// A three-way merge of task values: `base` is what the editor opened, `edited`
// is what it holds, and `current` is what is stored now.
import { AppError } from "#domain/common/errors";
import { mergeFields } from "#domain/conflicts/mergeFields";
import { getPastSchedules, isRoutine } from "#domain/tasks/schedule";
import {
  applyTicks,
  getTaskValues,
  listDoneStepIds,
  MAX_STEP_COUNT,
} from "#domain/tasks/task";
import { replaceSteps } from "#domain/tasks/taskProgress";

export function mergeTaskValues({ base, edited, current }) {
  const { merged } = mergeFields({ base, local: edited, remote: current });
  if (merged.dueTime || isRoutine(merged)) {
    // These require a `dueDate`, which one version may have cleared.
    merged.dueDate ??= edited.dueDate ?? current.dueDate;
  }
  return merged;
}

/** Applies the changes from `base` to `edited` to `task`, and keeps its ticks. */
export function applyTaskEdits(task, { base, edited }, today) {
  const current = getTaskValues(task);
  const { steps, ...fields } = mergeTaskValues({ base, edited, current });
  if (steps.length > MAX_STEP_COUNT) {
    throw new AppError(
      "too-many-steps",
      `steps.length ${steps.length} exceeds MAX_STEP_COUNT ${MAX_STEP_COUNT}`,
    );
  }
  const pastSchedules = getPastSchedules(task, fields, today);
  const editedTask = replaceSteps(
    { ...task, ...fields, pastSchedules },
    applyTicks(steps, listDoneStepIds(task)),
  );
  // convertInstances moves a new routine's progress to an occurrence.
  return isRoutine(editedTask) ? { ...editedTask, status: "open" } : editedTask;
}

/** Sets `isHidden` on `task`. Keeps an existing `removedBy` and `removedAt`. */
export function markRemoved(task, now) {
  return {
    ...task,
    isHidden: true,
    removedBy: task.removedBy ?? "client",
    removedAt: task.removedAt ?? now,
    updatedAt: now,
  };
}

/** Returns an assigned `task` without the texts that the client added. */
export function restoreAssignedTexts(task) {
  const { title, steps } = task.assignment ?? { title: task.title, steps: [] };
  return { ...task, title, steps: applyTicks(steps, listDoneStepIds(task)) };
}
