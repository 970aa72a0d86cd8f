import { z } from "zod";

import { createTextSchema } from "../callables/schemas.js";

const MAX_TEXT_LENGTH = 200;
const MAX_STEP_COUNT = 50;
const MAX_STEP_ID_LENGTH = 128;

// Leaves the suffix "_<number>" free for the later instances of the series.
const seriesIdSchema = z.string().regex(/^[a-z\d][a-z\d-]{0,99}$/i);

const stepSchema = z.object({
  id: createTextSchema(MAX_STEP_ID_LENGTH),
  text: createTextSchema(MAX_TEXT_LENGTH),
});

function hasUniqueIds(steps) {
  return new Set(steps.map(({ id }) => id)).size === steps.length;
}

function hasRequiredDueDate({ dueDate, dueTime, repeat }) {
  return dueDate !== null || (dueTime === null && repeat === "none");
}

export const assignedTaskSchema = z
  .object({
    id: seriesIdSchema.nullish(),
    title: createTextSchema(MAX_TEXT_LENGTH),
    dueDate: z.iso.date().nullable().default(null),
    dueTime: z.iso
      .time({ precision: z.TimePrecision.Minute })
      .nullable()
      .default(null),
    repeat: z.enum(["none", "daily", "weekly"]),
    steps: z.array(stepSchema).max(MAX_STEP_COUNT).refine(hasUniqueIds),
  })
  .refine(hasRequiredDueDate, { path: ["dueDate"] });
