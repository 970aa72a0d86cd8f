import { randomUUID } from "node:crypto";

import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { generateCode } from "../codes/generateCode.js";
import { hashValues } from "../codes/hashValues.js";
import { MINUTE_MS } from "../config/durations.js";

export const CODE_VALID_MINUTES = 10;
const CODE_LENGTH = 6;
const CODE_ALPHABET = "0123456789";
const MAX_ATTEMPT_COUNT = 5;

export function getSignInCodeRef(email) {
  return getFirestore().doc(`signInCodes/${hashValues(email)}`);
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function issueSignInCode(email) {
  const code = generateCode(CODE_LENGTH, CODE_ALPHABET);
  const salt = randomUUID();
  await getSignInCodeRef(email).set({
    salt,
    codeHash: hashValues(salt, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(
      Date.now() + CODE_VALID_MINUTES * MINUTE_MS,
    ),
  });
  return code;
}

/** Uses up the code and returns true, or uses up an attempt and returns false. */
export function consumeSignInCode(email, code) {
  const codeRef = getSignInCodeRef(email);
  return getFirestore().runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(codeRef)).data();
    if (
      !storedCode ||
      storedCode.attemptCount >= MAX_ATTEMPT_COUNT ||
      storedCode.expiresAt.toMillis() <= Date.now()
    ) {
      return false;
    }
    if (hashValues(storedCode.salt, code) !== storedCode.codeHash) {
      transaction.update(codeRef, {
        attemptCount: storedCode.attemptCount + 1,
      });
      return false;
    }
    transaction.delete(codeRef);
    return true;
  });
}
