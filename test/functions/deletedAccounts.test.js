import { createEmail } from "../support/account/accounts.js";
import {
  callFunction,
  expectRefusal,
  firestore,
  functions,
  SIGNED_OUT,
} from "./support/functions.js";
import { registerClient, registerTherapist } from "./support/users.js";

function checkDeletion(userId) {
  return callFunction(SIGNED_OUT, "checkAccountDeletion", { userId });
}

test("confirms a deletion before and after the purge", async () => {
  const client = await registerClient();

  await callFunction(client, "requestAccountDeletion");
  expect(await checkDeletion(client.id)).toEqual({ isDeleted: true });
  await functions.purgeDeletedAccounts.run();
  expect(await checkDeletion(client.id)).toEqual({ isDeleted: true });
});

test("answers the same for an existing and an unknown account", async () => {
  const client = await registerClient();

  expect(await checkDeletion(client.id)).toEqual({ isDeleted: false });
  expect(await checkDeletion("unknownUserId")).toEqual({ isDeleted: false });
});

test("refuses an address as userId", async () => {
  await expectRefusal(checkDeletion(createEmail()), "invalid-input");
});

test("the purge deletes the unused invites to the user's address, and no others", async () => {
  const client = await registerClient();
  const therapist = await registerTherapist();
  const otherEmail = createEmail();
  const mailInvite = (email) =>
    callFunction(therapist, "createInvite", { email });
  const { inviteCode } = await mailInvite(client.email);
  await mailInvite(client.email.toUpperCase());
  await mailInvite(otherEmail);
  await callFunction(client, "redeemInvite", { inviteCode });

  await callFunction(client, "requestAccountDeletion");
  await functions.purgeDeletedAccounts.run();

  const { docs } = await firestore.collection("connections").get();
  expect(docs.map((invite) => invite.get("invitedEmail"))).toEqual([
    otherEmail,
  ]);
});
