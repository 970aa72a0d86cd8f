import { createEmail } from "../../support/accounts.js";
import { waitForSignInCode } from "../../support/mailInbox.js";
import { callFunction, SIGNED_OUT } from "./functions.js";

export function requestCode(email, language) {
  return callFunction(SIGNED_OUT, "requestSignInCode", { email, language });
}

export function verifyCode(email, code) {
  return callFunction(SIGNED_OUT, "verifySignInCode", { email, code });
}

/** Requests a code, and returns it with a six-digit code that differs. */
export async function receiveCode(email = createEmail()) {
  await requestCode(email);
  const code = await waitForSignInCode(email);
  return { email, code, wrongCode: code === "000000" ? "000001" : "000000" };
}
