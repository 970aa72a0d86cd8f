// A series is `{ task, occurrencesByDate }`: a task with its history.
import { groupBy, keyBy } from "es-toolkit";

import {
  addDays,
  listDatesBetween,
  toDeviceDate,
} from "#domain/common/calendar";
import {
  convertInstances,
  needsConversion,
} from "#domain/tasks/convertInstances";
import { getAnswer } from "#domain/tasks/occurrence";
import {
  findScheduledDate,
  getCurrentDate,
  getIntervalDays,
  getScheduleOn,
  isRoutine,
  isScheduledOn,
} from "#domain/tasks/schedule";

export function groupBySeries(records) {
  return groupBy(records, (record) => record.seriesId);
}

/** Returns each series in the records. Format 1 instances convert in memory. */
export function listSeries({ tasks, occurrences }) {
  const occurrencesBySeries = groupBySeries(occurrences);

  return Object.values(groupBySeries(tasks)).map((instances) => {
    const storedByDate = keyBy(
      occurrencesBySeries[instances[0].seriesId] ?? [],
      (occurrence) => occurrence.date,
    );
    if (!needsConversion(instances)) {
      return { task: instances[0], occurrencesByDate: storedByDate };
    }
    const { task, convertedByDate } = convertInstances(instances, storedByDate);
    return { task, occurrencesByDate: { ...storedByDate, ...convertedByDate } };
  });
}

/** `taskId` can be that of any format 1 instance, as in a delivered reminder. */
export function getSeriesId(taskId) {
  return taskId?.replace(/_\d+$/, "");
}

export function findSeries(seriesList, taskId) {
  const seriesId = getSeriesId(taskId);
  return seriesList.find(({ task }) => task.seriesId === seriesId) ?? null;
}

export function listOccurrences({ occurrencesByDate }) {
  return Object.values(occurrencesByDate);
}

function hasHistory(series) {
  return listOccurrences(series).some(
    (occurrence) => getAnswer(occurrence) || occurrence.attempts.length > 0,
  );
}

/** A running routine is only ended. A second removal deletes its history. */
export function keepsHistoryOnRemoval(series) {
  return isRoutine(series.task) && !series.task.isHidden && hasHistory(series);
}

/** False for a removed task that is stored only to inform the therapist. */
export function isVisibleToOwner(series) {
  const { isHidden, status, removedBy } = series.task;
  const hasCompletion = status === "done" && removedBy !== "client";
  return !isHidden || hasCompletion || hasHistory(series);
}

/** Returns the occurrences from the scheduled `date` until the next interval. */
export function listIntervalOccurrences({ task, occurrencesByDate }, date) {
  const intervalDays = getIntervalDays(getScheduleOn(task, date));
  return listDatesBetween(date, addDays(date, intervalDays - 1)).flatMap(
    (day) => occurrencesByDate[day] ?? [],
  );
}

/** Returns a routine's first unanswered date from `fromDate` on, or null. */
export function findOpenDate(series, fromDate) {
  let date = findScheduledDate(series.task, fromDate);
  while (date && listIntervalOccurrences(series, date).some(getAnswer)) {
    date = findScheduledDate(series.task, addDays(date, 1));
  }
  return date;
}

/** Returns the date of a routine's one open occurrence, or null after its end. */
export function getOpenDate(series, now) {
  if (series.task.isHidden) {
    return null;
  }
  const date = getCurrentDate(series.task, now);
  return date && !listIntervalOccurrences(series, date).some(getAnswer)
    ? date
    : findOpenDate(series, toDeviceDate(now));
}

/** Returns `{ date, answer, isScheduled }` for each date of the range. */
export function listDays({ task, occurrencesByDate }, { startDate, endDate }) {
  const stopDate = task.isHidden
    ? toDeviceDate(task.removedAt ?? task.updatedAt)
    : null;
  return listDatesBetween(startDate, endDate).map((date) => ({
    date,
    answer: getAnswer(occurrencesByDate[date]),
    isScheduled: (!stopDate || date < stopDate) && isScheduledOn(task, date),
  }));
}
