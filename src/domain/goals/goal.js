import { sortBy, unionBy } from "es-toolkit";
import { z } from "zod";

import { toDeviceDate } from "#domain/common/calendar";
import { createTextSchema } from "#domain/common/text";

const MAX_OPEN_GOAL_COUNT = 5;
export const MAX_GOAL_LENGTH = 200;
export const MAX_GOAL_RATING = 10;

const ratingSchema = z.int().min(0).max(MAX_GOAL_RATING);

export const goalValuesSchema = z.object({
  text: createTextSchema(MAX_GOAL_LENGTH, "goals:errors.tooLong").min(
    1,
    "goals:errors.textRequired",
  ),
  rating: ratingSchema.nullable(),
  isReached: z.boolean(),
  isPrivate: z.boolean(),
});

export const goalSchema = z.object({
  id: z.string(),
  text: z.string(),
  // A rating's `id` is its date, so two devices' lists merge to one a day.
  ratings: z.array(z.object({ id: z.iso.date(), rating: ratingSchema })),
  reachedOn: z.iso.date().nullable(),
  isPrivate: z.boolean(),
  conflictOfId: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

/** Returns `{ date, rating }` for each rating of `goal`, oldest first. */
export function listRatings({ ratings }) {
  return sortBy(ratings, ["id"]).map(({ id, rating }) => ({
    date: id,
    rating,
  }));
}

/** Returns the editor's values. `goal` is null for a new one, here and below. */
export function getGoalValues(goal, today) {
  return {
    text: goal?.text ?? "",
    rating: goal?.ratings.find(({ id }) => id === today)?.rating ?? null,
    isReached: Boolean(goal?.reachedOn),
    isPrivate: goal?.isPrivate ?? false,
  };
}

/** Returns `goal` with the editor's `values`. Their `rating` replaces today's. */
export function applyGoalValues(goal, values, { newId, now }) {
  const { text, rating, isReached, isPrivate } = values;
  const today = toDeviceDate(now);
  const ratings = unionBy(
    [{ id: today, rating }],
    goal?.ratings ?? [],
    ({ id }) => id,
  ).filter((item) => item.rating !== null);
  return {
    id: newId,
    createdAt: now,
    ...goal,
    text,
    ratings: sortBy(ratings, ["id"]),
    reachedOn: isReached ? (goal?.reachedOn ?? today) : null,
    isPrivate,
    // A conflict copy that the user saves becomes an ordinary goal.
    conflictOfId: null,
  };
}

/** A reached goal does not count towards MAX_OPEN_GOAL_COUNT. */
export function canOpenGoal(goals) {
  const openGoals = goals.filter(({ reachedOn }) => reachedOn === null);
  return openGoals.length < MAX_OPEN_GOAL_COUNT;
}

/** Returns the open goals and then the reached ones, each oldest first. */
export function sortGoals(goals) {
  return sortBy(goals, [
    ({ reachedOn }) => Number(reachedOn !== null),
    "createdAt",
    "id",
  ]);
}
