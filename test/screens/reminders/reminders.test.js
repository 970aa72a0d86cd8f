import { openSettings } from "expo-linking";
import { signOut } from "firebase/auth";

import { ROUTES } from "#constants/routes";
import { createConnectionsQuery } from "#services/connections/connectionQueries";
import { createNextSessionsQuery } from "#services/sessions/nextSessionsQuery";

import { setAppState } from "../../support/app/appState.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import {
  buildConnection,
  buildSession,
} from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { endConnection } from "../../support/connections/connections.js";
import {
  disableReminderDebounce,
  waitForPendingReminders,
} from "../../support/reminders/reminders.js";
import { createUsersWithSession } from "../../support/sessions/sessions.js";
import { unlockApp } from "../../support/settings/settings.js";
import {
  openTaskEditor,
  renderWithTasks,
} from "../../support/tasks/taskActions.js";
import { buildSteps, buildTask } from "../../support/tasks/tasks.js";

const TASK = buildTask({ dueDate: "2099-02-01", steps: buildSteps(["Shoes"]) });
const SESSION = {
  scheduledAt: new Date("2099-02-01T10:00:00.000Z"),
  agenda: "Sleep diary",
};
const SESSION_REMINDER = {
  title: "Your session starts in 15 minutes",
  fireAt: "2099-02-01T09:45:00.000Z",
};

async function renderWithTaskReminder() {
  const app = await renderWithTasks([TASK]);
  const { notifier } = app.adapters;
  const [reminder] = await waitForPendingReminders(notifier, [{ id: TASK.id }]);
  return { app, notifier, reminder };
}

async function renderWithSessionReminder() {
  const session = buildSession({ ...SESSION, status: "scheduled" });
  const app = await renderScreen(ROUTES.CLIENTS, {
    role: "therapist",
    connections: [buildConnection()],
    sessions: [session],
    prepareDevice: disableReminderDebounce,
  });
  const { notifier } = app.adapters;
  const [reminder] = await waitForPendingReminders(notifier, [
    SESSION_REMINDER,
  ]);
  return { app, notifier, reminder, session };
}

test("asks for permission only at the first reminder", async () => {
  const app = await renderWithTasks([]);
  const { notifier } = app.adapters;
  notifier.setPermission("undetermined", { answer: "denied" });
  await openTaskEditor(app);
  await app.fill("Title", "Swim");
  await app.press("Save");
  await openTaskEditor(app, "Swim");
  expect(await notifier.permission()).toBe("undetermined");

  await app.pickDateTime("Date", "2099-02-01");
  await app.press("Save");
  await app.findByText("Mark as done");
  await app.press("Back");

  expect(await app.findByText("Notifications are off")).toBeVisible();
});

test("the banner after a refusal opens the phone's settings", async () => {
  const app = await renderWithTasks([TASK], { permission: "denied" });
  await app.openTab("Tasks");

  await app.press("Open phone settings");

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("a return to the foreground picks up a permission granted in the phone's settings", async () => {
  const app = await renderWithTasks([TASK], { permission: "denied" });
  const { notifier } = app.adapters;
  await app.openTab("Tasks");
  await app.findByText("Notifications are off");

  setAppState("background");
  notifier.setPermission("granted");
  setAppState("active");

  await waitForPendingReminders(notifier, [{ id: TASK.id }]);
  await waitUntil(() =>
    expect(app.queryAllByText("Notifications are off").length).toBe(0),
  );
});

test("offers the prompt for a reminder that was set on another device", async () => {
  const app = await renderWithTasks([TASK], { permission: "undetermined" });
  await app.openTab("Tasks");

  await app.press("Allow notifications");

  await waitForPendingReminders(app.adapters.notifier, [{ id: TASK.id }]);
});

test("a tap opens the task, where completing it cancels the reminder", async () => {
  const { app, notifier, reminder } = await renderWithTaskReminder();

  notifier.tapReminder(reminder);
  await app.press("Mark as done");

  await waitForPendingReminders(notifier, []);
});

test("a tap that launches the app opens the task, offline too", async () => {
  const { app, notifier, reminder } = await renderWithTaskReminder();
  const launchedApp = await app.restart({
    prepareDevice: () => notifier.tapReminder(reminder),
  });

  expect(await launchedApp.findByLabelText("Shoes")).not.toBeChecked();
});

test("a tap for a task that was deleted leads to the Tasks tab", async () => {
  const app = await renderWithTasks([]);

  app.adapters.notifier.tapReminder({
    target: { kind: "task", taskId: "deleted" },
  });

  await app.findByText("This task is no longer on your list");
  await app.press("All tasks");
  expect(await app.findByText("No tasks yet")).toBeVisible();
});

test("a tap on the journal reminder opens the registration editor", async () => {
  const app = await renderWithTasks([]);

  app.adapters.notifier.tapReminder({ target: { kind: "journal" } });

  expect(await app.findByLabelText("Only for me")).toBeVisible();
});

test("a tap on a session reminder opens the session once the app is unlocked", async () => {
  const { app, reminder, session } = await renderWithSessionReminder();

  const launchedApp = await app.restart({
    prepareDevice({ deviceAuthentication, notifier }) {
      deviceAuthentication.answerPrompt = () => false;
      notifier.tapReminder(reminder);
    },
  });
  await unlockApp(launchedApp);
  launchedApp.setQueryValue(createConnectionsQuery, [buildConnection()]);
  launchedApp.setQueryValue(createNextSessionsQuery, [session]);

  expect(await launchedApp.findByText(SESSION.agenda)).toBeVisible();
});

test("losing the Auth session cancels the reminders", async () => {
  const { app, notifier } = await renderWithTaskReminder();

  await signOut(app.firebase.auth);

  await waitForPendingReminders(notifier, []);
});

test.each(["client", "therapist"])(
  "the %s has a session reminder without a name, until the connection ends",
  async (role) => {
    const { [role]: account, connectionId } =
      await createUsersWithSession(SESSION);
    const { notifier } = (await launchApp({ account })).adapters;
    await waitForPendingReminders(notifier, [SESSION_REMINDER]);

    await endConnection(account, connectionId);

    await waitForPendingReminders(notifier, []);
  },
);

test("a therapist's offline launch, which has no sessions, keeps their reminders", async () => {
  const { app, notifier } = await renderWithSessionReminder();
  const listPending = jest.spyOn(notifier, "listPending");

  await app.restart({ prepareDevice: () => listPending.mockClear() });

  await waitUntil(() => expect(listPending).toHaveBeenCalled());
  expect(await notifier.listPending()).toMatchObject([SESSION_REMINDER]);
});
