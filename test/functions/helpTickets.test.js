import { createEmail } from "../support/account/accounts.js";
import { listMails } from "../support/firebase/mailInbox.js";
import { addHelpTicket } from "./support/documents.js";
import { getLogText } from "./support/environment.js";
import { expectRefusal, functions, repeatCall } from "./support/functions.js";
import { overrideParams, runWithSmtpDown } from "./support/overrides.js";
import { seedClient } from "./support/seededUsers.js";

let client;
let helpdeskEmail;

beforeEach(async () => {
  client = await seedClient();
  helpdeskEmail = createEmail("helpdesk");
  overrideParams({ HELPDESK_EMAIL: helpdeskEmail });
});

async function submitTicket(fields) {
  const ticketRef = await addHelpTicket(client, fields);
  await functions.mailHelpTicket.run({ data: await ticketRef.get() });
  return (await ticketRef.get()).data();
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

test("mails an attached error log", async () => {
  await submitTicket({ errorLog: "sync.tasks: unavailable" });

  const [{ text }] = await listMails(helpdeskEmail);
  expect(text).toContain("Error codes:\nsync.tasks: unavailable");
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

test("mails five of a user's tickets an hour, and marks the sixth", async () => {
  await repeatCall(5, () => submitTicket());

  expect(await submitTicket()).toMatchObject({ isMailUnsent: true });
  expect(await listMails(helpdeskEmail)).toHaveLength(5);
});

test("logs nothing of a ticket whose mail fails", async () => {
  overrideParams({ HELPDESK_EMAIL: createEmail("undeliverable") });

  await submitTicket({ subject: "Confidential", message: "Confidential" });

  expect(getLogText()).toContain("SMTP delivery failed");
  expect(getLogText()).not.toMatch(/Confidential|@example\.org/);
});

test("marks a ticket while SMTP is down, until its event is redelivered", async () => {
  const ticketRef = await addHelpTicket(client);
  const event = { data: await ticketRef.get() };
  const deliverEvent = () => functions.mailHelpTicket.run(event);
  await expectRefusal(runWithSmtpDown(deliverEvent), "mail-not-sent");
  expect((await ticketRef.get()).get("isMailUnsent")).toBe(true);

  await deliverEvent();

  expect((await ticketRef.get()).get("isMailUnsent")).toBeUndefined();
  expect(await listMails(helpdeskEmail)).toHaveLength(1);
});
