import { ROUTES } from "#constants/routes";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { SCHEMA_VERSION_KEY } from "#services/storage/migrateStorage";
import { SCHEMA_VERSION } from "#services/storage/storageMigrations";

import { createClient } from "../../support/account/accounts.js";
import { findHomeGreeting } from "../../support/account/signIn.js";
import {
  listStoredKeys,
  readStoredText,
  startServices,
} from "../../support/app/appServices.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { OFFLINE_ACCOUNTS } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { allowErrors } from "../../support/app/reportedErrors.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { updateDocument } from "../../support/firebase/adminFirestore.js";

async function createSignedInDevice() {
  const account = await createClient();
  const { device, close } = await startServices({ account });
  await waitUntil(async () =>
    expect(await readStoredText(device, account, "profile")).toContain(
      account.displayName,
    ),
  );
  await close();
  return device;
}

/**
 * Delays every `fetch` until the returned function is called. After a rejected
 * one, Auth would leave its 30 s timeout running, and the Jest worker with it.
 */
function suspendRequests() {
  const realFetch = globalThis.fetch;
  let resumeRequests;
  const resumption = new Promise((resolve) => {
    resumeRequests = resolve;
  });
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockImplementation((url, options) =>
      resumption.then(() => realFetch(url, options)),
    );
  addTeardown(() => fetchSpy.mockRestore());
  return resumeRequests;
}

test("opens Home while Auth still waits for the network", async () => {
  const device = await createSignedInDevice();
  device.adapters.connectivity.setOnline(false);
  const resumeRequests = suspendRequests();

  const app = await launchApp({ device });

  expect(await findHomeGreeting(app)).toBeVisible();
  expect(app.firebase.auth.currentUser).toBeNull();
  resumeRequests();
  await app.firebase.auth.authStateReady();
});

test("offers Retry and writes nothing when the storage cannot be read", async () => {
  const device = await createSignedInDevice();
  const { keyValueStorage } = device.adapters;
  const isUserKey = (key) => !key.startsWith("auth:");
  const readUserEntries = () =>
    [...keyValueStorage.values].filter(([key]) => isUserKey(key));
  const expectedEntries = readUserEntries();
  keyValueStorage.beforeRead = () => {
    throw new Error("Disk read failed");
  };

  const app = await launchApp({ device });
  await app.findByText(/could not read this phone's storage/);
  keyValueStorage.beforeRead = null;

  expect(readUserEntries()).toEqual(expectedEntries);
  await app.press("Retry");
  expect(await findHomeGreeting(app)).toBeVisible();
});

test("signs out when the server revokes this device", async () => {
  allowErrors(/^sync\./);
  const client = await createClient();
  const app = await launchApp({ account: client });

  await updateDocument(`users/${client.id}`, {
    tokensValidAfter: Math.ceil(Date.now() / 1000) + 60,
  });

  expect(await app.findByText(/You were signed out/)).toBeVisible();
});

test("says that data is left after a failed sign-out, and Retry removes it", async () => {
  const app = await renderScreen(ROUTES.SETTINGS);
  await app.press("Sign out");
  const removeSpy = jest
    .spyOn(app.adapters.keyValueStorage, "multiRemove")
    .mockRejectedValue(new Error("Disk write failed"));
  await app.press("Sign out of this phone");
  await app.findByText("Some of your data is still on this phone");
  removeSpy.mockRestore();

  await app.press("Retry");

  await app.findByLabelText("Create account");
  expect(listStoredKeys(app.adapters, OFFLINE_ACCOUNTS.client)).toEqual([]);
});

test("storage of a newer app asks for an update, and crisis help works", async () => {
  const newerApp = await renderScreen(ROUTES.HOME);
  const storage = createEncryptedStorage({
    ...newerApp.adapters,
    namespace: OFFLINE_ACCOUNTS.client.id,
  });
  await storage.setItem(SCHEMA_VERSION_KEY, SCHEMA_VERSION + 1);

  const app = await newerApp.restart();

  expect(await app.findByText(/Update the app to continue/)).toBeVisible();
  await app.press("Need help now?");
  expect((await app.findAllByLabelText(/^Call /))[0]).toBeVisible();
});
