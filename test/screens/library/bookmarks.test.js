import { ROUTES } from "#constants/routes";

import { buildBookmark } from "../../services/sync/support/records.js";
import { createClient } from "../../support/account/accounts.js";
import { startServices } from "../../support/app/appServices.js";
import { launchApp } from "../../support/app/launchApp.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { readDocument } from "../../support/firebase/adminFirestore.js";
import {
  ARTICLES,
  ensureArticle,
  pressBookmark,
  renderWithArticles,
} from "../../support/library/library.js";
import { launchRoute } from "../../support/app/launchRoute.js";

const { lanterns, postcards } = ARTICLES;
const PARAMS = { articleId: "lanterns" };

function renderArticle() {
  return renderWithArticles(ROUTES.ARTICLE, { params: PARAMS });
}

async function addBookmark(app) {
  await pressBookmark(app, "Save for later");
  await app.findAllByText("Saved for later");
}

async function openSaved(app) {
  await app.openTab("Library");
  await app.press("Saved");
}

test("a bookmarked article reads offline after a restart", async () => {
  const app = await renderArticle();
  await addBookmark(app);
  const restartedApp = await app.restart();

  await openSaved(restartedApp);
  expect(restartedApp.queryByText(postcards.title)).toBeNull();
  await restartedApp.press(lanterns.title);

  expect(await restartedApp.findByText(lanterns.body)).toBeVisible();
  expect(restartedApp.getByText("1 min read")).toBeVisible();
});

test("a bookmark made offline reaches the server later", async () => {
  await ensureArticle("lanterns");
  const account = await createClient();
  const app = await launchRoute(account, ROUTES.ARTICLE, PARAMS);
  await app.findByText(lanterns.body);
  app.setOnline(false);
  await addBookmark(app);

  app.setOnline(true);

  await waitUntil(async () =>
    expect(
      await readDocument(`users/${account.id}/bookmarks/lanterns`),
    ).toMatchObject({ articleId: "lanterns", isDeleted: false }),
  );
});

test("a second press removes a bookmark, and a third restores it", async () => {
  const app = await renderArticle();
  await addBookmark(app);

  await pressBookmark(app, "Saved for later");
  await waitUntil(() => expect(app.listRecords("bookmarks")).toEqual([]));
  await addBookmark(app);

  expect(app.listRecords("bookmarks")).toMatchObject([PARAMS]);
});

test("a second device follows a bookmark, its removal and its return", async () => {
  await ensureArticle("lanterns");
  const account = await createClient();
  const bookmark = buildBookmark(account, { id: "lanterns", ...PARAMS });
  const { bookmarks } = (await startServices({ account })).clientServices
    .collections;
  const app = await launchApp({ account });
  await openSaved(app);

  await bookmarks.save(bookmark);
  await app.findByText(lanterns.title);
  await bookmarks.remove(bookmark.id);
  await app.findByText("No saved articles yet");
  await bookmarks.save(bookmark);

  expect(await app.findByText(lanterns.title)).toBeVisible();
});

test("a bookmark that cannot be stored says so", async () => {
  const app = await renderArticle();
  app.adapters.keyValueStorage.beforeWrite = () => {
    throw new Error("Storage failure");
  };

  await pressBookmark(app, "Save for later");

  expect(await app.findByText(/could not be stored/)).toBeVisible();
  expect(app.queryByText("Saved for later")).toBeNull();
});

test("a bookmark that is removed, added and removed again keeps its server revision", async () => {
  const app = await renderWithArticles(ROUTES.ARTICLE, {
    params: PARAMS,
    records: {
      bookmarks: [
        buildBookmark({ id: "client" }, { id: "lanterns", ...PARAMS }),
      ],
    },
  });
  const { bookmarks } = app.getClientServices().collections;

  await pressBookmark(app, "Saved for later");
  await pressBookmark(app, "Save for later");
  await pressBookmark(app, "Saved for later");

  await waitUntil(() =>
    expect(bookmarks.getStoredRecord("lanterns")).toMatchObject({
      isDeleted: true,
      revision: 1,
    }),
  );
});
