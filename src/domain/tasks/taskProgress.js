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

export function setStepStatus(task, stepId, isDone) {
  return replaceSteps(
    task,
    task.steps.map((step) =>
      step.id === stepId ? { ...step, done: isDone } : step,
    ),
  );
}

/**
 * Sets `status` and keeps each step's `done`. An open task cannot have all
 * steps done, so reopening such a task resets its last step.
 */
export function setTaskStatus(task, isDone) {
  if (!isDone && areAllStepsDone(task.steps)) {
    return setStepStatus(task, task.steps.at(-1).id, false);
  }
  return { ...task, status: isDone ? "done" : "open" };
}
