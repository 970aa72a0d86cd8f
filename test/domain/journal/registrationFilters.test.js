import { normalizeSearchText } from "#domain/common/text";
import {
  EMPTY_FILTERS,
  filterRegistrations,
} from "#domain/journal/registrationFilters";
import { getPreviewTexts } from "#domain/journal/registrationSearch";

import { buildRegistration } from "../../support/journal/registrations.js";

const getFeelingLabel = (feeling) => (feeling === "tired" ? "Moe" : feeling);

function isMatch(fields, filters) {
  const matches = filterRegistrations(
    [buildRegistration(fields)],
    { ...EMPTY_FILTERS, ...filters },
    { getFeelingLabel, getActivityLabel: () => "Choir" },
  );
  return matches.length === 1;
}

test.each([
  ["2027-02-09T23:59:59+09:00", false],
  ["2027-02-10T00:00:00+09:00", true],
  ["2027-02-10T23:59:59+09:00", true],
  ["2027-02-11T00:00:00+09:00", false],
])("a range of 10 February alone includes %s: %s", (time, expected) => {
  const fields = {
    occurredAt: new Date(time).toISOString(),
    utcOffsetMinutes: 540,
  };
  const range = { startDate: "2027-02-10", endDate: "2027-02-10" };

  expect(isMatch(fields, range)).toBe(expected);
});

test.each([
  ["CAFE", { text: "At the café" }],
  ["café", { text: "At the CAFE" }],
  ["  dunes walked ", { text: "Walked along the dunes" }],
  ["can't", { text: "I can’t sleep" }],
  ["soren", { text: "Called Søren" }],
  ["lodz", { text: "Back in Łódź" }],
  ["strasse", { text: "Hauptstraße" }],
  ["STRAẞE", { text: "Hauptstrasse" }],
  ["cant", { text: "I can’t sleep" }],
  ["can’t", { text: "I cant sleep" }],
  ["‘dunes’", { text: "Walked along the dunes" }],
  ["choir", { activities: ["id"] }],
  ["(.*", { text: "Literally (.* here" }],
  ["tram", { situation: "Crowded tram" }],
  ["moe", { feelings: ["tired"] }],
  ["busy", { thoughtRecord: { balancedThought: "She is busy" } }],
])("the search %j finds %j", (searchText, fields) => {
  expect(isMatch(fields, { searchText })).toBe(true);
});

test.each(["walked home", "null", "undefined", ".*"])(
  "the search %j does not find other text",
  (searchText) => {
    expect(isMatch({ text: "Walked along the dunes" }, { searchText })).toBe(
      false,
    );
  },
);

test("a search match must also have the chosen type", () => {
  const filters = { searchText: "swim", type: "behaviour" };

  expect(isMatch({ text: "A swim", type: "behaviour" }, filters)).toBe(true);
  expect(isMatch({ text: "A swim", type: "thought" }, filters)).toBe(false);
});

test.each([
  ["can't", "I can go to town"],
  ["I'm", "No time"],
])("the search %j does not find %j", (searchText, text) => {
  expect(isMatch({ text }, { searchText })).toBe(false);
});

test("400 kB of combining marks reach `normalize` only in short runs", () => {
  const normalizeSpy = jest.spyOn(String.prototype, "normalize");

  const text = normalizeSearchText(`a${"\u0301\u0316".repeat(100_000)}`);

  const inputLengths = normalizeSpy.mock.contexts.map(({ length }) => length);
  normalizeSpy.mockRestore();
  expect(text).toBe("a");
  expect(Math.max(...inputLengths)).toBe(512);
});

describe("a preview", () => {
  const LONG_TEXT = `${"Some filler.\n".repeat(50)}Then I met Søren again.`;
  const EXCERPT = "… filler. Then I met Søren again.";

  test.each([
    [{ text: LONG_TEXT }, { text: EXCERPT }],
    [{ text: "I met Søren." }, { text: "I met Søren." }],
    [
      { text: "Fine", situation: LONG_TEXT },
      { text: "Fine", situation: EXCERPT },
    ],
    [{ thoughtRecord: { evidenceFor: LONG_TEXT } }, { text: EXCERPT }],
  ])("starts near the hit, case %#", (fields, expected) => {
    expect(getPreviewTexts(buildRegistration(fields), "soren")).toMatchObject(
      expected,
    );
  });
});

test.each([
  ["ØŁß Zoë’s", "olss zoe's"],
  ["Ήρεμα", "ηρεμα"],
  ["Всё 晚上 🙂", "все 晚上 🙂"],
])("folds %s at every position of a long text", (text, expectedText) => {
  expect(normalizeSearchText(`${text}. `.repeat(300))).toBe(
    `${expectedText}. `.repeat(300),
  );
});
