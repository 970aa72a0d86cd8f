import { fireEvent } from "@testing-library/react-native";

import { LOCK_TIMEOUT_MS } from "#domain/appLock";

import { setAppState } from "./appState.js";
import { waitForIdleChannels } from "./channelRequests.js";
import { launchApp } from "./launchApp.jsx";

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

/** Goes to the background with both clocks reading `durationMs` ago. */
function enterBackground(durationMs) {
  const getWallTime = Date.now;
  const getMonotonicTime = performance.now;
  Date.now = () => getWallTime() - durationMs;
  performance.now = () => getMonotonicTime.call(performance) - durationMs;
  setAppState("background");
  Date.now = getWallTime;
  performance.now = getMonotonicTime;
}

/** Locks an app whose lock is on, and cancels the prompt that follows. */
export async function lockApp(app, expectedText = "Tidenote is locked") {
  app.adapters.deviceAuthentication.answerPrompt = () => false;
  enterBackground(LOCK_TIMEOUT_MS);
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
