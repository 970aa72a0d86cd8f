import { setSuspension } from "../../admin/commands/suspension.js";
import { buildConnectionDocument } from "./documents.js";
import {
  DEV_INSTITUTION,
  DEV_SECOND_FACTOR_SECRET,
  getConnectionId,
  LOGINS,
} from "./logins.js";

const OPERATOR = {
  name: "Harbour Care Foundation",
  contact: "privacy@example.org",
};

async function seedSecondFactor(firestore) {
  const userRef = firestore.doc(`users/${LOGINS.enrolledTherapist.id}`);
  const factorRef = await userRef
    .collection("secondFactors")
    .add({ secret: DEV_SECOND_FACTOR_SECRET, lastTimeStep: 0 });
  await userRef.update({ secondFactorId: factorRef.id });
}

async function seedSuspension(firestore) {
  const { suspendedTherapist: therapist, clientOfSuspended: client } = LOGINS;
  const id = getConnectionId(client);
  await firestore.doc(`connections/${id}`).set(
    buildConnectionDocument({
      id,
      client,
      therapist,
      institutionName: DEV_INSTITUTION.name,
      institutionCrisisLine: DEV_INSTITUTION.crisisLine,
    }),
  );
  await firestore
    .doc(`users/${client.id}`)
    .update({ activeTherapistId: therapist.id });
  await setSuspension(firestore, therapist.id, true);
}

export async function seedBackOffice({ firestore }) {
  await firestore
    .doc("config/app")
    .set({ operator: OPERATOR }, { merge: true });
  await seedSecondFactor(firestore);
  await seedSuspension(firestore);
}
