import { generateCode } from "../../../functions/src/codes/generateCode.js";
import { createEmail } from "../../support/accounts.js";
import { auth, callFunction, firestore } from "./functions.js";

/** Returns `{ id, email }` of a verified account that has no role yet. */
export async function createAuthAccount(email = createEmail()) {
  const { uid } = await auth.createUser({ email, emailVerified: true });
  return { id: uid, email };
}

export async function addInstitution() {
  const ref = firestore.collection("institutions").doc();
  const institution = {
    id: ref.id,
    name: "Harbour Clinic",
    therapistCode: generateCode(12),
  };
  await ref.set(institution);
  return institution;
}

export async function registerClient({ email, ...input } = {}) {
  const account = await createAuthAccount(email);
  await callFunction(account, "registerClient", {
    displayName: "Robin",
    ...input,
  });
  return account;
}

export async function registerTherapist(input) {
  const account = await createAuthAccount();
  const { therapistCode } = await addInstitution();
  await callFunction(account, "registerTherapist", {
    displayName: "Sam Vos",
    institutionCode: therapistCode,
    ...input,
  });
  return account;
}

/** Returns `{ therapist, inviteCode, connectionId }`. */
export async function createInvite(therapist) {
  therapist ??= await registerTherapist();
  const { inviteCode } = await callFunction(therapist, "createInvite");
  const { docs } = await firestore
    .collection("connections")
    .where("inviteCode", "==", inviteCode)
    .get();
  return { therapist, inviteCode, connectionId: docs[0].id };
}

/** Connects two users, new ones by default, through an invite. */
export async function createConnection({ client, therapist } = {}) {
  client ??= await registerClient();
  const invite = await createInvite(therapist);
  await callFunction(client, "redeemInvite", { inviteCode: invite.inviteCode });
  return { ...invite, client };
}
