import { createId } from "#domain/common/ids";

import { createClient } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { setAppState } from "../../support/app/appState.js";
import {
  MINIMUM_VERSION,
  OUTDATED_VERSION,
  updateAppConfig,
  writeMinimumVersion,
} from "../../support/app/minimumVersion.js";
import { createTestDevice } from "../../support/app/testDevice.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { interceptRequests } from "../../support/firebase/requestInterceptor.js";
import { buildRegistration } from "../sync/support/records.js";

function waitForConfig({ appConfig }, expected) {
  return waitUntil(() =>
    expect(appConfig.store.getState().config).toMatchObject(expected),
  );
}

async function startVersion(appVersion, account) {
  const services = await startServices({
    account,
    device: createTestDevice({ appVersion }),
  });
  await waitForConfig(services, { minimumAppVersion: MINIMUM_VERSION });
  return services;
}

beforeEach(writeMinimumVersion);

test.each([
  [OUTDATED_VERSION, true],
  [MINIMUM_VERSION, false],
  ["1.0.0", false],
])("version %s has isUpdateRequired %s", async (appVersion, expected) => {
  const { appConfig } = await startVersion(appVersion);

  expect(appConfig.store.getState().isUpdateRequired).toBe(expected);
});

test("an offline launch uses the last copy", async () => {
  const { device, close } = await startVersion(OUTDATED_VERSION);
  await close();
  device.adapters.connectivity.setOnline(false);

  const { appConfig } = await startServices({ device });

  expect(appConfig.store.getState().isUpdateRequired).toBe(true);
});

test("a return to the foreground reads the document again", async () => {
  const services = await startVersion(MINIMUM_VERSION);
  const expected = { addedField: createId() };
  await updateAppConfig(expected);

  setAppState("active");

  await waitForConfig(services, expected);
});

test("an outdated app pushes nothing before its first read of the config", async () => {
  const client = await createClient();
  let releaseConfig;
  const release = new Promise((resolve) => {
    releaseConfig = resolve;
  });
  interceptRequests(
    ({ body }) => body.includes("config/app"),
    (sendRequest) => release.then(sendRequest),
  );
  const { clientServices } = await startServices({
    account: client,
    device: createTestDevice({ appVersion: OUTDATED_VERSION }),
  });
  const { collections, queues } = clientServices;
  const pushes = interceptRequests(
    ({ body }) => body.includes("syncCounters"),
    (sendRequest) => sendRequest(),
  );
  await collections.registrations.save(buildRegistration(client));

  const sync = queues.syncNow();
  releaseConfig();

  expect(await sync).toBe(false);
  expect(pushes.count).toBe(0);
});

test("an outdated app pushes nothing, even on request", async () => {
  const client = await createClient();
  const { clientServices } = await startVersion(OUTDATED_VERSION, client);
  const { collections, profile, queues } = clientServices;
  await collections.registrations.save(buildRegistration(client));
  await profile.update({ gpPhone: "020 123 4567" });

  expect(await queues.syncNow()).toBe(false);

  expect(await queues.countUnsynced()).toMatchObject({ changes: 2 });
});
