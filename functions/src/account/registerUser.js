import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { assertTokenIsCurrent } from "../callables/caller.js";
import { createCallableError } from "../callables/errors.js";
import { createTextSchema, languageSchema } from "../callables/schemas.js";
import { findAuthAccount } from "./authAccounts.js";

export const MAX_DISPLAY_NAME_LENGTH = 80;
// Excludes spaces, control and format characters, marks, and blank fillers.
const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

export const newUserSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).regex(
    VISIBLE_CHARACTER_PATTERN,
  ),
  language: languageSchema,
});

function buildUser(account, { role, displayName, language }) {
  return {
    id: account.uid,
    authId: account.uid,
    role,
    displayName,
    email: account.email,
    gpPhone: null,
    activeTherapistId: null,
    createdAt: FieldValue.serverTimestamp(),
    deletedAt: null,
    tokensValidAfter: 0,
    preferences: {
      language,
      isUnreadMailEnabled: true,
      crisisCountry: null,
      customCrisisPhone: null,
    },
  };
}

/**
 * Creates the caller's user document from `{ role, displayName, language }`
 * and sets the role claim. `writeRelated(transaction, account)` adds the role's
 * other documents, and resolves with its fields of the user document. Idempotent
 * for the same role: a retry only sets the claim, which completes an interrupted call.
 */
export async function registerUser(auth, newUser, writeRelated) {
  const account = await findAuthAccount({ uid: auth.uid });
  if (!account?.emailVerified) {
    throw createCallableError(
      "unauthenticated",
      `Account ${auth.uid} is deleted or unverified`,
    );
  }

  const userRef = getFirestore().doc(`users/${auth.uid}`);
  await getFirestore().runTransaction(async (transaction) => {
    const user = (await transaction.get(userRef)).data();
    if (!user) {
      const roleFields = await writeRelated?.(transaction, account);
      transaction.create(userRef, {
        ...buildUser(account, newUser),
        ...roleFields,
      });
      return;
    }
    assertTokenIsCurrent(auth, user);
    if (user.role !== newUser.role) {
      throw createCallableError(
        "already-registered",
        `User ${user.id} already has role ${user.role}`,
      );
    }
  });
  await getAuth().setCustomUserClaims(auth.uid, { role: newUser.role });
}
