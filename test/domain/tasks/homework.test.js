import { toInstant } from "#domain/common/calendar";
import {
  countCompletions,
  createValuesFromTemplate,
  summarizeHomework,
} from "#domain/tasks/homework";
import { getRecentRange } from "#domain/tasks/schedule";
import { getTaskValues } from "#domain/tasks/task";
import { applyTaskEdits, markRemoved } from "#domain/tasks/taskEdits";

import {
  buildCompletion,
  buildRoutine,
  buildSeries,
  buildSteps,
  buildTask,
  markAssigned,
} from "../../support/tasks/tasks.js";

// The range is from Thursday 4 to Wednesday 10 February.
const today = "2027-02-10";
const now = toInstant(today, "15:00");
const range = getRecentRange(today);

function countDays(task, doneDays) {
  const completions = doneDays.map((day) =>
    buildCompletion(task, `2027-02-${day}`),
  );
  const { doneCount, dueCount } = countCompletions(
    buildSeries(task, completions),
    range,
  );
  return `${doneCount} of ${dueCount}`;
}

function editTask(task, changes) {
  const base = getTaskValues(task);
  return applyTaskEdits(task, { base, edited: { ...base, ...changes } }, today);
}

const summarizeTask = (task) =>
  summarizeHomework([buildSeries(task)], { range, now })[0];

test.each([
  ["daily", {}, ["02", "04", "06", "09"], "3 of 7"],
  ["daily since the 8th", { dueDate: "2027-02-08" }, ["08"], "1 of 3"],
  ["daily until the 5th", { endDate: "2027-02-05" }, ["05"], "1 of 2"],
  ["on three weekdays", { weekdays: [1, 3, 5] }, ["05", "08"], "2 of 3"],
  ["also done on another day", { weekdays: [1] }, ["07", "08"], "2 of 2"],
  ["weekly, and done a day late", { repeat: "weekly" }, ["09"], "1 of 1"],
])("counts a routine that is %s", (_name, overrides, doneDays, expected) => {
  expect(countDays(buildRoutine(overrides), doneDays)).toBe(expected);
});

test("a new schedule does not change the days before it", () => {
  const task = editTask(buildRoutine(), { weekdays: [1] });

  expect(countDays(task, ["08"])).toBe("1 of 6");
});

test("the days from a removal on are not due", () => {
  const task = markRemoved(buildRoutine(), toInstant("2027-02-07", "12:00"));

  expect(countDays(task, ["04"])).toBe("1 of 3");
});

test("a step that the client removed still counts", () => {
  const task = markAssigned(
    buildTask({ steps: buildSteps([..."abcd"], [..."ab"]) }),
  );

  const { item, removedStepCount } = summarizeTask({
    ...task,
    steps: task.steps.slice(0, 3),
  });

  expect(removedStepCount).toBe(1);
  expect(item.steps).toHaveLength(4);
});

test("reports that the client changed the schedule", () => {
  const task = markAssigned(buildRoutine());

  expect(summarizeTask(task).hasChangedTiming).toBe(false);
  expect(
    summarizeTask(editTask(task, { repeat: "weekly" })).hasChangedTiming,
  ).toBe(true);
});

test.each([
  [{ repeat: "daily", dueTime: "20:00" }, today],
  [{ repeat: "daily", dueTime: "08:00" }, "2027-02-11"],
  [{ repeat: "none" }, null],
])("at 15:00, a copy of %j starts on %s", (timing, dueDate) => {
  const template = { ...timing, dueDate: "2026-01-01", endDate: "2026-02-01" };

  expect(createValuesFromTemplate(template, now)).toMatchObject({
    dueDate,
    endDate: null,
  });
});
