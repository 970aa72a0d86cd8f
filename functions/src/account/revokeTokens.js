import { defineUserCallable } from "../callables/defineCallable.js";
import { revokeSignIns } from "./revokeSignIns.js";
import { createRenewalToken } from "./signInTime.js";

/** Revokes every session, and returns a token with which the caller starts a new one. */
export const revokeTokens = defineUserCallable({}, async ({ auth }) => {
  await revokeSignIns(auth.uid);
  return { customToken: await createRenewalToken(auth) };
});
