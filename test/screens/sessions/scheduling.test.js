import { openURL } from "expo-linking";

import { ROUTES } from "#constants/routes";
import { addDays, toDeviceDate, toInstant } from "#domain/common/calendar";

import { createConnectedUsers } from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import {
  buildConnection,
  buildSession,
} from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { readCollection } from "../../support/firebase/adminFirestore.js";
import {
  openNewSession,
  openTherapistRoom,
  renderRoom,
} from "../../support/sessions/sessionActions.js";
import {
  createUsersWithSession,
  readSessions,
} from "../../support/sessions/sessions.js";

const FUTURE_DATE = addDays(toDeviceDate(new Date()), 5);
const VIDEO_URL = "https://video.example.org/4";

function buildFutureSession(overrides) {
  return buildSession({
    status: "scheduled",
    scheduledAt: toInstant(FUTURE_DATE, "10:00"),
    ...overrides,
  });
}

test("a new session is stored with its time, agenda and video link", async () => {
  const users = await createConnectedUsers();
  const app = await openNewSession(users, "Schedule a session");
  await app.pickDateTime("Date", FUTURE_DATE);
  await app.pickDateTime("Time", "14:30");
  await app.fill("Agenda", "Sleep");
  await app.fill(/^Video call link/, `${VIDEO_URL} `);

  await app.press("Save");

  await app.findByLabelText(/^Session with Robin, .*14:30, Scheduled$/);
  expect(await readSessions(users.connectionId)).toMatchObject([
    { clientId: users.client.id, agenda: "Sleep", videoUrl: VIDEO_URL },
  ]);
});

test("refuses a video link without https", async () => {
  const app = await renderScreen(ROUTES.SESSION_EDITOR, {
    role: "therapist",
    params: { connectionId: "connection" },
    connections: [buildConnection()],
  });
  await app.fill(/^Video call link/, "http://video.example.org/4");

  await app.press("Save");

  expect(
    await app.findByText(/^Enter one link that starts with https/),
  ).toBeVisible();
});

test("the client's room has the agenda and the video link, but no Start", async () => {
  const app = await renderRoom(
    buildFutureSession({ agenda: "Sleep", videoUrl: VIDEO_URL }),
  );

  await app.press("Open video call");

  expect(app.getByText("Sleep")).toBeVisible();
  expect(app.queryByLabelText("Start session")).toBeNull();
  expect(openURL).toHaveBeenCalledWith(VIDEO_URL);
});

test("ten taps book twelve weekly sessions with one notice", async () => {
  const users = await createConnectedUsers();

  // Four taps, two for each picker, and two more.
  const app = await openNewSession(users);
  await app.pickDateTime("Date", FUTURE_DATE);
  await app.pickDateTime("Time", "14:30");
  await app.press("Weekly", "radio");
  await app.press("Save");

  await app.findByText("Session saved");
  const sessions = await readSessions(users.connectionId);
  expect(sessions).toHaveLength(12);
  const { scheduledAt, durationMinutes } = sessions.at(-1);
  expect(scheduledAt.toDate().toISOString()).toBe(
    toInstant(addDays(FUTURE_DATE, 77), "14:30"),
  );
  expect(durationMinutes).toBe(45);
  await waitUntil(async () =>
    expect(
      await readCollection(`users/${users.client.id}/notices`),
    ).toMatchObject([{ kind: "seriesBooked" }]),
  );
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
  const fireAt = toInstant(FUTURE_DATE, "09:45");
  const app = await renderScreen(ROUTES.HOME, {
    connections: [buildConnection()],
    sessions: [buildFutureSession({ agenda: "Our goals" })],
  });
  const { notifier } = app.adapters;
  await waitUntil(async () =>
    expect(await notifier.listPending()).toHaveLength(1),
  );

  app.adapters.clock.set(fireAt);
  await waitUntil(() =>
    expect(notifier.delivered).toMatchObject([
      { fireAt, title: "Your session starts in 15 minutes" },
    ]),
  );
  notifier.tapReminder(notifier.delivered[0]);

  expect(await app.findByText("Our goals")).toBeVisible();
});

test("a cancelled session stays in the list, and cannot be started", async () => {
  const app = await openTherapistRoom(await createUsersWithSession());

  await app.press("Edit or cancel");
  await app.press("Cancel session");
  await app.press("Yes, cancel it");

  await app.press(/^Session with Robin.*Cancelled$/);
  expect(await app.findByText(/^The topics of this session/)).toBeVisible();
  expect(app.queryByText("Start session")).toBeNull();
});

test("a client's topic is on the server until they remove it", async () => {
  const { client, sessionId } = await createUsersWithSession();
  const readTopics = () => readCollection(`sessions/${sessionId}/agendaTopics`);
  const app = await launchApp({ account: client });
  await app.press("Next session");

  await app.fill("Your own topic", "My manager ");
  await app.press("Add topic");

  await waitUntil(() =>
    expect(app.getByLabelText("Your own topic")).toHaveDisplayValue(""),
  );
  expect(await readTopics()).toMatchObject([{ text: "My manager" }]);
  await app.press("Remove topic: My manager");
  await app.press("Remove");
  await waitUntil(async () => expect(await readTopics()).toEqual([]));
});

test("the therapist sees a topic, and cannot remove it", async () => {
  const app = await renderRoom(buildFutureSession(), {
    role: "therapist",
    topics: [{ id: "topic", authorId: "client", text: "My manager" }],
  });

  expect(await app.findByText("My manager")).toBeVisible();
  expect(app.queryByLabelText(/^Remove topic/)).toBeNull();
});

test("a live session gets a video link", async () => {
  const app = await openTherapistRoom(
    await createUsersWithSession({ status: "live" }),
  );
  await app.press("Add video link");
  await app.fill(/^Video call link/, VIDEO_URL);

  await app.press("Save");

  expect(await app.findByText("video.example.org")).toBeVisible();
});
