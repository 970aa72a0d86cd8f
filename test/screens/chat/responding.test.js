import { openURL } from "expo-linking";

import { ROUTES } from "#constants/routes";
import { addDays, toDeviceDate, toInstant } from "#domain/common/calendar";
import { createAbsenceQuery } from "#services/chat/absence";
import { createAvailabilityNoteQuery } from "#services/chat/availabilityNote";

import {
  createConnectedUsers,
  createTherapist,
} from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { buildMessage } from "../../support/chat/chat.js";
import {
  renderChat,
  sendText,
  setMessages,
} from "../../support/chat/chatScreen.js";
import { openClientDetail } from "../../support/connections/connections.js";
import {
  readCollection,
  readDocument,
  updateDocument,
} from "../../support/firebase/adminFirestore.js";
import {
  launchJournal,
  openRegistration,
  writeRegistrations,
} from "../../support/journal/journal.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { ARTICLES, renderWithArticles } from "../../support/library/library.js";
import { openTherapistRoom } from "../../support/sessions/sessionActions.js";
import { createUsersWithSession } from "../../support/sessions/sessions.js";

const ENTRY = { id: "entry", text: "A hard meeting" };
const ENTRY_LABEL = /^Registration · .*A hard meeting/;

test("a reply refers to its entry, so an unshare removes the text from the chat", async () => {
  const { client, therapist, connectionId } = await createConnectedUsers();
  await writeRegistrations(client, [ENTRY]);
  const app = await launchApp({ account: therapist });
  await openClientDetail(app, "Registrations");
  await app.press("Reply in chat");
  await sendText(app, "Tell me more");
  await app.findByText("Sent");
  await app.findByLabelText(ENTRY_LABEL);

  await updateDocument(`users/${client.id}/registrations/${ENTRY.id}`, {
    isPrivate: true,
  });

  expect(await app.findByText("No longer available")).toBeVisible();
  const messages = await readCollection(`connections/${connectionId}/messages`);
  expect(messages[0].reference).toEqual({ type: "registration", id: ENTRY.id });
  expect(JSON.stringify(messages)).not.toContain(ENTRY.text);
});

test("a client sees the entry that a reply refers to", async () => {
  const app = await renderChat({
    records: { registrations: [buildRegistration(ENTRY)] },
  });
  const reference = { type: "registration", id: ENTRY.id };

  setMessages(app, [buildMessage({ body: "Tell me more", reference })]);

  expect(await app.findByLabelText(ENTRY_LABEL)).toBeVisible();
});

test("an entry that a client puts on the agenda shows in the therapist's room", async () => {
  const users = await createUsersWithSession();
  const { app } = await launchJournal({
    client: users.client,
    registrations: [ENTRY],
  });
  const therapistApp = await openTherapistRoom(users);

  await openRegistration(app, "A hard meeting");
  await app.press("Discuss in the next session", "switch");

  expect(await therapistApp.findByText("A hard meeting")).toBeVisible();
  expect(
    await readCollection(`sessions/${users.sessionId}/agendaTopics`),
  ).toMatchObject([{ text: "" }]);
});

test("a therapist sends an article from the Library", async () => {
  const id = "lanterns";
  const { title } = ARTICLES[id];
  const app = await renderWithArticles(ROUTES.ARTICLE, {
    role: "therapist",
    params: { articleId: id },
    connections: [buildConnection()],
  });

  await app.press("Send to a client");
  await app.press("Robin", "radio");
  await app.press("Send");

  await app.findByText("Sending");
  expect(await app.findByLabelText(`Article, ${title}`)).toBeVisible();
  expect(app.getUserServices().outbox.collection.getRecords()).toMatchObject([
    { body: null, reference: { type: "article", id } },
  ]);
});

test("a client opens an article from the chat", async () => {
  const id = "lanterns";
  const { title, body } = ARTICLES[id];
  const connectionId = "connection";
  const app = await renderWithArticles(ROUTES.CHAT, {
    params: { connectionId },
    connections: [buildConnection()],
  });
  setMessages(app, [buildMessage({ reference: { type: "article", id } })]);

  await app.press(`Article, ${title}`);

  expect(await app.findByText(body)).toBeVisible();
});

test("an https link in a message opens", async () => {
  const app = await renderChat();
  await sendText(app, "See Https://example.org/sleep.");

  await app.press("Https://example.org/sleep", "link");

  expect(openURL).toHaveBeenCalledWith("https://example.org/sleep");
});

describe("availability", () => {
  test("a therapist saves a note for their clients", async () => {
    const therapist = await createTherapist();
    const app = await launchApp({ account: therapist });
    await app.openTab("Chat");
    await app.press("Your availability");
    await app.fill("Note for your clients", "Mondays only");

    await app.press("Save");

    await app.findByText("Mondays only");
    expect(
      await readDocument(`therapistProfiles/${therapist.id}`),
    ).toMatchObject({ availabilityNote: "Mondays only" });
  });

  test("a client sees the note in the chat", async () => {
    const app = await renderChat();

    app.setQueryValue(
      (services) => createAvailabilityNoteQuery(services, "therapist"),
      "Mondays only",
    );

    expect(await app.findByText("Mondays only")).toBeVisible();
  });

  test("keeps a note that could not be saved offline", async () => {
    const app = await renderScreen(ROUTES.CONVERSATIONS, { role: "therapist" });
    app.setQueryValue(
      (services) => createAvailabilityNoteQuery(services, "therapist"),
      "",
    );
    await app.press("Your availability");
    await app.fill("Note for your clients", "Mondays only");

    await app.press("Save");
    await app.findByText(/needs an internet connection/);
    await app.press("Close");
    await app.press("Your availability");

    expect(await app.findByDisplayValue("Mondays only")).toBeVisible();
  });
});

describe("absence", () => {
  function buildAbsence() {
    const today = toDeviceDate(new Date());
    return {
      startDate: today,
      endDate: addDays(today, 7),
      colleagueName: "Noor",
      colleaguePhone: "+31 20 123 4567",
      countryCode: "NL",
    };
  }

  test("a therapist saves it with the colleague who stands in", async () => {
    const therapist = await createTherapist();
    const app = await launchApp({ account: therapist });
    const absence = buildAbsence();
    app.adapters.clock.set(toInstant(absence.startDate, "12:00"));
    await app.openTab("Chat");
    await app.press("Your absence");
    await app.pickDateTime("Last day away", absence.endDate);
    await app.fill("Colleague who stands in", absence.colleagueName);
    await app.fill("Their phone number", absence.colleaguePhone);

    await app.press("Save");

    await app.findByText(/· Noor$/);
    expect(
      await readDocument(`therapistProfiles/${therapist.id}`),
    ).toMatchObject({ absence });
  });

  test("a client sees it in the chat, and calls the colleague", async () => {
    const app = await renderChat();
    app.setQueryValue(
      (services) => createAbsenceQuery(services, "therapist"),
      buildAbsence(),
    );

    await app.press(/^Call Noor/);

    expect(app.getByText(/^Sam Vos is away from/)).toBeVisible();
    expect(openURL).toHaveBeenCalledWith("tel:+31201234567");
  });
});
