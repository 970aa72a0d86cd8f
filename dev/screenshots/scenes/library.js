import {
  DEFAULT_ARTICLE_DIRECTORY,
  readArticles,
} from "../../../admin/articles/readArticles.js";
import { localizeArticle } from "../../../src/domain/library/article.js";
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

function createArticleOpener(articleId, scrollText) {
  return async (driver) => {
    const article = readArticles(DEFAULT_ARTICLE_DIRECTORY).find(
      ({ id }) => id === articleId,
    );
    const { title } = localizeArticle(article, driver.language);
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
    open: createSearchOpener("stress", ARTICLE_COUNT),
  },
  {
    name: "library-guesses",
    login,
    open: createSearchOpener("deppressie", "library:search.guesses_other"),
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
    open: createArticleOpener("awake-at-three"),
  },
  {
    name: "article-steps",
    login,
    open: createArticleOpener(
      "what-to-do-after-an-overdose",
      /^(If it is you|Als het om jezelf gaat)$/,
    ),
  },
  {
    name: "article-end",
    login,
    open: createArticleOpener(
      "build-a-fear-ladder",
      /^(There will probably be|Er komt vast)/,
    ),
  },
  {
    name: "article-table",
    login,
    open: createArticleOpener(
      "plan-for-staying-well",
      /^(Sort them into stages|Verdeel ze in fases)/,
    ),
  },
  {
    name: "library-saved-empty",
    login: LOGINS.newClient,
    open: createFilterOpener("library:saved"),
  },
];
