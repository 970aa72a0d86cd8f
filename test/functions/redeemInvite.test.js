import { Timestamp } from "firebase-admin/firestore";

import { buildConnectionDocument } from "../../dev/seed/documents.js";
import { createEmail } from "../support/account/accounts.js";
import { readData } from "./support/database.js";
import {
  callFunction,
  expectRefusal,
  firestore,
  getOutcome,
  repeatCall,
} from "./support/functions.js";
import { seedClient, seedInvite } from "./support/seededUsers.js";
import { connectByInvite } from "./support/users.js";

let client;
let invite;

beforeEach(async () => {
  client = await seedClient();
  invite = await seedInvite();
});

function previewInvite(inviteCode = invite.inviteCode) {
  return callFunction(client, "previewInvite", { inviteCode });
}

function redeemInvite(inviteCode = invite.inviteCode) {
  return callFunction(client, "redeemInvite", { inviteCode });
}

function readConnection(connectionId = invite.connectionId) {
  return readData(`connections/${connectionId}`);
}

test("a preview names the therapist", async () => {
  expect(await previewInvite()).toEqual({
    therapistName: "Sam Vos",
    therapistEmail: invite.therapist.email,
    institutionName: "Harbour Clinic",
  });
});

test("a preview leaves the connection pending", async () => {
  await previewInvite();

  expect(await readConnection()).toMatchObject({
    status: "pending",
    clientId: null,
  });
});

test("redeeming connects the client to the therapist", async () => {
  expect(await redeemInvite()).toEqual({ connectionId: invite.connectionId });

  expect(await readConnection()).toMatchObject({
    status: "active",
    clientId: client.id,
    clientName: "Robin",
    clientEmail: client.email,
  });
  expect(await readData(`users/${client.id}`)).toMatchObject({
    activeTherapistId: invite.therapist.id,
  });
});

test("a redeemed invite has the fields of a seeded connection", async () => {
  const { therapist, connectionId: id } = await connectByInvite({ client });

  expect(await readConnection(id)).toEqual({
    ...buildConnectionDocument({
      id,
      client,
      therapist,
      institutionName: "Harbour Clinic",
      connectedAt: expect.any(Timestamp),
    }),
    inviteCode: expect.any(String),
  });
});

test("redeeming copies the institution's current crisis line", async () => {
  const crisisLine = { phone: "0800 0113", country: "NL", hours: "24 hours" };
  const { institutionId } = await readData(
    `therapistProfiles/${invite.therapist.id}`,
  );
  await firestore.doc(`institutions/${institutionId}`).update({ crisisLine });

  await redeemInvite();

  expect((await readConnection()).institutionCrisisLine).toEqual(crisisLine);
});

test("redeeming removes the invited address", async () => {
  const { inviteCode } = await callFunction(invite.therapist, "createInvite", {
    email: createEmail(),
  });

  const { connectionId } = await redeemInvite(inviteCode);

  expect((await readConnection(connectionId)).invitedEmail).toBeNull();
});

test("a repeat after a lost reply returns the same connection", async () => {
  await redeemInvite();

  expect(await redeemInvite()).toEqual({ connectionId: invite.connectionId });
});

test("a code does not reopen its ended connection", async () => {
  await callFunction(client, "endConnection", await redeemInvite());

  await expectRefusal(redeemInvite(), "invalid-invite");
});

test("ten wrong previews also block redeeming", async () => {
  await repeatCall(10, () => previewInvite("WRONG"));

  await expectRefusal(redeemInvite(), "rate-limited");
});

test("right codes do not count against the limit", async () => {
  await repeatCall(10, () => previewInvite());

  expect(await getOutcome(redeemInvite())).toBe("ok");
});

describe.each([
  ["previewInvite", previewInvite],
  ["redeemInvite", redeemInvite],
])("%s", (_, enterCode) => {
  test("accepts lower case, a dash and a space", async () => {
    const typedCode = invite.inviteCode.toLowerCase().replace(/.{4}/, "$&-");

    expect(await getOutcome(enterCode(`${typedCode} `))).toBe("ok");
  });

  test.each(["", "OOOOOOOO", "a/b"])(
    "refuses the wrong code %j",
    async (inviteCode) => {
      await expectRefusal(enterCode(inviteCode), "invalid-invite");
    },
  );

  test("refuses a code that another client used", async () => {
    await callFunction(await seedClient(), "redeemInvite", {
      inviteCode: invite.inviteCode,
    });

    await expectRefusal(enterCode(), "invalid-invite");
  });

  test("refuses a connected client, and leaves the code unused", async () => {
    await connectByInvite({ client });

    await expectRefusal(enterCode(), "already-connected");

    expect((await readConnection()).status).toBe("pending");
  });
});

test("a new therapist gets no signal of an earlier unshare", async () => {
  const path = `users/${client.id}/unshareSignals/registrations`;
  await firestore.doc(path).set({ id: "signal" });

  await redeemInvite();

  expect(await readData(path)).toBeUndefined();
});
