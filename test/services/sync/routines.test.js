import { omit } from "es-toolkit";

import { getTaskValues, TASK_DEFAULTS } from "#domain/tasks/task";
import { createTaskService } from "#services/tasks/createTaskService";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { createSignedInClient } from "../../support/firebase/firebaseClient.js";
import {
  buildInstance,
  buildRoutine,
  markAssigned,
} from "../../support/tasks/tasks.js";
import { COLLECTION_NAMES } from "../tasks/support/taskDevice.js";
import {
  createDevice,
  syncInOrder,
  waitUntilPushed,
} from "./support/devices.js";
import { createFirestoreServer } from "./support/firestoreServer.js";

const TARGET = { id: "walk", date: "2027-02-01" };

let users;
let server;
let routine;

beforeEach(async () => {
  users = await createConnectedUsers();
  server = await createFirestoreServer(users.client);
  routine = markAssigned(
    buildRoutine({ ownerId: users.client.id }),
    users.therapist.id,
  );
});

/** Returns an offline device that has pulled the client's tasks. */
async function createTaskPhone() {
  const device = await createDevice(server, COLLECTION_NAMES);
  await syncInOrder(device);
  const service = createTaskService({
    ...device,
    collections: device.sync.collections,
    userId: users.client.id,
  });
  addTeardown(service.stop);
  service.start();
  return { ...device, service };
}

async function readRecords(name) {
  const documents = await server.readDocuments(name);
  return documents.filter(({ isDeleted }) => !isDeleted);
}

async function callAs(account, name, input) {
  const { callFunction } = await createSignedInClient(account);
  return callFunction(name, input);
}

test("two phones migrate the same format 1 instances to one routine", async () => {
  const instances = [
    buildInstance(routine, 0, "2026-02-01"),
    buildInstance(routine, 1, "2026-02-02"),
    buildInstance(routine, 2, "2026-02-03", { status: "open" }),
  ];
  await server.writeRecords(
    "tasks",
    instances.map((instance) => omit(instance, Object.keys(TASK_DEFAULTS))),
  );
  const phones = [await createTaskPhone(), await createTaskPhone()];

  phones.forEach((phone) => phone.setOnline(true));

  for (const { tasks } of phones) {
    await waitUntil(() =>
      expect(tasks.getRecords()).toMatchObject([{ syncState: "synced" }]),
    );
  }
  await waitUntil(async () =>
    expect(await readRecords("tasks")).toMatchObject([
      { id: "walk_2", isHidden: false },
    ]),
  );
  await Promise.all(
    phones.map(({ taskOccurrences }) => waitUntilPushed(taskOccurrences)),
  );
  expect(await readRecords("taskOccurrences")).toMatchObject(
    instances.slice(0, 2).map(({ dueDate, completedAt, assignedBy }) => ({
      id: `walk_${dueDate}`,
      completionTimes: [completedAt],
      assignedBy,
    })),
  );
});

test("an offline tick and edit during a withdrawal stay, and the routine ends", async () => {
  await server.writeRecords("tasks", [routine]);
  const phone = await createTaskPhone();
  const base = getTaskValues(routine);
  await phone.service.setTaskDone(TARGET, true);
  await phone.service.editTask("walk", {
    base,
    edited: { ...base, title: "Run" },
  });

  await callAs(users.therapist, "unassignTask", {
    clientId: users.client.id,
    taskId: "walk",
  });
  await syncInOrder(phone);

  expect(phone.tasks.getRecords()).toMatchObject([
    {
      title: "Run",
      isHidden: true,
      removedBy: "therapist",
      syncState: "synced",
    },
  ]);
  expect(await readRecords("taskOccurrences")).toMatchObject([
    { completionTimes: [expect.any(String)] },
  ]);
});

test("what a phone wrote offline while the connection ended syncs as private", async () => {
  await server.writeRecords("tasks", [routine]);
  const phone = await createTaskPhone();
  const base = getTaskValues(routine);
  await callAs(users.therapist, "endConnection", {
    connectionId: users.connectionId,
  });
  await phone.service.setTaskDone(TARGET, true);
  await phone.service.editTask("walk", {
    base,
    edited: { ...base, title: "Run" },
  });

  phone.setOnline(true);

  await waitUntil(async () => {
    expect(await readRecords("tasks")).toMatchObject([
      { title: "Run", assignedBy: null },
    ]);
    expect(await readRecords("taskOccurrences")).toMatchObject([
      { assignedBy: null },
    ]);
  });
});
