// The rules must accept each kind of document that a reconciliation produces.
import { waitUntil } from "../../support/common/waitUntil.js";
import { buildCompletion, markAssigned } from "../../support/tasks/tasks.js";
import {
  createDevice,
  editRecord,
  readRegistrations,
  syncInOrder,
} from "./support/devices.js";
import { createFirestoreServer } from "./support/firestoreServer.js";
import { buildRegistration, buildTask } from "./support/records.js";

let server;
let task;

beforeEach(async () => {
  server = await createFirestoreServer();
  task = markAssigned(buildTask(server.client));
});

test("restores an entry once the listener reports a lower counter", async () => {
  const device = await createDevice(server);
  const restoreBackup = await server.createBackup();
  const { id } = await device.registrations.save(
    buildRegistration(server.client),
  );
  await syncInOrder(device);
  await restoreBackup();

  device.setOnline(true);

  await waitUntil(async () =>
    expect(await readRegistrations(server)).toMatchObject([{ id }]),
  );
});

test("restores a task that was assigned after the backup as the client's own", async () => {
  const device = await createDevice(server, ["tasks"]);
  const restoreBackup = await server.createBackup(["tasks"]);
  await server.writeRecords("tasks", [
    buildTask(server.client, { assignedBy: "sam" }),
  ]);
  await syncInOrder(device);
  await restoreBackup();

  await syncInOrder(device);

  expect(await server.readDocuments("tasks")).toMatchObject([
    { assignedBy: null },
  ]);
});

test("restores an occurrence of a task that was assigned after the backup", async () => {
  const device = await createDevice(server, ["tasks", "taskOccurrences"]);
  const restoreBackup = await server.createBackup(["tasks", "taskOccurrences"]);
  const occurrence = buildCompletion(task, "2027-02-10");
  await server.writeRecords("tasks", [task]);
  await device.taskOccurrences.save(occurrence);
  await syncInOrder(device);
  await restoreBackup();

  await syncInOrder(device);

  expect(await server.readDocuments("taskOccurrences")).toMatchObject([
    { ...occurrence, assignedBy: null },
  ]);
});

test("restores a later edit of a task that the restore has released", async () => {
  const device = await createDevice(server, ["tasks"]);
  await server.writeRecords("tasks", [task]);
  const restoreBackup = await server.createBackup(["tasks"]);
  await syncInOrder(device);
  await editRecord(device.tasks, task.id, { dueDate: "2027-02-10" });
  await syncInOrder(device);
  await restoreBackup();
  await server.writeRecords("tasks", [
    { ...task, assignedBy: null, assignment: null },
  ]);

  device.setEpoch(1);
  await syncInOrder(device);

  expect(await server.readDocuments("tasks")).toMatchObject([
    { dueDate: "2027-02-10", assignedBy: null },
  ]);
});

test("restores an activity unchanged", async () => {
  const device = await createDevice(server, ["activities"]);
  const restoreBackup = await server.createBackup(["activities"]);
  const activity = {
    id: "0b6f3c1e-7d52-4a8e-9c41-5e2a8f6d7b90",
    name: "Choir",
    isHidden: false,
  };
  await device.activities.save(activity);
  await syncInOrder(device);
  await restoreBackup();

  await syncInOrder(device);

  expect(await server.readDocuments("activities")).toMatchObject([activity]);
});
