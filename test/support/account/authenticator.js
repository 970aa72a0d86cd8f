import { TOTP } from "otpauth";

const TIME_STEP_MS = 30_000;

/** Returns the code that an authenticator app shows `stepOffset` steps from now. */
export function generateAuthenticatorCode(secret, stepOffset = 0) {
  return new TOTP({ secret }).generate({
    timestamp: Date.now() + stepOffset * TIME_STEP_MS,
  });
}
