import {
  EMPTY_TASK_VALUES,
  removeMalformedSteps,
  taskValuesSchema,
} from "#domain/task";

import { buildSteps, buildTask } from "../../support/tasks.js";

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
])("refuses %s", (_description, overrides, expectedKey) => {
  const { issues } = parseValues(overrides).error;

  expect(issues).toMatchObject([{ message: `tasks:errors.${expectedKey}` }]);
});

test("trims texts, and drops blank steps", () => {
  const { data } = parseValues({
    title: " Walk ",
    steps: [
      { id: "a", text: " " },
      { id: "b", text: "Shoes " },
    ],
  });

  expect(data).toMatchObject({
    title: "Walk",
    steps: [{ id: "b", text: "Shoes" }],
  });
});

test("removes the steps of a client's task that cannot be rendered", () => {
  const [validStep] = buildSteps(["Shoes"]);
  const task = buildTask({
    steps: [null, { ...validStep, text: { nested: true } }, validStep],
  });

  expect(removeMalformedSteps(task).steps).toEqual([validStep]);
});
