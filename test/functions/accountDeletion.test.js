import { addTeardown } from "../support/common/teardowns.js";
import {
  clearDatabase,
  listAllDocuments,
  readData,
} from "./support/database.js";
import { addPrivateNote } from "./support/documents.js";
import { exportRecords } from "./support/exportPages.js";
import {
  CLIENT_TEXT,
  fillCollections,
  getCollectionNames,
  THERAPIST_TEXT,
} from "./support/fillCollections.js";
import {
  auth,
  callFunction,
  expectRefusal,
  firestore,
  functions,
} from "./support/functions.js";
import { registerClient, registerConnectedUsers } from "./support/users.js";

let connection;

beforeEach(async () => {
  await clearDatabase();
  connection = await registerConnectedUsers();
});

async function deleteAccount(user) {
  await callFunction(user, "requestAccountDeletion");
  await functions.purgeDeletedAccounts.run();
}

async function findCollectionsWith(text) {
  const documents = await listAllDocuments();
  return getCollectionNames(
    documents.filter((document) =>
      JSON.stringify(document.data()).includes(text),
    ),
  );
}

test.each(["auth_time", "signedInAt"])(
  "refuses a token whose %s is six minutes old",
  async (claim) => {
    const claims = { [claim]: Math.floor(Date.now() / 1000) - 6 * 60 };

    await expectRefusal(
      callFunction({ ...connection.client, claims }, "requestAccountDeletion"),
      "recent-sign-in-required",
    );
  },
);

test.each(["client", "therapist"])(
  "a %s's request ends the connection and the sign-in at once",
  async (role) => {
    await callFunction(connection[role], "requestAccountDeletion");

    expect(
      await readData(`connections/${connection.connectionId}`),
    ).toMatchObject({ status: "ended", endedBy: role });
    await expect(auth.getUser(connection[role].id)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  },
);

test("the next scheduled run finishes a purge that failed halfway", async () => {
  await fillCollections(connection);
  await callFunction(connection.client, "requestAccountDeletion");
  const recursiveDelete = firestore.recursiveDelete.bind(firestore);
  const spy = jest
    .spyOn(firestore, "recursiveDelete")
    .mockImplementation((ref) =>
      ref.id === "messages"
        ? Promise.reject(new Error("Unavailable"))
        : recursiveDelete(ref),
    );
  addTeardown(() => spy.mockRestore());
  await expect(functions.purgeDeletedAccounts.run()).rejects.toThrow();
  expect(await findCollectionsWith(CLIENT_TEXT)).toContain("messages");
  spy.mockRestore();

  await functions.purgeDeletedAccounts.run();

  expect(await findCollectionsWith(CLIENT_TEXT)).toEqual([]);
});

test("a new account with a deleted account's address is empty", async () => {
  const { email } = connection.client;
  await fillCollections(connection);
  await callFunction(connection.client, "requestAccountDeletion");

  const { auditEvents, ...records } = await exportRecords(
    await registerClient({ email }),
  );

  expect(auditEvents.filter(({ type }) => type !== "dataExported")).toEqual([]);
  expect(Object.values(records).flat()).toEqual(records.users);
});

test("a late purge leaves a new account with the same address", async () => {
  const { email } = connection.client;
  await callFunction(connection.client, "requestAccountDeletion");
  const newClient = await registerClient({ email });

  await functions.purgeDeletedAccounts.run();

  expect((await auth.getUserByEmail(email)).uid).toBe(newClient.id);
  expect(await readData(`users/${newClient.id}`)).toMatchObject({
    deletedAt: null,
  });
});

describe("when a therapist deletes their account", () => {
  beforeEach(() => fillCollections(connection));

  test("only their notes of ended sessions stay", async () => {
    await deleteAccount(connection.therapist);

    expect(await findCollectionsWith(THERAPIST_TEXT)).toEqual(["notes"]);
  });

  test("their address, profile and open invites are deleted", async () => {
    const { therapist } = connection;
    const { inviteCode } = await callFunction(therapist, "createInvite");

    await deleteAccount(therapist);

    expect(await findCollectionsWith(therapist.email)).toEqual([]);
    expect(await findCollectionsWith(inviteCode)).toEqual([]);
    expect(await readData(`therapistProfiles/${therapist.id}`)).toBeUndefined();
  });

  test("the client keeps what is their own", async () => {
    const expected = await findCollectionsWith(CLIENT_TEXT);

    await deleteAccount(connection.therapist);

    expect(await findCollectionsWith(CLIENT_TEXT)).toEqual(expected);
  });
});

describe("a private note of an ended connection", () => {
  let noteRef;

  beforeEach(async () => {
    const { client, connectionId } = connection;
    noteRef = await addPrivateNote(connection, "A hypothesis");
    await callFunction(client, "endConnection", { connectionId });
  });

  test.each(["client", "therapist"])(
    "is deleted with the %s's account",
    async (role) => {
      await callFunction(connection[role], "requestAccountDeletion");
      await functions.purgeDeletedAccounts.run();

      expect((await noteRef.get()).exists).toBe(false);
    },
  );
});
