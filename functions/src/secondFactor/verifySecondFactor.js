import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { createRenewalToken } from "../account/signInTime.js";
import { writeAuditEvent } from "../audit/auditEvents.js";
import { assertTokenIsCurrent } from "../callables/caller.js";
import { defineUserCallable } from "../callables/defineCallable.js";
import { createCallableError } from "../callables/errors.js";
import { typedCodeSchema } from "../callables/schemas.js";
import { runRateLimited } from "../rateLimits/runRateLimited.js";
import { getFactorsRef, requirePendingFactorId } from "./secondFactors.js";
import { findTimeStep } from "./totp.js";

const schema = z.object({
  code: typedCodeSchema.pipe(z.string().regex(/^\d{6}$/)),
  enrolmentToken: z.uuid().nullable().default(null),
});

function requireUnusedTimeStep(factor, code) {
  const timeStep = factor.exists
    ? findTimeStep(factor.get("secret"), code, Date.now())
    : null;
  if (timeStep === null || timeStep <= factor.get("lastTimeStep")) {
    throw createCallableError(
      "invalid-authenticator-code",
      "code is wrong, used or expired",
    );
  }
  return timeStep;
}

/** Returns the factor's id. The first valid code activates a pending factor. */
function consumeCode(auth, { code, enrolmentToken }) {
  const firestore = getFirestore();
  const userRef = firestore.doc(`users/${auth.uid}`);

  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(userRef)).data();
    assertTokenIsCurrent(auth, user);
    const factor = await transaction.get(
      getFactorsRef(firestore, user.id).doc(
        user.secondFactorId ??
          requirePendingFactorId(auth, user, enrolmentToken),
      ),
    );
    const logEvent = (type) =>
      writeAuditEvent(transaction, firestore, {
        type,
        actorId: user.id,
        userIds: [user.id],
      });

    transaction.update(factor.ref, {
      lastTimeStep: requireUnusedTimeStep(factor, code),
    });
    if (!user.secondFactorId) {
      transaction.update(userRef, { secondFactorId: factor.id });
      logEvent("secondFactorEnrolled");
    }
    logEvent("secondFactorPassed");
    return factor.id;
  });
}

/**
 * Returns a token for a sign-in with the claim `secondFactorId`. A claim of a
 * custom token belongs to that one sign-in, whereas two can share an `auth_time`.
 */
export const verifySecondFactor = defineUserCallable(
  { role: "therapist", schema, isSecondFactorExempt: true },
  async ({ user, input, auth, ipAddress }) => {
    const secondFactorId = await runRateLimited(
      "guessSecondFactor",
      // Keyed by `secondFactorId`, so that a reset starts a new count.
      { subject: `${user.id}/${user.secondFactorId ?? ""}`, ipAddress },
      () => consumeCode(auth, input),
    );
    return { customToken: await createRenewalToken(auth, secondFactorId) };
  },
);
