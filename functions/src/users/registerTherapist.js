import { getFirestore } from "firebase-admin/firestore";

import { assertVerifiedEmail } from "../callables/caller.js";
import { definePublicCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { typedCodeSchema } from "../callables/schemas.js";
import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { newUserSchema, registerUser } from "./registerUser.js";

const schema = newUserSchema.extend({ institutionCode: typedCodeSchema });

async function requireInstitutionId(institutionCode) {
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
  return institutions.docs[0].id;
}

export const registerTherapist = definePublicCallable(
  { schema },
  async ({ input, auth, ipAddress }) => {
    assertVerifiedEmail(auth);
    const institutionId = await runRateLimited(
      "guessInstitutionCode",
      { subject: auth.uid, ipAddress },
      () => requireInstitutionId(input.institutionCode),
    );
    await registerUser(auth, { ...input, role: "therapist" }, (transaction) =>
      transaction.create(getFirestore().doc(`therapistProfiles/${auth.uid}`), {
        userId: auth.uid,
        institutionId,
        availabilityNote: "",
        deactivatedAt: null,
      }),
    );
    return {};
  },
);
