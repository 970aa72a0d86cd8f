import { Mutex } from "async-mutex";

import {
  launchJournal,
  SHARD_KEY_PREFIX,
  startRegistration,
  TEXT_LABEL,
} from "../../support/journal.js";
import { waitUntil } from "../../support/waitUntil.js";

let app;
let releaseWrite;

beforeEach(async () => {
  ({ app } = await launchJournal());
  const writeMutex = new Mutex();
  releaseWrite = await writeMutex.acquire();
  app.adapters.keyValueStorage.beforeWrite = (key) =>
    key.includes(SHARD_KEY_PREFIX) && writeMutex.waitForUnlock();
  await startRegistration(app, { text: "Entry" });
  await app.press("Save");
  await app.findByRole("button", { name: "Save", busy: true });
});

test("a save that ends beneath the Crisis screen closes only the editor", async () => {
  await app.press("Need help now?");

  releaseWrite();

  await app.findByText("Registration saved");
  expect(app.getByText("Help, right now")).toBeVisible();
  await app.press("Back");
  expect(await app.findByText("Synced")).toBeVisible();
});

test("a save that ends after Back leaves no draft", async () => {
  await app.press("Back");
  await waitUntil(() =>
    expect(
      app.queryAllByText(TEXT_LABEL, { includeHiddenElements: true }).length,
    ).toBe(0),
  );

  releaseWrite();

  await app.findByText("Synced");
  expect(app.queryAllByText("Unfinished registration").length).toBe(0);
});
