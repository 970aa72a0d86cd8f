import { setTimeout as sleep } from "node:timers/promises";

import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { SECOND_MS } from "../config/durations.js";

/** Waits until the next whole second, and returns it in epoch seconds. */
async function waitForNextSecond() {
  const nowMs = Date.now();
  const nextSecond = Math.floor(nowMs / SECOND_MS) + 1;
  await sleep(nextSecond * SECOND_MS - nowMs);
  return nextSecond;
}

/** Revokes every refresh token and ID token of `userId`, the caller's included. */
export async function revokeSignIns(userId) {
  // `auth_time` is in whole seconds. Only a new second separates all existing
  // sessions from the caller's next one.
  const tokensValidAfter = await waitForNextSecond();
  await getAuth().revokeRefreshTokens(userId);
  const user = await getFirestore().doc(`users/${userId}`).get();
  if (user.exists) {
    await user.ref.update({ tokensValidAfter });
  }
}

/** Revokes last, so that no sign-in with the old password survives. */
export async function replacePassword(userId, password) {
  await getAuth().updateUser(userId, { password });
  await revokeSignIns(userId);
}
