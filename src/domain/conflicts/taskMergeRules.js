import { isEqual, pick } from "es-toolkit";

import { markCopy, markUndeleted } from "#domain/conflicts/conflictCopies";
import { MAX_COMPLETION_COUNT } from "#domain/tasks/occurrence";
import { isRoutine } from "#domain/tasks/schedule";
import { MAX_STEP_COUNT } from "#domain/tasks/task";

const UNASSIGNED_FIELDS = { assignedBy: null, assignment: null };

const getTicks = ({ steps }) => steps.map(({ id, done }) => [id, done]);

function deriveStatus(task, { local, remote }) {
  // Ticks and a status that one version already had together are consistent.
  const isConsistent = [local, remote].some(
    (version) =>
      version.status === task.status &&
      isEqual(getTicks(version), getTicks(task)),
  );
  if (isConsistent || task.steps.length === 0) {
    return task.status;
  }
  return task.steps.every((step) => step.done) ? "done" : "open";
}

function deriveCompletion(task, versions) {
  const status = deriveStatus(task, versions);
  if (status === "open") {
    return { status, completedAt: isRoutine(task) ? task.completedAt : null };
  }
  // convertInstances moves a new routine's `completedAt` to an occurrence.
  const isNewRoutine =
    isRoutine(task) && ![versions.local, versions.remote].every(isRoutine);
  return {
    status: isNewRoutine ? "open" : "done",
    completedAt: task.completedAt ?? task.updatedAt,
  };
}

function deriveFields(task, versions) {
  const { local, remote } = versions;
  const needsDueDate = Boolean(task.dueTime) || isRoutine(task);
  const { removedBy, removedAt } = remote.removedBy ? remote : local;
  return {
    ...task,
    ...deriveCompletion(task, versions),
    // Only the server changes these.
    ...pick(remote, Object.keys(UNASSIGNED_FIELDS)),
    dueDate:
      task.dueDate ?? (needsDueDate ? (local.dueDate ?? remote.dueDate) : null),
    // Precedence, highest first: a removal, an edit, a format 1 Undo.
    isHidden: Boolean(removedBy) || (local.isHidden && remote.isHidden),
    removedBy,
    removedAt,
  };
}

/** A copy only keeps texts, so it is neither a second routine nor a reminder. */
function markTaskCopy(copy, originalId) {
  return {
    ...markCopy(copy, originalId),
    ...UNASSIGNED_FIELDS,
    seriesId: copy.id,
    dueDate: null,
    dueTime: null,
    repeat: "none",
  };
}

export const TASK_MERGE_RULES = {
  textFields: ["title", "instructions", "steps.text"],
  deriveFields,
  isValid: (task) => task.steps.length <= MAX_STEP_COUNT,
  markCopy: markTaskCopy,
  markUndeleted: (task) => ({ ...markUndeleted(task), ...UNASSIGNED_FIELDS }),
};

/** Completes an occurrence whose steps two devices ticked between them. */
function deriveOccurrenceFields(occurrence, { local, remote }) {
  const { doneStepIds, stepCount, completionTimes, updatedAt } = occurrence;
  const isCompletedByMerge =
    completionTimes.length === 0 &&
    doneStepIds.length >= stepCount &&
    [local, remote].every((version) => version.doneStepIds.length < stepCount);
  return {
    ...occurrence,
    completionTimes: isCompletedByMerge
      ? [updatedAt]
      : [...completionTimes].sort().slice(-MAX_COMPLETION_COUNT),
  };
}

export const OCCURRENCE_MERGE_RULES = {
  privateValues: { assignedBy: null },
  deriveFields: deriveOccurrenceFields,
};
