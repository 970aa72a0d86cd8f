import { DAY_MS, HOUR_MS } from "../../functions/src/config/durations.js";
import { createEmail } from "../support/account/accounts.js";
import { listMails, waitForMail } from "../support/firebase/mailInbox.js";
import { listAllDocuments } from "./support/database.js";
import { getLogText } from "./support/environment.js";
import {
  callFunction,
  expectRefusal,
  getOutcome,
  repeatCall,
} from "./support/functions.js";
import { overrideParams, runWithSmtpDown } from "./support/overrides.js";
import { ageAttempts, seedAttempts } from "./support/rateLimits.js";
import { receiveCode, requestCode, verifyCode } from "./support/signInCodes.js";
import { registerClient } from "./support/users.js";

test("answers the same with and without an account", async () => {
  const { email } = await registerClient();

  expect(await requestCode(email)).toEqual(await requestCode(createEmail()));
});

test("stores neither the code nor the address", async () => {
  const { email, code } = await receiveCode();

  const documents = await listAllDocuments();
  const storedText = JSON.stringify(
    documents.map((document) => [document.id, document.data()]),
  );
  expect(storedText).not.toContain(`"${code}"`);
  expect(storedText).not.toContain(email);
});

test("writes the mail in the requested language", async () => {
  const email = createEmail();

  await requestCode(email, "nl");

  expect((await waitForMail(email)).subject).toBe("Je code voor Tidenote");
});

test("reports a mail that was not sent", async () => {
  await expectRefusal(
    requestCode(createEmail("undeliverable")),
    "mail-not-sent",
  );
});

test.each([
  "",
  "name",
  "a@example.org, b@example.org",
  "a@example.org\nBcc: b@example.org",
])("refuses the address %j", async (email) => {
  await expectRefusal(requestCode(email), "invalid-input");
});

test("mails no code after 20 wrong guesses, and says until which minute", async () => {
  const email = createEmail();
  await seedAttempts({
    action: "guessSignInCode",
    subject: email,
    attemptCount: 20,
    expiresAt: new Date("2999-02-10T08:29:01Z"),
  });

  await expect(requestCode(email)).rejects.toMatchObject({
    details: { reason: "rate-limited", retryAt: "2999-02-10T08:30:00.000Z" },
  });
  expect(await listMails(email)).toEqual([]);
});

describe("after nine mails to an address", () => {
  const action = "requestSignInCode";
  let email;

  beforeEach(async () => {
    email = createEmail();
    const expiresAt = new Date(Date.now() + DAY_MS);
    await seedAttempts({ action, subject: email, attemptCount: 9, expiresAt });
  });

  test("sends a tenth, and no eleventh", async () => {
    const outcomes = await repeatCall(2, () => requestCode(email));

    expect(outcomes).toEqual(["ok", "rate-limited"]);
    expect(await listMails(email)).toHaveLength(1);
  });

  test("does not count an unsent code against the limit", async () => {
    await runWithSmtpDown(() => getOutcome(requestCode(email)));

    expect(await getOutcome(requestCode(email))).toBe("ok");
  });

  test("sends again an hour after the tenth", async () => {
    await repeatCall(2, () => requestCode(email));

    await ageAttempts({ action, subject: email, ageMs: HOUR_MS });

    expect(await getOutcome(requestCode(email))).toBe("ok");
  });
});

test("sends nothing to a server without TLS when TLS is required", async () => {
  const email = createEmail();
  overrideParams({ SMTP_REQUIRE_TLS: "true" });

  await expectRefusal(requestCode(email), "mail-not-sent");

  expect(await listMails(email)).toEqual([]);
});

test("logs a failed delivery without the address", async () => {
  await expectRefusal(
    requestCode(createEmail("undeliverable")),
    "mail-not-sent",
  );

  expect(getLogText()).toContain("SMTP delivery failed");
  expect(getLogText()).not.toContain("@example.org");
});

test("logs neither the address nor the code of a sign-in", async () => {
  const { email, code } = await receiveCode();

  await verifyCode(email, code);

  expect(getLogText()).not.toContain(email);
  expect(getLogText()).not.toContain(code);
});

describe("with RATE_LIMIT_PER_IP 1", () => {
  function requestCodeFrom(forwardedFor) {
    return callFunction({ forwardedFor }, "requestSignInCode", {
      email: createEmail(),
    });
  }

  beforeEach(() => overrideParams({ RATE_LIMIT_PER_IP: "1" }));

  test("limits one IP address across e-mail addresses", async () => {
    await requestCodeFrom("192.0.2.1");

    await expectRefusal(requestCodeFrom("192.0.2.1"), "rate-limited");
  });

  test("counts each IP address separately", async () => {
    await requestCodeFrom("192.0.2.2");

    expect(await getOutcome(requestCodeFrom("192.0.2.3"))).toBe("ok");
  });

  test("ignores X-Forwarded-For entries that the caller sent", async () => {
    await requestCodeFrom("198.51.100.1, 192.0.2.4");

    await expectRefusal(
      requestCodeFrom("198.51.100.2, 192.0.2.4"),
      "rate-limited",
    );
  });

  test("counts an IPv6 /64 as one address", async () => {
    await requestCodeFrom("2001:db8::1");

    await expectRefusal(
      requestCodeFrom("2001:db8:0:0:ffff::2"),
      "rate-limited",
    );
  });
});
