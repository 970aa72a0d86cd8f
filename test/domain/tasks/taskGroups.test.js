import { toInstant } from "#domain/calendar";
import {
  groupTasks,
  selectTodayTasks,
  summarizeSeries,
} from "#domain/taskGroups";

import { buildTask } from "../../support/tasks.js";

const today = "2027-02-10";

const getIds = (tasks) => tasks.map((task) => task.id);

function buildDoneTask(date, overrides) {
  const completedAt = toInstant(date, "12:00");
  return buildTask({
    dueDate: date,
    status: "done",
    completedAt,
    ...overrides,
  });
}

test("groups and orders tasks, without the hidden ones", () => {
  const groups = groupTasks(
    [
      buildDoneTask("2027-02-01", { id: "doneFirst" }),
      buildDoneTask("2027-02-02", { id: "doneLast" }),
      buildTask({ id: "undated" }),
      buildTask({ id: "hidden", dueDate: today, isHidden: true }),
      buildTask({ id: "tomorrow", dueDate: "2027-02-11" }),
      buildTask({ id: "evening", dueDate: today, dueTime: "20:00" }),
      buildTask({ id: "morning", dueDate: today, dueTime: "07:00" }),
      buildTask({ id: "yesterday", dueDate: "2027-02-09" }),
    ],
    today,
  );

  expect(groups.map(({ name, tasks }) => [name, getIds(tasks)])).toEqual([
    ["overdue", ["yesterday"]],
    ["today", ["morning", "evening"]],
    ["upcoming", ["tomorrow"]],
    ["undated", ["undated"]],
    ["done", ["doneLast", "doneFirst"]],
  ]);
});

test("two daily tasks left alone for a week are two rows", () => {
  const tasks = ["a", "b"].map((id) =>
    buildTask({ id, dueDate: "2027-02-03", repeat: "daily" }),
  );

  expect(groupTasks(tasks, today)).toEqual([{ name: "overdue", tasks }]);
});

test("Home has the overdue tasks, today's, and those completed today", () => {
  const { tasks } = selectTodayTasks(
    [
      buildTask({ id: "undated" }),
      buildTask({ id: "tomorrow", dueDate: "2027-02-11" }),
      buildTask({ id: "evening", dueDate: today, dueTime: "20:00" }),
      buildTask({ id: "overdue", dueDate: "2027-02-09" }),
      buildDoneTask(today, { id: "doneToday" }),
      buildDoneTask("2027-02-09", { id: "doneYesterday" }),
    ],
    { today, limit: 4 },
  );

  expect(getIds(tasks)).toEqual(["overdue", "doneToday", "evening"]);
});

test("overdue tasks do not displace today's from Home", () => {
  const todayTask = buildTask({ dueDate: today });
  const overdueTask = buildTask({ dueDate: "2027-02-01" });

  expect(
    selectTodayTasks([overdueTask, todayTask], { today, limit: 1 }),
  ).toEqual({ tasks: [todayTask], remainingCount: 1 });
});

test("summarizes a series as its open instance and its completions", () => {
  const seriesId = "walk";
  const instances = [
    buildDoneTask("2027-02-08", { id: "walk" }),
    buildTask({ id: "walk_2", seriesId, dueDate: today }),
    buildDoneTask("2027-02-09", { id: "walk_1", seriesId }),
  ];

  expect(summarizeSeries(instances, today)).toMatchObject([
    {
      id: "walk_2",
      completionCount: 2,
      lastCompletedAt: toInstant("2027-02-09", "12:00"),
    },
  ]);
});
