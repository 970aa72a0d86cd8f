import { ROUTES } from "#constants/routes";
import { themes } from "#styles/themes";

import {
  createClient,
  createTherapist,
} from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { setDeviceLocales } from "../../support/app/localization.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { readDocument } from "../../support/firebase/adminFirestore.js";
import { getDateDaysAgo } from "../../support/insights/insights.js";
import { buildMoods } from "../../support/insights/moods.js";
import { storeRegistration } from "../../support/journal/journal.js";
import {
  launchSettings,
  pressLabels,
  renderSettings,
} from "../../support/settings/settings.js";

function waitForUser({ id }, expected) {
  return waitUntil(async () =>
    expect(await readDocument(`users/${id}`)).toMatchObject(expected),
  );
}

test("saves the name and the general practitioner offline, then syncs them", async () => {
  const client = await createClient();
  const app = await launchSettings(client, "Name");
  app.setOnline(false);

  await app.fill("Your name", " Noor ");
  await pressLabels(app, "Save");
  await waitUntil(() => expect(app.queryAllByLabelText("Save").length).toBe(0));
  await pressLabels(app, "General practitioner");
  await app.fill("Phone number", "020 123 4567");
  await pressLabels(app, "Save");
  expect(await app.findByText("020 123 4567")).toBeVisible();
  app.setOnline(true);

  await waitForUser(client, { displayName: "Noor", gpPhone: "020 123 4567" });
});

test("turns the unread-message mail on and off again", async () => {
  const therapist = await createTherapist();

  const app = await launchSettings(therapist, "Messages and updates");
  await waitForUser(therapist, { preferences: { isUnreadMailEnabled: true } });

  await pressLabels(app, "Messages and updates");
  await waitForUser(therapist, { preferences: { isUnreadMailEnabled: false } });
});

test("keeps the theme after a restart", async () => {
  const app = await renderSettings(["Theme", "High contrast"]);

  const restartedApp = await app.restart();

  await restartedApp.navigate(ROUTES.SETTINGS);
  expect(await restartedApp.findByText("Theme")).toHaveStyle({
    color: themes.highContrast.colors.text,
  });
});

test("overrides the native colour scheme only while a theme is chosen", async () => {
  const app = await renderSettings(["Theme"]);
  const { setNativeColorScheme } = app.adapters;
  expect(setNativeColorScheme).toHaveBeenLastCalledWith("unspecified");

  await pressLabels(app, "High contrast");

  await waitUntil(() =>
    expect(setNativeColorScheme).toHaveBeenLastCalledWith("dark"),
  );
});

test("keeps the language after a restart", async () => {
  const app = await renderSettings(["Language", "Nederlands"]);

  const restartedApp = await app.restart();

  expect(await restartedApp.findByLabelText("Instellingen")).toBeVisible();
});

test("stores the chosen language on the server, for mails", async () => {
  const client = await createClient();

  await launchSettings(client, "Language", "Nederlands");

  await waitForUser(client, { preferences: { language: "nl" } });
});

test("follows a Dutch phone, in the app and in mails", async () => {
  setDeviceLocales([{ languageCode: "nl", regionCode: "NL" }]);
  const client = await createClient();
  const app = await launchApp();

  await pressLabels(app, "Inloggen");
  await app.fill("E-mailadres", client.email);
  await app.fill("Wachtwoord", client.password);
  await app.press("Inloggen");

  expect(await app.findByLabelText("Instellingen")).toBeVisible();
  await waitForUser(client, { preferences: { language: "nl" } });
});

describe("after a change to Dutch", () => {
  function renderInDutch(registrations) {
    return renderSettings(["Language", "Nederlands", "Terug"], {
      records: { registrations },
    });
  }

  test("a registration has a Dutch date and feeling", async () => {
    const app = await renderInDutch(
      buildMoods("2024-05-30", [5], { feelings: ["tired"] }),
    );

    await app.openTab("Dagboek");

    expect(await app.findByText("Donderdag 30 mei 2024")).toBeVisible();
    expect(app.getByText("Moe")).toBeVisible();
  });

  test("a mean has a decimal comma", async () => {
    const app = await renderInDutch(buildMoods(getDateDaysAgo(2), [4, 4, 5]));

    await pressLabels(app, /Open Inzichten/);

    expect(await app.findByLabelText(/^Grafiek .* Laagste 4,3 /)).toBeVisible();
  });
});

test("shows what has not synced, until it has", async () => {
  const app = await launchSettings(await createClient());
  app.setOnline(false);

  await storeRegistration(app, { text: "On the train" });
  expect(await app.findByText("1 change is only on this phone")).toBeVisible();

  app.setOnline(true);
  expect(await app.findByText("Everything is synced")).toBeVisible();
});

describe("a therapist's sync row", () => {
  test("is hidden while nothing is unsynced", async () => {
    const app = await renderSettings([], { role: "therapist" });

    await app.findByText("Your data");

    expect(app.queryByText("Sync resumes when you are online")).toBeNull();
  });

  test("counts an unsynced change", async () => {
    const app = await renderSettings(["Name"], { role: "therapist" });

    await app.fill("Your name", "Sam de Vos");
    await pressLabels(app, "Save");

    expect(
      await app.findByText("1 change is only on this phone"),
    ).toBeVisible();
    expect(app.getByText("Sync resumes when you are online")).toBeVisible();
  });
});

test("About gives the version and the limits of the app and its texts", async () => {
  const app = await renderScreen(ROUTES.ABOUT, { role: "therapist" });

  expect(await app.findByText("Tidenote, version 1.0.0")).toBeVisible();
  expect(app.getByText(/is not a medical device/)).toBeVisible();
  expect(app.getByText(/no clinical review/)).toBeVisible();
});

test("the privacy notice opens before an account exists", async () => {
  const app = await renderScreen(ROUTES.MAIN, { role: null });

  await pressLabels(app, "Create account", "Privacy notice");

  expect(await app.findByText(/not end to end/)).toBeVisible();
});
