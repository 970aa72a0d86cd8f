import { toInstant } from "#domain/common/calendar";
import { getSchedule } from "#domain/tasks/schedule";
import { groupTaskItems, selectTodayItems } from "#domain/tasks/taskGroups";
import { getCurrentItem } from "#domain/tasks/taskItems";

import {
  buildCompletion,
  buildRoutine,
  buildSeries,
  buildTask,
} from "../../support/tasks/tasks.js";

const today = "2027-02-10";
const now = toInstant(today, "15:00");

const getKeys = (items) => items.map((item) => item.key);
const toSeriesList = (tasks) => tasks.map((task) => buildSeries(task));

function listGroups(seriesList, doneLimit = Infinity) {
  return groupTaskItems(seriesList, { now, doneLimit }).map(
    ({ name, items }) => [name, getKeys(items)],
  );
}

function buildDoneTask(date, overrides) {
  const completedAt = toInstant(date, "12:00");
  return buildTask({
    dueDate: date,
    status: "done",
    completedAt,
    ...overrides,
  });
}

test("a removed task without a history is in no group", () => {
  const task = buildTask({ dueDate: today, isHidden: true });

  expect(listGroups([buildSeries(task)])).toEqual([]);
});

test("groups tasks in display order", () => {
  const seriesList = toSeriesList([
    buildRoutine({ id: "ended", endDate: "2027-02-05" }),
    buildDoneTask("2027-02-01", { id: "doneFirst" }),
    buildDoneTask("2027-02-02", { id: "doneLast" }),
    buildTask({ id: "undated" }),
    buildTask({ id: "tomorrow", dueDate: "2027-02-11" }),
    buildTask({ id: "evening", dueDate: today, dueTime: "20:00" }),
    buildTask({ id: "morning", dueDate: today, dueTime: "07:00" }),
    buildTask({ id: "yesterday", dueDate: "2027-02-09" }),
  ]);

  expect(listGroups(seriesList)).toEqual([
    ["overdue", ["yesterday"]],
    ["today", ["morning", "evening"]],
    ["upcoming", ["tomorrow"]],
    ["undated", ["undated"]],
    ["done", ["doneLast", "doneFirst"]],
    ["ended", ["ended"]],
  ]);
});

test("two daily tasks left alone for a week are two rows of today", () => {
  const tasks = ["a", "b"].map((id) => buildRoutine({ id }));

  expect(listGroups(toSeriesList(tasks))).toEqual([
    ["today", [`a_${today}`, `b_${today}`]],
  ]);
});

test("only the completions of the last 7 days can be unticked", () => {
  const routine = buildRoutine();
  const completions = ["2027-02-03", "2027-02-04"].map((date) =>
    buildCompletion(routine, date),
  );

  const groups = groupTaskItems([buildSeries(routine, completions)], {
    now,
    doneLimit: 3,
  });

  expect(groups.at(-1).items).toMatchObject([
    { date: "2027-02-04", isLocked: false },
    { date: "2027-02-03", isLocked: true },
  ]);
});

describe("Home", () => {
  test("has what is overdue, due today, completed today, or assigned without a date", () => {
    const seriesList = toSeriesList([
      buildTask({ id: "undated" }),
      buildTask({ id: "assigned", assignedBy: "therapist" }),
      buildTask({ id: "tomorrow", dueDate: "2027-02-11" }),
      buildTask({ id: "evening", dueDate: today, dueTime: "20:00" }),
      buildTask({ id: "overdue", dueDate: "2027-02-09" }),
      buildDoneTask(today, { id: "doneToday" }),
      buildDoneTask("2027-02-09", { id: "doneYesterday" }),
    ]);

    const { items } = selectTodayItems(seriesList, { now, limit: 4 });

    expect(getKeys(items)).toEqual([
      "overdue",
      "doneToday",
      "evening",
      "assigned",
    ]);
  });

  test("prefers today's tasks to overdue ones", () => {
    const seriesList = toSeriesList([
      buildTask({ dueDate: "2027-02-01" }),
      buildTask({ id: "today", dueDate: today }),
    ]);

    expect(selectTodayItems(seriesList, { now, limit: 1 })).toMatchObject({
      items: [{ id: "today" }],
      remainingCount: 1,
    });
  });

  test.each([
    ["00:40", "2027-02-09", "done"],
    ["07:00", today, "open"],
  ])(
    "has one row at %s for a routine that was ticked after midnight",
    (time, date, status) => {
      const routine = buildRoutine({ dueTime: "22:00" });
      const updatedAt = toInstant(today, "00:30");
      const series = buildSeries(routine, [
        buildCompletion(routine, "2027-02-09", {
          completionTimes: [updatedAt],
          updatedAt,
        }),
      ]);

      const { items } = selectTodayItems([series], {
        now: toInstant(today, time),
        limit: 4,
      });

      expect(items).toMatchObject([{ date, status }]);
    },
  );
});

test("at 00:30 the page of a routine that was done yesterday is today's", () => {
  const routine = buildRoutine({ dueTime: "22:00" });
  const series = buildSeries(routine, [buildCompletion(routine, "2027-02-09")]);

  expect(getCurrentItem(series, toInstant(today, "00:30")).date).toBe(today);
});

test("a daily routine that turns weekly is not due for a missed day", () => {
  const routine = buildRoutine();
  const pastSchedules = [{ ...getSchedule(routine), replacedOn: today }];
  const series = buildSeries({ ...routine, repeat: "weekly", pastSchedules });

  expect(getCurrentItem(series, now).date).toBe("2027-02-15");
});
