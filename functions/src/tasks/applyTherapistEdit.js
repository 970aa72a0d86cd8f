// `base` is what the therapist last assigned, `edited` is what their editor holds,
// and `task` is the stored document, with the client's changes.
import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";

import { ALL_WEEKDAYS } from "./assignedTaskSchema.js";

export const MAX_PAST_SCHEDULE_COUNT = 20;

const SCHEDULE_FIELDS = ["dueDate", "repeat", "weekdays", "endDate"];
const FORMAT_1_DEFAULTS = {
  weekdays: ALL_WEEKDAYS,
  endDate: null,
  pastSchedules: [],
  assignment: null,
};

const getSchedule = (values) => pick(values, SCHEDULE_FIELDS);
const getTiming = (values) => pick(values, [...SCHEDULE_FIELDS, "dueTime"]);
const findStep = ({ steps }, id) => steps.find((step) => step.id === id);

function mergeSteps({ task, base, edited }) {
  const hasClientText = ({ id, text }) => text !== findStep(base, id)?.text;
  const editedSteps = edited.steps.flatMap((step) => {
    const storedStep = findStep(task, step.id);
    if (storedStep) {
      return hasClientText(storedStep)
        ? storedStep
        : { ...storedStep, ...step };
    }
    const isRemovedByClient = isEqual(step, findStep(base, step.id));
    return isRemovedByClient ? [] : { ...step, done: false };
  });
  const clientSteps = task.steps.filter(
    (step) => !findStep(edited, step.id) && (step.done || hasClientText(step)),
  );
  return [...editedSteps, ...clientSteps];
}

function getCompletion(task, { steps, repeat }, now) {
  if (repeat !== "none") {
    // The client's app moves a routine's `completedAt` to an occurrence.
    return { status: "open" };
  }
  if (steps.length > 0 && steps.every((step) => step.done)) {
    return { status: "done", completedAt: task.completedAt ?? now };
  }
  const hasNewStep = steps.some(({ id }) => !findStep(task, id));
  return hasNewStep ? { status: "open", completedAt: null } : {};
}

function getPastSchedules(task, timing, today) {
  const { pastSchedules } = task;
  const isReplaced =
    task.repeat !== "none" &&
    task.dueDate < today &&
    pastSchedules.at(-1)?.replacedOn !== today &&
    !isEqual(getSchedule(task), getSchedule(timing));
  const replacedSchedules = isReplaced
    ? [{ ...getSchedule(task), replacedOn: today }]
    : [];
  return [...pastSchedules, ...replacedSchedules].slice(
    -MAX_PAST_SCHEDULE_COUNT,
  );
}

/** Returns `document` with the edit. Preserves the client's `done` values and texts. */
export function applyTherapistEdit(document, edit, now) {
  const { edited, today } = edit;
  const task = { ...FORMAT_1_DEFAULTS, ...document };
  // `edit.base` is stale after a save whose reply was lost.
  const base = task.assignment ?? edit.base;
  const isTimingEdited = !isEqual(getTiming(base), getTiming(edited));
  const timing = getTiming(isTimingEdited ? edited : task);
  const steps = mergeSteps({ task, base, edited });
  return {
    ...task,
    ...edited,
    ...timing,
    ...getCompletion(task, { steps, ...timing }, now),
    title: task.title === base.title ? edited.title : task.title,
    steps,
    pastSchedules: getPastSchedules(task, timing, today),
    // In a format 1 task, `edited` may hold the client's texts.
    assignment: task.assignment && edited,
    isHidden: false,
    updatedAt: now,
  };
}
