import {
  buildConnectionDocument,
  buildInviteDocument,
  buildTherapistProfileDocument,
} from "../../../dev/seed/documents.js";

/** Adds a therapist with an institution, one client and one open invite. */
export async function addTherapist(backOffice, id, institutionName) {
  const { addUser, writeData } = backOffice;
  const institutionId = institutionName.toLowerCase();
  const therapist = await addUser(id, "therapist");
  const client = await addUser(`${id}-client`, "client");
  const members = { therapist, client, institutionName };

  await writeData(`institutions/${institutionId}`, {
    id: institutionId,
    name: institutionName,
  });
  await writeData(
    `therapistProfiles/${id}`,
    buildTherapistProfileDocument({ userId: id, institutionId }),
  );
  await writeData(`users/${client.id}`, { activeTherapistId: id });
  await writeData(
    `connections/${id}-active`,
    buildConnectionDocument({ id: `${id}-active`, ...members }),
  );
  await writeData(
    `connections/${id}-invite`,
    buildInviteDocument({ id: `${id}-invite`, inviteCode: id, ...members }),
  );
}
