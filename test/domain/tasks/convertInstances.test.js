import { toInstant } from "#domain/common/calendar";
import {
  convertInstances,
  needsConversion,
} from "#domain/tasks/convertInstances";
import { countCompletions } from "#domain/tasks/homework";
import { findSeries, getOpenDate, listSeries } from "#domain/tasks/taskSeries";

import {
  buildInstance,
  buildOccurrence,
  buildRoutine,
  buildSteps,
} from "../../support/tasks/tasks.js";

const now = toInstant("2027-02-07", "12:00");
const ROUTINE = buildRoutine({ steps: buildSteps(["Shoes", "Coat"]) });
const OPEN = { status: "open" };
const HISTORY = ["2027-02-01", "2027-02-03", "2027-02-05"].map((date, index) =>
  buildInstance(ROUTINE, index, date),
);

function convertToSeries(...laterInstances) {
  return listSeries({
    tasks: [...HISTORY, ...laterInstances],
    occurrences: [],
  })[0];
}

test("a chain becomes one routine whose missed days stay missed", () => {
  const series = convertToSeries(buildInstance(ROUTINE, 3, "2027-02-06", OPEN));

  expect(getOpenDate(series, now)).toBe("2027-02-07");
  expect(
    countCompletions(series, {
      startDate: "2027-02-01",
      endDate: "2027-02-07",
    }),
  ).toEqual({ doneCount: 3, dueCount: 7 });
});

test("the ticks of the open instance stay on its date", () => {
  const steps = buildSteps(["Shoes", "Coat"], ["Shoes"]);

  const series = convertToSeries(
    buildInstance(ROUTINE, 3, "2027-02-06", { ...OPEN, steps }),
  );

  expect(series.task.steps).toEqual(ROUTINE.steps);
  expect(series.occurrencesByDate["2027-02-06"].doneStepIds).toEqual(["Shoes"]);
});

test("a chain without an open instance has ended", () => {
  const series = convertToSeries();

  expect(getOpenDate(series, now)).toBeNull();
  expect(Object.keys(series.occurrencesByDate)).toHaveLength(3);
});

test("an instance that Undo hid takes the values of the open one", () => {
  const { task } = convertToSeries(
    buildInstance(ROUTINE, 3, "2027-02-06", { ...OPEN, title: "Run" }),
    buildInstance(ROUTINE, 4, "2027-02-07", { ...OPEN, isHidden: true }),
  );

  expect(task).toMatchObject({
    id: "walk_4",
    title: "Run",
    dueDate: "2027-02-06",
    isHidden: false,
  });
});

test("of two open copies the later is the routine, and the other keeps its texts", () => {
  const { task, occurrencesByDate } = convertToSeries(
    buildInstance(ROUTINE, 3, "2027-02-06", { ...OPEN, title: "With Noor" }),
    buildInstance(ROUTINE, 4, "2027-02-07", OPEN),
  );

  expect(task.title).toBe(ROUTINE.title);
  expect(occurrencesByDate["2027-02-06"].originalTexts).toEqual([
    "With Noor",
    "Shoes",
    "Coat",
  ]);
});

test("a withdrawal ends an instance that was created offline after it", () => {
  const removal = { isHidden: true, removedBy: "therapist", removedAt: now };

  const { task } = convertToSeries(
    buildInstance(ROUTINE, 3, "2027-02-06", removal),
    buildInstance(ROUTINE, 4, "2027-02-07", OPEN),
  );

  expect(task).toMatchObject(removal);
});

test("a second conversion changes nothing", () => {
  const { task, convertedByDate } = convertInstances(HISTORY, {});

  expect(
    convertInstances([...HISTORY.slice(0, -1), task], convertedByDate),
  ).toEqual({ task, convertedByDate: {} });
  expect(needsConversion([task])).toBe(false);
});

test("an instance does not restore a completion that was unticked later", () => {
  const date = "2027-02-01";
  const unticked = buildOccurrence(ROUTINE, date, { updatedAt: now });

  const { convertedByDate } = convertInstances(HISTORY, { [date]: unticked });

  expect(Object.keys(convertedByDate)).toEqual(["2027-02-03", "2027-02-05"]);
});

test("the id of a deleted instance finds its routine", () => {
  const series = convertToSeries();

  expect(findSeries([series], "walk_1")).toBe(series);
});
