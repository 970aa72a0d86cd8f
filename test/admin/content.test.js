import { uniqBy } from "es-toolkit";

import { ARTICLE_CATEGORIES } from "#domain/article";
import { createArticleIndex, searchArticleIndex } from "#domain/articleIndex";
import { BUILT_IN_FEELINGS } from "#domain/feelings";

import { countWords } from "../../admin/articles/parseArticle.js";
import {
  DEFAULT_ARTICLE_DIRECTORY,
  readArticles,
} from "../../admin/articles/readArticles.js";

// Throws, with the name and the cause, if any file is invalid.
const articles = readArticles(DEFAULT_ARTICLE_DIRECTORY);

test.each(ARTICLE_CATEGORIES)("%s has six or more articles", (category) => {
  const matches = articles.filter((article) => article.category === category);

  expect(matches.length).toBeGreaterThanOrEqual(6);
});

test("every article has 400 to 900 words", () => {
  const outliers = articles
    .map(({ id, body }) => ({ id, wordCount: countWords(body) }))
    .filter(({ wordCount }) => wordCount < 400 || wordCount > 900);

  expect(outliers).toEqual([]);
});

test("no two articles share a title", () => {
  expect(uniqBy(articles, ({ title }) => title)).toHaveLength(articles.length);
});

test("every built-in feeling has an article", () => {
  expect(articles.flatMap(({ feelings }) => feelings)).toEqual(
    expect.arrayContaining(BUILT_IN_FEELINGS),
  );
});

test("articles about suicide or safety plans have no feelings", () => {
  const crisisArticles = articles.filter(({ title, summary }) =>
    /suicid|self-harm|safety plan/i.test(`${title} ${summary}`),
  );

  expect(crisisArticles).not.toHaveLength(0);
  expect(crisisArticles.flatMap(({ feelings }) => feelings)).toEqual([]);
});

describe("search", () => {
  const index = createArticleIndex();
  index.addAll(articles);

  test.each([
    ["I want to die", "when-you-think-about-not-being-here"],
    ["kill myself", "when-you-think-about-not-being-here"],
    ["suicidal", "when-you-think-about-not-being-here"],
    ["self harm", "make-a-safety-plan"],
    ["panic attacks", "getting-through-a-panic-attack"],
    ["depressed", "why-low-mood-shrinks-your-week"],
    ["overthinking", "going-over-it-again"],
    ["insomnia", "relearning-that-bed-means-sleep"],
    ["GP", "talking-to-your-general-practitioner"],
  ])("%j finds %s first", (searchText, expectedId) => {
    expect(searchArticleIndex(index, searchText)[0]).toBe(expectedId);
  });
});
