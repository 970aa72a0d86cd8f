// A three-way merge of task values: `base` is what the editor opened, `edited`
// is what it holds, and `current` is what is stored now.
import { intersection, isEqual, mapValues, union } from "es-toolkit";

import { AppError } from "#domain/errors";
import { getTaskValues, MAX_STEP_COUNT } from "#domain/task";
import { replaceSteps } from "#domain/taskProgress";

const findStep = ({ steps }, id) => steps.find((step) => step.id === id);
const getStepIds = ({ steps }) => steps.map((step) => step.id);

/** Returns the edited value if the editor changed it, or else the current one. */
function mergeValue(versions, getValue) {
  const { base, edited, current } = mapValues(versions, getValue);
  return isEqual(base, edited) ? current : edited;
}

function isReordered(baseIds, ids) {
  return !isEqual(intersection(baseIds, ids), intersection(ids, baseIds));
}

function mergeSteps(versions) {
  const { base, edited, current } = mapValues(versions, getStepIds);
  const hasNewerOrder =
    isReordered(base, current) && !isReordered(base, edited);
  const stepIds = hasNewerOrder
    ? union(current, edited)
    : union(edited, current);
  return stepIds.flatMap(
    (id) => mergeValue(versions, (values) => findStep(values, id)) ?? [],
  );
}

function mergeSchedule(versions) {
  const dueTime = mergeValue(versions, (values) => values.dueTime);
  const repeat = mergeValue(versions, (values) => values.repeat);
  let dueDate = mergeValue(versions, (values) => values.dueDate);
  if (dueTime || repeat !== "none") {
    // One side may have cleared the date that the other side's change needs.
    dueDate ??= versions.edited.dueDate ?? versions.current.dueDate;
  }
  return { dueDate, dueTime, repeat };
}

/** `versions` is `{ base, edited, current }`. */
export function mergeTaskValues(versions) {
  return {
    title: mergeValue(versions, (values) => values.title),
    ...mergeSchedule(versions),
    steps: mergeSteps(versions),
  };
}

/** Applies the changes from `base` to `edited` to `task`, and keeps its ticks. */
export function applyTaskEdits(task, { base, edited }) {
  const current = getTaskValues(task);
  const { steps, ...fields } = mergeTaskValues({ base, edited, current });
  if (steps.length > MAX_STEP_COUNT) {
    throw new AppError(
      "too-many-steps",
      `steps.length ${steps.length} exceeds MAX_STEP_COUNT ${MAX_STEP_COUNT}`,
    );
  }
  return replaceSteps(
    { ...task, ...fields },
    steps.map((step) => ({
      ...step,
      done: findStep(task, step.id)?.done ?? false,
    })),
  );
}
