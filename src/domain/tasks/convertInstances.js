// Format 1 stored a routine as one task for each date: an instance, with the id
// `seriesId` or `${seriesId}_${index}`.
import { isEqual, maxBy, minBy, pick, union } from "es-toolkit";

import { toDeviceDate } from "#domain/common/calendar";
import { createOccurrence } from "#domain/tasks/occurrence";
import {
  getSchedule,
  isRoutine,
  MAX_PAST_SCHEDULE_COUNT,
} from "#domain/tasks/schedule";
import {
  applyTicks,
  countDoneSteps,
  getTaskValues,
  isOpenTask,
  listDoneStepIds,
} from "#domain/tasks/task";

function getInstanceIndex({ id, seriesId }) {
  return id === seriesId ? 0 : Number(id.slice(seriesId.length + 1));
}

function hasProgress(instance) {
  return instance.completedAt !== null || countDoneSteps(instance) > 0;
}

function listTexts({ title, steps }) {
  return [title, ...steps.map((step) => step.text)];
}

/** Also true of a ticked task that has since been given a repeat. */
export function needsConversion(instances) {
  const [first] = instances;
  return instances.length > 1 || (isRoutine(first) && hasProgress(first));
}

/** Adds the schedule of the dates on which `instances` were completed. */
function listPastSchedules(task, instances) {
  const history = instances.filter(
    (instance) => isRoutine(instance) && instance.completedAt,
  );
  const first = minBy(history, getInstanceIndex);
  const replacedOn = task.pastSchedules[0]?.dueDate ?? task.dueDate;
  if (!first || !replacedOn || first.dueDate >= replacedOn) {
    return task.pastSchedules;
  }
  const { dueDate, completedAt } = maxBy(history, getInstanceIndex);
  // The UTC date, so that devices in different time zones agree.
  const endDate = [dueDate, completedAt.slice(0, 10)].sort()[1];
  return [
    { ...getSchedule(first), endDate, replacedOn },
    ...task.pastSchedules,
  ].slice(-MAX_PAST_SCHEDULE_COUNT);
}

/**
 * The instance with the highest index becomes the routine, so no device deletes
 * the one that a device with more instances keeps.
 */
function createRoutine(instances) {
  const last = maxBy(instances, getInstanceIndex);
  if (!isRoutine(last)) {
    return last;
  }
  const open = maxBy(instances.filter(isOpenTask), getInstanceIndex);
  const removed = instances.find((instance) => instance.removedBy);
  const source = last.removedBy ? last : (open ?? last);
  const task = { ...last, ...getTaskValues(source) };
  return {
    ...task,
    ...pick(removed ?? last, ["removedBy", "removedAt"]),
    isHidden: Boolean(removed) || !open,
    status: "open",
    completedAt: null,
    steps: applyTicks(source.steps, []),
    pastSchedules: listPastSchedules(task, instances),
  };
}

function getInstanceDate({ status, dueDate, completedAt, updatedAt }) {
  // An open task with `completedAt` was done before it got its schedule.
  const hasOwnDate = dueDate && (status === "done" || !completedAt);
  return hasOwnDate ? dueDate : toDeviceDate(completedAt ?? updatedAt);
}

function addInstance(occurrence, instance, task) {
  const texts = listTexts(instance);
  const { completedAt, updatedAt } = instance;
  return {
    ...occurrence,
    doneStepIds: union(occurrence.doneStepIds, listDoneStepIds(instance)),
    stepCount: instance.steps.length,
    completionTimes: completedAt ? [completedAt] : occurrence.completionTimes,
    originalTexts: isEqual(texts, listTexts(task))
      ? occurrence.originalTexts
      : union(occurrence.originalTexts, texts),
    updatedAt: [occurrence.updatedAt, updatedAt].sort()[1],
  };
}

/**
 * Converts the `instances` of one series. Returns its one `task`, and by date
 * the occurrences that `storedByDate` lacks or has in an older version.
 * Idempotent.
 */
export function convertInstances(instances, storedByDate) {
  const task = createRoutine(instances);
  const hasHistory = (instance) =>
    instance !== task &&
    (hasProgress(instance) ||
      (!instance.isHidden && !isEqual(listTexts(instance), listTexts(task))));

  const convertedByDate = {};
  for (const instance of instances.filter(hasHistory)) {
    const date = getInstanceDate(instance);
    const stored = storedByDate[date];
    if (!stored || stored.updatedAt < instance.updatedAt) {
      const occurrence =
        convertedByDate[date] ??
        stored ??
        createOccurrence(task, date, instance.updatedAt);
      convertedByDate[date] = addInstance(occurrence, instance, task);
    }
  }
  return { task, convertedByDate };
}
