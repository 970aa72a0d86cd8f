import { findBand, findInstrument } from "#domain/questionnaires/instruments";
import { localizeQuestionnaire } from "#domain/questionnaires/questionnaire";
import { responseSchema, scoreAnswers } from "#domain/questionnaires/response";
import { getScoreChange, listScales } from "#domain/questionnaires/scales";

import {
  buildQuestionnaire,
  buildResponse,
} from "../../support/progress/progress.js";

const buildThreeQuestions = () =>
  localizeQuestionnaire(buildQuestionnaire({ questionCount: 3 }), []);

describe("findBand", () => {
  test.each([
    ["PHQ-9", 0, 4, "minimal"],
    ["PHQ-9", 5, 9, "mild"],
    ["PHQ-9", 10, 14, "moderate"],
    ["PHQ-9", 15, 19, "moderatelySevere"],
    ["PHQ-9", 20, 27, "severe"],
    ["GAD-7", 0, 4, "minimal"],
    ["GAD-7", 5, 9, "mild"],
    ["GAD-7", 10, 14, "moderate"],
    ["GAD-7", 15, 21, "severe"],
  ])("%s from %i to %i is %s", (instrument, minScore, maxScore, name) => {
    const expected = { name, minScore, maxScore };

    expect(findBand({ instrument, totalScore: minScore })).toEqual(expected);
    expect(findBand({ instrument, totalScore: maxScore })).toEqual(expected);
  });

  test.each([
    ["PHQ-9", null],
    [null, 3],
    ["from a newer app", 3],
  ])("instrument %s with total %s has none", (instrument, totalScore) => {
    expect(findBand({ instrument, totalScore })).toBeNull();
  });
});

describe("scoreAnswers", () => {
  test.each([
    [[0, 0, 0], 0, false],
    [[3, 2, 0], 5, false],
    [[0, 0, 1], 1, true],
    [[3, 3, null], null, false],
    [[null, 0, 2], null, true],
  ])(
    "options %j give total %s and self-harm mark %s",
    (optionIndexes, totalScore, hasSelfHarmAnswer) => {
      expect(scoreAnswers(buildThreeQuestions(), optionIndexes)).toMatchObject({
        totalScore,
        hasTotalScore: totalScore !== null,
        hasSelfHarmAnswer,
      });
    },
  );

  test("an option without a weight leaves no total", () => {
    const questionnaire = buildThreeQuestions();
    questionnaire.questions[0].options.push({ text: "Pass", weight: null });

    expect(scoreAnswers(questionnaire, [4, 1, 0]).totalScore).toBeNull();
  });

  test("an unscored question can be skipped", () => {
    const questionnaire = buildThreeQuestions();
    questionnaire.questions[0].isScored = false;

    expect(scoreAnswers(questionnaire, [null, 2, 0]).totalScore).toBe(2);
  });

  test("decimal weights add up without a floating-point error", () => {
    const questionnaire = buildThreeQuestions();
    questionnaire.questions[0].options[1].weight = 0.1;
    questionnaire.questions[1].options[1].weight = 0.2;

    expect(scoreAnswers(questionnaire, [1, 1, 0]).totalScore).toBe(0.3);
  });
});

test("a new response has exactly the fields of its schema", () => {
  const response = buildResponse();

  expect(responseSchema.parse(response)).toEqual(response);
});

describe("getScoreChange", () => {
  function compareTotals(firstScore, totalScore, overrides) {
    const first = buildResponse({ totalScore: firstScore, date: "2027-01-01" });
    const response = buildResponse({ totalScore, ...overrides });
    return getScoreChange(response, [response, first]);
  }

  test.each([
    ["PHQ-9", -6, true],
    ["PHQ-9", -5, false],
    ["PHQ-9", 5, false],
    ["PHQ-9", 6, true],
    ["GAD-7", -4, true],
    ["GAD-7", -3, false],
    ["GAD-7", 3, false],
    ["GAD-7", 4, true],
  ])("on %s, %i points is reliable: %s", (name, difference, isReliable) => {
    const { reliableChange, direction } = findInstrument(name);

    expect(
      compareTotals(10, 10 + difference, { reliableChange, direction }),
    ).toMatchObject({ difference, isReliable, isImprovement: difference < 0 });
  });

  test("a plain scale follows its direction, and claims no reliability", () => {
    const scoring = { direction: "higherIsBetter", reliableChange: null };

    expect(compareTotals(2, 20, scoring)).toMatchObject({
      isImprovement: true,
      isReliable: null,
    });
  });

  test("the first total is the baseline, even after a response without one", () => {
    expect(compareTotals(null, 12)).toBeNull();
  });

  test("a response without a total has no change", () => {
    expect(compareTotals(12, null)).toBeNull();
  });

  test("another scale's total is no baseline", () => {
    expect(compareTotals(19, 12, { scaleId: "GAD-7" })).toBeNull();
  });
});

test("listScales puts the last answered scale first, and its responses oldest first", () => {
  const [first, other, unscored] = [
    buildResponse({ date: "2027-01-01" }),
    buildResponse({ date: "2027-01-02", scaleId: "GAD-7" }),
    buildResponse({ date: "2027-01-03", totalScore: null }),
  ];

  expect(listScales([other, unscored, first])).toMatchObject([
    { responses: [first, unscored], scoredResponses: [first] },
    { id: "GAD-7", latest: other },
  ]);
});

describe("localizeQuestionnaire", () => {
  const questionnaire = buildQuestionnaire({ languages: ["en", "de"] });
  Object.assign(questionnaire.questions[0].text, { de: "Thema", nl: "Vraag" });

  test.each([
    [["fr", "de", "en"], "de", "Thema"],
    [["nl"], "en", "Topic 1"],
  ])("for %j uses %s", (preferredLanguages, language, text) => {
    const localized = localizeQuestionnaire(questionnaire, preferredLanguages);

    expect(localized).toMatchObject({ language, title: "Harbour scale" });
    expect(localized.questions[0].text).toBe(text);
  });
});
