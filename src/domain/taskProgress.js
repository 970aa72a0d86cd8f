import { differenceBy } from "es-toolkit";

const getOpenSteps = (steps) => steps.filter((step) => !step.done);

const areAllStepsDone = (steps) =>
  steps.length > 0 && steps.every((step) => step.done);

/**
 * Returns `task` with `steps`. It is done if all of them are, and open again if
 * a step was added or unticked.
 */
export function replaceSteps(task, steps) {
  if (areAllStepsDone(steps)) {
    return { ...task, steps, status: "done" };
  }
  const newOpenSteps = differenceBy(
    getOpenSteps(steps),
    getOpenSteps(task.steps),
    (step) => step.id,
  );
  const status = newOpenSteps.length > 0 ? "open" : task.status;
  return { ...task, steps, status };
}

export function markStep(task, stepId, isDone) {
  return replaceSteps(
    task,
    task.steps.map((step) =>
      step.id === stepId ? { ...step, done: isDone } : step,
    ),
  );
}

/**
 * Sets the status by hand, and keeps the ticks. An open task cannot have all
 * of its steps done, so reopening such a task unticks its last step.
 */
export function markTask(task, isDone) {
  if (!isDone && areAllStepsDone(task.steps)) {
    return markStep(task, task.steps.at(-1).id, false);
  }
  return { ...task, status: isDone ? "done" : "open" };
}
