import { setTimeout as sleep } from "node:timers/promises";

import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { defineUserCallable } from "../callables/defineCallable.js";
import { SECOND_MS } from "../config/durations.js";
import { getSignInTime } from "./getSignInTime.js";

/** Waits until the next whole second, and returns it in epoch seconds. */
async function waitForNextSecond() {
  const nowMs = Date.now();
  const nextSecond = Math.floor(nowMs / SECOND_MS) + 1;
  await sleep(nextSecond * SECOND_MS - nowMs);
  return nextSecond;
}

/** Revokes every session, and returns a token with which the caller starts a new one. */
export const revokeTokens = defineUserCallable({}, async ({ user, auth }) => {
  // `auth_time` is in whole seconds. Only a new second separates all existing
  // sessions from the caller's next one.
  const tokensValidAfter = await waitForNextSecond();
  const customToken = await getAuth().createCustomToken(user.id, {
    signedInAt: getSignInTime(auth),
  });
  await getAuth().revokeRefreshTokens(user.id);
  await getFirestore().doc(`users/${user.id}`).update({ tokensValidAfter });
  return { customToken };
});
