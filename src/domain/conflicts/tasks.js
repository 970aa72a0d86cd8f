import { unionBy } from "es-toolkit";

import { selectWinner } from "#domain/conflicts/conflictRules";
import { MAX_STEP_COUNT } from "#domain/task";

function mergeTasks({ local, remote }) {
  if (local.isDeleted || remote.isDeleted) {
    return selectWinner({ local, remote });
  }
  const steps = unionBy(local.steps, remote.steps, (step) => step.id);
  return { ...local, steps: steps.slice(0, MAX_STEP_COUNT) };
}

/**
 * The pushed edit wins, and gains the steps that only the other version has.
 * Hiding a next instance by Undo is not an edit, so it yields to whatever
 * another device did with that instance.
 */
export function resolveTaskConflict(conflict) {
  const { local, remote } = conflict;
  return {
    resolved: local.isHidden ? remote : mergeTasks(conflict),
    copy: null,
  };
}
