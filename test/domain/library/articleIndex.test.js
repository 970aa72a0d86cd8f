import { createArticleIndex, searchArticleIndex } from "#domain/articleIndex";

import { buildArticle } from "../../support/articles.js";

const index = createArticleIndex();
index.addAll([
  buildArticle("walk", { title: "A walk", body: "Sleep later. Try a café." }),
  buildArticle("night", { title: "When you can't sleep", body: "Rest." }),
  buildArticle("panic", { title: "A panic attack", feelings: ["anxious"] }),
  buildArticle("therapy", { title: "Therapy", body: "There is no test." }),
]);

test.each([
  ["ranks a title above a body", "sleep", ["night", "walk"]],
  ["matches a prefix", "pan", ["panic"]],
  ["matches one letter in titles", "p", ["panic"]],
  ["matches a prefix that is a stop word", "the", ["therapy"]],
  ["matches a plural", "attacks", ["panic"]],
  ["matches a feeling", "anxious", ["panic"]],
  ["tolerates a wrong letter", "panik", ["panic"]],
  ["tolerates swapped letters", "thearpy", ["therapy"]],
  ["does not take a known word for a typo", "rest", ["night"]],
  ["ignores case and accents", "CAFE", ["walk"]],
  ["ignores a phone's curly apostrophe", "can’t sleep", ["night"]],
  ["ignores a missing apostrophe", "cant sleep", ["night"]],
  ["ignores stop words", "how do I rest", ["night"]],
  ["falls back to any of the words", "panic supermarket", ["panic"]],
  ["finds nothing for an unknown word", "xylophone", []],
  ["finds nothing for punctuation", "(*", []],
])("%s", (_, searchText, expectedIds) => {
  expect(searchArticleIndex(index, searchText)).toEqual(expectedIds);
});
