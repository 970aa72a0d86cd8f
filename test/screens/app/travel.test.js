/** @jest-environment ./test/support/setup/timeZoneEnvironment.cjs */
import { getCalendars } from "expo-localization";

import { createRuntime } from "#adapters/runtime";
import { ROUTES } from "#constants/routes";

import { findHomeGreeting } from "../../support/account/signIn.js";
import { setAppState } from "../../support/app/appState.js";
import { setDeviceTimeZone } from "../../support/app/localization.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { addRegistration } from "../../support/journal/journal.js";
import { waitForPendingReminders } from "../../support/reminders/reminders.js";
import { buildTask } from "../../support/tasks/tasks.js";

// 1 June in Amsterdam, and 2 June in Tokyo.
const NOW = "2030-06-01T20:00:00.000Z";
const TASK = buildTask({
  title: "Unpack",
  dueDate: "2030-06-02",
  dueTime: "18:00",
});

const reloadAppAsync = jest.fn();

/** As in Hermes, `Date` takes the device's time zone only when a runtime starts. */
function startRuntime(adapters) {
  globalThis.setTimeZone(getCalendars()[0].timeZone);
  globalThis.expo.reloadAppAsync = reloadAppAsync;
  adapters.runtime = createRuntime();
  adapters.clock.set(NOW);
}

function launchInAmsterdam(routeName) {
  setDeviceTimeZone("Europe/Amsterdam");
  return renderScreen(routeName, {
    records: { tasks: [TASK] },
    prepareDevice: startRuntime,
  });
}

function resumeIn(timeZone) {
  setAppState("background");
  setDeviceTimeZone(timeZone);
  setAppState("active");
}

test("after travel, today, reminders and new entries use the new time zone", async () => {
  const staleApp = await launchInAmsterdam(ROUTES.HOME);
  const { notifier } = staleApp.adapters;
  await waitForPendingReminders(notifier, [
    { fireAt: "2030-06-02T16:00:00.000Z" },
  ]);

  resumeIn("Asia/Tokyo");
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  const app = await staleApp.restart({ prepareDevice: startRuntime });

  expect(await app.findByText(/2 June/)).toBeVisible();
  await waitForPendingReminders(notifier, [
    { fireAt: "2030-06-02T09:00:00.000Z" },
  ]);
  await addRegistration(app, { text: "Landed" });
  expect(app.listRecords("registrations")).toMatchObject([
    { occurredAt: NOW, utcOffsetMinutes: 540 },
  ]);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a return in the same time zone reloads nothing", async () => {
  await launchInAmsterdam(ROUTES.HOME);

  resumeIn("Europe/Amsterdam");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("a change in the foreground reloads at the next change of screen", async () => {
  const app = await launchInAmsterdam(ROUTES.HOME);
  await findHomeGreeting(app);
  setDeviceTimeZone("Asia/Tokyo");

  await app.openTab("Journal");

  await waitUntil(() => expect(reloadAppAsync).toHaveBeenCalled());
});

test("the reload waits until the user leaves the Crisis screen", async () => {
  const app = await launchInAmsterdam(ROUTES.CRISIS);
  await app.findByText("113");

  resumeIn("Asia/Tokyo");
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await app.press("Back");
  await waitUntil(() => expect(reloadAppAsync).toHaveBeenCalled());
});
