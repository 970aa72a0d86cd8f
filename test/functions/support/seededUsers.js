// Each function writes its documents in one commit, and creates no Auth account.
import { randomUUID } from "node:crypto";

import { INVITE_CODE_LENGTH } from "#domain/invites/invite";

import {
  buildConnectionDocument,
  buildInviteDocument,
  buildTherapistProfileDocument,
  buildUserDocument,
} from "../../../dev/seed/documents.js";
import { generateCode } from "../../../functions/src/codes/generateCode.js";
import { createEmail } from "../../support/account/accounts.js";
import { writeDocuments } from "./database.js";

const INSTITUTION = { id: "harbour", name: "Harbour Clinic" };

function buildUser(role, displayName) {
  return { id: randomUUID(), role, displayName, email: createEmail() };
}

const buildClient = () => buildUser("client", "Robin");
const buildTherapist = () => buildUser("therapist", "Sam Vos");

const buildUserDocuments = (user, fields) => ({
  [`users/${user.id}`]: { ...buildUserDocument(user), ...fields },
});

const buildTherapistDocuments = (therapist, fields) => ({
  ...buildUserDocuments(therapist, fields),
  [`institutions/${INSTITUTION.id}`]: INSTITUTION,
  [`therapistProfiles/${therapist.id}`]: buildTherapistProfileDocument({
    userId: therapist.id,
    institutionId: INSTITUTION.id,
  }),
});

/** `fields` override those of the user document. */
export async function seedClient(fields) {
  const client = buildClient();
  await writeDocuments(buildUserDocuments(client, fields));
  return client;
}

export async function seedTherapist(fields) {
  const therapist = buildTherapist();
  await writeDocuments(buildTherapistDocuments(therapist, fields));
  return therapist;
}

export async function seedInvite() {
  const therapist = buildTherapist();
  const connectionId = randomUUID();
  const inviteCode = generateCode(INVITE_CODE_LENGTH);
  await writeDocuments({
    ...buildTherapistDocuments(therapist),
    [`connections/${connectionId}`]: buildInviteDocument({
      id: connectionId,
      therapist,
      inviteCode,
      institutionName: INSTITUTION.name,
    }),
  });
  return { therapist, inviteCode, connectionId };
}

export async function seedConnection() {
  const client = buildClient();
  const therapist = buildTherapist();
  const connectionId = randomUUID();
  await writeDocuments({
    ...buildUserDocuments(client, { activeTherapistId: therapist.id }),
    ...buildTherapistDocuments(therapist),
    [`connections/${connectionId}`]: buildConnectionDocument({
      id: connectionId,
      client,
      therapist,
      institutionName: INSTITUTION.name,
    }),
  });
  return { client, therapist, connectionId };
}
