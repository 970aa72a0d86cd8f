import { range } from "es-toolkit";

import { readData } from "./support/database.js";
import { addSyncedRecord } from "./support/documents.js";
import { callFunction, firestore } from "./support/functions.js";
import { seedConnection } from "./support/seededUsers.js";
import { connectByInvite } from "./support/users.js";

let client;
let therapist;
let connectionId;

beforeEach(async () => {
  ({ client, therapist, connectionId } = await seedConnection());
});

const endConnection = () =>
  callFunction(client, "endConnection", { connectionId });

test("the end of a connection makes its task the client's own", async () => {
  const task = await addSyncedRecord(client, "tasks", {
    title: "Walk",
    assignedBy: therapist.id,
    assignment: { title: "Walk" },
  });

  await endConnection();

  expect(await readData(task.path)).toMatchObject({
    title: "Walk",
    assignedBy: null,
    assignment: null,
    revision: 2,
  });
});

test("the end of a connection unshares more than one page of occurrences", async () => {
  const occurrences = firestore.collection(
    `users/${client.id}/taskOccurrences`,
  );
  const batch = firestore.batch();
  range(201).forEach(() =>
    batch.set(occurrences.doc(), { assignedBy: therapist.id }),
  );
  await batch.commit();

  await endConnection();

  expect((await occurrences.where("assignedBy", "==", null).get()).size).toBe(
    201,
  );
});

test("a reconnection does not reveal a task that format 1 left assigned", async () => {
  await endConnection();
  const task = await addSyncedRecord(client, "tasks", {
    assignedBy: therapist.id,
  });

  await connectByInvite({ client, therapist });

  expect((await readData(task.path)).assignedBy).toBeNull();
});

test("ending an earlier connection again leaves the current one's tasks assigned", async () => {
  await endConnection();
  await connectByInvite({ client, therapist });
  const task = await addSyncedRecord(client, "tasks", {
    assignedBy: therapist.id,
  });

  await endConnection();

  expect((await readData(task.path)).assignedBy).toBe(therapist.id);
});
