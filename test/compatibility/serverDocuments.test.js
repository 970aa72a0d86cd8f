import { launchApp } from "../support/app/launchApp.jsx";
import { openChat } from "../support/chat/chatScreen.js";
import { loadFormat1 } from "../support/compatibility/format1.js";
import { expectTexts, expectValues } from "../support/compatibility/screens.js";
import { openClientDetail } from "../support/connections/connections.js";
import { openRegistration } from "../support/journal/journal.js";
import { openClientSessions } from "../support/sessions/sessionActions.js";
import { pressLabels } from "../support/settings/settings.js";

const CHAT_TEXTS = [
  "Sent by the therapist",
  "Worksheet.pdf",
  "Sent by the client",
];
const ENDED_SESSION_TEXTS = [
  "Agenda of the ended session",
  "Topic of the ended session",
  "Client's ended note",
  "Therapist's ended note",
];

let fixture;

beforeEach(async () => {
  fixture = await loadFormat1();
  await fixture.restoreServer();
});

// A therapist's phone stores no client, so its screens need the server.
async function launchTherapistDevice() {
  const app = await launchApp({ device: fixture.createDevice("therapist") });
  app.setOnline(true);
  return app;
}

test("a client's new phone finds everything on the server", async () => {
  const app = await launchApp({ account: fixture.client });

  await app.openTab("Journal");
  await expectTexts(app, [
    /^Shared entry/,
    "Private entry",
    "Entry before its offline edit",
    "Conflict text from this phone",
    "Conflict text from the tablet",
    "Entry from Daylio",
  ]);
  expect(app.queryByText("Entry deleted online")).toBeNull();
  await openRegistration(app, "Entry from Daylio");
  await expectValues(app, ["walking, friends"]);
  await app.press("Back");
  await app.openTab("Tasks");
  await expectTexts(app, ["Renew passport", "Unroll the mat"]);
  expect(
    app.getByRole("checkbox", { name: "Worry time", checked: false }),
  ).toBeVisible();
  await openChat(app);
  await expectTexts(app, CHAT_TEXTS);
  await app.press("Back");
  await app.press("Settings");
  await pressLabels(app, "Helpdesk");
  await expectTexts(app, ["Sent ticket"]);
  await app.press("Back");
  await pressLabels(app, "Safety plan");
  await expectTexts(app, ["I stop answering", "Noor", "My dog"]);
  await app.press("Back");
  await app.press("Back");
  await openClientSessions(app);
  await app.press(/, Ended$/);
  await expectTexts(app, ENDED_SESSION_TEXTS);
});

test("the therapist finds exactly what the client shared", async () => {
  const app = await launchTherapistDevice();

  await openClientDetail(app);
  await expectTexts(app, ["I stop answering", "My dog"]);
  await app.press("Registrations", "radio");
  await expectTexts(app, [/^Shared entry/, "Conflict text from this phone"]);
  expect(app.queryByText(/Private entry|Daylio|deleted online/)).toBeNull();
  // The day after the fixture's completion.
  app.adapters.clock.set("2027-01-09T12:00:00.000Z");
  await app.press("To-dos", "radio");
  await expectTexts(app, ["Worry time", "1 of 1 time"]);
  expect(app.queryByText("Morning stretch")).toBeNull();
  await app.press("Back");
  await openChat(app, "therapist");
  await expectTexts(app, CHAT_TEXTS);
  await app.press("Back");
  await app.openTab("Sessions");
  await app.press(/, Ended$/);
  await expectTexts(app, ENDED_SESSION_TEXTS);
});

test("every editor of the therapist restores its draft", async () => {
  const app = await launchTherapistDevice();
  async function expectDraftAndGoBack(value) {
    await expectValues(app, [value]);
    await app.press("Back");
  }

  await openClientDetail(app, "To-dos");
  await app.press("Assign a to-do");
  await expectDraftAndGoBack("Draft of an assigned task");
  await app.press("Overview", "radio");
  await app.press("Sessions with Robin");
  await app.press("New session");
  await expectDraftAndGoBack("Draft of a session with Robin");
  await app.press(/, Scheduled$/);
  await app.press("Edit or cancel");
  await expectDraftAndGoBack("Draft of an edited session");
  await app.press("Back");
  await app.press("Back");
  await app.press("Back");
  await app.openTab("Sessions");
  await app.press("New session");
  await expectDraftAndGoBack("Draft of a new session");
  await openChat(app, "therapist");
  await expectDraftAndGoBack("Draft of a reply");
  await app.press("Your availability");
  await expectValues(app, ["Draft of an availability note"]);
});
