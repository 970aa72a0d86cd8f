import { closeConnection } from "../../functions/src/connections/closeConnection.js";
import { readData } from "./support/database.js";
import { addSession, addSyncedRecord } from "./support/documents.js";
import { callFunction, expectRefusal, firestore } from "./support/functions.js";
import {
  bookSession,
  listNoticeKinds,
  listNotices,
} from "./support/notices.js";
import {
  seedClient,
  seedConnection,
  seedTherapist,
} from "./support/seededUsers.js";
import { connectByInvite } from "./support/users.js";

let connection;

beforeEach(async () => {
  connection = await seedConnection();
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
  ["client", seedClient],
  ["therapist", seedTherapist],
])("another %s cannot end it", async (_, seedUser) => {
  await expectRefusal(endConnection(await seedUser()), "not-found");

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
  const { therapist } = await connectByInvite({ client: connection.client });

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

test("a scheduled session is cancelled", async () => {
  const { path } = await addSession(connection, "scheduled");

  await endConnection();

  expect(await readData(path)).toMatchObject({
    status: "ended",
    cancelledAt: expect.anything(),
    endedAt: null,
    activeTherapistId: null,
  });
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
    await connectByInvite({ therapist }),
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

describe("an ending", () => {
  let client;
  let therapist;

  beforeEach(() => {
    ({ client, therapist } = connection);
  });

  const closeConnectionAs = (endedBy) =>
    closeConnection(firestore, { ...connection, endedBy });

  test.each([
    ["client", [], ["clientDisconnected"]],
    ["therapist", ["treatmentEnded"], []],
    ["operator", ["therapistDeactivated"], ["operatorEnded"]],
  ])(
    "by the %s leaves the client %j and the therapist %j",
    async (endedBy, clientKinds, therapistKinds) => {
      await bookSession(connection);

      await closeConnectionAs(endedBy);

      expect(await listNoticeKinds(client)).toEqual(clientKinds);
      expect(await listNoticeKinds(therapist)).toEqual(therapistKinds);
    },
  );

  test.each([
    ["client", "therapist"],
    ["therapist", "client"],
  ])(
    "by the deletion of the %s tells the %s, without a name",
    async (role, otherRole) => {
      await callFunction(connection[role], "requestAccountDeletion");

      expect(await listNotices(connection[otherRole])).toEqual([
        {
          id: `connection-${connection.connectionId}`,
          kind: `${role}Deleted`,
          connectionId: connection.connectionId,
          versionId: expect.any(String),
          createdAt: expect.anything(),
          isSeen: false,
          ...(otherRole === "client" && { isMailed: false }),
        },
      ]);
    },
  );

  test.each(["client", "therapist"])(
    "by the %s is no longer announced after a reconnection",
    async (endedBy) => {
      await closeConnectionAs(endedBy);

      await connectByInvite({ client, therapist });

      expect(await listNotices(client)).toEqual([]);
      expect(await listNotices(therapist)).toEqual([]);
    },
  );

  test("stays announced when the client connects to someone else", async () => {
    await closeConnectionAs("client");

    await connectByInvite({ client });

    expect(await listNoticeKinds(therapist)).toEqual(["clientDisconnected"]);
  });
});
