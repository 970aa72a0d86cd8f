import dayjs from "dayjs";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

import { addDays, toDeviceDate, toInstant } from "#domain/calendar";

import { createConnectedUsers } from "../../support/accounts.js";
import { readDocument, updateDocument } from "../../support/adminFirestore.js";
import { setDeviceClock } from "../../support/deviceClock.js";
import { launchApp } from "../../support/launchApp.jsx";
import { openTherapistRoom } from "../../support/sessionActions.js";
import { createUsersWithSession } from "../../support/sessions.js";
import { waitUntil } from "../../support/waitUntil.js";

const FUTURE_DATE = addDays(toDeviceDate(new Date()), 5);

async function openNewSession({ therapist }) {
  const app = await launchApp({ account: therapist });
  await app.openTab("Sessions");
  await app.press("New session");
  await app.press("Client");
  await app.press("Robin", "radio");
  return app;
}

async function openNextSession({ client }) {
  const app = await launchApp({ account: client });
  await app.press("Next session");
  return app;
}

test("a new session reaches the client, with its time, agenda and video link", async () => {
  const users = await createConnectedUsers();
  const app = await openNewSession(users);
  await app.pickDateTime("Date", FUTURE_DATE);
  await app.pickDateTime("Time", "14:30");
  await app.fill("Agenda", "Sleep");
  await app.fill(/^Video call link/, "http://video.example.org/4");
  await app.press("Save");
  await app.findByText(/^Enter one link that starts with https/);
  await app.fill(/^Video call link/, "https://video.example.org/4 ");
  await app.press("Save");
  await app.findByLabelText(/^Session with Robin, .*14:30, Scheduled$/);

  const clientApp = await openNextSession(users);
  await clientApp.press("Open video call");

  expect(clientApp.getByText("Sleep")).toBeVisible();
  expect(clientApp.queryByLabelText("Start session")).toBeNull();
  expect(openURL).toHaveBeenCalledWith("https://video.example.org/4");
});

test("creating offline says so, and the input survives a restart as a draft", async () => {
  let app = await openNewSession(await createConnectedUsers());
  await app.fill("Agenda", "Sleep");
  app.setOnline(false);
  await app.press("Save");
  await app.findByText(/needs an internet connection/);

  app.setOnline(true);
  app = await app.restart();
  await app.openTab("Sessions");
  await app.press("Schedule a session");

  expect(await app.findByLabelText("Agenda")).toHaveDisplayValue("Sleep");
  expect(app.getByLabelText("Client")).toHaveTextContent("Robin");
});

test("the agenda of a new session can be copied after its connection has ended", async () => {
  const { therapist, connectionId } = await createConnectedUsers();
  const app = await launchApp({ account: therapist });
  await app.press(/Robin/);
  await app.press("Sessions with Robin");
  await app.press("New session");
  await app.fill("Agenda", "Sleep");

  await updateDocument(`connections/${connectionId}`, { status: "ended" });

  await app.findByText("No clients yet");
  await app.openTab("Sessions");
  await app.press("Copy");
  expect(setStringAsync).toHaveBeenCalledWith("Sleep");
});

test("rescheduling moves the reminder", async () => {
  const app = await openTherapistRoom(await createUsersWithSession());

  await app.press("Edit or cancel");
  await app.pickDateTime("Date", FUTURE_DATE);
  await app.pickDateTime("Time", "10:00");
  await app.press("Save");

  await waitUntil(async () =>
    expect(await app.adapters.notifier.listPending()).toMatchObject([
      { fireAt: toInstant(FUTURE_DATE, "09:45") },
    ]),
  );
});

test("a reminder arrives 15 minutes before, and opens the room", async () => {
  const scheduledAt = dayjs().add(30, "minute");
  const fireAt = scheduledAt.subtract(15, "minute").toISOString();
  const { client } = await createUsersWithSession({
    scheduledAt: scheduledAt.toDate(),
    agenda: "Our goals",
  });
  const app = await launchApp({ account: client });
  const { notifier } = app.adapters;
  await waitUntil(async () =>
    expect(await notifier.listPending()).toHaveLength(1),
  );

  setDeviceClock(fireAt);
  await waitUntil(() =>
    expect(notifier.delivered).toMatchObject([
      { fireAt, title: "Your session starts in 15 minutes" },
    ]),
  );
  notifier.tapReminder(notifier.delivered[0]);

  expect(await app.findByText("Our goals")).toBeVisible();
});

test("cancelling deletes the session, and the client keeps their typed topic", async () => {
  const users = await createUsersWithSession();
  const clientApp = await openNextSession(users);
  await clientApp.fill("Your own topic", "My manager");
  const app = await openTherapistRoom(users);

  await app.press("Edit or cancel");
  await app.press("Cancel session");
  await app.press("Cancel and delete");

  expect(await app.findByText("No sessions yet")).toBeVisible();
  expect(await readDocument(`sessions/${users.sessionId}`)).toBeUndefined();
  await clientApp.press("Back to overview");
  expect(await clientApp.findByText("My manager")).toBeVisible();
});

test("the therapist sees a topic until the client removes it", async () => {
  const users = await createUsersWithSession();
  const therapistApp = await openTherapistRoom(users);
  const app = await openNextSession(users);

  await app.fill("Your own topic", "My manager ");
  await app.press("Add topic");
  await therapistApp.findByText("My manager");
  expect(therapistApp.queryByLabelText(/^Remove topic/)).toBeNull();
  await app.press("Remove topic: My manager");
  await app.press("Remove");

  await waitUntil(() =>
    expect(therapistApp.queryAllByText("My manager").length).toBe(0),
  );
  expect(app.getByLabelText("Your own topic")).toHaveDisplayValue("");
});

test("Start asks first for a session on a later day", async () => {
  const scheduledAt = new Date(toInstant(FUTURE_DATE, "10:00"));
  const app = await openTherapistRoom(
    await createUsersWithSession({ scheduledAt }),
  );

  await app.press("Start session");
  await app.press("Start now");

  expect(await app.findByLabelText("Your note 1")).toBeVisible();
});

test.each([
  ["Start", "scheduled", ["Start session"]],
  ["End", "live", ["End session", "End and lock notes"]],
])(
  "%s needs a connection, and is not queued",
  async (_name, status, buttonNames) => {
    const users = await createUsersWithSession({ status });
    const app = await openTherapistRoom(users);

    app.setOnline(false);
    for (const buttonName of buttonNames) {
      await app.press(buttonName);
    }
    await app.findByText(/needs an internet connection/);
    app.setOnline(true);
    await app.findByText("Before the first session", {
      includeHiddenElements: true,
    });

    expect(await readDocument(`sessions/${users.sessionId}`)).toMatchObject({
      status,
    });
  },
);
