import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";

import { SECOND_MS } from "../../functions/src/config/durations.js";
import { generateAuthenticatorCode } from "../support/account/authenticator.js";
import { listAuditEvents } from "./support/auditEvents.js";
import { exportRecords } from "./support/exportPages.js";
import {
  callFunction,
  expectRefusal,
  firestore,
  getOutcome,
  repeatCall,
} from "./support/functions.js";
import { issueCode, verifyCode } from "./support/signInCodes.js";
import { addInstitution, registerTherapist } from "./support/users.js";

const NEW_PASSWORD = { newPassword: "a brand new password" };

let therapist;

beforeEach(async () => {
  const institution = await addInstitution({ isSecondFactorRequired: true });
  therapist = await registerTherapist({
    institutionCode: institution.therapistCode,
  });
});

function readClaims({ customToken }) {
  const payload = Buffer.from(customToken.split(".")[1], "base64url");
  return JSON.parse(payload).claims ?? {};
}

async function startEnrolment(enrolmentToken = randomUUID()) {
  const key = await callFunction(therapist, "enrolSecondFactor", {
    enrolmentToken,
  });
  return { ...key, enrolmentToken };
}

function submitCode(code, enrolmentToken) {
  return callFunction(therapist, "verifySecondFactor", {
    code,
    enrolmentToken,
  });
}

/** Returns the `secret`, the used `code`, and the `caller` that has passed it. */
async function completeEnrolment() {
  const { secret, enrolmentToken } = await startEnrolment();
  const code = generateAuthenticatorCode(secret);
  const claims = {
    ...therapist.claims,
    ...readClaims(await submitCode(code, enrolmentToken)),
  };
  return { secret, code, enrolmentToken, caller: { ...therapist, claims } };
}

test("only the sign-in that entered the code passes, also within one second", async () => {
  therapist.claims = { auth_time: Math.floor(Date.now() / SECOND_MS) };
  const { caller } = await completeEnrolment();

  expect(await getOutcome(callFunction(caller, "createInvite"))).toBe("ok");
  await expectRefusal(
    callFunction(therapist, "createInvite"),
    "second-factor-required",
  );
});

test("a device gets the same secret again, and another device its own", async () => {
  const enrolment = await startEnrolment();

  expect((await startEnrolment()).secret).not.toBe(enrolment.secret);
  expect(await startEnrolment(enrolment.enrolmentToken)).toEqual(enrolment);
  expect(enrolment.otpauthUrl).toMatch(
    new RegExp(`^otpauth://totp/Tidenote:.+secret=${enrolment.secret}`),
  );
});

test("an active factor can be neither read again nor replaced", async () => {
  const other = await startEnrolment();
  const { enrolmentToken } = await completeEnrolment();

  await expectRefusal(startEnrolment(enrolmentToken), "enrolment-unavailable");
  await expectRefusal(
    submitCode(
      generateAuthenticatorCode(other.secret, 1),
      other.enrolmentToken,
    ),
    "invalid-authenticator-code",
  );
});

test("a sign-in that passed a factor cannot enrol after its reset", async () => {
  const { caller } = await completeEnrolment();
  await firestore.doc(`users/${therapist.id}`).update({ secondFactorId: null });

  await expectRefusal(
    callFunction(caller, "enrolSecondFactor", { enrolmentToken: randomUUID() }),
    "enrolment-unavailable",
  );
});

test("nobody enrols where no factor is required", async () => {
  therapist = await registerTherapist();

  await expectRefusal(startEnrolment(), "enrolment-unavailable");
});

test("refuses a code before any enrolment", async () => {
  await expectRefusal(submitCode("123456"), "invalid-authenticator-code");
});

test("refuses a code the second time", async () => {
  const { code } = await completeEnrolment();

  await expectRefusal(submitCode(code), "invalid-authenticator-code");
});

test("accepts the next code, with a space in it", async () => {
  const { secret } = await completeEnrolment();
  const nextCode = generateAuthenticatorCode(secret, 1).replace(/^.../, "$& ");

  expect(await getOutcome(submitCode(nextCode))).toBe("ok");
});

test("refuses the right code after 20 wrong ones", async () => {
  const { secret, code } = await completeEnrolment();

  await repeatCall(20, () => submitCode(code));

  await expectRefusal(
    submitCode(generateAuthenticatorCode(secret, 1)),
    "rate-limited",
  );
});

test.each(["revokeTokens", "changePassword"])(
  "%s keeps the factor in the caller's next sign-in",
  async (name) => {
    const { caller } = await completeEnrolment();

    const claims = readClaims(await callFunction(caller, name, NEW_PASSWORD));

    expect(claims.secondFactorId).toBe(caller.claims.secondFactorId);
  },
);

test.each([
  ["a mailed code", {}],
  ["a password reset", NEW_PASSWORD],
])("%s neither passes nor resets the factor", async (_, input) => {
  await completeEnrolment();
  const { code } = await issueCode(therapist.email);

  expect(readClaims(await verifyCode(therapist.email, code, input))).toEqual({
    issuedAt: expect.any(Number),
  });
  await expectRefusal(startEnrolment(), "enrolment-unavailable");
});

test("logs the enrolment and the sign-in", async () => {
  await completeEnrolment();

  expect(await listAuditEvents(therapist, "secondFactorEnrolled")).toHaveLength(
    1,
  );
  expect(await listAuditEvents(therapist, "secondFactorPassed")).toHaveLength(
    1,
  );
});

test("the export holds no secret", async () => {
  const { secret, caller } = await completeEnrolment();

  expect(JSON.stringify(await exportRecords(caller))).not.toContain(secret);
});
