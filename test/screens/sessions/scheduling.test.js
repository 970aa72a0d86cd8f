import dayjs from "dayjs";
import { openURL } from "expo-linking";

import { addDays, toDeviceDate, toInstant } from "#domain/calendar";

import { createConnectedUsers } from "../../support/accounts.js";
import { readDocument } from "../../support/adminFirestore.js";
import { setDeviceClock } from "../../support/deviceClock.js";
import { launchApp } from "../../support/launchApp.jsx";
import {
  cancelSession,
  openNewSession,
  openNextSession,
  openTherapistRoom,
} from "../../support/sessionActions.js";
import { createUsersWithSession } from "../../support/sessions.js";
import { waitUntil } from "../../support/waitUntil.js";

const FUTURE_DATE = addDays(toDeviceDate(new Date()), 5);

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

test("cancelling deletes the session", async () => {
  const users = await createUsersWithSession();
  const app = await openTherapistRoom(users);

  await cancelSession(app);

  expect(await app.findByText("No sessions yet")).toBeVisible();
  expect(await readDocument(`sessions/${users.sessionId}`)).toBeUndefined();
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
