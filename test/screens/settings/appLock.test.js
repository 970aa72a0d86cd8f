import { renderHook } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform, StyleSheet } from "react-native";

import { ROUTES } from "#constants/routes";
import { useAppSwitcherProtection } from "#hooks/lock/useAppSwitcherProtection";

import { findHomeGreeting } from "../../support/account/signIn.js";
import { setAppState } from "../../support/app/appState.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  startRegistration,
  TEXT_LABEL,
} from "../../support/journal/journal.js";
import {
  lockApp,
  pressLabels,
  renderSettings,
  unlockApp,
} from "../../support/settings/settings.js";

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const HOUR_MS = 60 * 60_000;

function listAncestorStyles({ parent }) {
  return parent
    ? [
        StyleSheet.flatten(parent.props.style),
        ...listAncestorStyles(parent),
      ].filter(Boolean)
    : [];
}

async function renderWithLock(options) {
  const app = await renderScreen(ROUTES.HOME, options);
  await pressLabels(app, "Turn on app lock");
  await app.findByText("App lock is on");
  return app;
}

/** Restarts an app whose lock is on, and cancels the first prompt. */
async function restartLocked() {
  const firstApp = await renderWithLock();
  const answerPrompt = jest.fn(() => false);
  firstApp.adapters.deviceAuthentication.answerPrompt = answerPrompt;
  const app = await firstApp.restart();
  await waitUntil(() => expect(answerPrompt).toHaveBeenCalled());
  await app.findByRole("button", { name: "Unlock", busy: false });
  return { app, answerPrompt };
}

async function openCrisisWhileLocked() {
  const app = await renderScreen(ROUTES.CLIENTS, {
    role: "therapist",
    profile: { gpPhone: "0201234567" },
  });
  await app.findByLabelText("Settings");
  await lockApp(app);
  await pressLabels(app, "Need help now?");
  return app;
}

test("a client who declines the offer is not asked again, and not locked", async () => {
  const app = await renderScreen(ROUTES.HOME);
  await pressLabels(app, "No thanks");

  const restartedApp = await app.restart();

  await findHomeGreeting(restartedApp);
  expect(restartedApp.queryByText("Lock your journal?")).toBeNull();
  expect(app.adapters.deviceAuthentication.promptCount).toBe(0);
});

test("keeps the offer, with an error, if the lock cannot be stored", async () => {
  const app = await renderScreen(ROUTES.HOME);
  app.adapters.keyValueStorage.beforeWrite = (key) => {
    if (key.endsWith(":settings")) {
      throw new Error("Storage is full");
    }
  };

  await pressLabels(app, "Turn on app lock");

  expect(await app.findByRole("alert")).toBeVisible();
  expect(app.getByText("Lock your journal?")).toBeVisible();
});

describe("at launch", () => {
  test("the lock offers only Unlock and crisis help", async () => {
    const { app } = await restartLocked();

    expect(app.getAllByRole("button").length).toBe(2);
    expect(app.queryByText(/Robin/)).toBeNull();
  });

  test("a cancelled prompt is repeated only by Unlock", async () => {
    const { app, answerPrompt } = await restartLocked();

    await unlockApp(app);

    expect(await findHomeGreeting(app)).toBeVisible();
    expect(answerPrompt).toHaveBeenCalledTimes(1);
  });
});

test("hides an open draft after a minute in the background, and keeps it", async () => {
  const app = await renderWithLock();
  await startRegistration(app, { text: "Half a thought" });

  await lockApp(app);
  expect(app.getByLabelText(TEXT_LABEL, INCLUDE_HIDDEN)).not.toBeVisible();

  await unlockApp(app);
  expect(await app.findByLabelText(TEXT_LABEL)).toHaveDisplayValue(
    "Half a thought",
  );
});

test("a locked screen stays in the native tree, and takes no touch", async () => {
  const app = await renderScreen(ROUTES.CLIENTS, { role: "therapist" });
  const button = await app.findByLabelText("Settings");

  await lockApp(app);

  // Fabric leaves a `display: "none"` subtree out, with any modal in it.
  const styles = listAncestorStyles(button);
  expect(styles).not.toContainEqual(
    expect.objectContaining({ display: "none" }),
  );
  expect(styles).toContainEqual(
    expect.objectContaining({ opacity: 0, pointerEvents: "none" }),
  );
});

test("removes a toast only while locked", async () => {
  const app = await renderWithLock({
    prepareDevice({ timeouts }) {
      timeouts.toastMs = HOUR_MS;
    },
  });

  await lockApp(app);
  expect(app.queryAllByText("App lock is on", INCLUDE_HIDDEN).length).toBe(0);

  await unlockApp(app);
  expect(await app.findByText("App lock is on")).toBeVisible();
});

test("removes an open sheet while locked, and restores its text", async () => {
  const app = await renderSettings(["Name"], { role: "therapist" });
  await app.fill("Your name", "Sam de");

  await lockApp(app);
  expect(app.queryByLabelText("Your name", INCLUDE_HIDDEN)).toBeNull();

  await unlockApp(app);
  expect(await app.findByLabelText("Your name")).toHaveDisplayValue("Sam de");
});

describe("crisis help while locked", () => {
  test("calls the user's own number", async () => {
    const app = await openCrisisWhileLocked();

    await pressLabels(app, /^Call your general practitioner/);

    expect(openURL).toHaveBeenCalledWith("tel:0201234567");
  });

  test("lets the country change, but none of the user's numbers", async () => {
    const app = await openCrisisWhileLocked();

    await pressLabels(app, "Change country", "Another country");

    await app.findByText(/We have no crisis line for your country/);
    expect(app.queryByLabelText("Change general practitioner")).toBeNull();
    expect(app.queryByLabelText("Add a local crisis line")).toBeNull();
  });

  test("returns to the lock", async () => {
    const app = await openCrisisWhileLocked();

    await pressLabels(app, "Back");

    expect(await app.findByText("Tidenote is locked")).toBeVisible();
  });
});

test("a phone without a passcode opens, and says that the lock does not work", async () => {
  const app = await renderScreen(ROUTES.CLIENTS, {
    role: "therapist",
    prepareDevice({ deviceAuthentication }) {
      deviceAuthentication.hasPasscode = false;
    },
  });

  await app.findByText(/This phone has no passcode/);
  await pressLabels(app, "Settings");
  expect(
    await app.findByText("Does not work until this phone has a passcode"),
  ).toBeVisible();
});

test("without the lock, the app switcher gets a covered screen and sheet", async () => {
  const app = await renderSettings(["Name"]);
  await app.findByLabelText("Your name");
  const countCovers = () => app.queryAllByTestId("privacy-cover").length;

  setAppState("inactive");
  await waitUntil(() => expect(countCovers()).toBe(2));

  setAppState("active");
  await waitUntil(() => expect(countCovers()).toBe(0));
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test("Android hides the app switcher's preview by preventing screen capture", () => {
  addTeardown(jest.replaceProperty(Platform, "OS", "android").restore);

  renderHook(() => useAppSwitcherProtection(true));

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});
