import { randomUUID } from "node:crypto";

import { fireEvent, within } from "@testing-library/react-native";
import MiniSearch from "minisearch";

import { ROUTES } from "#constants/routes";

import { createClient } from "../../support/account/accounts.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { storePulledRecord } from "../../support/journal/serverRecords.js";
import { buildArticle } from "../../support/library/articles.js";
import {
  ARTICLES,
  openArticle,
  publishTestArticles,
  renderWithArticles,
  searchLibrary,
  writeArticle,
} from "../../support/library/library.js";
import { launchRoute } from "../../support/app/launchRoute.js";

const { lanterns, postcards } = ARTICLES;

function renderLibrary(options) {
  return renderWithArticles(ROUTES.LIBRARY, options);
}

function renderLonelyClient() {
  const registrations = [buildRegistration({ feelings: ["lonely", "numb"] })];
  return renderWithArticles(ROUTES.HOME, { records: { registrations } });
}

function failArticleReads({ keyValueStorage }) {
  keyValueStorage.beforeRead = (keys) => {
    if (String(keys).includes("articles")) {
      throw new Error("Storage failure");
    }
  };
}

test("search finds another form of a word in an article's body", async () => {
  const app = await renderLibrary();

  await searchLibrary(app, "stamps ");

  expect(await app.findByText(postcards.title)).toBeVisible();
  expect(app.queryByText(lanterns.title)).toBeNull();
});

test("the result for a misspelt word is labelled as a guess", async () => {
  const app = await renderLibrary();

  await app.fill("Search articles", "postkards");

  expect(
    await app.findByText("No exact match. This is our best guess."),
  ).toBeVisible();
  expect(app.getByText(postcards.title)).toBeVisible();
});

test("a search without a match offers the categories", async () => {
  const app = await renderLibrary();
  await app.fill("Search articles", "xylophone");
  await app.findByText("No articles found");

  fireEvent.press(app.getByText("Long nights, and the days after them."));

  expect(await app.findByText(lanterns.title)).toBeVisible();
  expect(app.queryByDisplayValue("xylophone")).toBeNull();
});

test("a search that is too long says so, and keeps the text", async () => {
  const app = await renderLibrary();

  await app.fill("Search articles", "x".repeat(101));

  expect(app.getByText("Search with 100 characters or fewer.")).toBeVisible();
  expect(app.getByDisplayValue("x".repeat(101))).toBeVisible();
});

test("a category chip shows only that category", async () => {
  const app = await renderLibrary();
  // The card under "Today's read" can have the same category name.
  await app.findByText("Today's read");
  const chips = within(app.getByLabelText("Filter articles"));

  fireEvent.press(chips.getByRole("button", { name: "Sleep" }));

  expect(await app.findByText(lanterns.title)).toBeVisible();
  expect(app.queryByText(postcards.title)).toBeNull();
});

test("See all selects the chip of its category", async () => {
  const app = await renderLibrary();
  const [link] = await app.findAllByLabelText(/^See all: /);
  const [, name] = link.props.accessibilityLabel.split(": ");

  await app.press(`See all: ${name}`);

  expect(app.getByRole("button", { name, selected: true })).toBeVisible();
});

test("a search that a filter empties offers the whole library", async () => {
  const app = await renderLibrary();
  await searchLibrary(app, "stamp");
  await app.press("Saved");

  await app.press("Search all articles");

  expect(await app.findByText(postcards.title)).toBeVisible();
});

describe("an article that is open", () => {
  test("shows an edit from the back office", async () => {
    const id = randomUUID();
    const fields = {
      title: "Kites on a breezy hill",
      category: "getting-help",
    };
    const body = "Let out more string.";
    await writeArticle(buildArticle(id, fields));
    addTeardown(() => writeArticle({ id, isDeleted: true }));
    const app = await launchRoute(await createClient(), ROUTES.ARTICLE, {
      articleId: id,
    });
    await app.findByText(/not medical advice/);

    await publishTestArticles({ [id]: { ...fields, body } });

    expect(await app.findByText(body)).toBeVisible();
  });

  test("leaves the reader and the list when it is unpublished", async () => {
    const app = await renderLibrary();
    await openArticle(app, lanterns);

    await storePulledRecord(app, "articles", {
      id: "lanterns",
      isDeleted: true,
    });

    await app.findByText("This article is no longer available");
    await app.press("Back");
    expect(await app.findByText("No articles found")).toBeVisible();
  });
});

test("Home suggests an article without building the search index", async () => {
  const addSpy = jest.spyOn(MiniSearch.prototype, "add");
  addTeardown(() => addSpy.mockRestore());

  const app = await renderLonelyClient();

  expect(await app.findByText(postcards.title)).toBeVisible();
  expect(addSpy).not.toHaveBeenCalled();
});

test("Home does not suggest a read article again after a restart", async () => {
  const app = await renderLonelyClient();
  await app.press(postcards.title);
  await app.findByText(postcards.body);

  const restartedApp = await app.restart();

  await restartedApp.findByText("Something to read");
  expect(restartedApp.queryByText(postcards.title)).toBeNull();
});

test("an unreadable library shows an error, and Retry loads it", async () => {
  const app = await renderLibrary({ prepareDevice: failArticleReads });
  await app.findByText(/library could not be read/);
  app.adapters.keyValueStorage.beforeRead = null;

  await app.press("Retry");

  expect(await app.findByText("Today's read")).toBeVisible();
});

test("offline before the first download, it says to go online", async () => {
  const app = await renderLibrary({ records: { articles: null } });

  expect(await app.findByText("Not downloaded yet")).toBeVisible();
});
