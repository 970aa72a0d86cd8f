import { randomUUID } from "node:crypto";

import { toInstant } from "#domain/common/calendar";
import { EMPTY_ATTEMPT_VALUES } from "#domain/attempts/attempt";
import { createOccurrence } from "#domain/tasks/occurrence";
import {
  createTask,
  EMPTY_TASK_VALUES,
  getTaskValues,
} from "#domain/tasks/task";
import { listSeries } from "#domain/tasks/taskSeries";

/** Returns steps whose id is their text. Those in `doneTexts` are ticked. */
export function buildSteps(texts, doneTexts = []) {
  return texts.map((text) => ({
    id: text,
    text,
    done: doneTexts.includes(text),
  }));
}

export function buildTask({ id = randomUUID(), ...overrides } = {}) {
  const task = createTask(
    { ...EMPTY_TASK_VALUES, title: "Take a walk" },
    { id, ownerId: "client", now: new Date().toISOString() },
  );
  return { ...task, ...overrides };
}

/** Returns the daily routine "walk", which starts on Monday 1 February 2027. */
export function buildRoutine(overrides) {
  return buildTask({
    id: "walk",
    dueDate: "2027-02-01",
    repeat: "daily",
    ...overrides,
  });
}

/** Returns `task` as the function `assignTask` stores it. */
export function markAssigned(task, assignedBy = "therapist") {
  return { ...task, assignedBy, assignment: getTaskValues(task) };
}

export function buildOccurrence(task, date, overrides) {
  return {
    ...createOccurrence(task, date, toInstant(date, "12:00")),
    ...overrides,
  };
}

export function buildCompletion(task, date, overrides) {
  const completionTimes = [toInstant(date, "12:00")];
  return buildOccurrence(task, date, { completionTimes, ...overrides });
}

export function buildAttempt(overrides) {
  return {
    ...EMPTY_ATTEMPT_VALUES,
    id: randomUUID(),
    kind: "activity",
    status: "done",
    recordedAt: toInstant("2027-02-10", "12:00"),
    ...overrides,
  };
}

export function buildSeries(task, occurrences = []) {
  return listSeries({ tasks: [task], occurrences })[0];
}

/** Returns the format 1 instance `index` of `routine`, by default done on its date. */
export function buildInstance(routine, index, dueDate, overrides) {
  const updatedAt = toInstant(dueDate, "12:00");
  const status = overrides?.status ?? "done";
  return {
    ...routine,
    id: index === 0 ? routine.id : `${routine.id}_${index}`,
    dueDate,
    status,
    completedAt: status === "done" ? updatedAt : null,
    updatedAt,
    ...overrides,
  };
}
