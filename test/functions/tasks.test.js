import { range } from "es-toolkit";

import { readData } from "./support/database.js";
import { addSyncedRecord } from "./support/documents.js";
import { callFunction, expectRefusal, firestore } from "./support/functions.js";
import { createConnection } from "./support/users.js";

const TASK = {
  id: "walk",
  title: "Take a walk",
  dueDate: "2027-02-10",
  dueTime: "08:00",
  repeat: "daily",
  steps: [{ id: "shoes", text: "Put on shoes" }],
};

let client;
let therapist;
let connectionId;
let taskPath;

beforeEach(async () => {
  ({ client, therapist, connectionId } = await createConnection());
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

function addOwnTask() {
  return addSyncedRecord(client, "tasks", { assignedBy: null, status: "open" });
}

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
    ["the id of a later instance", { id: "walk_1" }],
  ])("refuses %s", async (_, changes) => {
    await expectRefusal(assignTask(changes), "invalid-input");
  });
});

describe("unassignTask", () => {
  test("leaves a tombstone without content", async () => {
    await assignTask();

    await unassignTask();

    expect(await readData(taskPath)).toEqual({
      id: TASK.id,
      assignedBy: therapist.id,
      seriesId: TASK.id,
      revision: 2,
      deviceId: "server",
      saveIds: [expect.any(String), expect.any(String)],
      isDeleted: true,
    });
  });

  test("deletes the series' open instance, and keeps the completed one", async () => {
    await assignTask();
    await firestore.doc(taskPath).update({ status: "done" });
    const nextInstance = await addSyncedRecord(client, "tasks", {
      assignedBy: therapist.id,
      seriesId: TASK.id,
      status: "open",
    });

    await unassignTask();

    expect((await readData(taskPath)).isDeleted).toBe(false);
    expect((await readData(nextInstance.path)).isDeleted).toBe(true);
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
  ["unassignTask", unassignTask],
])("%s refuses a former therapist", async (_, changeTask) => {
  await assignTask();

  await callFunction(client, "endConnection", { connectionId });

  await expectRefusal(changeTask(), "not-connected");
});
