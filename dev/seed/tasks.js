import { addDays, toDeviceDate, toInstant } from "../../src/domain/calendar.js";
import { createNextInstance } from "../../src/domain/recurrence.js";
import { createTask } from "../../src/domain/task.js";
import { CONNECTED_CLIENTS, LOGINS } from "./logins.js";
import { seedSyncedRecords } from "./syncedRecords.js";

const assignedBy = LOGINS.therapist.id;

const MORNING_ROUTINE = {
  title: "Morning routine",
  dayOffset: -6,
  dueTime: "08:00",
  repeat: "daily",
  completionCount: 6,
  steps: ["Open the curtains", "Drink a glass of water", "Eat something small"],
  doneStepCount: 2,
};
const WORRY_TIME = {
  assignedBy,
  title: "Fifteen minutes of worry time",
  dayOffset: -4,
  dueTime: "18:30",
  repeat: "daily",
  completionCount: 4,
  steps: ["Set a timer", "Write down each worry", "Circle one you can act on"],
  doneStepCount: 1,
};
const CALL_A_FRIEND = {
  assignedBy,
  title: "Ring a friend",
  dayOffset: -5,
  repeat: "weekly",
  completionCount: 1,
  steps: ["Choose who to ring", "Ask when it suits them", "Make the call"],
};
const THOUGHT_RECORD = {
  assignedBy,
  title: "Fill in a thought record after the team meeting",
  dayOffset: -2,
  completionCount: 1,
};
const PRESCRIPTION = { title: "Pick up my prescription", dayOffset: -1 };
const SWIM = { title: "Swim with Noor", dayOffset: 3, dueTime: "10:30" };
const POST = {
  title: "Open the pile of post",
  steps: ["Put it all on the table", "Open three letters", "Answer one"],
  doneStepCount: 1,
};

const [client, amira, jonas, , max] = CONNECTED_CLIENTS;
const TEMPLATES_BY_USER_ID = {
  [client.id]: [
    MORNING_ROUTINE,
    WORRY_TIME,
    CALL_A_FRIEND,
    THOUGHT_RECORD,
    PRESCRIPTION,
    SWIM,
    POST,
  ],
  [LOGINS.soloClient.id]: [MORNING_ROUTINE, SWIM, POST],
  [amira.id]: [{ ...WORRY_TIME, completionCount: 2 }, POST],
  [jonas.id]: [CALL_A_FRIEND, THOUGHT_RECORD],
  [max.id]: [CALL_A_FRIEND],
};

function tickSteps(task, doneStepCount) {
  const steps = task.steps.map((step, index) => ({
    ...step,
    done: index < doneStepCount,
  }));
  return { ...task, steps };
}

function buildFirstInstance(template, { id, ownerId }) {
  const { title, dayOffset, dueTime = null, repeat = "none" } = template;
  const now = new Date().toISOString();
  const dueDate =
    dayOffset === undefined ? null : addDays(toDeviceDate(now), dayOffset);
  const steps = (template.steps ?? []).map((text, index) => ({
    id: `step-${index}`,
    text,
  }));
  return createTask(
    { title, dueDate, dueTime, repeat, steps },
    { id, ownerId, assignedBy: template.assignedBy, now },
  );
}

/** Completes `completionCount` instances, from `task` on, each on its due date. */
function buildSeries(task, { completionCount = 0, doneStepCount = 0 }) {
  if (completionCount === 0) {
    return [tickSteps(task, doneStepCount)];
  }
  const completedTask = {
    ...tickSteps(task, task.steps.length),
    status: "done",
    completedAt: toInstant(task.dueDate, task.dueTime ?? "16:40"),
  };
  if (task.repeat === "none") {
    return [completedTask];
  }
  return [
    completedTask,
    ...buildSeries(createNextInstance(completedTask), {
      completionCount: completionCount - 1,
      doneStepCount,
    }),
  ];
}

export async function seedTasks({ firestore }) {
  for (const [userId, templates] of Object.entries(TEMPLATES_BY_USER_ID)) {
    const records = templates.flatMap((template, index) =>
      buildSeries(
        buildFirstInstance(template, { id: `task-${index}`, ownerId: userId }),
        template,
      ),
    );
    await seedSyncedRecords(firestore, { userId, name: "tasks", records });
  }
}
