import { openSettings } from "expo-linking";
import { signOut } from "firebase/auth";

import { setAppState } from "../../support/appState.js";
import { createSignedInClient } from "../../support/firebaseClient.js";
import { launchApp } from "../../support/launchApp.jsx";
import { waitForPendingReminders } from "../../support/reminders.js";
import { createUsersWithSession } from "../../support/sessions.js";
import { unlockApp } from "../../support/settings.js";
import { launchWithTasks, openTaskEditor } from "../../support/taskActions.js";
import { buildSteps, buildTask } from "../../support/tasks.js";
import { waitUntil } from "../../support/waitUntil.js";

const TASK = buildTask({ dueDate: "2099-02-01", steps: buildSteps(["Shoes"]) });
const SESSION = {
  scheduledAt: new Date("2099-02-01T10:00:00.000Z"),
  agenda: "Sleep diary",
};
const SESSION_REMINDER = {
  title: "Your session starts in 15 minutes",
  fireAt: "2099-02-01T09:45:00.000Z",
};

async function launchWithTaskReminder() {
  const { app } = await launchWithTasks([TASK]);
  const { notifier } = app.adapters;
  const [reminder] = await waitForPendingReminders(notifier, [{ id: TASK.id }]);
  return { app, notifier, reminder };
}

test("asks for permission at the first reminder, and shows the banner after a refusal", async () => {
  const { app } = await launchWithTasks([]);
  const { notifier } = app.adapters;
  notifier.setPermission("undetermined", { answer: "denied" });
  await openTaskEditor(app);
  await app.fill("Title", "Swim");
  await app.press("Save");
  await app.press("Swim");
  expect(await notifier.permission()).toBe("undetermined");

  await app.pickDateTime("Date", "2099-02-01");
  await app.press("Save");

  expect(await app.findByText("Notifications are off")).toBeVisible();
  await app.press("Open phone settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("a return to the foreground picks up a permission granted in the phone's settings", async () => {
  const { app } = await launchWithTasks([TASK], { permission: "denied" });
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
  const { app } = await launchWithTasks([TASK], { permission: "undetermined" });
  await app.openTab("Tasks");

  await app.press("Allow notifications");

  await waitForPendingReminders(app.adapters.notifier, [{ id: TASK.id }]);
});

test("a tap opens the task, where completing it cancels the reminder", async () => {
  const { app, notifier, reminder } = await launchWithTaskReminder();

  notifier.tapReminder(reminder);
  await app.press("Mark as done");

  await waitForPendingReminders(notifier, []);
});

test("a tap that launches the app opens the task, offline too", async () => {
  const { app, notifier, reminder } = await launchWithTaskReminder();
  app.setOnline(false);
  await app.close();

  notifier.tapReminder(reminder);
  const launchedApp = await launchApp({ device: app.device });

  expect(await launchedApp.findByLabelText("Shoes")).not.toBeChecked();
});

test("a tap for a task that was deleted leads to the Tasks tab", async () => {
  const { app } = await launchWithTasks([]);

  app.adapters.notifier.tapReminder({
    target: { kind: "task", taskId: "deleted" },
  });

  await app.findByText("This task is no longer on your list");
  await app.press("All tasks");
  expect(await app.findByText("No tasks yet")).toBeVisible();
});

test("a tap on the journal reminder opens the registration editor", async () => {
  const { app } = await launchWithTasks([]);

  app.adapters.notifier.tapReminder({ target: { kind: "journal" } });

  expect(await app.findByLabelText("Only for me")).toBeVisible();
});

test("a tap on a session reminder opens the session once the app is unlocked", async () => {
  const { therapist } = await createUsersWithSession(SESSION);
  const app = await launchApp({ account: therapist });
  const { notifier } = app.adapters;
  const [reminder] = await waitForPendingReminders(notifier, [
    SESSION_REMINDER,
  ]);
  await app.close();
  app.adapters.deviceAuthentication.answerPrompt = () => false;

  notifier.tapReminder(reminder);
  const launchedApp = await launchApp({ device: app.device });
  await unlockApp(launchedApp);

  expect(await launchedApp.findByText(SESSION.agenda)).toBeVisible();
});

test("losing the Auth session cancels the reminders", async () => {
  const { app, notifier } = await launchWithTaskReminder();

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
    const { callFunction } = await createSignedInClient(account);

    await callFunction("endConnection", { connectionId });

    await waitForPendingReminders(notifier, []);
  },
);

test("a therapist's offline launch, which has no sessions, keeps their reminders", async () => {
  const { therapist } = await createUsersWithSession(SESSION);
  const app = await launchApp({ account: therapist });
  const { notifier } = app.adapters;
  await waitForPendingReminders(notifier, [SESSION_REMINDER]);
  app.setOnline(false);
  await app.close();
  const listPending = jest.spyOn(notifier, "listPending");

  await launchApp({ device: app.device });

  await waitUntil(() => expect(listPending).toHaveBeenCalled());
  expect(await notifier.listPending()).toMatchObject([SESSION_REMINDER]);
});
