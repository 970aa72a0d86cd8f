import { identity } from "es-toolkit";
import { DomUtils, parseDocument } from "htmlparser2";

import { renderReport } from "#domain/report/renderReport";
import { getRangeError } from "#domain/report/reportOptions";
import { createI18n } from "#locales/createI18n";
import { getMoodColor, themes } from "#styles/themes";

import { buildMoods } from "../../support/insights/moods.js";

const OPTIONS = {
  startDate: "2027-02-08",
  endDate: "2027-02-14",
  includesEntries: true,
  includesPrivate: false,
};
const CONTEXT = {
  t: createI18n("en").t,
  language: "en",
  displayName: "Robin",
  today: "2027-02-15",
  colors: themes.light.colors,
  getMoodColor: (mood) => getMoodColor(themes.light, mood),
  formatPattern: identity,
  formatLongDate: identity,
  formatTime: identity,
  formatDecimal: identity,
  getTypeLabel: identity,
  getFeelingLabel: identity,
  getActivityLabel: identity,
  describeChange: (mood) => ({ basis: JSON.stringify(mood) }),
};
const SHARED = buildMoods("2027-02-08", [4, 6], { text: "Shared text" });
const PRIVATE = ["2027-02-03", "2027-02-10"].flatMap((date) =>
  buildMoods(date, [1], {
    isPrivate: true,
    text: "Private text",
    feelings: ["ashamed"],
  }),
);

function render(registrations, options, context) {
  return renderReport(
    registrations,
    { ...OPTIONS, ...options },
    { ...CONTEXT, ...context },
  );
}

function findElements(html, tagName) {
  return DomUtils.getElementsByTagName(tagName, parseDocument(html));
}

test("private entries leave no trace, in the figures either", () => {
  expect(render([...SHARED, ...PRIVATE])).toBe(render(SHARED));
});

test("includes private entries on request", () => {
  expect(render(PRIVATE, { includesPrivate: true })).toContain("Private text");
});

test("leaves the entries' text out unless it is chosen", () => {
  expect(render(SHARED)).toContain("Shared text");
  expect(render(SHARED, { includesEntries: false })).not.toContain(
    "Shared text",
  );
});

test("a range of one day lists that whole day, oldest first", () => {
  const registrations = [
    ...buildMoods("2027-02-08", [5], { time: "23:59" }),
    ...buildMoods("2027-02-08", [5], { time: "00:00" }),
    ...buildMoods("2027-02-09", [5], { time: "00:00" }),
  ];

  const html = render(registrations, { endDate: "2027-02-08" });

  expect(findElements(html, "article").map(DomUtils.textContent)).toEqual([
    expect.stringContaining("00:00"),
    expect.stringContaining("23:59"),
  ]);
});

describe("markup that a user typed", () => {
  const text = "<img src=x> **stars** {{name}} $t(title) &amp;";

  function expectPlainText(html) {
    expect(findElements(html, "img")).toEqual([]);
    expect(DomUtils.textContent(parseDocument(html))).toContain(text);
  }

  test.each([
    ["text", text],
    ["situation", text],
    ["feelings", [text]],
    ["activities", [text]],
    ["thoughtRecord", { balancedThought: text }],
  ])("stays text in an entry's %s", (field, value) => {
    expectPlainText(render(buildMoods("2027-02-08", [5], { [field]: value })));
  });

  test("stays text in the display name", () => {
    expectPlainText(render(SHARED, {}, { displayName: text }));
  });
});

test("the chart's line does not cross a day without entries", () => {
  const registrations = ["2027-02-08", "2027-02-10", "2027-02-11"].flatMap(
    (date) => buildMoods(date, [5]),
  );

  const line = findElements(render(registrations), "path").find(
    ({ attribs }) => attribs.fill === "none",
  );

  expect(line.attribs.d.match(/[A-Z]/g)).toEqual(["M", "M", "L"]);
});

test("is written in the user's language", () => {
  expect(render(SHARED, {}, { t: createI18n("nl").t })).toContain(
    "Stemmingsverslag",
  );
});

test.each([
  ["2027-02-10", "2027-02-10", null],
  ["2028-01-01", "2028-12-31", null],
  ["2027-12-31", "2028-12-31", "tooLong"],
  ["2027-02-11", "2027-02-10", "reversed"],
])(
  "the range from %s to %s has the error %s",
  (startDate, endDate, expected) => {
    expect(getRangeError({ startDate, endDate })).toBe(expected);
  },
);
