import { HOUR_MS, MINUTE_MS } from "../../functions/src/config/durations.js";
import { createEmail } from "../support/accounts.js";
import { listMails, waitForMail } from "../support/mailInbox.js";
import { listAllDocuments } from "./support/database.js";
import { expectRefusal, getOutcome, repeatCall } from "./support/functions.js";
import { setClock } from "./support/overrides.js";
import { receiveCode, requestCode, verifyCode } from "./support/signInCodes.js";
import { registerClient } from "./support/users.js";

describe("requestSignInCode", () => {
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

  test("sends an address ten mails an hour", async () => {
    const email = createEmail();

    const outcomes = await repeatCall(11, () => requestCode(email));

    expect(outcomes.at(-1)).toBe("rate-limited");
    expect(await listMails(email)).toHaveLength(10);
  });

  test("sends again an hour after the limit was reached", async () => {
    const email = createEmail();
    await repeatCall(11, () => requestCode(email));

    setClock(Date.now() + HOUR_MS);

    expect(await getOutcome(requestCode(email))).toBe("ok");
  });
});

describe("verifySignInCode", () => {
  test.each([" ", "-", "\u00a0", "\u200b"])(
    "accepts a code pasted with %j in the middle",
    async (separator) => {
      const { email, code } = await receiveCode();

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
      const { email, code, wrongCode } = await receiveCode();

      await repeatCall(wrongCount, () => verifyCode(email, wrongCode));

      expect(await getOutcome(verifyCode(email, code))).toBe(expected);
    },
  );

  test.each([
    [9, "ok"],
    [10, "invalid-code"],
  ])("after %i minutes, the code gives %s", async (minutes, expected) => {
    setClock(Date.now());
    const { email, code } = await receiveCode();

    setClock(Date.now() + minutes * MINUTE_MS);

    expect(await getOutcome(verifyCode(email, code))).toBe(expected);
  });

  test("refuses a code the second time", async () => {
    const { email, code } = await receiveCode();
    await verifyCode(email, code);

    await expectRefusal(verifyCode(email, code), "invalid-code");
  });

  test("refuses a code that was sent to another address", async () => {
    const { code } = await receiveCode();

    await expectRefusal(verifyCode(createEmail(), code), "invalid-code");
  });

  test("accepts a new code after the attempts ran out", async () => {
    const { email, wrongCode } = await receiveCode();
    await repeatCall(5, () => verifyCode(email, wrongCode));

    const { code } = await receiveCode(email);

    expect(await getOutcome(verifyCode(email, code))).toBe("ok");
  });

  test("limits wrong codes for an address across new codes", async () => {
    const { email, wrongCode } = await receiveCode();
    await repeatCall(20, () => verifyCode(email, wrongCode));

    const { code } = await receiveCode(email);

    await expectRefusal(verifyCode(email, code), "rate-limited");
  });
});
