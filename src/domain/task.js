import { pick } from "es-toolkit";
import { z } from "zod";

import { createTextSchema } from "#domain/text";

const MAX_TASK_TEXT_LENGTH = 200;
export const MAX_STEP_COUNT = 50;
export const REPEAT_OPTIONS = ["none", "daily", "weekly"];

export const EMPTY_TASK_VALUES = {
  title: "",
  dueDate: null,
  dueTime: null,
  repeat: "none",
  steps: [],
};

const stepValuesSchema = z.object({
  id: z.string(),
  text: createTextSchema(MAX_TASK_TEXT_LENGTH, "tasks:errors.tooLong"),
});

/** Checks the editor's values. Its output has no blank steps. */
export const taskValuesSchema = z
  .object({
    title: createTextSchema(MAX_TASK_TEXT_LENGTH, "tasks:errors.tooLong").min(
      1,
      "tasks:errors.titleRequired",
    ),
    dueDate: z.iso.date().nullable(),
    dueTime: z.iso.time({ precision: z.TimePrecision.Minute }).nullable(),
    repeat: z.enum(REPEAT_OPTIONS),
    steps: z
      .array(stepValuesSchema)
      .transform((steps) => steps.filter((step) => step.text !== "")),
  })
  .refine(({ dueDate, repeat }) => dueDate || repeat === "none", {
    path: ["dueDate"],
    message: "tasks:errors.repeatNeedsDate",
  })
  .refine(({ dueDate, dueTime }) => dueDate || !dueTime, {
    path: ["dueDate"],
    message: "tasks:errors.timeNeedsDate",
  });

/** Returns the part of `task` that the editor changes. Ticks are not in it. */
export function getTaskValues(task) {
  return {
    ...pick(task, ["title", "dueDate", "dueTime", "repeat"]),
    steps: task.steps.map(({ id, text }) => ({ id, text })),
  };
}

/** Returns an open task with unticked steps, by default the first of a series. */
export function createTask(
  values,
  { id, ownerId, seriesId = id, assignedBy = null, now },
) {
  return {
    ...values,
    id,
    ownerId,
    assignedBy,
    seriesId,
    status: "open",
    completedAt: null,
    steps: values.steps.map((step) => ({ ...step, done: false })),
    isHidden: false,
    updatedAt: now,
  };
}

export function isOpenTask(task) {
  return task.status === "open" && !task.isHidden;
}

export function countDoneSteps(task) {
  return task.steps.filter((step) => step.done).length;
}

const storedStepSchema = z.object({
  id: z.string(),
  text: createTextSchema(MAX_TASK_TEXT_LENGTH),
  done: z.boolean(),
});

/** The Firestore rules check the length of `steps`, but not its items. */
export function removeMalformedSteps(task) {
  const steps = task.steps.filter(
    (step) => storedStepSchema.safeParse(step).success,
  );
  return { ...task, steps };
}
