// The client's format 1 phone stays offline, so all that shows is from storage.
import { toDeviceTime } from "#domain/common/calendar";
import { themes } from "#styles/themes";

import { launchApp } from "../support/app/launchApp.jsx";
import { openChat } from "../support/chat/chatScreen.js";
import { waitUntil } from "../support/common/waitUntil.js";
import { loadFormat1 } from "../support/compatibility/format1.js";
import {
  expectTexts,
  expectValues,
  renderWholeList,
} from "../support/compatibility/screens.js";
import { openRegistration } from "../support/journal/journal.js";
import { openClientSessions } from "../support/sessions/sessionActions.js";
import { pressLabels } from "../support/settings/settings.js";
import { openTaskEditor } from "../support/tasks/taskActions.js";

let app;

beforeEach(async () => {
  const { createDevice } = await loadFormat1();
  app = await launchApp({ device: createDevice("client") });
});

test("the journal has every entry with its sync state", async () => {
  await app.openTab("Journal");
  renderWholeList(await app.findByText("Entry added offline"));

  await expectTexts(app, [
    "Entry from Daylio",
    'Shared entry: café, "quotes" and 😊',
    "Private entry",
    "Entry added offline",
    "Entry edited offline",
    "Entry made private offline",
    "Rejected entry",
    "Not synced. Retry",
    "Conflict text from this phone",
    "Conflict text from the tablet",
    /changed on two devices/,
    /can still see 2 registrations/,
  ]);
  expect(app.getAllByText("Saved on this phone")).toHaveLength(3);
  expect(app.queryByText(/^Entry deleted/)).toBeNull();
});

test("an entry opens with its situation and thought record", async () => {
  await app.openTab("Journal");

  await openRegistration(app, /^Shared entry/);

  await expectValues(app, ["Before the team meeting"]);
  await expectTexts(app, [
    "I lost my thread once",
    "Nobody minded",
    "One slip is not a failure",
  ]);
});

test("the task list has each routine's history and one open occurrence", async () => {
  // The fixture's ticked step belongs to the weekly date that follows this one.
  app.adapters.clock.set("2027-01-09T12:00:00.000Z");
  await app.openTab("Tasks");

  await expectTexts(app, [
    "Renew passport",
    "Task added offline",
    "Unroll the mat",
    "1 of 2 steps",
  ]);
  renderWholeList(app.getByText("Renew passport"));
  const countTasks = (name, checked) =>
    app.queryAllByRole("checkbox", { name, checked }).length;
  await waitUntil(() => expect(countTasks("Morning stretch", true)).toBe(2));
  expect(countTasks("Morning stretch", false)).toBe(1);
  expect(countTasks("Worry time", true)).toBe(1);
  expect(countTasks("Worry time", false)).toBe(1);
  expect(app.queryByText("Deleted task")).toBeNull();
});

test("Crisis has the safety plan and the chosen numbers", async () => {
  await app.findByLabelText("Settings");

  await app.press("Need help now?");

  await expectTexts(app, [
    "1813",
    "020 123 4567",
    "I stop answering",
    "A warm shower",
    "Stay with my sister",
    "My dog",
  ]);
  expect(app.getByLabelText("Call Noor, 06 1234 5678")).toBeVisible();
  expect(app.queryByText("Removed sign")).toBeNull();
});

test("the safety plan says that its unshare is pending", async () => {
  await pressLabels(app, "Settings", "Safety plan", "Save");

  await expectTexts(app, [/Sam Vos can still see what you shared before/]);
});

test("the chat has the sent and the unsent messages", async () => {
  await openChat(app);

  await expectTexts(app, [
    "Sent by the therapist",
    "Worksheet.pdf",
    "Sent by the client",
    "Unsent by the client",
    "Sleep diary.pdf",
    "Mondays and Thursdays",
  ]);
});

test("the sessions have their sent, unsent and rejected notes", async () => {
  // Home offers Join only while the fixture's live session is recent.
  app.adapters.clock.set("2027-01-08T03:00:00.000Z");
  await app.press("Join");
  await expectValues(app, ["Client's note, continued offline"]);
  await app.press("Back");

  await openClientSessions(app);
  await app.press(/, Ended$/);

  await expectTexts(app, [
    "Agenda of the ended session",
    "Topic of the ended session",
    "Therapist's ended note",
    "Client's ended note",
    "Client's ended note, with late words",
  ]);
});

test("the library has the synced and the unsynced bookmark", async () => {
  await app.openTab("Library");

  await app.press("Saved");

  await expectTexts(app, ["Lanterns after dusk", "Postcards to a cousin"]);
  expect(app.getAllByText(/Opened/)).toHaveLength(1);
});

test("the settings are in effect", async () => {
  const { deviceAuthentication, notifier } = app.adapters;

  await pressLabels(app, "Settings");

  expect(await app.findByText("Theme")).toHaveStyle({
    color: themes.highContrast.colors.text,
  });
  expect(deviceAuthentication.promptCount).toBe(1);
  expect(app.getByLabelText("Session reminders")).not.toBeChecked();
  await waitUntil(async () => {
    const reminders = await notifier.listPending();
    const times = reminders.map(({ fireAt }) => toDeviceTime(fireAt));
    expect(times).toContain("07:45");
  });
});

test("every editor restores its draft", async () => {
  async function expectDraftAndGoBack(...values) {
    await expectValues(app, values);
    await app.press("Back");
  }

  await app.openTab("Journal");
  await app.press("New registration");
  await expectDraftAndGoBack("Draft of a new entry");
  await openRegistration(app, "Private entry");
  await expectDraftAndGoBack("Draft of an edited entry");
  await openTaskEditor(app);
  await expectDraftAndGoBack("Draft of a new task", "Draft of a step");
  await openTaskEditor(app, "Renew passport");
  await expectDraftAndGoBack("Draft of an edited task");
  await app.press("Back");
  await openChat(app);
  await expectDraftAndGoBack("Draft of a message");
  await openClientSessions(app);
  await app.press(/, Scheduled$/);
  await expectDraftAndGoBack("Draft of a topic");
  await app.press("Back");
  await app.press("Settings");
  await pressLabels(app, "Helpdesk");
  await expectDraftAndGoBack("Draft of a subject", "Draft of a ticket");
  await pressLabels(app, "Safety plan");
  await expectValues(app, ["Draft of a warning sign"]);
});
