import { Mutex } from "async-mutex";

import { ROUTES } from "#constants/routes";
import { COLLECTION_DEFINITIONS } from "#domain/collections/collectionDefinitions";
import { getShardIndex } from "#services/collections/getShardIndex";

import { createClient } from "../../support/account/accounts.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { createTestDevice } from "../../support/app/testDevice.js";
import {
  SHARD_KEY_PREFIX,
  waitForTextRemoval,
  writeRegistrations,
} from "../../support/journal/journal.js";
import { buildRegistration } from "../../support/journal/registrations.js";

const isShardKey = (key) => key.includes(SHARD_KEY_PREFIX);

/** Renders the Journal, with `beforeRead` ahead of each shard read. */
function renderWithShardHook(overridesList, beforeRead) {
  return renderScreen(ROUTES.JOURNAL, {
    records: {
      registrations: overridesList.map((overrides) =>
        buildRegistration(overrides),
      ),
    },
    prepareDevice({ keyValueStorage }) {
      keyValueStorage.beforeRead = (keys) =>
        keys.some(isShardKey) && beforeRead(keys);
      keyValueStorage.beforeWrite = jest.fn();
    },
  });
}

/** Renders a Journal whose registration "Unreadable" is in a shard that fails. */
function renderPartlyUnreadable() {
  const { shardCount } = COLLECTION_DEFINITIONS.registrations;
  const shardKey = SHARD_KEY_PREFIX + getShardIndex("b", shardCount);
  const registrations = [
    { id: "a", text: "Readable", mood: 2 },
    { id: "b", text: "Unreadable", mood: 8 },
  ];
  return renderWithShardHook(registrations, (keys) => {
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

test("shows a skeleton, not the empty state, during a slow storage read", async () => {
  const readMutex = new Mutex();
  const releaseReads = await readMutex.acquire();

  const app = await renderWithShardHook([{ text: "Entry" }], () =>
    readMutex.waitForUnlock(),
  );

  expect(await app.findByLabelText("Loading")).toBeVisible();
  expect(app.queryByText("No registrations yet")).toBeNull();
  releaseReads();
  expect(await app.findByText("Entry")).toBeVisible();
});

test("offers Retry and writes nothing when the storage read throws", async () => {
  const app = await renderWithShardHook([{ text: "Entry" }], () =>
    Promise.reject(new Error("Disk read failed")),
  );
  const { keyValueStorage } = app.adapters;

  expect(await app.findByText(/Your journal could not be read/)).toBeVisible();
  const writtenKeys = keyValueStorage.beforeWrite.mock.calls.map(
    ([key]) => key,
  );
  expect(writtenKeys.filter(isShardKey)).toEqual([]);
  keyValueStorage.beforeRead = null;
  await app.press("Retry");
  expect(await app.findByText("Entry")).toBeVisible();
});

test("shows the readable part of a journal, says so, and completes it on Retry", async () => {
  const app = await renderPartlyUnreadable();
  expect(await app.findByText(/^Part of your journal/)).toBeVisible();
  expect(app.getByText("Readable")).toBeVisible();
  app.adapters.keyValueStorage.beforeRead = null;

  await app.press("Retry");

  expect(await app.findByText("Unreadable")).toBeVisible();
  expect(app.queryByText(/^Part of your journal/)).toBeNull();
});

test("Home shows no mean of a partly unreadable journal", async () => {
  const app = await renderPartlyUnreadable();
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
  const app = await launchFirstPull(() =>
    Promise.reject(new Error("Disk write failed")),
  );
  expect(await app.findByText(/could not be fetched yet/)).toBeVisible();
  expect(app.queryByText("No registrations yet")).toBeNull();

  await app.press("Retry");
  app.adapters.keyValueStorage.beforeWrite = null;

  expect(await app.findByText("From the old phone")).toBeVisible();
  await waitForTextRemoval(app, /could not be fetched yet/);
});

test("offers no report before the whole journal has arrived", async () => {
  const app = await renderScreen(ROUTES.REPORT, {
    records: { registrations: null },
  });

  await app.findByLabelText("The registrations themselves");
  expect(app.queryByLabelText("Share PDF")).toBeNull();
});
