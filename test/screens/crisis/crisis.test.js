import { openURL } from "expo-linking";
import { getLocales } from "expo-localization";

import { createClient } from "../../support/accounts.js";
import { readDocument } from "../../support/adminFirestore.js";
import { launchApp } from "../../support/launchApp.jsx";
import { findHomeGreeting } from "../../support/signIn.js";
import { createTestDevice } from "../../support/testDevice.js";
import { waitUntil } from "../../support/waitUntil.js";

function setDeviceRegion(regionCode) {
  getLocales.mockReturnValue([{ languageCode: "en", regionCode }]);
}

async function openCrisisSignedOut() {
  const app = await launchApp();
  await app.findByRole("button", { name: "Create account" });
  await app.press("Need help now?");
  return app;
}

async function enterNumber(app, buttonName, phoneNumber) {
  await app.press(buttonName);
  await app.fill("Phone number", phoneNumber);
  await app.press("Save");
}

beforeEach(() => setDeviceRegion("NL"));

test("opens before the storage has answered", async () => {
  const device = createTestDevice();
  device.adapters.keyValueStorage.beforeRead = () => new Promise(() => {});
  const app = await launchApp({ device });

  await app.press("Need help now?");

  expect(await app.findByText("113")).toBeVisible();
});

test("shows both of Belgium's crisis lines", async () => {
  setDeviceRegion("BE");

  const app = await openCrisisSignedOut();

  expect(await app.findByText("1813")).toBeVisible();
  expect(app.getByText("0800 32 123")).toBeVisible();
});

test("takes the country from the first locale that has a region", async () => {
  getLocales.mockReturnValue([
    { languageCode: "en", regionCode: null },
    { languageCode: "nl", regionCode: "BE" },
  ]);

  const app = await openCrisisSignedOut();

  expect(await app.findByText("1813")).toBeVisible();
});

test("keeps a chosen country after a restart", async () => {
  const app = await openCrisisSignedOut();
  await app.press("Change country");
  await app.press("United States", "radio");
  await app.findByText("988");

  const restartedApp = await app.restart();
  await restartedApp.findByRole("button", { name: "Create account" });
  await restartedApp.press("Need help now?");

  expect(await restartedApp.findByText("988")).toBeVisible();
});

test("shows no other country's number in an unlisted country", async () => {
  setDeviceRegion("JP");

  const app = await openCrisisSignedOut();

  await app.findByText(/We have no numbers for your country/);
  expect(app.queryByRole("button", { name: /^Call/ })).toBeNull();
});

test("calls the number that a user in an unlisted country entered", async () => {
  setDeviceRegion("JP");
  const app = await openCrisisSignedOut();
  await enterNumber(app, "Add a local crisis line", "0120-000-000");

  await app.press(/Call your crisis line/);

  expect(openURL).toHaveBeenCalledWith("tel:0120000000");
});

test("says which number to dial when the device cannot call", async () => {
  openURL.mockRejectedValueOnce(new Error("No handler for tel:"));
  const app = await openCrisisSignedOut();

  await app.press(/Call emergency services/);

  expect(await app.findByText(/You can dial 112 on any phone/)).toBeVisible();
});

test("syncs a general practitioner's number that was entered offline", async () => {
  const client = await createClient();
  const app = await launchApp({ account: client });
  app.setOnline(false);
  await app.press("Need help now?");
  await enterNumber(app, "Add your general practitioner", "020 123 4567");
  await app.findByText("020 123 4567");

  const restartedApp = await app.restart();
  await findHomeGreeting(restartedApp);
  restartedApp.setOnline(true);

  await waitUntil(async () => {
    const user = await readDocument(`users/${client.id}`);
    expect(user.gpPhone).toBe("020 123 4567");
  });
});
