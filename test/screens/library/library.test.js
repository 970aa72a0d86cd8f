import { randomUUID } from "node:crypto";

import { fireEvent, within } from "@testing-library/react-native";
import { getLocales } from "expo-localization";
import MiniSearch from "minisearch";

import { createClient } from "../../support/accounts.js";
import { launchApp } from "../../support/launchApp.jsx";
import {
  ARTICLES,
  openArticle,
  publishTestArticles,
  runArticleCommand,
  searchLibrary,
} from "../../support/library.js";
import { buildRegistration } from "../../support/registrations.js";
import { writeSyncedRecords } from "../../support/syncedRecords.js";
import { addTeardown } from "../../support/teardowns.js";
import { createTestDevice } from "../../support/testDevice.js";

const { lanterns, postcards } = ARTICLES;

async function launchClient(device) {
  return launchApp({ account: await createClient(), device });
}

async function launchLonelyClient() {
  const account = await createClient();
  await writeSyncedRecords(account, "registrations", [
    buildRegistration({ clientId: account.id, feelings: ["lonely", "numb"] }),
  ]);
  return launchApp({ account });
}

function setDeviceLanguage(languageCode) {
  getLocales.mockReturnValue([{ languageCode, regionCode: "NL" }]);
}

/** Returns a device whose storage hook `hookName` throws for article keys. */
function createFailingDevice(hookName) {
  const device = createTestDevice();
  device.adapters.keyValueStorage[hookName] = (keys) => {
    if (String(keys).includes("articles")) {
      throw new Error("Storage failure");
    }
  };
  return device;
}

beforeAll(() => publishTestArticles(ARTICLES));
afterEach(() => setDeviceLanguage("en"));

test("search finds a misspelt word of an article's body", async () => {
  const app = await launchClient();

  await searchLibrary(app, "stanp ");

  expect(await app.findByText(postcards.title)).toBeVisible();
  expect(app.queryByText(lanterns.title)).toBeNull();
});

test("a search that is too long says so, and keeps the text", async () => {
  const app = await launchClient();
  await app.openTab("Library");

  await app.fill("Search articles", "x".repeat(101));

  expect(app.getByText("Search with 100 characters or fewer.")).toBeVisible();
  expect(app.getByDisplayValue("x".repeat(101))).toBeVisible();
});

test("a category chip shows only that category", async () => {
  const app = await launchClient();
  await app.openTab("Library");
  // The card under "Today's read" can have the same category name.
  await app.findByText("Today's read");
  const chips = within(app.getByLabelText("Filter articles"));

  fireEvent.press(chips.getByRole("button", { name: "Sleep" }));

  expect(await app.findByText(lanterns.title)).toBeVisible();
  expect(app.queryByText(postcards.title)).toBeNull();
});

test("See all selects the chip of its category", async () => {
  const app = await launchClient();
  await app.openTab("Library");
  const [link] = await app.findAllByLabelText(/^See all: /);
  const [, name] = link.props.accessibilityLabel.split(": ");

  await app.press(`See all: ${name}`);

  expect(app.getByRole("button", { name, selected: true })).toBeVisible();
});

test("a search that a filter empties offers the whole library", async () => {
  const app = await launchClient();
  await searchLibrary(app, "stamp");
  await app.press("Saved");

  await app.press("Search all articles");

  expect(await app.findByText(postcards.title)).toBeVisible();
});

describe("an article that is open", () => {
  const article = { title: "Kites on a breezy hill", category: "getting-help" };
  let id;
  let app;

  beforeEach(async () => {
    id = randomUUID();
    await publishTestArticles({ [id]: article });
    addTeardown(() => runArticleCommand("unpublish", id));
    app = await launchClient();
    await openArticle(app, article);
  });

  test("shows an edit from the back office", async () => {
    const body = "Let out more string.";

    await publishTestArticles({ [id]: { ...article, body } });

    expect(await app.findByText(body)).toBeVisible();
  });

  test("leaves the reader and the list when it is unpublished", async () => {
    await runArticleCommand("unpublish", id);

    await app.findByText("This article is no longer available");
    await app.press("Back");
    expect(await app.findByText("No articles found")).toBeVisible();
  });
});

test("Home suggests an article without building the search index", async () => {
  const addSpy = jest.spyOn(MiniSearch.prototype, "add");
  addTeardown(() => addSpy.mockRestore());

  const app = await launchLonelyClient();

  expect(await app.findByText(postcards.title)).toBeVisible();
  expect(addSpy).not.toHaveBeenCalled();
});

test("Home does not suggest a read article again after a restart", async () => {
  const app = await launchLonelyClient();
  await app.press(postcards.title);
  await app.findByText(postcards.body);

  const restartedApp = await app.restart();

  await restartedApp.findByText("Something to read");
  expect(restartedApp.queryByText(postcards.title)).toBeNull();
});

test("a Dutch user is told that the articles are in English", async () => {
  const app = await launchClient();
  setDeviceLanguage("nl");
  const dutchApp = await app.restart();

  await dutchApp.openTab("Lezen");

  await dutchApp.findByText("Vandaag uitgelicht");
  expect(dutchApp.getByText("De artikelen zijn in het Engels.")).toBeVisible();
});

test("an unreadable library shows an error, and Retry loads it", async () => {
  const app = await launchClient(createFailingDevice("beforeRead"));
  await app.openTab("Library");
  await app.findByText(/library could not be read/);
  app.adapters.keyValueStorage.beforeRead = null;

  await app.press("Retry");

  expect(await app.findByText("Today's read")).toBeVisible();
});

test("offline before the first download, it says to go online", async () => {
  const app = await launchClient(createFailingDevice("beforeWrite"));
  await app.openTab("Library");

  app.setOnline(false);

  expect(await app.findByText("Not downloaded yet")).toBeVisible();
});
