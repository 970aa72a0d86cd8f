import { uniqBy } from "es-toolkit";

import { LANGUAGES } from "#domain/common/language";
import { ARTICLE_CATEGORIES, localizeArticle } from "#domain/library/article";
import { ARTICLE_EXERCISES } from "#domain/library/articleExercises";
import { BUILT_IN_FEELINGS } from "#domain/journal/feelings";
import { createI18n } from "#locales/createI18n";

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

test("every built-in feeling has an article", () => {
  expect(articles.flatMap(({ feelings }) => feelings)).toEqual(
    expect.arrayContaining(BUILT_IN_FEELINGS),
  );
});

test("articles about suicide or safety plans have no feelings", () => {
  const crisisArticles = articles.filter(({ title, summary }) =>
    /suicid|self-harm|overdose|safety plan/i.test(`${title} ${summary}`),
  );

  expect(crisisArticles).not.toHaveLength(0);
  expect(crisisArticles.flatMap(({ feelings }) => feelings)).toEqual([]);
});

test("there are 72 or more articles", () => {
  expect(articles.length).toBeGreaterThanOrEqual(72);
});

test("every exercise has an article", () => {
  expect(articles.map(({ exercise }) => exercise)).toEqual(
    expect.arrayContaining(ARTICLE_EXERCISES),
  );
});

/** Returns each line's block marker, and its counts of bold spans and cells. */
function getStructure(markdown) {
  return markdown.split("\n").map((line) => ({
    marker: /^(#+ |- |\d+\. |>|\||$)/.exec(line)?.[0] ?? "paragraph",
    boldMarkerCount: line.split("**").length - 1,
    cellBorderCount: line.split("|").length - 1,
  }));
}

test.each(articles)(
  "$id has a full Dutch translation",
  ({ body, translations }) => {
    const lengthRatio = countWords(translations.nl.body) / countWords(body);

    expect(getStructure(translations.nl.body)).toEqual(getStructure(body));
    expect(lengthRatio).toBeGreaterThan(0.9);
    expect(lengthRatio).toBeLessThan(1.25);
  },
);

describe.each(LANGUAGES)("in %s", (language) => {
  const versions = articles.map((article) =>
    localizeArticle(article, language),
  );
  const findIds = (predicate) => versions.filter(predicate).map(({ id }) => id);

  test("no two articles share a title", () => {
    expect(uniqBy(versions, ({ title }) => title)).toHaveLength(
      articles.length,
    );
  });

  test("every article has keywords", () => {
    expect(findIds(({ keywords = [] }) => keywords.length === 0)).toEqual([]);
  });

  test("no article has a dose or a phone number", () => {
    const pattern = /\d\s*(mg|ml|milligram)|\d{3}|\(tel:/i;

    expect(findIds(({ body }) => pattern.test(body))).toEqual([]);
  });

  test("no article uses stigmatizing terms for suicide", () => {
    const pattern =
      /commit\w* suicide|(successful|failed) (suicide|attempt)|zelfmoord/i;

    expect(
      findIds(({ title, summary, body }) =>
        pattern.test(`${title} ${summary} ${body}`),
      ),
    ).toEqual([]);
  });

  test("the crisis button has the app's own label", () => {
    const label = createI18n(language).t("layout:crisisLink");
    const expectedIds = articles
      .filter(({ body }) => /need help now/i.test(body))
      .map(({ id }) => id);

    expect(findIds(({ body }) => body.includes(label))).toEqual(expectedIds);
  });
});
