import { range } from "es-toolkit";

import { getTaskValues } from "#domain/tasks/task";
import { applyTaskEdits } from "#domain/tasks/taskEdits";

import { buildSteps, buildTask } from "../../support/tasks/tasks.js";

const OPENED_TASK = buildTask({
  dueDate: "2027-02-01",
  steps: buildSteps(["a", "b", "c"]),
});

/** Saves the `edited` fields, after the `stored` fields changed elsewhere. */
function applyConcurrentEdits({ edited, stored }) {
  return applyTaskEdits(
    { ...OPENED_TASK, ...stored },
    {
      base: getTaskValues(OPENED_TASK),
      edited: getTaskValues({ ...OPENED_TASK, ...edited }),
    },
    "2027-02-01",
  );
}

test("keeps a tick that arrived while the steps were reordered", () => {
  const task = applyConcurrentEdits({
    edited: { steps: buildSteps(["c", "a", "b"]) },
    stored: { steps: buildSteps(["a", "b", "c"], ["b"]) },
  });

  expect(task.steps).toEqual(buildSteps(["c", "a", "b"], ["b"]));
});

test("keeps a completion and a new title that arrived while the date was edited", () => {
  const task = applyConcurrentEdits({
    edited: { dueDate: "2027-02-03" },
    stored: { status: "done", title: "Run" },
  });

  expect(task).toMatchObject({
    dueDate: "2027-02-03",
    status: "done",
    title: "Run",
  });
});

test("the editor wins a field that both changed", () => {
  const task = applyConcurrentEdits({
    edited: { title: "Swim" },
    stored: { title: "Run" },
  });

  expect(task.title).toBe("Swim");
});

test.each([
  ["abcd", "abce", "abcde"],
  ["abcd", "ac", "acd"],
  ["bc", "abce", "bce"],
  ["abcd", "cba", "cbad"],
  ["dabc", "abc", "dabc"],
])(
  "merges the steps %s with the stored %s as %s",
  (edited, stored, expected) => {
    const task = applyConcurrentEdits({
      edited: { steps: buildSteps([...edited]) },
      stored: { steps: buildSteps([...stored]) },
    });

    expect(task.steps).toEqual(buildSteps([...expected]));
  },
);

test("a step's new text beats its removal elsewhere", () => {
  const rewrittenStep = { id: "c", text: "Rewritten", done: false };
  const task = applyConcurrentEdits({
    edited: { steps: [...buildSteps(["a", "b"]), rewrittenStep] },
    stored: { steps: buildSteps(["a", "b"]) },
  });

  expect(task.steps).toContainEqual(rewrittenStep);
});

test("a new repeat keeps the date that was cleared elsewhere", () => {
  const task = applyConcurrentEdits({
    edited: { repeat: "daily" },
    stored: { dueDate: null },
  });

  expect(task).toMatchObject({ repeat: "daily", dueDate: "2027-02-01" });
});

test("a weekly task still repeats weekly after its date changes", () => {
  const task = applyConcurrentEdits({
    edited: { dueDate: "2027-02-03" },
    stored: { repeat: "weekly" },
  });

  expect(task).toMatchObject({ repeat: "weekly", dueDate: "2027-02-03" });
});

test("removing the only unticked step completes the task", () => {
  const task = applyConcurrentEdits({
    edited: { steps: buildSteps(["a", "b"]) },
    stored: { steps: buildSteps(["a", "b", "c"], ["a", "b"]) },
  });

  expect(task.status).toBe("done");
});

test("adding a step reopens a done task", () => {
  const task = applyConcurrentEdits({
    edited: { steps: buildSteps(["a", "b", "c", "d"]) },
    stored: { status: "done" },
  });

  expect(task.status).toBe("open");
});

test("refuses a merge of more than 50 steps", () => {
  expect(() =>
    applyConcurrentEdits({
      edited: { steps: buildSteps(range(50).map(String)) },
      stored: { steps: buildSteps(["d"]) },
    }),
  ).toThrow("steps.length 51 exceeds MAX_STEP_COUNT 50");
});
