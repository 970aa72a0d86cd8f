import { readData } from "./support/database.js";
import { addSession, addSyncedRecord } from "./support/documents.js";
import { callFunction, expectRefusal } from "./support/functions.js";
import {
  createConnection,
  registerClient,
  registerTherapist,
} from "./support/users.js";

let connection;

beforeEach(async () => {
  connection = await createConnection();
});

function endConnection(
  caller = connection.client,
  connectionId = connection.connectionId,
) {
  return callFunction(caller, "endConnection", { connectionId });
}

async function readActiveTherapistId() {
  return (await readData(`users/${connection.client.id}`)).activeTherapistId;
}

test.each(["client", "therapist"])(
  "the %s can end the connection",
  async (role) => {
    await endConnection(connection[role]);

    expect(await readActiveTherapistId()).toBeNull();
    expect(
      await readData(`connections/${connection.connectionId}`),
    ).toMatchObject({
      status: "ended",
      endedBy: role,
      endedAt: expect.anything(),
    });
  },
);

test.each([
  ["client", registerClient],
  ["therapist", registerTherapist],
])("another %s cannot end it", async (_, registerUser) => {
  await expectRefusal(endConnection(await registerUser()), "not-found");

  expect(await readActiveTherapistId()).toBe(connection.therapist.id);
});

test("refuses a connectionId that is a path", async () => {
  await expectRefusal(
    endConnection(connection.client, "a/messages/b"),
    "invalid-input",
  );
});

test("a repeat leaves the client's next connection active", async () => {
  await endConnection();
  const { therapist } = await createConnection({ client: connection.client });

  await endConnection();

  expect(await readActiveTherapistId()).toBe(therapist.id);
});

test("a live session ends", async () => {
  const { path } = await addSession(connection, "live");

  await endConnection();

  expect(await readData(path)).toMatchObject({
    status: "ended",
    endedAt: expect.anything(),
    activeTherapistId: null,
  });
});

test("a scheduled session is deleted", async () => {
  const { path } = await addSession(connection, "scheduled");

  await endConnection();

  expect(await readData(path)).toBeUndefined();
});

test("an ended session stays, without the therapist's access", async () => {
  const { path } = await addSession(connection, "ended");

  await endConnection();

  expect(await readData(path)).toMatchObject({
    status: "ended",
    activeTherapistId: null,
  });
});

test("the therapist's sessions with other clients stay", async () => {
  const { therapist } = connection;
  const { path } = await addSession(
    await createConnection({ therapist }),
    "scheduled",
  );

  await endConnection();

  expect((await readData(path)).activeTherapistId).toBe(therapist.id);
});

test("a shared safety plan becomes private, at a new revision", async () => {
  const { path } = await addSyncedRecord(connection.client, "safetyPlanItems", {
    text: "Call my sister",
    sharedWithTherapistId: connection.therapist.id,
  });

  await endConnection();

  expect(await readData(path)).toMatchObject({
    text: "Call my sister",
    sharedWithTherapistId: null,
    revision: 2,
  });
});
