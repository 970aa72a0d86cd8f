import {
  EMPTY_TASK_VALUES,
  parseSharedTask,
  taskValuesSchema,
} from "#domain/tasks/task";

import { buildSteps, buildTask } from "../../support/tasks/tasks.js";

const DAILY = { dueDate: "2027-02-01", repeat: "daily" };

function parseValues(overrides) {
  return taskValuesSchema.safeParse({
    ...EMPTY_TASK_VALUES,
    title: "Walk",
    ...overrides,
  });
}

test.each([
  ["a title of spaces", { title: "  " }, "titleRequired"],
  ["a title of 201 characters", { title: "a".repeat(201) }, "tooLong"],
  ["a title of 101 emoji", { title: "🌊".repeat(101) }, "tooLong"],
  ["a long step", { steps: [{ id: "a", text: "a".repeat(201) }] }, "tooLong"],
  ["a repeat without a date", { repeat: "weekly" }, "repeatNeedsDate"],
  ["a time without a date", { dueTime: "08:00" }, "timeNeedsDate"],
  [
    "long instructions",
    { instructions: "a".repeat(2001) },
    "instructionsTooLong",
  ],
  ["no weekday", { ...DAILY, weekdays: [] }, "weekdayRequired"],
  [
    "an end before the first weekday",
    { ...DAILY, weekdays: [5], endDate: "2027-02-04" },
    "endsTooEarly",
  ],
  [
    "a ladder with a blank rung",
    { kind: "fearLadder", steps: [{ id: "a", text: " " }] },
    "rungRequired",
  ],
  [
    "an article task without an article",
    { kind: "article" },
    "resourceRequired",
  ],
])("refuses %s", (_description, overrides, expectedKey) => {
  const { issues } = parseValues(overrides).error;

  expect(issues).toMatchObject([{ message: `tasks:errors.${expectedKey}` }]);
});

test("trims the title and the steps", () => {
  const { data } = parseValues({
    title: " Walk ",
    steps: [{ id: "a", text: "Shoes " }],
  });

  expect(data).toMatchObject({ title: "Walk", steps: [{ text: "Shoes" }] });
});

test("drops blank steps", () => {
  const { data } = parseValues({
    steps: [
      { id: "a", text: " " },
      { id: "b", text: "Shoes" },
    ],
  });

  expect(data.steps).toEqual([{ id: "b", text: "Shoes" }]);
});

test("removes the steps of a client's task that cannot be rendered", () => {
  const [validStep] = buildSteps(["Shoes"]);
  const task = buildTask({
    steps: [null, { ...validStep, text: { nested: true } }, validStep],
  });

  expect(parseSharedTask(task).steps).toEqual([validStep]);
});
