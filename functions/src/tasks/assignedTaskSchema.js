import { z } from "zod";

import { createTextSchema, documentIdSchema } from "../callables/schemas.js";

export const MAX_TEXT_LENGTH = 200;
export const MAX_INSTRUCTIONS_LENGTH = 2000;
export const MAX_STEP_COUNT = 50;
const MAX_STEP_ID_LENGTH = 128;

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const TASK_KIND_NAMES = [
  "todo",
  "activity",
  "fearLadder",
  "experiment",
  "thoughtRecord",
  "article",
  "questionnaire",
  "safetyPlan",
];
export const RESOURCE_KIND_NAMES = ["article", "questionnaire"];

// Has no "_", which separates it from an index or a date in other ids.
const seriesIdSchema = z.string().regex(/^[a-z\d][a-z\d-]{0,99}$/i);

const stepSchema = z.object({
  id: createTextSchema(MAX_STEP_ID_LENGTH),
  text: createTextSchema(MAX_TEXT_LENGTH),
});

function hasUniqueIds(steps) {
  return new Set(steps.map(({ id }) => id)).size === steps.length;
}

function checkRelatedFields(values, context) {
  const { kind, dueDate, dueTime, repeat, endDate } = values;
  const isRoutine = repeat !== "none";
  const isInvalidByField = {
    dueDate: dueDate === null && (dueTime !== null || isRoutine),
    weekdays: repeat === "daily" && values.weekdays.length === 0,
    endDate: isRoutine && endDate !== null && endDate < dueDate,
    steps: kind === "fearLadder" && values.steps.length === 0,
    repeat: kind === "questionnaire" && repeat === "daily",
    resourceId: RESOURCE_KIND_NAMES.includes(kind) && !values.resourceId,
  };
  for (const [name, isInvalid] of Object.entries(isInvalidByField)) {
    if (isInvalid) {
      context.addIssue({ code: "custom", path: [name] });
    }
  }
}

/** What a therapist's editor holds, without the checks across fields. */
export const taskFieldsSchema = z.object({
  title: createTextSchema(MAX_TEXT_LENGTH),
  kind: z.enum(TASK_KIND_NAMES).default("todo"),
  instructions: z
    .string()
    .trim()
    .refine((text) => text.length <= MAX_INSTRUCTIONS_LENGTH)
    .default(""),
  resourceId: documentIdSchema.nullable().default(null),
  dueDate: z.iso.date().nullable().default(null),
  dueTime: z.iso
    .time({ precision: z.TimePrecision.Minute })
    .nullable()
    .default(null),
  repeat: z.enum(["none", "daily", "weekly", "biweekly"]),
  weekdays: z
    .array(z.literal(ALL_WEEKDAYS))
    .max(ALL_WEEKDAYS.length)
    .default(ALL_WEEKDAYS),
  endDate: z.iso.date().nullable().default(null),
  steps: z.array(stepSchema).max(MAX_STEP_COUNT).refine(hasUniqueIds),
});

export const taskValuesSchema =
  taskFieldsSchema.superRefine(checkRelatedFields);

export const assignedTaskSchema = taskFieldsSchema
  .extend({ id: seriesIdSchema.nullish() })
  .superRefine(checkRelatedFields);
