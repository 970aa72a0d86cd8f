import { waitFor } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { openURL } from "expo-linking";

import { createClient, createTherapist } from "../../support/accounts.js";
import { launchApp } from "../../support/launchApp.jsx";
import { readPlanItems, writePlanItems } from "../../support/safetyPlan.js";
import {
  launchSettings,
  lockApp,
  pressLabels,
} from "../../support/settings.js";
import { waitUntil } from "../../support/waitUntil.js";

const SIGN_LABEL = "What do you notice?";

async function createClientWithItem(overrides) {
  const client = await createClient();
  await writePlanItems(client, [{ text: "Noor", ...overrides }]);
  return client;
}

async function typeWarningSign(text) {
  const client = await createClient();
  const app = await launchSettings(client, "Safety plan", "Add a sign");
  await app.fill(SIGN_LABEL, text);
  return app;
}

test("a contact added offline can be called from Crisis after a restart", async () => {
  const app = await launchApp({ account: await createClient() });
  await app.press("Need help now?");
  await pressLabels(app, "Make a safety plan", "Add a person");
  app.setOnline(false);
  await app.fill("Name", "Noor");
  await app.fill("Phone number (optional)", "06 1234 5678");
  await app.press("Save");
  await app.findByLabelText("Noor");

  const restartedApp = await app.restart();
  await restartedApp.findByLabelText("Settings");
  await restartedApp.press("Need help now?");
  await pressLabels(restartedApp, "Call Noor, 06 1234 5678");

  expect(openURL).toHaveBeenLastCalledWith("tel:0612345678");
});

test("syncs an edit", async () => {
  const client = await createClientWithItem();
  const app = await launchSettings(client, "Safety plan", "Noor");

  await app.fill("Name", "Noor, my sister");
  await app.press("Save");

  await waitUntil(async () =>
    expect(await readPlanItems(client)).toMatchObject([
      { text: "Noor, my sister" },
    ]),
  );
});

test("restores a removed item with Undo", async () => {
  const client = await createClientWithItem();
  const app = await launchSettings(client, "Safety plan", "Noor", "Remove");
  await waitFor(() => expect(app.queryByLabelText("Noor")).toBeNull());

  await pressLabels(app, "Undo");

  expect(await app.findByLabelText("Noor")).toBeVisible();
});

test("blocks a text over 500 characters, with its length", async () => {
  const app = await typeWarningSign("😊".repeat(251));

  await app.press("Save");

  expect(await app.findByText(/This has 502 characters/)).toBeVisible();
});

test("asks before it discards typed text", async () => {
  const app = await typeWarningSign("I go quiet");

  await pressLabels(app, "Close", "Keep editing");

  expect(await app.findByDisplayValue("I go quiet")).toBeVisible();
});

test("reopens typed text after a restart", async () => {
  const app = await typeWarningSign("I go quiet");
  const { values } = app.adapters.keyValueStorage;
  await waitUntil(() => expect([...values.keys()].join()).toMatch("drafts"));

  const restartedApp = await app.restart();
  await pressLabels(restartedApp, "Settings", "Safety plan");

  expect(await restartedApp.findByDisplayValue("I go quiet")).toBeVisible();
});

test("keeps the text if the save fails", async () => {
  const app = await typeWarningSign("I go quiet");
  app.adapters.keyValueStorage.beforeWrite = () => {
    throw new Error("Storage is full");
  };

  await app.press("Save");

  expect(await app.findByText(/That did not work/)).toBeVisible();
  expect(app.getByDisplayValue("I go quiet")).toBeVisible();
});

describe("when the app locks on the Crisis screen", () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ account: await createClientWithItem() });
    await app.press("Turn on app lock");
    await app.findByText("App lock is on");
    await app.press("Need help now?");
    await app.findByText("Noor");
    await lockApp(app, /once Tidenote is unlocked/);
  });

  test("the plan is hidden, and the call buttons stay", () => {
    expect(app.getByText("113")).toBeVisible();
    expect(app.queryByText("Noor", { includeHiddenElements: true })).toBeNull();
  });

  test("the plan can be unlocked there", async () => {
    app.adapters.deviceAuthentication.answerPrompt = () => true;

    await app.press("Show my safety plan");

    expect(await app.findByText("Noor")).toBeVisible();
  });
});

test("keeps the call buttons if the plan fails to render", async () => {
  const errorSpy = jest.spyOn(console, "error").mockImplementation(noop);
  const account = await createClientWithItem({ phone: { malformed: true } });
  const app = await launchApp({ account });

  await app.press("Need help now?");

  await app.findByText("The safety plan could not be loaded.");
  expect(app.getByText("113")).toBeVisible();
  errorSpy.mockRestore();
});

test("offers a therapist no plan on Crisis", async () => {
  const app = await launchApp({ account: await createTherapist() });

  await app.press("Need help now?");

  await app.findByText("113");
  expect(app.queryByText(/safety plan/i)).toBeNull();
});
