import { renderHook } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { useAppSwitcherProtection } from "#hooks/lock/useAppSwitcherProtection";

import { createClient, createTherapist } from "../../support/accounts.js";
import { updateDocument } from "../../support/adminFirestore.js";
import { interceptCallable } from "../../support/appServices.js";
import { setAppState } from "../../support/appState.js";
import { startRegistration, TEXT_LABEL } from "../../support/journal.js";
import { launchApp } from "../../support/launchApp.jsx";
import {
  launchSettings,
  lockApp,
  pressLabels,
  unlockApp,
} from "../../support/settings.js";
import { findHomeGreeting } from "../../support/signIn.js";
import { addTeardown } from "../../support/teardowns.js";
import { createTestDevice } from "../../support/testDevice.js";
import { waitUntil } from "../../support/waitUntil.js";

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function launchWithLock() {
  const app = await launchApp({ account: await createClient() });
  await pressLabels(app, "Turn on app lock");
  await app.findByText("App lock is on");
  return app;
}

test("a client who declines the offer is not asked again, and not locked", async () => {
  const app = await launchApp({ account: await createClient() });
  await pressLabels(app, "No thanks");

  const restartedApp = await app.restart();

  await findHomeGreeting(restartedApp);
  expect(restartedApp.queryByText("Lock your journal?")).toBeNull();
  expect(app.adapters.deviceAuthentication.promptCount).toBe(0);
});

test("keeps the offer, with an error, if the lock cannot be stored", async () => {
  const app = await launchApp({ account: await createClient() });
  app.adapters.keyValueStorage.beforeWrite = (key) => {
    if (key.endsWith(":settings")) {
      throw new Error("Storage is full");
    }
  };

  await pressLabels(app, "Turn on app lock");

  expect(await app.findByRole("alert")).toBeVisible();
  expect(app.getByText("Lock your journal?")).toBeVisible();
});

test("locks at launch, prompts once, and offers only Unlock and crisis help", async () => {
  const firstApp = await launchWithLock();
  const answerPrompt = jest.fn(() => false);
  firstApp.adapters.deviceAuthentication.answerPrompt = answerPrompt;

  const app = await firstApp.restart();

  await waitUntil(() => expect(answerPrompt).toHaveBeenCalled());
  await app.findByRole("button", { name: "Unlock", busy: false });
  expect(app.getAllByRole("button").length).toBe(2);
  expect(app.queryByText(/Robin/)).toBeNull();
  await unlockApp(app);
  expect(await findHomeGreeting(app)).toBeVisible();
  expect(answerPrompt).toHaveBeenCalledTimes(1);
});

test("hides an open draft after a minute in the background, and keeps it", async () => {
  const app = await launchWithLock();
  await startRegistration(app, { text: "Half a thought" });

  await lockApp(app);
  expect(app.getByLabelText(TEXT_LABEL, INCLUDE_HIDDEN)).not.toBeVisible();

  await unlockApp(app);
  expect(await app.findByLabelText(TEXT_LABEL)).toHaveDisplayValue(
    "Half a thought",
  );
});

test("removes a toast while locked", async () => {
  const app = await launchWithLock();

  await lockApp(app);

  expect(app.queryByText("App lock is on", INCLUDE_HIDDEN)).toBeNull();
});

test("removes an open sheet while locked, and restores its text", async () => {
  const app = await launchSettings(await createTherapist(), "Name");
  await app.fill("Your name", "Sam de");

  await lockApp(app);
  expect(app.queryByLabelText("Your name", INCLUDE_HIDDEN)).toBeNull();

  await unlockApp(app);
  expect(await app.findByLabelText("Your name")).toHaveDisplayValue("Sam de");
});

test("crisis help works while locked, and the user's numbers cannot be edited", async () => {
  const therapist = await createTherapist();
  await updateDocument(`users/${therapist.id}`, { gpPhone: "0201234567" });
  const app = await launchApp({ account: therapist });
  await lockApp(app);

  await pressLabels(
    app,
    "Need help now?",
    "Change country",
    "Another country",
    /^Call your general practitioner/,
  );

  expect(
    await app.findByText(/We have no numbers for your country/),
  ).toBeVisible();
  expect(openURL).toHaveBeenCalledWith("tel:0201234567");
  expect(app.queryByLabelText("Change general practitioner")).toBeNull();
  expect(app.queryByLabelText("Add a local crisis line")).toBeNull();
  await pressLabels(app, "Back");
  expect(await app.findByText("Tidenote is locked")).toBeVisible();
});

test("a phone without a passcode opens, and says that the lock does not work", async () => {
  const device = createTestDevice();
  device.adapters.deviceAuthentication.hasPasscode = false;

  const app = await launchApp({ account: await createTherapist(), device });

  await app.findByText(/This phone has no passcode/);
  await pressLabels(app, "Settings");
  expect(
    await app.findByText("Does not work until this phone has a passcode"),
  ).toBeVisible();
});

test("an export that finishes while locked waits for the user", async () => {
  const app = await launchSettings(await createTherapist(), "Export as JSON");
  const { fileSystem } = app.adapters;
  interceptCallable("exportUserData", (sendRequest) =>
    lockApp(app).then(sendRequest),
  );

  await pressLabels(app, "Create export");
  await waitUntil(() =>
    JSON.parse(
      new TextDecoder().decode(fileSystem.readFile(fileSystem.listUris()[0])),
    ),
  );
  await unlockApp(app);

  await app.findByText(/Your export is ready/);
  expect(shareAsync).not.toHaveBeenCalled();
  await pressLabels(app, "Save or share the file");
  await waitUntil(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test("without the lock, the app switcher gets a covered screen and sheet", async () => {
  const app = await launchSettings(await createClient(), "Name");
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
