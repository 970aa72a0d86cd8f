import { createClient } from "../../support/accounts.js";
import { updateDocument } from "../../support/adminFirestore.js";
import { listStoredKeys } from "../../support/appServices.js";
import { launchApp } from "../../support/launchApp.jsx";
import { launchSettings } from "../../support/settings.js";
import { findHomeGreeting } from "../../support/signIn.js";
import { addTeardown } from "../../support/teardowns.js";

async function createSignedInDevice() {
  const app = await launchApp({ account: await createClient() });
  await app.close();
  return app.device;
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
  const client = await createClient();
  const app = await launchApp({ account: client });

  await updateDocument(`users/${client.id}`, {
    tokensValidAfter: Math.ceil(Date.now() / 1000) + 60,
  });

  expect(await app.findByText(/You were signed out/)).toBeVisible();
});

test("says that data is left after a failed sign-out, and Retry removes it", async () => {
  const client = await createClient();
  const app = await launchSettings(client, "Sign out");
  const removeSpy = jest
    .spyOn(app.adapters.keyValueStorage, "multiRemove")
    .mockRejectedValue(new Error("Disk write failed"));
  await app.press("Sign out of this phone");
  await app.findByText("Some of your data is still on this phone");
  removeSpy.mockRestore();

  await app.press("Retry");

  await app.findByLabelText("Create account");
  expect(listStoredKeys(app.adapters, client)).toEqual([]);
});
