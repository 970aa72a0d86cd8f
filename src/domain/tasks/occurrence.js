import { z } from "zod";

import { attemptSchema } from "#domain/attempts/attempt";
import { filterValidItems } from "#domain/tasks/task";

/**
 * What happened to a task on one date. Its lists merge by item, so that two
 * devices cannot overwrite each other's tick, completion or attempt.
 *
 * @typedef {object} Occurrence
 * @property {string} id See getOccurrenceId.
 * @property {string} ownerId
 * @property {string|null} assignedBy That of its task.
 * @property {string} seriesId That of its task.
 * @property {string} date
 * @property {string[]} doneStepIds
 * @property {number} stepCount The number of steps at the last tick.
 * @property {string[]} completionTimes One instant for each device that
 *   completed it. A task that does not repeat stores its own completion.
 * @property {import("#domain/attempts/attempt").Attempt[]} attempts
 * @property {string[]} originalTexts The title and step texts of a format 1
 *   instance, if they differ from its routine's.
 * @property {string} updatedAt
 */

export const MAX_COMPLETION_COUNT = 20;

const EMPTY_PROGRESS = {
  doneStepIds: [],
  stepCount: 0,
  completionTimes: [],
  attempts: [],
  originalTexts: [],
};

export const OCCURRENCE_FIELDS = [
  "id",
  "ownerId",
  "assignedBy",
  "seriesId",
  "date",
  ...Object.keys(EMPTY_PROGRESS),
  "updatedAt",
];

/** Deterministic, so that two devices write the same record. */
export function getOccurrenceId({ seriesId }, date) {
  return `${seriesId}_${date}`;
}

export function createOccurrence(task, date, now) {
  const { ownerId, assignedBy, seriesId } = task;
  return {
    id: getOccurrenceId(task, date),
    ownerId,
    assignedBy,
    seriesId,
    date,
    ...EMPTY_PROGRESS,
    updatedAt: now,
  };
}

/** `occurrence` is undefined for a date without a record, here and below. */
export function getCompletionTime(occurrence) {
  return occurrence?.completionTimes[0] ?? null;
}

/** Returns "done", "skipped" for "It didn't happen", or null. */
export function getAnswer(occurrence) {
  if (getCompletionTime(occurrence)) {
    return "done";
  }
  return occurrence?.attempts.at(-1)?.status === "skipped" ? "skipped" : null;
}

const instantSchema = z.iso.datetime();
const stringSchema = z.string();

/** The Firestore rules check the length of a list, but not its items. */
export function parseSharedOccurrence(occurrence) {
  const { completionTimes, attempts, originalTexts } = occurrence;
  return {
    ...occurrence,
    completionTimes: filterValidItems(completionTimes, instantSchema),
    attempts: filterValidItems(attempts, attemptSchema),
    originalTexts: filterValidItems(originalTexts, stringSchema),
  };
}
