import { createI18n } from "#locales/createI18n";
import { createArticleSearch } from "#services/library/createArticleSearch";

import { createCoreAdapters } from "../../support/app/testDevice.js";
import { buildArticle } from "../../support/library/articles.js";

const article = buildArticle("walk", { title: "Walking", body: "Boots." });

let search;

beforeEach(() => {
  const { clock } = createCoreAdapters();
  search = createArticleSearch({
    clock,
    language: "en",
    t: createI18n("en").t,
  });
});

const findIds = (searchText) =>
  search.store.getState().findArticles(searchText).ids;

function updateIndex(articles, controller = new AbortController()) {
  return search.update(articles, controller.signal);
}

test("yields to the event loop before it indexes", async () => {
  const events = [];
  search.store.subscribe(() => events.push("results"));
  setTimeout(() => events.push("timer"), 0);

  await updateIndex([article]);

  expect(events[0]).toBe("timer");
});

test("replaces the text of an edited article", async () => {
  await updateIndex([article]);

  await updateIndex([{ ...article, body: "Umbrella." }]);

  expect(findIds("umbrella")).toEqual(["walk"]);
  expect(findIds("boots")).toEqual([]);
});

test("drops an unpublished article", async () => {
  await updateIndex([article]);

  await updateIndex([]);

  expect(findIds("walking")).toEqual([]);
});

async function abortUpdate() {
  const controller = new AbortController();
  const update = updateIndex([article], controller);
  controller.abort();
  await update;
}

test("is not ready after an aborted update", async () => {
  await abortUpdate();

  expect(search.store.getState().isReady).toBe(false);
});

test("completes an aborted update in the next one", async () => {
  await abortUpdate();

  await updateIndex([article]);

  expect(findIds("boots")).toEqual(["walk"]);
});
