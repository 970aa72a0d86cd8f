import { revokeSignIns } from "../../functions/src/account/revokeSignIns.js";
import {
  OPERATOR_ID,
  writeAuditEvent,
} from "../../functions/src/audit/auditEvents.js";
import { copyRequirement } from "../../functions/src/secondFactor/copyRequirement.js";
import { getFactorsRef } from "../../functions/src/secondFactor/secondFactors.js";
import { askConfirmation } from "../askConfirmation.js";
import { createAction } from "../createAction.js";
import { readUser, requireDocument } from "../documents.js";
import { requireTherapistProfile } from "../users.js";

// Does not wait for `handleInstitutionChange`, so the change applies at once.
function storeRequirement(institutionRef, isSecondFactorRequired) {
  return institutionRef.firestore.runTransaction(async (transaction) => {
    const therapistCount = await copyRequirement(
      transaction,
      institutionRef,
      isSecondFactorRequired,
    );
    transaction.update(institutionRef, { isSecondFactorRequired });
    return therapistCount;
  });
}

async function setRequirement(firestore, id, state) {
  if (!["on", "off"].includes(state)) {
    throw new Error(`state "${state}" is neither on nor off`);
  }
  const institution = await requireDocument(
    firestore.collection("institutions"),
    id,
  );
  const therapistCount = await storeRequirement(
    institution.ref,
    state === "on",
  );
  return [
    `Second factor of ${institution.get("name")}: ${state}. Therapists updated: ${therapistCount}.`,
  ];
}

function deleteFactors(firestore, userId) {
  return firestore.runTransaction(async (transaction) => {
    const factors = await transaction.get(getFactorsRef(firestore, userId));
    factors.forEach(({ ref }) => transaction.delete(ref));
    transaction.update(firestore.doc(`users/${userId}`), {
      secondFactorId: null,
    });
    writeAuditEvent(transaction, firestore, {
      type: "secondFactorReset",
      actorId: OPERATOR_ID,
      userIds: [userId],
    });
  });
}

async function resetSecondFactor(firestore, idOrEmail, terminal) {
  const { id } = await requireTherapistProfile(firestore, idOrEmail);
  const { email, displayName } = await readUser(firestore, id);
  const isConfirmed = await askConfirmation(terminal, [
    `Whoever next signs in as ${email} (${displayName}) sets up a new second factor.`,
    "Have you confirmed the request with them, other than by e-mail?",
  ]);
  if (!isConfirmed) {
    throw new Error('nothing was reset: the answer was not "yes"');
  }
  // First, so that a lost phone's sign-in cannot enrol a new factor.
  await revokeSignIns(id);
  await deleteFactors(firestore, id);
  return [`Reset the second factor of ${id}, and signed out their phones.`];
}

export function addRequirementCommand(institutions) {
  institutions
    .command("second-factor")
    .description("set whether its therapists need an authenticator app")
    .argument("<id>", "an id from `institutions list`")
    .argument("<state>", "on or off")
    .action(createAction(setRequirement));
}

export function addResetCommand(therapists, terminal) {
  therapists
    .command("reset-second-factor")
    .description("delete a therapist's second factor, and sign them out")
    .argument("<id-or-email>", "an id or address from `therapists list`")
    .action(
      createAction(
        (firestore, idOrEmail) =>
          resetSecondFactor(firestore, idOrEmail, terminal),
        { usesAuth: true },
      ),
    );
}
