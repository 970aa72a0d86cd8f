import { filterArticles, SAVED_FILTER } from "#domain/library/articleFilters";

import { buildArticle } from "../../support/library/articles.js";

const articles = [
  buildArticle("older", { category: "sleep" }),
  buildArticle("walk"),
  buildArticle("recent", {
    category: "sleep",
    publishedAt: "2027-02-01T00:00:00.000Z",
  }),
];

function filterIds(options) {
  return filterArticles({ articles, matchIds: null, ...options }).map(
    ({ id }) => id,
  );
}

test("a category lists its articles, newest first", () => {
  expect(filterIds({ filter: "sleep" })).toEqual(["recent", "older"]);
});

test("a search within a category keeps the order of the matches", () => {
  const matchIds = ["walk", "older", "recent"];

  expect(filterIds({ filter: "sleep", matchIds })).toEqual(["older", "recent"]);
});

test("Saved lists the last saved first, without unpublished articles", () => {
  const bookmarks = [
    { articleId: "older", savedAt: "2027-03-01T00:00:00.000Z" },
    { articleId: "unpublished", savedAt: "2027-03-02T00:00:00.000Z" },
    { articleId: "walk", savedAt: "2027-03-03T00:00:00.000Z" },
  ];

  expect(filterIds({ filter: SAVED_FILTER, bookmarks })).toEqual([
    "walk",
    "older",
  ]);
});
