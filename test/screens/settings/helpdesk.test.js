import { createClient, createTherapist } from "../../support/accounts.js";
import { updateDocument } from "../../support/adminFirestore.js";
import {
  CONFIRMATION,
  readTickets,
  sendTicket,
} from "../../support/helpdesk.js";
import { listMails } from "../../support/mailInbox.js";
import { launchSettings, pressLabels } from "../../support/settings.js";
import { waitUntil } from "../../support/waitUntil.js";

const ticket = { subject: "Reminders", message: "Can they come later?" };

test("keeps the text offline and over a restart, then sends it once", async () => {
  const client = await createClient();
  const offlineApp = await launchSettings(client, "Helpdesk");
  offlineApp.setOnline(false);
  await sendTicket(offlineApp, ticket);
  await offlineApp.findByText(/needs an internet connection/);
  offlineApp.setOnline(true);

  const app = await offlineApp.restart();
  await pressLabels(app, "Settings", "Helpdesk");
  await app.findByText(/What you send appears here/);
  await app.firebase.auth.authStateReady();
  await pressLabels(app, "Send", "Write another message");

  expect(await app.findByLabelText("Message")).toHaveDisplayValue("");
  expect(await readTickets(client)).toMatchObject([ticket]);
});

test("names what is missing or too long, and stores nothing", async () => {
  const client = await createClient();
  const app = await launchSettings(client, "Helpdesk");

  await sendTicket(app, { subject: "  ", message: "😀".repeat(2501) });

  expect(await app.findByText("Enter a subject.")).toBeVisible();
  expect(await app.findByText(/has 5,002 characters/)).toBeVisible();
  expect(await readTickets(client)).toEqual([]);
});

test("lists a ticket with its current status", async () => {
  const therapist = await createTherapist();
  const app = await launchSettings(therapist, "Helpdesk");
  await app.findByText(/What you send appears here/);
  await sendTicket(app, ticket);
  await app.findByText("Open");
  const [{ id }] = await readTickets(therapist);

  await updateDocument(`helpTickets/${id}`, { status: "closed" });

  expect(await app.findByText("Closed")).toBeVisible();
  expect(app.getByText(ticket.message)).toBeVisible();
});

test("mails a subject with a line break and a Bcc to one recipient", async () => {
  const client = await createClient();
  const app = await launchSettings(client, "Helpdesk");

  await sendTicket(app, { ...ticket, subject: "Hi\nBcc: other@example.org" });

  await app.findByText(CONFIRMATION);
  await waitUntil(async () => {
    const mails = await listMails("helpdesk@example.org");
    expect(
      mails.filter(({ text }) => text.includes(client.email)),
    ).toMatchObject([
      {
        recipients: ["helpdesk@example.org"],
        text: expect.stringContaining("Bcc: other@example.org"),
      },
    ]);
  });
});
