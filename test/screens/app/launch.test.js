import { createClient } from "../../support/accounts.js";
import { updateDocument } from "../../support/adminFirestore.js";
import { launchApp } from "../../support/launchApp.jsx";
import { findHomeGreeting } from "../../support/signIn.js";
import { addTeardown } from "../../support/teardowns.js";

async function createSignedInDevice() {
  const app = await launchApp({ account: await createClient() });
  await app.close();
  return app.device;
}

test("opens Home while Auth still waits for the network", async () => {
  const device = await createSignedInDevice();
  device.adapters.connectivity.setOnline(false);
  let failRequests;
  const pendingResponse = new Promise((resolve, reject) => {
    failRequests = () => reject(new Error("Network request failed"));
  });
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockReturnValue(pendingResponse);
  addTeardown(() => fetchSpy.mockRestore());

  const app = await launchApp({ device });

  expect(await findHomeGreeting(app)).toBeVisible();
  expect(app.firebase.auth.currentUser).toBeNull();
  failRequests();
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
