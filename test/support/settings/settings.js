import { fireEvent } from "@testing-library/react-native";

import { ROUTES } from "#constants/routes";
import { LOCK_TIMEOUT_MS } from "#domain/lock/appLock";

import { setAppState } from "../app/appState.js";
import { launchApp } from "../app/launchApp.jsx";
import { renderScreen } from "../app/renderScreen.jsx";
import { waitForIdleChannels } from "../firebase/channelRequests.js";

/** Presses each of `labels` in turn, without the cost of a query by role. */
export async function pressLabels(app, ...labels) {
  for (const label of labels) {
    await waitForIdleChannels();
    fireEvent.press(await app.findByLabelText(label));
  }
}

/** Launches the app of `account`, opens Settings, then presses `labels`. */
export async function launchSettings(account, ...labels) {
  const app = await launchApp({ account });
  await pressLabels(app, "Settings", ...labels);
  return app;
}

/** Renders Settings with the options of `renderScreen`, then presses `labels`. */
export async function renderSettings(labels, options) {
  const app = await renderScreen(ROUTES.SETTINGS, options);
  await pressLabels(app, ...labels);
  return app;
}

/** Goes to the background with `clock` reading `durationMs` ago. */
function enterBackground(clock, durationMs) {
  clock.advance(-durationMs);
  setAppState("background");
  clock.advance(durationMs);
}

/** Locks an app whose lock is on, and cancels the prompt that follows. */
export async function lockApp(app, expectedText = "Tidenote is locked") {
  app.adapters.deviceAuthentication.answerPrompt = () => false;
  enterBackground(app.adapters.clock, LOCK_TIMEOUT_MS);
  setAppState("active");
  await app.findByText(expectedText);
}

export async function unlockApp(app) {
  const { deviceAuthentication } = app.adapters;
  const button = await app.findByRole("button", {
    name: "Unlock",
    busy: false,
  });
  deviceAuthentication.answerPrompt = () => true;
  fireEvent.press(button);
}
