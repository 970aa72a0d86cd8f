import { range } from "es-toolkit";

import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { toInstant } from "#domain/common/calendar";
import { mergeRecords } from "#domain/conflicts/mergeRecords";
import {
  applyGoalValues,
  canOpenGoal,
  getGoalValues,
  listRatings,
} from "#domain/goals/goal";

import { buildGoal } from "../../support/progress/progress.js";

const GOAL = buildGoal({ ratings: [{ id: "2027-02-01", rating: 2 }] });

function editGoal(goal, date, changes) {
  return applyGoalValues(
    goal,
    { ...getGoalValues(goal, date), ...changes },
    { newId: "new", now: toInstant(date, "12:00") },
  );
}

const mergeEdits = (local, remote) =>
  mergeRecords(
    COLLECTION_DEFINITIONS.goals,
    { base: GOAL, local, remote },
    "copy",
  );
const getRatings = (goal) => listRatings(goal).map(({ rating }) => rating);

test.each([
  ["on another day is added", "2027-02-02", 0, [2, 0]],
  ["on the same day replaces that day's", "2027-02-01", 5, [5]],
  ["that is left out keeps the earlier ones", "2027-02-02", null, [2]],
])("a rating %s", (_, date, rating, expected) => {
  expect(getRatings(editGoal(GOAL, date, { rating }))).toEqual(expected);
});

test("a later edit keeps the date on which a goal was reached", () => {
  const reached = editGoal(GOAL, "2027-02-05", { isReached: true });

  expect(editGoal(reached, "2027-02-09", { rating: 9 }).reachedOn).toBe(
    "2027-02-05",
  );
});

test("five goals can be open, and a reached one does not count", () => {
  const fourGoals = range(4).map(() => buildGoal());
  const reached = buildGoal({ reachedOn: "2027-02-05" });

  expect(canOpenGoal([...fourGoals, reached])).toBe(true);
  expect(canOpenGoal([...fourGoals, GOAL])).toBe(false);
});

test("a merge keeps both devices' ratings, and either one's privacy", () => {
  const { resolved, copy } = mergeEdits(
    editGoal(GOAL, "2027-02-03", { rating: 6 }),
    editGoal(GOAL, "2027-02-02", { rating: 4, isPrivate: true }),
  );

  expect(getRatings(resolved)).toEqual([2, 4, 6]);
  expect(resolved.isPrivate).toBe(true);
  expect(copy).toBeNull();
});

test("a merge keeps a displaced text as a private goal", () => {
  expect(
    mergeEdits({ ...GOAL, text: "Phone" }, { ...GOAL, text: "Tablet" }),
  ).toMatchObject({
    resolved: { text: "Phone" },
    copy: { text: "Tablet", isPrivate: true },
  });
});
