import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { assertTokenIsCurrent } from "../callables/caller.js";
import { createCallableError } from "../callables/errors.js";
import { createTextSchema, languageSchema } from "../callables/schemas.js";
import { findAuthAccount } from "./authAccounts.js";

const MAX_DISPLAY_NAME_LENGTH = 80;

export const newUserSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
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
 * and sets the role claim. `writeRelated(transaction)` adds the role's other
 * documents. A repeat with the same role only sets the claim, which completes
 * a call that was cut short.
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
      transaction.create(userRef, buildUser(account, newUser));
      writeRelated?.(transaction);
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
