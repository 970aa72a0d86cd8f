import { ROUTES } from "#constants/routes";

import {
  createClient,
  createTherapist,
} from "../../support/account/accounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { updateDocument } from "../../support/firebase/adminFirestore.js";
import {
  CONFIRMATION,
  readTickets,
  sendTicket,
} from "../../support/helpdesk/helpdesk.js";
import { launchRoute } from "../../support/app/launchRoute.js";
import {
  launchSettings,
  pressLabels,
} from "../../support/settings/settings.js";

const OFFLINE_MESSAGE = /needs an internet connection/;
const ticket = { subject: "Reminders", message: "Can they come later?" };

test("keeps an unsent text over a restart", async () => {
  const firstApp = await renderScreen(ROUTES.HELPDESK);
  await sendTicket(firstApp, ticket);
  await firstApp.findByText(OFFLINE_MESSAGE);

  const app = await firstApp.restart();
  await app.navigate(ROUTES.HELPDESK);

  expect(await app.findByDisplayValue(ticket.message)).toBeVisible();
  expect(app.getByDisplayValue(ticket.subject)).toBeVisible();
});

test("sends a ticket once after an attempt offline", async () => {
  const client = await createClient();
  const app = await launchRoute(client, ROUTES.HELPDESK);
  app.setOnline(false);
  await sendTicket(app, ticket);
  await app.findByText(OFFLINE_MESSAGE);
  app.setOnline(true);

  await pressLabels(app, "Send", "Write another message");

  expect(await app.findByLabelText("Message")).toHaveDisplayValue("");
  expect(await readTickets(client)).toMatchObject([ticket]);
});

test("names what is missing or too long, and does not try to send", async () => {
  const app = await renderScreen(ROUTES.HELPDESK);

  await sendTicket(app, { subject: "  ", message: "😀".repeat(2501) });

  expect(await app.findByText("Enter a subject.")).toBeVisible();
  expect(await app.findByText(/has 5,002 characters/)).toBeVisible();
  expect(app.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test("lists a ticket with its current status", async () => {
  const therapist = await createTherapist();
  const app = await launchRoute(therapist, ROUTES.HELPDESK);
  await app.findByText(/What you send appears here/);
  await sendTicket(app, ticket);
  await app.findByText("Open");
  const [{ id }] = await readTickets(therapist);

  await updateDocument(`helpTickets/${id}`, { status: "closed" });

  expect(await app.findByText("Closed")).toBeVisible();
  expect(app.getByText(ticket.message)).toBeVisible();
});

describe("after a reported error", () => {
  const expectedLog = "sync.tasks: unavailable";
  let app;
  let client;

  beforeEach(async () => {
    client = await createClient();
    app = await launchSettings(client, "Helpdesk");
    app.adapters.errorLog.addError("sync.tasks", { code: "unavailable" });
    await app.findByText("Add error codes");
  });

  async function sendAndReadTicket() {
    await sendTicket(app, ticket);
    await app.findByText(CONFIRMATION);
    const [sentTicket] = await readTickets(client);
    return sentTicket;
  }

  test("sends no error codes by default", async () => {
    expect(await sendAndReadTicket()).not.toHaveProperty("errorLog");
  });

  test("sends the error codes that it shows, once the user adds them", async () => {
    await app.press("Add error codes", "switch");
    await app.findByText(expectedLog);

    expect(await sendAndReadTicket()).toMatchObject({ errorLog: expectedLog });
  });
});
