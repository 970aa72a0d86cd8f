import dayjs from "dayjs";
import { uniq } from "es-toolkit";

import {
  buildConnectionDocument,
  buildTherapistProfileDocument,
  buildUserDocument,
} from "./documents.js";
import {
  CONNECTED_CLIENTS,
  DEV_INSTITUTION,
  DEV_PASSWORD,
  getConnectionId,
  LOGINS,
  SECOND_FACTOR_INSTITUTION,
} from "./logins.js";

async function seedAccount({ auth, firestore }, login) {
  const { id, email, role, institution = DEV_INSTITUTION } = login;
  await auth.createUser({
    uid: id,
    email,
    password: DEV_PASSWORD,
    emailVerified: true,
  });
  await auth.setCustomUserClaims(id, { role });
  await firestore.doc(`users/${id}`).set({
    ...buildUserDocument(login),
    gpPhone: login === LOGINS.client ? "020 000 0001" : null,
    activeTherapistId: CONNECTED_CLIENTS.includes(login)
      ? LOGINS.therapist.id
      : null,
  });
  if (role === "therapist") {
    const { isSecondFactorRequired } = institution;
    await firestore.doc(`users/${id}`).update({ isSecondFactorRequired });
    await firestore.doc(`therapistProfiles/${id}`).set(
      buildTherapistProfileDocument({
        userId: id,
        institutionId: institution.id,
      }),
    );
  }
}

async function seedConnection({ firestore }, client) {
  const id = getConnectionId(client);
  await firestore.doc(`connections/${id}`).set(
    buildConnectionDocument({
      id,
      client,
      therapist: LOGINS.therapist,
      institutionName: DEV_INSTITUTION.name,
      institutionCrisisLine: DEV_INSTITUTION.crisisLine,
      connectedAt: dayjs().subtract(6, "week").toDate(),
    }),
  );
}

export async function seedAccounts(admin) {
  for (const institution of [DEV_INSTITUTION, SECOND_FACTOR_INSTITUTION]) {
    await admin.firestore
      .doc(`institutions/${institution.id}`)
      .set({ ...institution, createdAt: new Date() });
  }
  for (const login of uniq([...Object.values(LOGINS), ...CONNECTED_CLIENTS])) {
    await seedAccount(admin, login);
  }
  for (const client of CONNECTED_CLIENTS) {
    await seedConnection(admin, client);
  }
}
