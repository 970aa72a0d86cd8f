import { Mutex } from "async-mutex";

import { getShardIndex } from "#services/collections/getShardIndex";
import { COLLECTION_DEFINITIONS } from "#services/sync/collectionDefinitions";

import { createClient } from "../../support/accounts.js";
import {
  launchJournal,
  SHARD_KEY_PREFIX,
  waitForTextRemoval,
  writeRegistrations,
} from "../../support/journal.js";
import { launchApp } from "../../support/launchApp.jsx";
import { createTestDevice } from "../../support/testDevice.js";

const isShardKey = (key) => key.includes(SHARD_KEY_PREFIX);

/** Restarts `app` on the Journal, with `beforeRead` ahead of each shard read. */
async function restartWithShardHook(app, beforeRead) {
  await app.close();
  app.adapters.keyValueStorage.beforeRead = (keys) =>
    keys.some(isShardKey) && beforeRead(keys);
  const restartedApp = await launchApp({ device: app.device });
  await restartedApp.openTab("Journal");
  return restartedApp;
}

/** Opens a Journal whose registration "Unreadable" is in a shard that fails. */
async function launchPartlyUnreadable() {
  const { app } = await launchJournal({
    registrations: [
      { id: "a", text: "Readable", mood: 2 },
      { id: "b", text: "Unreadable", mood: 8 },
    ],
  });
  const { shardCount } = COLLECTION_DEFINITIONS.registrations;
  const shardKey = SHARD_KEY_PREFIX + getShardIndex("b", shardCount);
  return restartWithShardHook(app, (keys) => {
    if (keys.some((key) => key.endsWith(shardKey))) {
      throw new Error("Disk read failed");
    }
  });
}

/** Opens the Journal on a new device, with `beforeWrite` ahead of each shard write. */
async function launchFirstPull(beforeWrite) {
  const client = await createClient();
  await writeRegistrations(client, [{ text: "From the old phone" }]);
  const device = createTestDevice();
  device.adapters.keyValueStorage.beforeWrite = (key) =>
    isShardKey(key) && beforeWrite();
  const app = await launchApp({ account: client, device });
  await app.openTab("Journal");
  return app;
}

function launchFailedFirstPull() {
  return launchFirstPull(() => Promise.reject(new Error("Disk write failed")));
}

test("shows a skeleton, not the empty state, during a slow storage read", async () => {
  const { app } = await launchJournal({ registrations: [{ text: "Entry" }] });
  const readMutex = new Mutex();
  const releaseReads = await readMutex.acquire();

  const restartedApp = await restartWithShardHook(app, () =>
    readMutex.waitForUnlock(),
  );

  expect(await restartedApp.findByLabelText("Loading")).toBeVisible();
  expect(restartedApp.queryByText("No registrations yet")).toBeNull();
  releaseReads();
  expect(await restartedApp.findByText("Entry")).toBeVisible();
});

test("offers Retry and writes nothing when the storage read throws", async () => {
  const { app } = await launchJournal({ registrations: [{ text: "Entry" }] });
  const { keyValueStorage } = app.adapters;
  const readShards = () =>
    [...keyValueStorage.values].filter(([key]) => isShardKey(key));
  const expectedShards = readShards();

  const restartedApp = await restartWithShardHook(app, () =>
    Promise.reject(new Error("Disk read failed")),
  );

  expect(
    await restartedApp.findByText(/Your journal could not be read/),
  ).toBeVisible();
  expect(readShards()).toEqual(expectedShards);
  keyValueStorage.beforeRead = null;
  await restartedApp.press("Retry");
  expect(await restartedApp.findByText("Entry")).toBeVisible();
});

test("shows the readable part of a journal, says so, and completes it on Retry", async () => {
  const app = await launchPartlyUnreadable();
  expect(await app.findByText(/^Part of your journal/)).toBeVisible();
  expect(app.getByText("Readable")).toBeVisible();
  app.adapters.keyValueStorage.beforeRead = null;

  await app.press("Retry");

  expect(await app.findByText("Unreadable")).toBeVisible();
  expect(app.queryByText(/^Part of your journal/)).toBeNull();
});

test("Home shows no mean of a partly unreadable journal", async () => {
  const app = await launchPartlyUnreadable();
  await app.findByText("Readable");

  await app.openTab("Home");

  expect(await app.findByLabelText(/Open Insights/)).not.toHaveTextContent(
    /\d\.\d/,
  );
});

test("shows progress on a new device, and never the empty state", async () => {
  const writeMutex = new Mutex();
  const releaseWrites = await writeMutex.acquire();

  const app = await launchFirstPull(() => writeMutex.waitForUnlock());

  expect(await app.findByLabelText("Fetching your journal")).toBeVisible();
  app.setOnline(false);
  expect(await app.findByText(/once this phone is online/)).toBeVisible();
  expect(app.queryByText("No registrations yet")).toBeNull();
  app.setOnline(true);
  releaseWrites();
  expect(await app.findByText("From the old phone")).toBeVisible();
});

test("reports a failed first pull until a retry succeeds", async () => {
  const app = await launchFailedFirstPull();
  expect(await app.findByText(/could not be fetched yet/)).toBeVisible();
  expect(app.queryByText("No registrations yet")).toBeNull();

  await app.press("Retry");
  app.adapters.keyValueStorage.beforeWrite = null;

  expect(await app.findByText("From the old phone")).toBeVisible();
  await waitForTextRemoval(app, /could not be fetched yet/);
});

test("offers no report before the whole journal has arrived", async () => {
  const app = await launchFailedFirstPull();

  await app.press("Settings");
  await app.press(/report/i);

  await app.findByLabelText("The registrations themselves");
  expect(app.queryByLabelText("Share PDF")).toBeNull();
});
