import { countBy, identity, range } from "es-toolkit";

import { getSignInCodeRef } from "../../functions/src/signIn/signInCodes.js";
import { readData } from "./support/database.js";
import { callFunction, firestore, getOutcome } from "./support/functions.js";
import { receiveCode, verifyCode } from "./support/signInCodes.js";
import { createInvite, registerClient } from "./support/users.js";

function redeemInvite(client, { inviteCode }) {
  return getOutcome(callFunction(client, "redeemInvite", { inviteCode }));
}

test("of twenty clients who redeem one code at once, one connects", async () => {
  const invite = await createInvite();
  const clients = await Promise.all(range(20).map(() => registerClient()));

  const outcomes = await Promise.all(
    clients.map((client) => redeemInvite(client, invite)),
  );

  const { docs } = await firestore
    .collection("users")
    .where("activeTherapistId", "==", invite.therapist.id)
    .get();
  expect(countBy(outcomes, identity)).toEqual({ ok: 1, "invalid-invite": 19 });
  expect(docs.map(({ id }) => id)).toEqual([
    clients[outcomes.indexOf("ok")].id,
  ]);
});

test("a client who redeems two codes at once uses one", async () => {
  const client = await registerClient();
  const invites = [await createInvite(), await createInvite()];

  const outcomes = await Promise.all(
    invites.map((invite) => redeemInvite(client, invite)),
  );

  const connections = await Promise.all(
    invites.map(({ connectionId }) => readData(`connections/${connectionId}`)),
  );
  expect(outcomes.sort()).toEqual(["already-connected", "ok"]);
  expect(connections.map(({ status }) => status).sort()).toEqual([
    "active",
    "pending",
  ]);
});

test("of fifty guesses at once, at most five are compared with the code", async () => {
  const { email, wrongCode } = await receiveCode();

  const outcomes = await Promise.all(
    range(50).map(() => getOutcome(verifyCode(email, wrongCode))),
  );

  const storedCode = await getSignInCodeRef(email).get();
  expect(storedCode.get("attemptCount")).toBeLessThanOrEqual(5);
  expect(countBy(outcomes, identity)["rate-limited"]).toBeGreaterThanOrEqual(
    30,
  );
});

test("five guesses at once use up all five attempts", async () => {
  const { email, code, wrongCode } = await receiveCode();

  await Promise.all(
    range(5).map(() => getOutcome(verifyCode(email, wrongCode))),
  );

  expect(await getOutcome(verifyCode(email, code))).toBe("invalid-code");
});

test("the right code, sent twice at once, signs in once", async () => {
  const { email, code } = await receiveCode();

  const outcomes = await Promise.all(
    range(2).map(() => getOutcome(verifyCode(email, code))),
  );

  expect(outcomes.sort()).toEqual(["invalid-code", "ok"]);
});
