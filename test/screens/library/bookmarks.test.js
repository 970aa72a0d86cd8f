import { createClient } from "../../support/accounts.js";
import { readDocument } from "../../support/adminFirestore.js";
import { launchApp } from "../../support/launchApp.jsx";
import {
  ARTICLES,
  openArticle,
  pressBookmark,
  publishTestArticles,
} from "../../support/library.js";
import { waitUntil } from "../../support/waitUntil.js";

const { lanterns, postcards } = ARTICLES;

let account;
let app;

beforeAll(() => publishTestArticles(ARTICLES));

beforeEach(async () => {
  account = await createClient();
  app = await launchApp({ account });
  await openArticle(app, lanterns);
});

async function addBookmark() {
  await pressBookmark(app, "Save for later");
  await app.findAllByText("Saved for later");
}

async function openSaved(targetApp) {
  await targetApp.openTab("Library");
  await targetApp.press("Saved");
}

test("a bookmarked article reads offline after a restart", async () => {
  await addBookmark();
  app.setOnline(false);
  const restartedApp = await app.restart();

  await openSaved(restartedApp);
  expect(restartedApp.queryByText(postcards.title)).toBeNull();
  await restartedApp.press(lanterns.title);

  expect(await restartedApp.findByText(lanterns.body)).toBeVisible();
  expect(restartedApp.getByText("1 min read")).toBeVisible();
});

test("a bookmark made offline reaches the server later", async () => {
  app.setOnline(false);
  await addBookmark();

  app.setOnline(true);

  await waitUntil(async () =>
    expect(
      await readDocument(`users/${account.id}/bookmarks/lanterns`),
    ).toMatchObject({ articleId: "lanterns", isDeleted: false }),
  );
});

test("a second device follows a bookmark, its removal and its return", async () => {
  const secondApp = await launchApp({ account });
  await openSaved(secondApp);

  await addBookmark();
  await secondApp.findByText(lanterns.title);
  await pressBookmark(app, "Saved for later");
  await secondApp.findByText("No saved articles yet");
  await addBookmark();

  expect(await secondApp.findByText(lanterns.title)).toBeVisible();
});

test("a bookmark that cannot be stored says so", async () => {
  app.adapters.keyValueStorage.beforeWrite = () => {
    throw new Error("Storage failure");
  };

  await pressBookmark(app, "Save for later");

  expect(await app.findByText(/could not be stored/)).toBeVisible();
  expect(app.queryByText("Saved for later")).toBeNull();
});
