import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { defineUserCallable } from "../callables/defineCallable.js";
import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { getFactorsRef, requirePendingFactorId } from "./secondFactors.js";
import { createOtpauthUrl, generateSecret } from "./totp.js";

const schema = z.object({ enrolmentToken: z.uuid() });

function getOrCreateSecret(factorRef) {
  return factorRef.firestore.runTransaction(async (transaction) => {
    const factor = await transaction.get(factorRef);
    if (factor.exists) {
      return factor.get("secret");
    }
    const secret = generateSecret();
    transaction.create(factorRef, { secret, lastTimeStep: 0 });
    return secret;
  });
}

/**
 * Returns a `secret` and its `otpauthUrl`, which `verifySecondFactor` then
 * activates. Idempotent for the same `enrolmentToken`.
 */
export const enrolSecondFactor = defineUserCallable(
  { role: "therapist", schema, isSecondFactorExempt: true },
  async ({ user, input, auth, ipAddress }) => {
    const factorRef = getFactorsRef(getFirestore(), user.id).doc(
      requirePendingFactorId(auth, user, input.enrolmentToken),
    );
    const secret = await runRateLimited(
      "enrolSecondFactor",
      { subject: user.id, ipAddress },
      () => getOrCreateSecret(factorRef),
    );
    return { secret, otpauthUrl: createOtpauthUrl(secret, user.email) };
  },
);
