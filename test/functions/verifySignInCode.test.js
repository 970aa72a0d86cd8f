import { identity } from "es-toolkit";
import { randomUUID } from "node:crypto";

import { issueSignInCode } from "../../functions/src/account/signInCodes.js";
import { DAY_MS, MINUTE_MS } from "../../functions/src/config/durations.js";
import { createEmail } from "../support/account/accounts.js";
import { expectRefusal, getOutcome, repeatCall } from "./support/functions.js";
import { runWithSmtpDown } from "./support/overrides.js";
import {
  ageCodes,
  issueCode,
  receiveCode,
  requestCode,
  verifyCode,
} from "./support/signInCodes.js";

test.each([" ", "-", "\u00a0", "\u200b"])(
  "accepts a code pasted with %j in the middle",
  async (separator) => {
    const { email, code } = await issueCode();

    const pastedCode = `${code.slice(0, 3)}${separator}${code.slice(3)}`;

    expect(await getOutcome(verifyCode(email, pastedCode))).toBe("ok");
  },
);

test.each([
  [4, "ok"],
  [5, "invalid-code"],
])(
  "after %i wrong codes, the right one gives %s",
  async (wrongCount, expected) => {
    const { email, code, wrongCode } = await issueCode();

    await repeatCall(wrongCount, () => verifyCode(email, wrongCode));

    expect(await getOutcome(verifyCode(email, code))).toBe(expected);
  },
);

test.each([
  [9, "ok"],
  [10, "invalid-code"],
])("after %i minutes, the code gives %s", async (minutes, expected) => {
  const { email, code } = await issueCode();

  await ageCodes(email, minutes * MINUTE_MS);

  expect(await getOutcome(verifyCode(email, code))).toBe(expected);
});

test("refuses a code the second time", async () => {
  const { email, code } = await issueCode();
  await verifyCode(email, code);

  await expectRefusal(verifyCode(email, code), "invalid-code");
});

test("refuses a code that was sent to another address", async () => {
  const { code } = await issueCode();

  await expectRefusal(verifyCode(createEmail(), code), "invalid-code");
});

test("accepts a new code after the attempts ran out", async () => {
  const { email, wrongCode } = await issueCode();
  await repeatCall(5, () => verifyCode(email, wrongCode));

  const { code } = await issueCode(email);

  expect(await getOutcome(verifyCode(email, code))).toBe("ok");
});

test("after 20 wrong guesses at two codes, refuses the right one for a day", async () => {
  const startMs = Date.now();
  const { email, wrongCode } = await issueCode();
  await repeatCall(19, () => verifyCode(email, wrongCode));
  const second = await receiveCode(email);
  await getOutcome(verifyCode(email, `${second.code}0`));

  const { details } = await verifyCode(email, second.code).catch(identity);

  expect(details.reason).toBe("rate-limited");
  const limitedSinceMs = Date.parse(details.retryAt) - DAY_MS;
  expect(limitedSinceMs).toBeGreaterThanOrEqual(startMs);
  expect(limitedSinceMs).toBeLessThan(Date.now() + MINUTE_MS);
});

test.each([
  [2, "ok"],
  [3, "invalid-code"],
])("after %i newer codes, the first gives %s", async (codeCount, expected) => {
  const { email, code } = await issueCode();

  await repeatCall(codeCount, () => issueCode(email));

  expect(await getOutcome(verifyCode(email, code))).toBe(expected);
});

test("accepts the code in the inbox after resends have failed", async () => {
  const { email, code } = await receiveCode();

  await runWithSmtpDown(() => repeatCall(3, () => requestCode(email)));

  expect(await getOutcome(verifyCode(email, code))).toBe("ok");
});

test("accepts the code in the inbox while a resend is pending", async () => {
  const { email, code } = await issueCode();
  let outcome;

  await issueSignInCode(email, async () => {
    outcome = await getOutcome(verifyCode(email, code));
  });

  expect(outcome).toBe("ok");
});

test("refuses the other codes once one is used", async () => {
  const { email, code } = await issueCode();
  await verifyCode(email, (await issueCode(email)).code);

  await expectRefusal(verifyCode(email, code), "invalid-code");
});

test("accepts a used code only with the retryToken of its first use", async () => {
  const { email, code } = await issueCode();
  const retryToken = randomUUID();
  await verifyCode(email, code, { retryToken });

  await expectRefusal(
    verifyCode(email, code, { retryToken: randomUUID() }),
    "invalid-code",
  );
  expect(await getOutcome(verifyCode(email, code, { retryToken }))).toBe("ok");
});
