import { pick } from "es-toolkit";
import { z } from "zod";

import { createTextSchema } from "#domain/common/text";
import {
  ALL_WEEKDAYS,
  findScheduledDate,
  isRoutine,
  REPEAT_OPTIONS,
} from "#domain/tasks/schedule";
import { getTaskKind } from "#domain/tasks/taskKinds";

export const MAX_TASK_TEXT_LENGTH = 200;
export const MAX_INSTRUCTIONS_LENGTH = 2000;
export const MAX_STEP_COUNT = 50;

export const EMPTY_TASK_VALUES = {
  title: "",
  kind: "todo",
  instructions: "",
  resourceId: null,
  dueDate: null,
  dueTime: null,
  repeat: "none",
  weekdays: ALL_WEEKDAYS,
  endDate: null,
  steps: [],
};

/** The fields that a format 1 task lacks. */
export const TASK_DEFAULTS = {
  ...pick(EMPTY_TASK_VALUES, [
    "kind",
    "instructions",
    "resourceId",
    "weekdays",
    "endDate",
  ]),
  pastSchedules: [],
  assignment: null,
  removedBy: null,
  removedAt: null,
  conflictOfId: null,
};

const textSchema = createTextSchema(
  MAX_TASK_TEXT_LENGTH,
  "tasks:errors.tooLong",
);
const stepValuesSchema = z.object({ id: z.string(), text: textSchema });

const scheduleSchema = z.object({
  dueDate: z.iso.date().nullable(),
  repeat: z.enum(REPEAT_OPTIONS),
  weekdays: z.array(z.literal(ALL_WEEKDAYS)),
  endDate: z.iso.date().nullable(),
});

function checkRelatedFields(values, context) {
  const addIssue = (name, message) =>
    context.addIssue({ code: "custom", path: [name], message });
  const { dueDate, dueTime, repeat, weekdays } = values;
  const { hasRungs, hasResource } = getTaskKind(values);

  if (isRoutine(values) && !dueDate) {
    addIssue("dueDate", "tasks:errors.repeatNeedsDate");
  } else if (dueTime && !dueDate) {
    addIssue("dueDate", "tasks:errors.timeNeedsDate");
  } else if (repeat === "daily" && weekdays.length === 0) {
    addIssue("weekdays", "tasks:errors.weekdayRequired");
  } else if (isRoutine(values) && !findScheduledDate(values, dueDate)) {
    addIssue("endDate", "tasks:errors.endsTooEarly");
  }
  if (hasRungs && values.steps.length === 0) {
    addIssue("steps", "tasks:errors.rungRequired");
  }
  if (hasResource && !values.resourceId) {
    addIssue("resourceId", "tasks:errors.resourceRequired");
  }
}

/** Checks the editor's values. Its output has no blank steps. */
export const taskValuesSchema = scheduleSchema
  .extend({
    title: textSchema.min(1, "tasks:errors.titleRequired"),
    kind: z.string(),
    instructions: createTextSchema(
      MAX_INSTRUCTIONS_LENGTH,
      "tasks:errors.instructionsTooLong",
    ),
    resourceId: z.string().nullable(),
    dueTime: z.iso.time({ precision: z.TimePrecision.Minute }).nullable(),
    steps: z
      .array(stepValuesSchema)
      .transform((steps) => steps.filter((step) => step.text !== "")),
  })
  .superRefine(checkRelatedFields);

/** Returns the editable fields of `task`, without each step's `done`. */
export function getTaskValues(task) {
  return {
    ...pick(task, Object.keys(EMPTY_TASK_VALUES)),
    steps: task.steps.map(({ id, text }) => ({ id, text })),
  };
}

/** Returns `steps`, of which exactly those in `doneStepIds` are ticked. */
export function applyTicks(steps, doneStepIds) {
  return steps.map((step) => ({
    ...step,
    done: doneStepIds.includes(step.id),
  }));
}

export function listDoneStepIds({ steps }) {
  return steps.filter((step) => step.done).map((step) => step.id);
}

export function countDoneSteps(task) {
  return listDoneStepIds(task).length;
}

/** Returns an open task of the owner's own, with unticked steps. */
export function createTask(values, { id, ownerId, now }) {
  return {
    ...TASK_DEFAULTS,
    ...values,
    id,
    ownerId,
    assignedBy: null,
    seriesId: id,
    status: "open",
    completedAt: null,
    steps: applyTicks(values.steps, []),
    isHidden: false,
    updatedAt: now,
  };
}

export function isOpenTask(task) {
  return task.status === "open" && !task.isHidden;
}

const storedStepSchema = stepValuesSchema.extend({ done: z.boolean() });
const pastScheduleSchema = scheduleSchema.extend({
  dueDate: z.iso.date(),
  replacedOn: z.iso.date(),
});

export function filterValidItems(items, schema) {
  return items.filter((item) => schema.safeParse(item).success);
}

/** The Firestore rules check the length of a list, but not its items. */
export function parseSharedTask(task) {
  return {
    ...task,
    steps: filterValidItems(task.steps, storedStepSchema),
    weekdays: ALL_WEEKDAYS.filter((day) => task.weekdays.includes(day)),
    pastSchedules: filterValidItems(task.pastSchedules, pastScheduleSchema),
  };
}
