import { createCallableError } from "../callables/errors.js";
import { hashValues } from "../codes/hashValues.js";

/** Each document is `{ secret, lastTimeStep }`. The user's `secondFactorId` names the active one. */
export function getFactorsRef(firestore, userId) {
  return firestore.collection(`users/${userId}/secondFactors`);
}

/**
 * Returns the id of the unconfirmed factor of a device's random `enrolmentToken`.
 * Each device has its own, so no other sign-in can read the confirmed secret.
 * Throws once `user` has a factor, and for a sign-in that passed an earlier one.
 */
export function requirePendingFactorId({ token }, user, enrolmentToken) {
  if (
    !user.isSecondFactorRequired ||
    user.secondFactorId ||
    token.secondFactorId
  ) {
    throw createCallableError(
      "enrolment-unavailable",
      `User ${user.id} needs no second factor, or secondFactorId is already set`,
    );
  }
  return hashValues(enrolmentToken);
}
