import { createClient } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { allowErrors } from "../../support/app/reportedErrors.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";

const FAILED_READ_COUNT = 15;

const isAuthKey = (key) => key.startsWith("auth:");
let client;
let device;

beforeEach(async () => {
  client = await createClient();
  const services = await startServices({ account: client });
  await services.close();
  device = services.device;
});

test("Auth keeps its user through repeated storage failures", async () => {
  const { keyValueStorage, timeouts } = device.adapters;
  timeouts.storageRetryDelayMs = 1;
  const failedKeys = [];
  function repairStorage() {
    keyValueStorage.beforeRead = null;
  }
  addTeardown(repairStorage);
  keyValueStorage.beforeRead = (keys) => {
    failedKeys.push(...keys.filter(isAuthKey));
    throw new Error("Disk read failed");
  };
  const { auth } = (await startServices({ device })).firebase;
  await waitUntil(() =>
    expect(failedKeys.length).toBeGreaterThanOrEqual(FAILED_READ_COUNT),
  );

  repairStorage();

  await auth.authStateReady();
  expect(auth.currentUser?.uid).toBe(client.id);
});

test("a corrupt Auth session leads to the sign-in", async () => {
  allowErrors("storage.quarantine");
  const { values } = device.adapters.keyValueStorage;
  const key = [...values.keys()].find(isAuthKey);
  values.set(key, `AAAAAAAA${values.get(key).slice(8)}`);

  const services = await startServices({ device });

  await services.waitForStatus("signedOut");
});
