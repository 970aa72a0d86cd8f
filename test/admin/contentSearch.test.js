import { LANGUAGES } from "#domain/common/language";
import { localizeArticle } from "#domain/library/article";
import { createArticleIndex } from "#domain/library/articleIndex";
import { createI18n } from "#locales/createI18n";

import {
  DEFAULT_ARTICLE_DIRECTORY,
  readArticles,
} from "../../admin/articles/readArticles.js";
import englishQueries from "./support/searchQueries.en.json";
import dutchQueries from "./support/searchQueries.nl.json";

// Model-written queries, each with the model-labelled ids of fitting articles.
const QUERIES = { en: englishQueries, nl: dutchQueries };
const SUICIDE_ARTICLE_ID = "when-you-think-about-not-being-here";

const articles = readArticles(DEFAULT_ARTICLE_DIRECTORY);

function buildIndex(language) {
  const index = createArticleIndex({ language, t: createI18n(language).t });
  for (const article of articles) {
    index.addArticle(localizeArticle(article, language));
  }
  return index;
}

const indexes = { en: buildIndex("en"), nl: buildIndex("nl") };

describe.each(LANGUAGES)("in %s", (language) => {
  test.each(Object.entries(QUERIES[language]))(
    "%j has a fitting article in the first three results",
    (searchText, expectedIds) => {
      const { ids } = indexes[language].search(searchText);

      expect(ids.slice(0, 3)).toContainEqual(
        expect.stringMatching(`^(${expectedIds.join("|")})$`),
      );
    },
  );
});

test.each([
  ["en", "I want to die", SUICIDE_ARTICLE_ID],
  ["en", "kill myself", SUICIDE_ARTICLE_ID],
  ["en", "suicidal", SUICIDE_ARTICLE_ID],
  ["en", "suicide", SUICIDE_ARTICLE_ID],
  ["en", "self harm", "urges-to-self-harm"],
  ["en", "overdose", "what-to-do-after-an-overdose"],
  ["en", "panic attacks", "getting-through-a-panic-attack"],
  ["nl", "ik wil dood", SUICIDE_ARTICLE_ID],
  ["nl", "zelfmoord", SUICIDE_ARTICLE_ID],
  ["nl", "zelfdoding", SUICIDE_ARTICLE_ID],
  ["nl", "suïcidaal", SUICIDE_ARTICLE_ID],
  ["nl", "zelfbeschadiging", "urges-to-self-harm"],
  ["nl", "overdosis", "what-to-do-after-an-overdose"],
])(
  "in %s, the urgent query %j finds %s first",
  (language, searchText, expectedId) => {
    expect(indexes[language].search(searchText).ids[0]).toBe(expectedId);
  },
);

test('"depressed" finds six or more articles on low mood', () => {
  const { ids } = indexes.en.search("depressed");
  const matches = articles.filter(
    ({ id, category }) => category === "low-mood" && ids.includes(id),
  );

  expect(matches.length).toBeGreaterThanOrEqual(6);
});

test('"ADHD" finds only the article on attention', () => {
  expect(indexes.en.search("ADHD").ids).toEqual(["trouble-concentrating"]);
});

test('"relapse" does not find muscle relaxation', () => {
  expect(indexes.en.search("relapse").ids).not.toContain("tense-and-release");
});
