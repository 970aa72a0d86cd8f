import { omit, range } from "es-toolkit";

import { readData } from "./support/database.js";
import { addSyncedRecord } from "./support/documents.js";
import { callFunction, expectRefusal, firestore } from "./support/functions.js";
import { listNotices } from "./support/notices.js";
import { seedConnection } from "./support/seededUsers.js";

const TASK = {
  id: "walk",
  title: "Take a walk",
  dueDate: "2027-02-10",
  dueTime: "08:00",
  repeat: "daily",
  weekdays: [1, 3, 5],
  endDate: null,
  kind: "activity",
  instructions: "Ten minutes is enough",
  resourceId: null,
  steps: [{ id: "shoes", text: "Put on shoes" }],
};

const VALUES = omit(TASK, ["id"]);

let client;
let therapist;
let connectionId;
let taskPath;

beforeEach(async () => {
  ({ client, therapist, connectionId } = await seedConnection());
  taskPath = `users/${client.id}/tasks/${TASK.id}`;
});

function assignTask(changes) {
  return callFunction(therapist, "assignTask", {
    clientId: client.id,
    task: { ...TASK, ...changes },
  });
}

function unassignTask(taskId = TASK.id) {
  return callFunction(therapist, "unassignTask", {
    clientId: client.id,
    taskId,
  });
}

function editTask(changes, taskId = TASK.id) {
  return callFunction(therapist, "editAssignedTask", {
    clientId: client.id,
    taskId,
    base: VALUES,
    edited: { ...VALUES, ...changes },
    today: "2027-02-15",
  });
}

function addOwnTask() {
  return addSyncedRecord(client, "tasks", { assignedBy: null, status: "open" });
}

test("the client has a notice of a task until it is withdrawn", async () => {
  await assignTask();
  expect(await listNotices(client)).toMatchObject([
    { kind: "taskAssigned", taskId: TASK.id },
  ]);

  await unassignTask();

  expect(await listNotices(client)).toEqual([]);
});

describe("assignTask", () => {
  test("stores the task at the client's next revision", async () => {
    await addOwnTask();

    await assignTask();

    expect(await readData(`users/${client.id}/syncCounters/tasks`)).toEqual({
      revision: 2,
    });
    expect(await readData(taskPath)).toEqual({
      ...TASK,
      ownerId: client.id,
      assignedBy: therapist.id,
      seriesId: TASK.id,
      status: "open",
      completedAt: null,
      steps: [{ id: "shoes", text: "Put on shoes", done: false }],
      isHidden: false,
      pastSchedules: [],
      assignment: VALUES,
      removedBy: null,
      removedAt: null,
      updatedAt: expect.any(String),
      revision: 2,
      deviceId: "server",
      saveIds: [expect.any(String)],
      isDeleted: false,
    });
  });

  test("generates an id for a task without one", async () => {
    const { taskId } = await assignTask({ id: null });

    expect(await readData(`users/${client.id}/tasks/${taskId}`)).toMatchObject({
      id: taskId,
      seriesId: taskId,
    });
  });

  test("keeps the client's progress when the call is repeated", async () => {
    await assignTask();
    await firestore.doc(taskPath).update({ status: "done" });

    await assignTask();

    expect(await readData(taskPath)).toMatchObject({
      status: "done",
      revision: 1,
    });
  });

  test("refuses the id of the client's own task", async () => {
    const { id } = await addOwnTask();

    await expectRefusal(assignTask({ id }), "invalid-input");
  });

  test.each([
    ["an empty title", { title: " " }],
    ["a date that does not exist", { dueDate: "2027-02-30" }],
    ["a time with seconds", { dueTime: "08:00:00" }],
    ["a time without a date", { dueDate: null, repeat: "none" }],
    ["a repeat without a date", { dueDate: null, dueTime: null }],
    [
      "51 steps",
      { steps: range(51).map((index) => ({ id: `${index}`, text: "Step" })) },
    ],
    ["two steps with one id", { steps: [...TASK.steps, ...TASK.steps] }],
    ["an unknown kind", { kind: "other" }],
    ["a daily task without weekdays", { weekdays: [] }],
    ["an end before the start", { endDate: "2027-02-09" }],
    ["a ladder without rungs", { kind: "fearLadder", steps: [] }],
    ["an article task without an article", { kind: "article" }],
    ["a daily questionnaire", { kind: "questionnaire", resourceId: "scale" }],
    [
      "a questionnaire task without a questionnaire",
      { kind: "questionnaire", repeat: "weekly" },
    ],
    ["the id of a later instance", { id: "walk_1" }],
  ])("refuses %s", async (_, changes) => {
    await expectRefusal(assignTask(changes), "invalid-input");
  });
});

