import { Secret, TOTP } from "otpauth";

// RFC 6238's defaults, which are all that some authenticator apps support.
const TOTP_OPTIONS = { algorithm: "SHA1", digits: 6, period: 30 };
const SECRET_BYTES = 20;
// The time steps accepted before and after the current one.
const DRIFT_STEP_COUNT = 1;

/** Returns a random secret in base32. */
export function generateSecret() {
  return new Secret({ size: SECRET_BYTES }).base32;
}

export function createOtpauthUrl(secret, label) {
  return new TOTP({
    ...TOTP_OPTIONS,
    issuer: "Tidenote",
    label,
    secret,
  }).toString();
}

/** Returns the time step near `timeMs` whose code is `code`, or null. */
export function findTimeStep(secret, code, timeMs) {
  const totp = new TOTP({ ...TOTP_OPTIONS, secret });
  const stepOffset = totp.validate({
    token: code,
    timestamp: timeMs,
    window: DRIFT_STEP_COUNT,
  });
  return stepOffset === null
    ? null
    : totp.counter({ timestamp: timeMs }) + stepOffset;
}
