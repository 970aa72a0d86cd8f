import {
  EMPTY_FILTERS,
  filterRegistrations,
} from "#domain/registrationFilters";

import { buildRegistration } from "../../support/registrations.js";

const getFeelingLabel = (feeling) => (feeling === "tired" ? "Moe" : feeling);

function isMatch(fields, filters) {
  const matches = filterRegistrations(
    [buildRegistration(fields)],
    { ...EMPTY_FILTERS, ...filters },
    getFeelingLabel,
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
