import { en } from "../../functions/src/mail/templates/en.js";
import { nl } from "../../functions/src/mail/templates/nl.js";
import { createEmail } from "../support/accounts.js";
import { listMails } from "../support/mailInbox.js";
import { getLogText } from "./support/environment.js";
import { expectRefusal } from "./support/functions.js";
import { overrideParams } from "./support/overrides.js";
import { receiveCode, requestCode, verifyCode } from "./support/signInCodes.js";

test("every mail exists in English and in Dutch", () => {
  expect(Object.keys(nl)).toEqual(Object.keys(en));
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
