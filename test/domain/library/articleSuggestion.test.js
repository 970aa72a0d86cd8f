import {
  selectFeaturedArticle,
  suggestArticle,
  suggestNextArticle,
} from "#domain/library/articleSuggestion";
import { toInstant } from "#domain/common/calendar";

import { buildArticle } from "../../support/library/articles.js";
import { buildRegistration } from "../../support/journal/registrations.js";

const TODAY = "2027-02-10";
const TOMORROW = "2027-02-11";

const crisisArticle = buildArticle("crisis", { feelings: [] });
const articles = [
  buildArticle("calm", { feelings: ["calm"] }),
  crisisArticle,
  buildArticle("sad", { feelings: ["sad", "tired"], category: "low-mood" }),
  buildArticle("tired", { feelings: ["tired", "sad"] }),
];

function buildFeeling(feeling, date = TODAY) {
  const occurredAt = toInstant(date, "00:00");
  return buildRegistration({ feelings: [feeling], occurredAt });
}

function suggestId(registrations, readArticleIds = []) {
  const options = { articles, registrations, readArticleIds, today: TODAY };
  return suggestArticle(options)?.id ?? null;
}

test("suggests the article whose first feeling was recorded most", () => {
  const feelings = ["tired", "sad", "tired"];

  expect(suggestId(feelings.map((name) => buildFeeling(name)))).toBe("tired");
});

test("counts only the last seven days", () => {
  const registrations = [
    buildFeeling("sad", "2027-02-04"),
    buildFeeling("tired", "2027-02-03"),
    buildFeeling("tired", "2027-02-03"),
  ];

  expect(suggestId(registrations)).toBe("sad");
});

test("skips an article that was read", () => {
  expect(suggestId([buildFeeling("tired")], ["tired"])).toBe("sad");
});

test("suggests a calm article when no feeling matches", () => {
  expect(suggestId([buildFeeling("homesick")])).toBe("calm");
});

test("ignores the mood and text of a registration", () => {
  expect(suggestId([buildRegistration({ mood: 1, text: "sad" })])).toBe("calm");
});

test("suggests nothing rather than an article without feelings", () => {
  expect(suggestId([buildFeeling("sad")], ["calm", "sad", "tired"])).toBeNull();
});

test("features another article the next day", () => {
  expect(selectFeaturedArticle(articles, TODAY)).not.toBe(
    selectFeaturedArticle(articles, TOMORROW),
  );
});

test("never features an article without feelings", () => {
  expect(selectFeaturedArticle([crisisArticle], TODAY)).toBeNull();
});

test("the next article has the same category, and feelings", () => {
  const options = { articles, article: articles[0], readArticleIds: [] };

  expect(suggestNextArticle(options).id).toBe("tired");
});
