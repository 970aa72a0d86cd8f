import { getFirestore } from "firebase-admin/firestore";

import { writeAuditEvent } from "../audit/auditEvents.js";
import { assertVerifiedEmail } from "../callables/caller.js";
import { definePublicCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { typedCodeSchema } from "../callables/schemas.js";
import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { newUserSchema, registerUser } from "./registerUser.js";

const schema = newUserSchema.extend({ institutionCode: typedCodeSchema });

async function requireInstitutionRef(institutionCode) {
  const institutions = await getFirestore()
    .collection("institutions")
    .where("therapistCode", "==", institutionCode)
    .limit(1)
    .get();
  if (institutions.empty) {
    throw createCallableError(
      "invalid-institution-code",
      "institutionCode matches no institution",
    );
  }
  return institutions.docs[0].ref;
}

/** An institution without `emailDomains` accepts every address. */
function assertAllowedDomain(institution, email) {
  const domains = institution.get("emailDomains") ?? [];
  const domain = email.split("@").at(-1).toLowerCase();
  if (domains.length > 0 && !domains.includes(domain)) {
    throw createCallableError(
      "email-domain-not-allowed",
      `email is outside the emailDomains of institution ${institution.id}`,
    );
  }
}

async function joinInstitution(transaction, institutionRef, { uid, email }) {
  const { firestore, id: institutionId } = institutionRef;
  const institution = await transaction.get(institutionRef);
  assertAllowedDomain(institution, email);
  transaction.create(firestore.doc(`therapistProfiles/${uid}`), {
    userId: uid,
    institutionId,
    availabilityNote: "",
    deactivatedAt: null,
  });
  writeAuditEvent(transaction, firestore, {
    type: "therapistRegistered",
    actorId: uid,
    userIds: [uid],
    institutionId,
  });
  return {
    isSecondFactorRequired: Boolean(institution.get("isSecondFactorRequired")),
  };
}

export const registerTherapist = definePublicCallable(
  { schema },
  async ({ input, auth, ipAddress }) => {
    assertVerifiedEmail(auth);
    const institutionRef = await runRateLimited(
      "guessInstitutionCode",
      { subject: auth.uid, ipAddress },
      () => requireInstitutionRef(input.institutionCode),
    );
    await registerUser(
      auth,
      { ...input, role: "therapist" },
      (transaction, account) =>
        joinInstitution(transaction, institutionRef, account),
    );
    return {};
  },
);
