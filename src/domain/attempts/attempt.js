import { z } from "zod";

import { createTextSchema } from "#domain/common/text";

/**
 * One execution of a task. A stored attempt is immutable: answering a planned one
 * replaces it under a new `id`, so two devices cannot overwrite a text.
 *
 * @typedef {object} Attempt
 * @property {string} id
 * @property {string} kind The task's kind, which gives the ratings their meaning.
 * @property {"planned"|"done"|"skipped"} status
 * @property {{ id: string, text: string }|null} rung
 * @property {string} prediction
 * @property {number|null} expectedRating
 * @property {string} outcome What happened or, if skipped, the reason.
 * @property {number|null} actualRating
 * @property {string} recordedAt
 */

export const MAX_RATING = 10;
const MAX_ATTEMPT_TEXT_LENGTH = 1000;
/** For one task on one date. The rules allow twice as many, for a merge. */
export const MAX_ATTEMPT_COUNT = 50;

export const EMPTY_ATTEMPT_VALUES = {
  rung: null,
  prediction: "",
  expectedRating: null,
  outcome: "",
  actualRating: null,
};

const ratingSchema = z.int().min(0).max(MAX_RATING).nullable();
const textSchema = createTextSchema(
  MAX_ATTEMPT_TEXT_LENGTH,
  "attempts:errors.tooLong",
);

export const attemptValuesSchema = z.object({
  rung: z.object({ id: z.string(), text: z.string() }).nullable(),
  prediction: textSchema,
  expectedRating: ratingSchema,
  outcome: textSchema,
  actualRating: ratingSchema,
});

export const attemptSchema = attemptValuesSchema.extend({
  id: z.string(),
  kind: z.string(),
  status: z.enum(["planned", "done", "skipped"]),
  recordedAt: z.iso.datetime(),
});
