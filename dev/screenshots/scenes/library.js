import { LOGINS } from "../../seed/logins.js";

async function openLibrary({ openTab, waitForText }) {
  await openTab("Library");
  await waitForText("library:featured");
}

async function openSections(driver) {
  await openLibrary(driver);
  await driver.scrollToText("library:categories.low-mood.description");
}

function createFilterOpener(label) {
  return async (driver) => {
    await openLibrary(driver);
    await driver.press(label);
  };
}

function createSearchOpener(searchText, expectedText) {
  return async (driver) => {
    await openLibrary(driver);
    await driver.fill("library:search.label", searchText);
    await driver.waitForText(expectedText);
  };
}

const ARTICLE_COUNT = /^\d+ arti/;

function createArticleOpener(title, scrollText) {
  return async (driver) => {
    await createSearchOpener(title, ARTICLE_COUNT)(driver);
    await driver.press(title);
    await driver.waitForText("library:article.disclaimer");
    if (scrollText) {
      await driver.scrollToText(scrollText);
    }
  };
}

const login = LOGINS.client;

export const scenes = [
  { name: "library", login, open: openLibrary },
  { name: "library-sections", login, open: openSections },
  {
    name: "library-category",
    login,
    open: createFilterOpener("library:categories.sleep.name"),
  },
  { name: "library-saved", login, open: createFilterOpener("library:saved") },
  {
    name: "library-search",
    login,
    open: createSearchOpener("panik", ARTICLE_COUNT),
  },
  {
    name: "library-no-results",
    login,
    open: createSearchOpener("xylophone", "library:noResults.search.title"),
  },
  {
    name: "library-suggestion",
    login,
    open: ({ scrollToText }) => scrollToText("library:suggestion"),
  },
  {
    name: "article",
    login,
    open: createArticleOpener("Awake at three in the morning"),
  },
  {
    name: "article-steps",
    login,
    open: createArticleOpener(
      "If you're having thoughts of suicide",
      "In this hour",
    ),
  },
  {
    name: "article-end",
    login,
    open: createArticleOpener(
      "When everything is urgent at once",
      "library:article.disclaimer",
    ),
  },
  {
    name: "library-saved-empty",
    login: LOGINS.newClient,
    open: createFilterOpener("library:saved"),
  },
];
