import { DAY_MS, MINUTE_MS } from "../../functions/src/config/durations.js";
import { createEmail } from "../support/accounts.js";
import { readData } from "./support/database.js";
import {
  callFunction,
  expectRefusal,
  getOutcome,
  repeatCall,
} from "./support/functions.js";
import { setClock } from "./support/overrides.js";
import {
  createConnection,
  createInvite,
  registerClient,
} from "./support/users.js";

let client;
let invite;

beforeEach(async () => {
  client = await registerClient();
  invite = await createInvite();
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

test("a preview names the therapist and shares nothing", async () => {
  expect(await previewInvite()).toEqual({
    therapistName: "Sam Vos",
    therapistEmail: invite.therapist.email,
    institutionName: "Harbour Clinic",
  });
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

  test.each([
    [-1, "ok"],
    [1, "invalid-invite"],
  ])("at 7 days and %i minute gives %s", async (minutes, expected) => {
    const { createdAt } = await readConnection();

    setClock(createdAt.toMillis() + 7 * DAY_MS + minutes * MINUTE_MS);

    expect(await getOutcome(enterCode())).toBe(expected);
  });

  test.each(["", "OOOOOOOO", "a/b"])(
    "refuses the wrong code %j",
    async (inviteCode) => {
      await expectRefusal(enterCode(inviteCode), "invalid-invite");
    },
  );

  test("refuses a code that another client used", async () => {
    await callFunction(await registerClient(), "redeemInvite", {
      inviteCode: invite.inviteCode,
    });

    await expectRefusal(enterCode(), "invalid-invite");
  });

  test("refuses a connected client, and leaves the code unused", async () => {
    await createConnection({ client });

    await expectRefusal(enterCode(), "already-connected");

    expect((await readConnection()).status).toBe("pending");
  });
});
