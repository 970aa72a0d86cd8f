import {
  getSignInCodeRef,
  issueSignInCode,
} from "../../../functions/src/account/signInCodes.js";
import { createEmail } from "../../support/account/accounts.js";
import { waitForSignInCode } from "../../support/firebase/mailInbox.js";
import { callFunction, SIGNED_OUT } from "./functions.js";

export function requestCode(email, language) {
  return callFunction(SIGNED_OUT, "requestSignInCode", { email, language });
}

export function verifyCode(email, code, input) {
  return callFunction(SIGNED_OUT, "verifySignInCode", {
    email,
    code,
    ...input,
  });
}

/** Requests a code, and returns it from the inbox. */
export async function receiveCode(email = createEmail()) {
  await requestCode(email);
  return { email, code: await waitForSignInCode(email) };
}

/** Stores a code without mailing it, and returns it with a six-digit code that differs. */
export async function issueCode(email = createEmail()) {
  let code;
  await issueSignInCode(email, (issuedCode) => {
    code = issuedCode;
  });
  return { email, code, wrongCode: code === "000000" ? "000001" : "000000" };
}

/** Makes the stored codes of `email` `ageMs` older. */
export async function ageCodes(email, ageMs) {
  const snapshot = await getSignInCodeRef(email).get();
  await snapshot.ref.update({
    codes: snapshot
      .get("codes")
      .map((code) => ({ ...code, expiresAtMs: code.expiresAtMs - ageMs })),
  });
}
