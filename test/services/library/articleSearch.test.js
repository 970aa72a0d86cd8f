import { createArticleSearch } from "#services/library/createArticleSearch";

import { buildArticle } from "../../support/articles.js";

const article = buildArticle("walk", { title: "Walking", body: "Boots." });

let search;

beforeEach(() => {
  search = createArticleSearch();
});

const findIds = (searchText) => search.store.getState().findIds(searchText);

function updateIndex(articles, controller = new AbortController()) {
  return search.update(articles, controller.signal);
}

test("finds titles before the bodies are indexed", async () => {
  const results = [];
  search.store.subscribe(({ isComplete }) =>
    results.push([isComplete, findIds("walking"), findIds("boots")]),
  );

  await updateIndex([article]);

  expect(results).toEqual([
    [false, ["walk"], []],
    [true, ["walk"], ["walk"]],
  ]);
});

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

test("stops when aborted, and finishes at the next update", async () => {
  const controller = new AbortController();
  search.store.subscribe(() => controller.abort());
  await updateIndex([article], controller);
  expect(findIds("boots")).toEqual([]);

  await updateIndex([article]);

  expect(findIds("boots")).toEqual(["walk"]);
});