describe("editAssignedTask", () => {
  const COAT = { id: "coat", text: "Coat" };

  beforeEach(() => assignTask());

  test("keeps the client's ticks, words and time, also when it is repeated", async () => {
    const clientSteps = [
      { id: "shoes", text: "Put on boots", done: true },
      { id: "noor", text: "Call Noor", done: false },
    ];
    const clientFields = { title: "Walk with Noor", dueTime: "20:00" };
    await firestore
      .doc(taskPath)
      .update({ ...clientFields, steps: clientSteps });
    const changes = {
      title: "Stroll",
      instructions: "Go slowly",
      steps: [COAT],
    };

    await editTask(changes);
    await editTask(changes);

    expect(await readData(taskPath)).toMatchObject({
      ...clientFields,
      instructions: "Go slowly",
      steps: [{ ...COAT, done: false }, ...clientSteps],
      assignment: { ...VALUES, ...changes },
    });
  });

  test("applies a correction of an edit whose reply was lost", async () => {
    await editTask({ title: "Strol", dueTime: "09:00", steps: [COAT] });

    await editTask({ title: "Stroll" });

    expect(await readData(taskPath)).toMatchObject({
      ...VALUES,
      title: "Stroll",
    });
  });

  test("does not restore a step that the client removed", async () => {
    await firestore.doc(taskPath).update({ steps: [] });

    await editTask({ title: "Stroll" });

    expect(await readData(taskPath)).toMatchObject({
      title: "Stroll",
      steps: [],
    });
  });

  test("keeps the schedule of the past days", async () => {
    await editTask({ repeat: "biweekly" });

    expect(await readData(taskPath)).toMatchObject({
      repeat: "biweekly",
      pastSchedules: [{ repeat: "daily", replacedOn: "2027-02-15" }],
    });
  });

  test("refuses a merge of more than 50 steps", async () => {
    const steps = range(50).map((index) => ({
      id: `${index}`,
      text: "Step",
      done: false,
    }));
    await firestore.doc(taskPath).update({ steps });

    await expectRefusal(editTask({ steps: [COAT] }), "too-many-steps");
  });

  test("treats a withdrawn task as absent", async () => {
    await unassignTask();

    await expectRefusal(editTask(), "not-found");
  });

  test("treats the client's own task as absent", async () => {
    const { id } = await addOwnTask();

    await expectRefusal(editTask({}, id), "not-found");
  });
});

describe("unassignTask", () => {
  test("hides the task at the next revision", async () => {
    await assignTask();

    await unassignTask();

    expect(await readData(taskPath)).toMatchObject({
      isHidden: true,
      removedBy: "therapist",
      revision: 2,
    });
  });

  test("ends the open instance of a format 1 series, and keeps the completed one", async () => {
    await assignTask();
    await firestore.doc(taskPath).update({ status: "done" });
    const nextInstance = await addSyncedRecord(client, "tasks", {
      assignedBy: therapist.id,
      seriesId: TASK.id,
      status: "open",
    });

    await unassignTask();

    expect((await readData(taskPath)).isHidden).toBe(false);
    expect((await readData(nextInstance.path)).isHidden).toBe(true);
  });

  test("succeeds when the call is repeated", async () => {
    await assignTask();
    await unassignTask();

    expect(await unassignTask()).toEqual({});
  });

  test("treats the client's own task as absent", async () => {
    const { id } = await addOwnTask();

    await expectRefusal(unassignTask(id), "not-found");
  });
});

test.each([
  ["assignTask", assignTask],
  ["editAssignedTask", editTask],
  ["unassignTask", unassignTask],
])("%s refuses a former therapist", async (_, changeTask) => {
  await assignTask();

  await callFunction(client, "endConnection", { connectionId });

  await expectRefusal(changeTask(), "not-connected");
});
