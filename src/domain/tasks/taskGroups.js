import { groupBy } from "es-toolkit";

import { toDeviceDate } from "#domain/common/calendar";
import { getCompletionTime } from "#domain/tasks/occurrence";
import {
  getCurrentDate,
  getLocalDueTime,
  getRecentRange,
} from "#domain/tasks/schedule";
import {
  createOccurrenceItem,
  createTaskItem,
  getCurrentItem,
  getMainItem,
} from "#domain/tasks/taskItems";
import { isVisibleToOwner, listOccurrences } from "#domain/tasks/taskSeries";

const OPEN_GROUP_NAMES = ["overdue", "today", "upcoming", "undated"];

/**
 * Sorts by a string key, then by id. It needs no comparator, whose calls are
 * what makes sorting thousands of records slow without a JIT.
 */
function sortByKey(records, getKey) {
  const recordsByKey = new Map(
    records.map((record) => [`${getKey(record)} ${record.id}`, record]),
  );
  return [...recordsByKey.keys()].sort().map((key) => recordsByKey.get(key));
}

/** Sorts by due time, then by title, so the order is independent of `done`. */
export function sortByDueTime(tasks) {
  return sortByKey(
    tasks,
    (task) => `${getLocalDueTime(task)} ${task.title.toLowerCase()}`,
  );
}

export function getGroupName({ status, dueDate }, today) {
  if (status !== "open") {
    return status;
  }
  if (!dueDate) {
    return "undated";
  }
  if (dueDate === today) {
    return "today";
  }
  return dueDate < today ? "overdue" : "upcoming";
}

function listCompletions(series) {
  const { id, status, completedAt } = series.task;
  const completions = listOccurrences(series)
    .filter(getCompletionTime)
    .map((occurrence) => ({
      id: occurrence.id,
      completedAt: getCompletionTime(occurrence),
      series,
      occurrence,
    }));
  return status === "done" && isVisibleToOwner(series)
    ? [...completions, { id, completedAt, series }]
    : completions;
}

/** `isLocked` is true if the item could not be ticked again after an untick. */
function createDoneItem({ series, occurrence }, now) {
  const { task } = series;
  if (!occurrence) {
    return { ...createTaskItem(series), isLocked: task.isHidden };
  }
  const { date, originalTexts } = occurrence;
  const isPast =
    date < getRecentRange(toDeviceDate(now)).startDate &&
    date !== getCurrentDate(task, now);
  return {
    ...createOccurrenceItem(series, date),
    title: originalTexts[0] ?? task.title,
    isLocked: task.isHidden || isPast,
  };
}

/** An ended task that has a completion is reachable through that. */
function isListedAsEnded(series) {
  return (
    isVisibleToOwner(series) && !listOccurrences(series).some(getCompletionTime)
  );
}

/**
 * Returns `{ name, items, totalCount }` for each group that has items, in
 * display order. The group "done" has only its latest `doneLimit` items.
 */
export function groupTaskItems(seriesList, { now, doneLimit }) {
  const today = toDeviceDate(now);
  const mainItems = seriesList.flatMap((series) => {
    const item = getMainItem(series, now);
    return item.status !== "ended" || isListedAsEnded(series) ? item : [];
  });
  const itemsByGroup = groupBy(mainItems, (item) => getGroupName(item, today));
  function createGroup(name) {
    const items = sortByDueTime(itemsByGroup[name] ?? []);
    return { name, items, totalCount: items.length };
  }

  const completions = seriesList.flatMap(listCompletions);
  const doneItems = sortByKey(completions, ({ completedAt }) => completedAt)
    .reverse()
    .slice(0, doneLimit)
    .map((completion) => createDoneItem(completion, now));

  return [
    ...OPEN_GROUP_NAMES.map(createGroup),
    { name: "done", items: doneItems, totalCount: completions.length },
    createGroup("ended"),
  ].filter((group) => group.totalCount > 0);
}

/**
 * Returns at most one item a series that is due by `now`, or is assigned and
 * undated: up to `limit` open ones, today's first, and up to `limit` that were
 * completed today. `remainingCount` is the number of open ones left out.
 */
export function selectTodayItems(seriesList, { now, limit }) {
  const today = toDeviceDate(now);
  const isDoneToday = ({ completedAt }) =>
    completedAt !== null && toDeviceDate(completedAt) === today;
  const isDue = ({ dueDate, assignedBy }) =>
    dueDate ? dueDate <= today : assignedBy !== null;

  const dueItems = seriesList
    .filter(({ task }) => !task.isHidden)
    .map((series) => {
      const item = getCurrentItem(series, now);
      return isDoneToday(item) ? item : getMainItem(series, now);
    })
    .filter((item) => isDue(item) && (!item.completedAt || isDoneToday(item)));
  const itemsByGroup = groupBy(sortByDueTime(dueItems), (item) =>
    getGroupName(item, today),
  );
  const getItems = (name) => itemsByGroup[name] ?? [];
  const openItems = ["today", "overdue", "undated"].flatMap(getItems);
  const doneItems = sortByKey(getItems("done"), (item) => item.completedAt);
  return {
    items: sortByDueTime([
      ...openItems.slice(0, limit),
      ...doneItems.slice(-limit),
    ]),
    remainingCount: Math.max(0, openItems.length - limit),
  };
}
