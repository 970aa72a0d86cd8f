import { groupBy, maxBy } from "es-toolkit";

import { toInstant } from "#domain/calendar";
import { getInstanceIndex, getLocalDueTime } from "#domain/recurrence";
import { isOpenTask } from "#domain/task";

const GROUP_NAMES = ["overdue", "today", "upcoming", "undated", "done"];

/**
 * Sorts by a string key, then by id. It needs no comparator, whose calls are
 * what makes sorting thousands of tasks slow without a JIT.
 */
function sortTasks(tasks, getKey) {
  const tasksByKey = new Map();
  tasks.forEach((task) => tasksByKey.set(`${getKey(task)} ${task.id}`, task));
  return [...tasksByKey.keys()].sort().map((key) => tasksByKey.get(key));
}

/** Sorts by due time, then by title, so that a tick never moves a task. */
export function sortByDueTime(tasks) {
  return sortTasks(
    tasks,
    (task) => `${getLocalDueTime(task)} ${task.title.toLowerCase()}`,
  );
}

function sortByLatestCompletion(tasks) {
  return sortTasks(tasks, (task) => task.completedAt).reverse();
}

export function getGroupName({ status, dueDate }, today) {
  if (status === "done") {
    return "done";
  }
  if (!dueDate) {
    return "undated";
  }
  if (dueDate === today) {
    return "today";
  }
  return dueDate < today ? "overdue" : "upcoming";
}

/** Returns `{ name, tasks }` for each group that has tasks, in display order. */
export function groupTasks(tasks, today) {
  const tasksByGroup = groupBy(
    tasks.filter((task) => !task.isHidden),
    (task) => getGroupName(task, today),
  );
  return GROUP_NAMES.filter((name) => tasksByGroup[name]).map((name) => {
    const sortGroup = name === "done" ? sortByLatestCompletion : sortByDueTime;
    return { name, tasks: sortGroup(tasksByGroup[name]) };
  });
}

/**
 * Returns `tasks` that are due by `today`: at most `limit` open ones, today's
 * before overdue ones, and at most `limit` that were completed today.
 * `remainingCount` is the number of open ones that were left out.
 */
export function selectTodayTasks(tasks, { today, limit }) {
  const startOfToday = toInstant(today, "00:00");
  const dueTasks = tasks.filter(
    ({ dueDate, completedAt }) =>
      (!completedAt || completedAt >= startOfToday) &&
      dueDate !== null &&
      dueDate <= today,
  );
  const groups = groupTasks(dueTasks, today);
  const getTasks = (name) =>
    groups.find((group) => group.name === name)?.tasks ?? [];
  const openTasks = [...getTasks("today"), ...getTasks("overdue")];
  return {
    tasks: sortByDueTime([
      ...openTasks.slice(0, limit),
      ...getTasks("done").slice(0, limit),
    ]),
    remainingCount: Math.max(0, openTasks.length - limit),
  };
}

function summarizeInstances(instances) {
  const doneInstances = sortByLatestCompletion(
    instances.filter((instance) => instance.status === "done"),
  );
  return {
    ...(maxBy(instances.filter(isOpenTask), getInstanceIndex) ??
      doneInstances[0]),
    completionCount: doneInstances.length,
    lastCompletedAt: doneInstances[0]?.completedAt ?? null,
  };
}

/**
 * Returns the current instance of each series in display order, with the
 * series' `completionCount` and `lastCompletedAt`. `tasks` has no hidden ones.
 */
export function summarizeSeries(tasks, today) {
  const series = Object.values(groupBy(tasks, (task) => task.seriesId));
  return groupTasks(series.map(summarizeInstances), today).flatMap(
    (group) => group.tasks,
  );
}
