import { sendIntent } from "expo-linking";
import { Platform } from "react-native";

import { ROUTES } from "#constants/routes";
import { toDeviceTime } from "#domain/common/calendar";

import { buildSession } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  disableReminderDebounce,
  waitForPendingReminders,
} from "../../support/reminders/reminders.js";
import {
  pressLabels,
  renderSettings,
} from "../../support/settings/settings.js";
import { renderWithTasks } from "../../support/tasks/taskActions.js";
import { buildTask } from "../../support/tasks/tasks.js";

const TASK = buildTask({ dueDate: "2099-02-01" });
const OPTIONS = { prepareDevice: disableReminderDebounce };

const getTitle = (reminder) => reminder.title;

/** Waits until each of the many journal reminders has the value `expected`. */
function waitForJournalReminders(app, getValue, expected) {
  return waitUntil(async () => {
    const reminders = await app.adapters.notifier.listPending();
    expect(new Set(reminders.map(getValue))).toEqual(new Set([expected]));
  });
}

test("the task switch stops and restores the reminders", async () => {
  const app = await renderWithTasks([TASK]);
  const { notifier } = app.adapters;
  await waitForPendingReminders(notifier, [{ id: TASK.id }]);

  await pressLabels(app, "Settings", "Task reminders");
  await waitForPendingReminders(notifier, []);
  await pressLabels(app, "Task reminders");

  await waitForPendingReminders(notifier, [{ id: TASK.id }]);
});

test("the session switch stops and restores the reminders", async () => {
  const app = await renderScreen(ROUTES.SETTINGS, {
    ...OPTIONS,
    role: "therapist",
    sessions: [
      buildSession({
        status: "scheduled",
        scheduledAt: new Date("2099-02-01"),
      }),
    ],
  });
  const { notifier } = app.adapters;
  const reminders = await waitForPendingReminders(notifier, [{}]);

  await pressLabels(app, "Session reminders");
  await waitForPendingReminders(notifier, []);
  await pressLabels(app, "Session reminders");

  await waitForPendingReminders(notifier, reminders);
});

test("the journal switch stops the reminders", async () => {
  const app = await renderSettings(["Daily journal reminder"], OPTIONS);
  await waitForJournalReminders(app, getTitle, "A moment for yourself?");

  await pressLabels(app, "Daily journal reminder");

  await waitForPendingReminders(app.adapters.notifier, []);
});

test("the journal reminder asks for permission, and comes at the chosen time", async () => {
  const app = await renderScreen(ROUTES.SETTINGS, OPTIONS);
  app.adapters.notifier.setPermission("undetermined");

  await pressLabels(app, "Daily journal reminder");
  await app.pickDateTime("Journal reminder time", "07:45");

  const getTime = (reminder) => toDeviceTime(reminder.fireAt);
  await waitForJournalReminders(app, getTime, "07:45");
});

test("pending reminders follow a change of language", async () => {
  const app = await renderSettings(["Daily journal reminder"], OPTIONS);
  await waitForJournalReminders(app, getTitle, "A moment for yourself?");

  await pressLabels(app, "Language", "Nederlands");

  await waitForJournalReminders(app, getTitle, "Even een moment voor jezelf?");
});

test("a therapist has only the session reminders", async () => {
  const app = await renderScreen(ROUTES.SETTINGS, { role: "therapist" });

  expect(await app.findByLabelText(/reminders?$/)).toHaveAccessibleName(
    "Session reminders",
  );
});

test("opens the exact-alarm setting on Android 14", async () => {
  const app = await renderScreen(ROUTES.HOME);
  const platform = jest.replaceProperty(Platform, "OS", "android");
  const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  addTeardown(() => platform.restore());
  addTeardown(() => version.mockRestore());

  await pressLabels(app, "Settings", "Reminders on time");

  expect(sendIntent).toHaveBeenCalledWith(
    "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
  );
});
