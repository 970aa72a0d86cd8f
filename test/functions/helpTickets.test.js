import { createEmail } from "../support/accounts.js";
import { listMails } from "../support/mailInbox.js";
import { addHelpTicket } from "./support/documents.js";
import { getLogText } from "./support/environment.js";
import { functions, repeatCall } from "./support/functions.js";
import { overrideParams } from "./support/overrides.js";
import { registerClient } from "./support/users.js";

let client;
let helpdeskEmail;

beforeEach(async () => {
  client = await registerClient();
  helpdeskEmail = createEmail("helpdesk");
  overrideParams({ HELPDESK_EMAIL: helpdeskEmail });
});

async function submitTicket(fields) {
  const ticketRef = await addHelpTicket(client, fields);
  await functions.mailHelpTicket.run({ data: await ticketRef.get() });
}

test("mails the ticket, with its author as the reply address", async () => {
  await submitTicket({ message: "My reminders come late." });

  const [{ text, headerLines }] = await listMails(helpdeskEmail);
  expect(text).toContain("My reminders come late.");
  expect(headerLines).toContainEqual({
    key: "reply-to",
    line: expect.stringContaining(client.email),
  });
});

test("keeps a subject with a line break and a Bcc as plain text", async () => {
  const subject = "<b>Help</b>\nBcc: other@example.org";

  await submitTicket({ subject });

  const [mail] = await listMails(helpdeskEmail);
  expect(mail).toMatchObject({
    recipients: [helpdeskEmail],
    text: expect.stringContaining(subject),
    html: false,
  });
  expect(JSON.stringify(mail.headerLines)).not.toContain("other@example.org");
});

test("mails five of a user's tickets an hour", async () => {
  await repeatCall(6, () => submitTicket());

  expect(await listMails(helpdeskEmail)).toHaveLength(5);
});

test("logs nothing of a ticket whose mail fails", async () => {
  overrideParams({ HELPDESK_EMAIL: createEmail("undeliverable") });

  await submitTicket({ subject: "Confidential", message: "Confidential" });

  expect(getLogText()).toContain("SMTP delivery failed");
  expect(getLogText()).not.toMatch(/Confidential|@example\.org/);
});
