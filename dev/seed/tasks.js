import {
  addDays,
  toDeviceDate,
  toInstant,
} from "../../src/domain/common/calendar.js";
import { EMPTY_ATTEMPT_VALUES } from "../../src/domain/attempts/attempt.js";
import { createOccurrence } from "../../src/domain/tasks/occurrence.js";
import {
  applyTicks,
  createTask,
  EMPTY_TASK_VALUES,
  getTaskValues,
} from "../../src/domain/tasks/task.js";
import { seedSyncedRecords } from "./syncedRecords.js";
import { TEMPLATES_BY_USER_ID } from "./taskTemplates.js";

const getDate = (dayOffset) => addDays(toDeviceDate(new Date()), dayOffset);
const listFirstStepIds = ({ steps }, count) =>
  steps.slice(0, count).map((step) => step.id);

function buildValues({ dayOffset, ...template }, stepTexts) {
  return getTaskValues({
    ...EMPTY_TASK_VALUES,
    ...template,
    dueDate: dayOffset === undefined ? null : getDate(dayOffset),
    steps: stepTexts.map((text, index) => ({ id: `step-${index}`, text })),
  });
}

function buildTask(template, ids) {
  const {
    assignedBy = null,
    steps = [],
    removedSteps = [],
    doneStepCount = 0,
  } = template;
  const now = new Date().toISOString();
  const task = createTask(buildValues(template, steps), { ...ids, now });
  return {
    ...task,
    assignedBy,
    assignment:
      assignedBy && buildValues(template, [...steps, ...removedSteps]),
    steps: applyTicks(task.steps, listFirstStepIds(task, doneStepCount)),
  };
}

function buildAttempt(task, { rungIndex, ...fields }, recordedAt) {
  return {
    ...EMPTY_ATTEMPT_VALUES,
    id: `attempt-${recordedAt}`,
    kind: task.kind,
    status: "done",
    rung: getTaskValues(task).steps[rungIndex] ?? null,
    recordedAt,
    ...fields,
  };
}

function buildOccurrence(task, { dayOffset, doneStepCount, attempts = [] }) {
  const date = getDate(dayOffset);
  const instant =
    dayOffset < 0 ? toInstant(date, task.dueTime ?? "16:40") : task.updatedAt;
  const isDone = !doneStepCount && attempts.every(({ status }) => !status);
  const stepCount = task.steps.length;
  const tickCount = doneStepCount ?? (attempts.length > 0 ? 0 : stepCount);
  return {
    ...createOccurrence(task, date, instant),
    doneStepIds: listFirstStepIds(task, tickCount),
    stepCount,
    completionTimes: isDone ? [instant] : [],
    attempts: attempts.map((attempt) => buildAttempt(task, attempt, instant)),
  };
}

export async function seedTasks({ firestore }) {
  for (const [userId, templates] of Object.entries(TEMPLATES_BY_USER_ID)) {
    const tasks = templates.map((template, index) =>
      buildTask(template, { id: `task-${index}`, ownerId: userId }),
    );
    const taskOccurrences = templates.flatMap(({ days = [] }, index) =>
      days.map((day) => buildOccurrence(tasks[index], day)),
    );
    for (const [name, records] of Object.entries({ tasks, taskOccurrences })) {
      await seedSyncedRecords(firestore, { userId, name, records });
    }
  }
}
