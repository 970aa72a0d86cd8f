import { createArticleIndex } from "#domain/library/articleIndex";
import { createI18n } from "#locales/createI18n";

import { buildArticle } from "../../support/library/articles.js";

function buildIndex(language, articles) {
  const index = createArticleIndex({ language, t: createI18n(language).t });
  articles.forEach(index.addArticle);
  return index;
}

const index = buildIndex("en", [
  buildArticle("walk", {
    title: "A walk",
    keywords: ["diet"],
    body: "Sleep, sleeping, sleeps. Try a café. No panic.",
  }),
  buildArticle("night", {
    title: "When you can't sleep",
    body: "Rest. Worry.",
  }),
  buildArticle("panic", { title: "A panic attack", feelings: ["anxious"] }),
  buildArticle("therapy", {
    title: "Therapy",
    summary: "There is no test.",
    keywords: ["depression", "die"],
  }),
]);

test.each([
  ["ranks a title above a body", "sleep", ["night", "walk"]],
  ["omits a single occurrence in a body beside a match", "panic", ["panic"]],
  ["matches a prefix", "pan", ["panic"]],
  ["matches a prefix that is longer than the stem", "depressio", ["therapy"]],
  ["matches one letter", "p", ["panic"]],
  ["matches a prefix that is a stop word", "the", ["therapy"]],
  ["does not take a short indexed word for a prefix", "die", ["therapy"]],
  ["matches a plural", "attacks", ["panic"]],
  ["matches another form of a keyword", "depressed", ["therapy"]],
  ["matches another form of a word in a body", "worried", ["night"]],
  ["matches a feeling", "anxious", ["panic"]],
  ["does not take a known word for a typo", "rest", ["night"]],
  ["ignores case and accents", "CAFE", ["walk"]],
  ["ignores a phone's curly apostrophe", "can’t sleep", ["night"]],
  ["ignores a missing apostrophe", "cant sleep", ["night"]],
  ["ignores stop words", "how do I rest", ["night"]],
  ["finds nothing for an unknown word", "xylophone", []],
  ["finds nothing for punctuation", "(*", []],
])("%s", (_, searchText, expectedIds) => {
  expect(index.search(searchText)).toEqual({
    ids: expectedIds,
    isGuess: false,
  });
});

test.each([
  ["a wrong letter", "panik", ["panic"]],
  ["swapped letters", "thearpy", ["therapy"]],
  ["only some of the words", "panic supermarket", ["panic"]],
])("guesses from %s", (_, searchText, expectedIds) => {
  expect(index.search(searchText)).toEqual({ ids: expectedIds, isGuess: true });
});

test("guesses from a part of an unknown Dutch compound", () => {
  const dutchIndex = buildIndex("nl", [
    buildArticle("money", { keywords: ["huur"] }),
  ]);

  expect(dutchIndex.search("huurachterstand")).toEqual({
    ids: ["money"],
    isGuess: true,
  });
});

test("ranks an article first if the query is one of its keywords", () => {
  const keywordIndex = buildIndex("en", [
    buildArticle("exams", { title: "Stress", keywords: ["exam stress"] }),
    buildArticle("burnout", { keywords: ["tired", "work", "stress"] }),
  ]);

  expect(keywordIndex.search("stressed").ids).toEqual(["burnout", "exams"]);
});

test.each([
  ["a title", "eenzaam"],
  ["a body", "droom"],
  ["a feeling's name", "verdrietige"],
])("matches a Dutch word form in %s", (_, searchText) => {
  const dutchIndex = buildIndex("nl", [
    buildArticle("alone", {
      title: "Eenzaamheid",
      feelings: ["sad"],
      body: "Over dromen.",
    }),
  ]);

  expect(dutchIndex.search(searchText)).toEqual({
    ids: ["alone"],
    isGuess: false,
  });
});

describe.each(["en", "nl"])("non-Latin text in the %s index", (language) => {
  const nonLatinIndex = buildIndex(language, [
    buildArticle("toska", { title: "Тоска", body: "Say «Бессонница»." }),
    buildArticle("mindful", { keywords: ["正念练习"], body: "改善睡眠质量。" }),
    buildArticle("night", { title: "Insomnia" }),
  ]);

  test.each([
    ["finds a Cyrillic word in a title", "ТОСКА", ["toska"]],
    ["finds a Cyrillic word in a body", "бессонница", ["toska"]],
    ["finds a Chinese word in a keyword", "练习", ["mindful"]],
    ["finds a Chinese word inside a sentence", "睡眠", ["mindful"]],
    ["finds nothing for an unknown Cyrillic word", "тревога", []],
    ["finds nothing for an unknown Chinese word", "焦虑", []],
    ["ignores an emoji", "insomnia ❤️", ["night"]],
  ])("%s", (_, searchText, expectedIds) => {
    expect(nonLatinIndex.search(searchText)).toEqual({
      ids: expectedIds,
      isGuess: false,
    });
  });

  test("only guesses an article that lacks the query's Cyrillic word", () => {
    expect(nonLatinIndex.search("insomnia тревога")).toEqual({
      ids: ["night"],
      isGuess: true,
    });
  });
});
