import { Mutex } from "async-mutex";

import { ROUTES } from "#constants/routes";

import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  openRegistration,
  renderJournal,
  renderRegistrationEditor,
  saveRegistration,
  SHARD_KEY_PREFIX,
  startRegistration,
  TEXT_LABEL,
} from "../../support/journal/journal.js";

test("Back says so when the draft could not be stored", async () => {
  const app = await renderScreen(ROUTES.HOME);
  app.adapters.keyValueStorage.beforeWrite = () =>
    Promise.reject(new Error("Disk full"));
  await startRegistration(app, { text: "Half a thought" });

  await app.press("Back");

  expect(await app.findByText(/cannot store the draft/)).toBeVisible();
});

test("a draft survives the Crisis link", async () => {
  const app = await renderRegistrationEditor({ text: "Half a thought" });

  await app.press("Need help now?");
  await app.findByText(/do not use this app alone/);
  await app.press("Back");

  expect(await app.findByDisplayValue("Half a thought")).toBeVisible();
});

test("Back keeps a draft, which is no registration", async () => {
  const app = await renderJournal();
  await startRegistration(app, { text: "Half a thought" });

  await app.press("Back");

  expect(await app.findByText(/Kept as a draft/)).toBeVisible();
  expect(await app.findByText("No registrations yet")).toBeVisible();
});

test("a draft survives a restart", async () => {
  const app = await renderRegistrationEditor({ text: "Half a thought" });
  await app.press("Back");

  const restartedApp = await app.restart();
  await restartedApp.press("New registration");

  expect(await restartedApp.findByDisplayValue("Half a thought")).toBeVisible();
});

test("a mood recorded from Home leaves an existing draft unchanged", async () => {
  const app = await renderRegistrationEditor({
    mood: "2",
    text: "Half a thought",
  });
  await app.press("Back");

  await app.press("Mood 8 of 10");
  await app.press("Calm");
  await app.press("Save");
  await app.findByText("Saved");

  await app.press("Continue draft");
  expect(await app.findByDisplayValue("Half a thought")).toBeVisible();
  expect(app.getByLabelText("Mood")).toHaveDisplayValue("2");
});

test("an editor opened from Home's scale offers the existing draft", async () => {
  const app = await renderRegistrationEditor({ text: "Half a thought" });
  await app.press("Back");
  await app.press("Mood 8 of 10");
  await app.press("Write more");
  await app.findByLabelText(TEXT_LABEL);

  await app.press("Continue draft");

  expect(await app.findByDisplayValue("Half a thought")).toBeVisible();
  await saveRegistration(app);
  expect(app.queryByText("Continue draft")).toBeNull();
});

test.each(["Older draft", "Newer draft"])(
  "of two drafts, %j opens",
  async (text) => {
    const app = await renderJournal([{ text: "Saved text" }]);
    await startRegistration(app, { text: "Older draft" });
    await app.press("Back");
    await openRegistration(app, "Saved text");
    await app.fill(TEXT_LABEL, "Newer draft");
    await app.press("Back");

    await app.press("Choose a draft");
    await app.press(text);

    expect(await app.findByDisplayValue(text)).toBeVisible();
  },
);

test("discarding the draft of an edit restores the saved text", async () => {
  const app = await renderJournal([{ text: "Saved text" }]);
  await openRegistration(app, "Saved text");
  await app.fill(TEXT_LABEL, "Unsaved text");
  await app.press("Back");
  await openRegistration(app, "Saved text");
  expect(app.getByLabelText(TEXT_LABEL)).toHaveDisplayValue("Unsaved text");

  await app.press("Discard draft");
  await app.press("Discard");

  expect(await app.findByDisplayValue("Saved text")).toBeVisible();
  expect(app.queryByText("Discard draft")).toBeNull();
});

describe("a slow save", () => {
  let app;
  let releaseWrite;

  beforeEach(async () => {
    app = await renderJournal();
    const writeMutex = new Mutex();
    releaseWrite = await writeMutex.acquire();
    app.adapters.keyValueStorage.beforeWrite = (key) =>
      key.includes(SHARD_KEY_PREFIX) && writeMutex.waitForUnlock();
    await startRegistration(app, { text: "Entry" });
    await app.press("Save");
    await app.findByRole("button", { name: "Save", busy: true });
  });

  test("that ends beneath the Crisis screen closes only the editor", async () => {
    await app.press("Need help now?");

    releaseWrite();

    await app.findByText("Registration saved");
    expect(app.getByText("Help, right now")).toBeVisible();
    await app.press("Back");
    expect(await app.findByText("Saved on this phone")).toBeVisible();
  });

  test("that ends after Back leaves no draft", async () => {
    await app.press("Back");
    await waitUntil(() =>
      expect(
        app.queryAllByText(TEXT_LABEL, { includeHiddenElements: true }).length,
      ).toBe(0),
    );

    releaseWrite();

    await app.findByText("Saved on this phone");
    expect(app.queryAllByText("Unfinished registration").length).toBe(0);
  });
});
