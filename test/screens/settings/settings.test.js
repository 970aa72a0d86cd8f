import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";

import { themes } from "#styles/themes";

import { createClient, createTherapist } from "../../support/accounts.js";
import { readDocument } from "../../support/adminFirestore.js";
import { getDateDaysAgo } from "../../support/insights.js";
import { addRegistration, writeRegistrations } from "../../support/journal.js";
import { launchApp } from "../../support/launchApp.jsx";
import { buildMoods } from "../../support/moods.js";
import { launchSettings, pressLabels } from "../../support/settings.js";
import { addTeardown } from "../../support/teardowns.js";
import { waitUntil } from "../../support/waitUntil.js";

jest.mock("expo-constants", () => ({ expoConfig: { version: "2.3.4" } }));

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

test("turns the unread-message mail off and on again", async () => {
  const therapist = await createTherapist();

  const app = await launchSettings(therapist, "Unread messages");
  await waitForUser(therapist, { preferences: { isUnreadMailEnabled: false } });

  await pressLabels(app, "Unread messages");
  await waitForUser(therapist, { preferences: { isUnreadMailEnabled: true } });
});

test("keeps the theme and language after a restart, and mails in that language", async () => {
  const client = await createClient();
  const app = await launchSettings(
    client,
    "Theme",
    "High contrast",
    "Language",
    "Nederlands",
  );
  await waitForUser(client, { preferences: { language: "nl" } });

  const restartedApp = await app.restart();

  await pressLabels(restartedApp, "Instellingen");
  expect(await restartedApp.findByText("Thema")).toHaveStyle({
    color: themes.highContrast.colors.text,
  });
});

test("follows a Dutch phone, in the app and in mails", async () => {
  const defaultLocales = getLocales();
  getLocales.mockReturnValue([{ languageCode: "nl", regionCode: "NL" }]);
  addTeardown(() => getLocales.mockReturnValue(defaultLocales));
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
  async function launchInDutch(registrations) {
    const client = await createClient();
    await writeRegistrations(client, registrations);
    return launchSettings(client, "Language", "Nederlands", "Terug");
  }

  test("a registration has a Dutch date and feeling", async () => {
    const app = await launchInDutch(
      buildMoods("2024-05-30", [5], { feelings: ["tired"] }),
    );

    await app.openTab("Dagboek");

    expect(await app.findByText("Donderdag 30 mei 2024")).toBeVisible();
    expect(app.getByText("Moe")).toBeVisible();
  });

  test("a mean has a decimal comma", async () => {
    const app = await launchInDutch(buildMoods(getDateDaysAgo(2), [4, 4, 5]));

    await pressLabels(app, /Open Inzichten/);

    expect(await app.findByLabelText(/^Grafiek .* Laagste 4,3 /)).toBeVisible();
  });
});

test("shows what has not synced, until it has", async () => {
  const app = await launchApp({ account: await createClient() });
  app.setOnline(false);
  await addRegistration(app, { text: "On the train" });

  await pressLabels(app, "Settings");
  expect(await app.findByText("1 change is only on this phone")).toBeVisible();

  app.setOnline(true);
  expect(await app.findByText("Everything is synced")).toBeVisible();
});

test("hands the JSON export to the share sheet, once it is online", async () => {
  const client = await createClient();
  await writeRegistrations(client, [{ text: "Mine", isPrivate: true }]);
  const app = await launchSettings(client, "Export as JSON");
  app.setOnline(false);
  await pressLabels(app, "Create export");
  await app.findByText(/needs an internet connection/);

  app.setOnline(true);
  await pressLabels(app, "Create export");

  await waitUntil(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const text = new TextDecoder().decode(app.adapters.fileSystem.readFile(uri));
  expect(mimeType).toBe("application/json");
  expect(JSON.parse(text).registrations).toMatchObject([{ text: "Mine" }]);
});

test("About gives the version and the limits of the app and its texts", async () => {
  const app = await launchSettings(await createTherapist(), "About");

  expect(await app.findByText("Tidenote, version 2.3.4")).toBeVisible();
  expect(app.getByText(/is not a medical device/)).toBeVisible();
  expect(app.getByText(/no clinical review/)).toBeVisible();
});

test("the privacy notice opens before an account exists", async () => {
  const app = await launchApp();

  await pressLabels(app, "Create account", "Privacy notice");

  expect(await app.findByText(/not end to end/)).toBeVisible();
});
