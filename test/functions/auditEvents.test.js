import { Timestamp } from "firebase-admin/firestore";

import { logExport } from "../../functions/src/audit/logExport.js";
import { DAY_MS } from "../../functions/src/config/durations.js";
import { listAuditEvents } from "./support/auditEvents.js";
import { callFunction, expectRefusal, functions } from "./support/functions.js";
import {
  seedClient,
  seedConnection,
  seedInvite,
} from "./support/seededUsers.js";
import { registerClient, registerTherapist } from "./support/users.js";

const TIMES = {
  createdAt: expect.any(Timestamp),
  expiresAt: expect.any(Timestamp),
};

async function expectOneEvent(user, expectedEvent) {
  expect(await listAuditEvents(user, expectedEvent.type)).toEqual([
    { actorId: user.id, userIds: [user.id], ...TIMES, ...expectedEvent },
  ]);
}

test("logs a therapist's registration", async () => {
  await expectOneEvent(await registerTherapist(), {
    type: "therapistRegistered",
    institutionId: expect.any(String),
  });
});

test("an event expires after 730 days", async () => {
  const startMs = Date.now();
  const therapist = await registerTherapist();

  const [{ expiresAt }] = await listAuditEvents(
    therapist,
    "therapistRegistered",
  );

  const loggedAtMs = expiresAt.toMillis() - 730 * DAY_MS;
  expect(loggedAtMs).toBeGreaterThanOrEqual(startMs);
  expect(loggedAtMs).toBeLessThanOrEqual(Date.now());
});

test.each([
  ["en-0123456789ab", "en-0123456789ab"],
  [undefined, null],
])(
  "logs a connection's start once, with consentVersion %s",
  async (consentVersion, expectedVersion) => {
    const client = await registerClient();
    const { therapist, inviteCode, connectionId } = await seedInvite();

    await callFunction(client, "redeemInvite", { inviteCode, consentVersion });
    await callFunction(client, "redeemInvite", { inviteCode, consentVersion });

    await expectOneEvent(client, {
      type: "connectionStarted",
      userIds: [client.id, therapist.id],
      connectionId,
      consentVersion: expectedVersion,
    });
  },
);

test("refuses free text as consentVersion", async () => {
  const input = { inviteCode: "ABCDEFGH", consentVersion: "I am Robin" };

  await expectRefusal(
    callFunction(await registerClient(), "redeemInvite", input),
    "invalid-input",
  );
});

test("logs a connection's end once, with who ended it", async () => {
  const { client, therapist, connectionId } = await seedConnection();

  await callFunction(therapist, "endConnection", { connectionId });
  await callFunction(client, "endConnection", { connectionId });

  await expectOneEvent(therapist, {
    type: "connectionEnded",
    userIds: [client.id, therapist.id],
    connectionId,
  });
});

test("logs an export that skips the first page", async () => {
  const client = await seedClient();

  await callFunction(client, "exportUserData", { cursor: "registrations" });

  await expectOneEvent(client, { type: "dataExported" });
});

test.each([
  ["10:59", 1],
  ["11:00", 2],
])(
  "logs export pages at 10:00 and %s as %i",
  async (secondTime, expectedCount) => {
    const client = await seedClient();

    for (const time of ["10:00", secondTime]) {
      const timeMs = Date.parse(`2027-02-10T${time}Z`);
      await logExport({ actorId: client.id, userId: client.id, timeMs });
    }

    expect(await listAuditEvents(client, "dataExported")).toHaveLength(
      expectedCount,
    );
  },
);

test("a deletion's event outlasts the purge", async () => {
  const client = await registerClient();

  await callFunction(client, "requestAccountDeletion");
  await functions.purgeDeletedAccounts.run();

  await expectOneEvent(client, { type: "accountDeleted" });
});
