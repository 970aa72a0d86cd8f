// Each function calls the real callables. Prefer seededUsers.js for mere setup.
import { generateCode } from "../../../functions/src/codes/generateCode.js";
import { createEmail } from "../../support/account/accounts.js";
import { auth, callFunction, firestore } from "./functions.js";
import { seedClient, seedTherapist } from "./seededUsers.js";

/** Returns `{ id, email }` of a verified account that has no role yet. */
export async function createAuthAccount(email = createEmail()) {
  const { uid } = await auth.createUser({ email, emailVerified: true });
  return { id: uid, email };
}

export async function addInstitution(overrides) {
  const ref = firestore.collection("institutions").doc();
  const institution = {
    id: ref.id,
    name: "Harbour Clinic",
    therapistCode: generateCode(12),
    ...overrides,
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

/** Connects two users, by default seeded ones, through an invite. */
export async function connectByInvite({ client, therapist } = {}) {
  client ??= await seedClient();
  therapist ??= await seedTherapist();
  const { inviteCode } = await callFunction(therapist, "createInvite");
  const { connectionId } = await callFunction(client, "redeemInvite", {
    inviteCode,
  });
  return { client, therapist, connectionId };
}

/** Returns a connection with everything that the functions store for its members. */
export async function registerConnectedUsers() {
  return connectByInvite({
    client: await registerClient(),
    therapist: await registerTherapist(),
  });
}
