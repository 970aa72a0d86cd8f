import { noop } from "es-toolkit";
import { openURL } from "expo-linking";

import { ROUTES } from "#constants/routes";
import { SafetyPlanScreen } from "#screens/safetyPlan/SafetyPlanScreen";

import { buildSafetyPlanItem } from "../../services/sync/support/records.js";
import { createClient } from "../../support/account/accounts.js";
import { OFFLINE_ACCOUNTS } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { allowErrors } from "../../support/app/reportedErrors.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  readPlanItems,
  writePlanItems,
} from "../../support/safetyPlan/safetyPlan.js";
import { launchRoute } from "../../support/app/launchRoute.js";
import { lockApp, pressLabels } from "../../support/settings/settings.js";

const SIGN_LABEL = "What do you notice?";

function renderWithItem(routeName, overrides) {
  const item = buildSafetyPlanItem(OFFLINE_ACCOUNTS.client, {
    text: "Noor",
    ...overrides,
  });
  return renderScreen(routeName, { records: { safetyPlanItems: [item] } });
}

async function typeWarningSign(text) {
  const app = await renderScreen(ROUTES.SAFETY_PLAN);
  await pressLabels(app, "Add a sign");
  await app.fill(SIGN_LABEL, text);
  return app;
}

test("a contact added offline can be called from Crisis after a restart", async () => {
  const app = await renderScreen(ROUTES.CRISIS);
  await pressLabels(app, "Make a safety plan", "Add a person");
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

test("Crisis returns to an open editor instead of opening a second", async () => {
  const app = await renderWithItem(ROUTES.SAFETY_PLAN);
  await app.press("Need help now?");

  await pressLabels(app, "Edit safety plan");

  await app.findByLabelText("Add a sign");
  expect(app.UNSAFE_getAllByType(SafetyPlanScreen)).toHaveLength(1);
});

test("syncs an edit", async () => {
  const client = await createClient();
  await writePlanItems(client, [{ text: "Noor" }]);
  const app = await launchRoute(client, ROUTES.SAFETY_PLAN);
  await pressLabels(app, "Noor");

  await app.fill("Name", "Noor, my sister");
  await app.press("Save");

  await waitUntil(async () =>
    expect(await readPlanItems(client)).toMatchObject([
      { text: "Noor, my sister" },
    ]),
  );
});

test("restores a removed item with Undo", async () => {
  const app = await renderWithItem(ROUTES.SAFETY_PLAN);
  await pressLabels(app, "Noor", "Remove");
  await waitUntil(() => expect(app.queryAllByLabelText("Noor").length).toBe(0));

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
  await restartedApp.navigate(ROUTES.SAFETY_PLAN);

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
    app = await renderWithItem(ROUTES.HOME);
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
  allowErrors("app.renderBlock");
  const errorSpy = jest.spyOn(console, "error").mockImplementation(noop);
  addTeardown(() => errorSpy.mockRestore());
  const app = await renderWithItem(ROUTES.HOME, { phone: { malformed: true } });

  await app.press("Need help now?");

  await app.findByText("The safety plan could not be loaded.");
  expect(app.getByText("113")).toBeVisible();
});

test("offers a therapist no plan on Crisis", async () => {
  const app = await renderScreen(ROUTES.CRISIS, { role: "therapist" });

  await app.findByText("113");
  expect(app.queryByText(/safety plan/i)).toBeNull();
});
