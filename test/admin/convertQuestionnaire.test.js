import { localizeQuestionnaire } from "#domain/questionnaires/questionnaire";

import { convertQuestionnaire } from "../../admin/questionnaires/convertQuestionnaire.js";
import { CODES_BY_INSTRUMENT } from "../../admin/questionnaires/loincCodes.js";
import { parseFhirResource } from "../../admin/questionnaires/readFhirFile.js";
import {
  buildChoiceItem,
  buildChoiceItems,
  buildCodes,
  buildExtension,
  buildFhirQuestionnaire,
  buildNineItemPanel,
  buildWeight,
} from "../support/admin/fhirFiles.js";

const convertJson = (json, options) =>
  convertQuestionnaire(parseFhirResource(json), options).content;
const convertItems = (items, fields, options) =>
  convertJson(buildFhirQuestionnaire(items, fields), options);
const listIds = ({ questions }, flagName) =>
  questions.filter((question) => question[flagName]).map(({ id }) => id);
const buildCodedItems = (codes) =>
  codes.map((code, index) =>
    buildChoiceItem(index + 1, { code: buildCodes(code) }),
  );
const buildItem = (type, fields) => ({ linkId: type, type, ...fields });
const buildCodings = (extensionName) =>
  [0, 5].map((weight) => ({
    display: `Level ${weight}`,
    ...buildWeight(weight, extensionName),
  }));

const PHQ_CODES = CODES_BY_INSTRUMENT["PHQ-9"].itemCodes;
const GAD_CODES = CODES_BY_INSTRUMENT["GAD-7"].itemCodes;
const HIDDEN = {
  extension: [buildExtension("questionnaire-hidden", { valueBoolean: true })],
};

describe("weights", () => {
  test.each([
    [
      "the coding",
      {
        answerOption: buildCodings("itemWeight").map((valueCoding) => ({
          valueCoding,
        })),
      },
      {},
    ],
    [
      "a ValueSet's compose",
      { answerValueSet: "#levels" },
      { compose: { include: [{ concept: buildCodings("ordinalValue") }] } },
    ],
    [
      "a ValueSet's expansion",
      { answerValueSet: "urn:levels" },
      { expansion: { contains: buildCodings("valueset-ordinalValue") } },
    ],
  ])("are read from %s", (_, itemFields, valueSetFields) => {
    const valueSet = {
      resourceType: "ValueSet",
      id: "levels",
      url: "urn:levels",
    };

    const { questions } = convertItems([buildChoiceItem(1, itemFields)], {
      contained: [{ ...valueSet, ...valueSetFields }],
    });

    expect(questions[0].options).toEqual([
      { text: { en: "Level 0" }, weight: 0 },
      { text: { en: "Level 5" }, weight: 5 },
    ]);
  });

  test("stay null for an option that has none", () => {
    const item = buildChoiceItem(1);
    item.answerOption.push({ valueCoding: { display: "Pass" } });

    expect(convertItems([item]).questions[0].options[4].weight).toBeNull();
  });
});

describe("recognition", () => {
  const totalItem = buildItem("decimal", { code: buildCodes("44261-6") });

  test.each([
    ["its panel code", buildNineItemPanel(), {}],
    [
      "its total's code",
      buildFhirQuestionnaire([...buildChoiceItems(9), totalItem]),
      {},
    ],
    ["its item codes", buildFhirQuestionnaire(buildCodedItems(PHQ_CODES)), {}],
    [
      "an option",
      buildFhirQuestionnaire(buildChoiceItems(9)),
      { instrument: "PHQ-9" },
    ],
  ])("PHQ-9 gets its scoring from %s", (_, json, options) => {
    const content = convertJson(json, options);

    expect(content).toMatchObject({
      instrument: "PHQ-9",
      direction: "lowerIsBetter",
      reliableChange: 6,
      maxTotalScore: 27,
    });
    expect(listIds(content, "isSelfHarm")).toEqual(["q9"]);
  });

  test("GAD-7 has no self-harm question", () => {
    const content = convertItems(buildCodedItems(GAD_CODES));

    expect(content).toMatchObject({ instrument: "GAD-7", reliableChange: 4 });
    expect(listIds(content, "isSelfHarm")).toEqual([]);
  });

  test("the self-harm question is found by its code in any position", () => {
    const content = convertItems(buildCodedItems([...PHQ_CODES].reverse()));

    expect(listIds(content, "isSelfHarm")).toEqual(["q1"]);
  });

  test.each([[["69722-7"]], [[]]])(
    "a weighted tenth question with codes %j is not scored",
    (codes) => {
      const lastItem = buildChoiceItem(10, { code: buildCodes(...codes) });

      const content = convertJson(
        buildNineItemPanel([...buildChoiceItems(9), lastItem]),
      );

      expect(content.maxTotalScore).toBe(27);
      expect(content.questions[9].isScored).toBe(false);
    },
  );

  test("some of an instrument's item codes prove nothing", () => {
    expect(
      convertItems(buildCodedItems(PHQ_CODES.slice(0, 2))).instrument,
    ).toBeNull();
  });

  test("another instrument takes the operator's self-harm question", () => {
    const options = { direction: "lowerIsBetter", selfHarmQuestionId: "q2" };

    expect(
      listIds(convertItems(buildChoiceItems(3), {}, options), "isSelfHarm"),
    ).toEqual(["q2"]);
  });
});

test("a Bundle's conditional question is always asked, without the conditional or hidden texts", () => {
  const enableWhen = [{ question: "boolean" }];
  const resource = buildFhirQuestionnaire([
    buildItem("boolean"),
    buildItem("display", { text: "Think of last week." }),
    buildItem("display", { text: "A high score", enableWhen }),
    buildItem("display", { text: "Add them up", ...HIDDEN }),
    buildItem("group", {
      text: "At home",
      item: [buildChoiceItem(1, { enableWhen })],
    }),
    buildChoiceItem(2, { item: [buildItem("display", { text: "If any" })] }),
  ]);
  const entry = [{ resource: { resourceType: "Patient" } }, { resource }];

  const content = convertJson({ resourceType: "Bundle", entry });

  expect(localizeQuestionnaire(content, []).questions).toMatchObject([
    { leadIn: "Think of last week.\nAt home", isScored: true },
    { leadIn: "Think of last week.\nIf any" },
  ]);
});

test("only a complete translation is offered", () => {
  const translateTo = (...languages) => ({
    extension: languages.map((valueCode) =>
      buildExtension("translation", {
        extension: [
          { url: "lang", valueCode },
          { url: "content", valueString: "Tekst" },
        ],
      }),
    ),
  });
  const item = buildChoiceItem(1, { _text: translateTo("nl-BE", "de") });
  for (const { valueCoding } of item.answerOption) {
    valueCoding._display = translateTo("nl-BE");
  }

  expect(convertItems([item]).languages).toEqual(["en", "nl"]);
});

describe("refuses", () => {
  const unweightedOptions = ["No", "Yes"].map((display) => ({
    valueCoding: { display },
  }));

  test.each([
    [{ answerValueSet: "urn:elsewhere" }, "options are not in the file"],
    [{ answerOption: unweightedOptions }, "no weights"],
    [
      { answerOption: [{ valueString: "No" }, { valueString: "Yes" }] },
      "without valueCoding.display",
    ],
    [{ answerOption: [] }, "must have 2 to 20 options"],
    [
      {
        answerOption: unweightedOptions.map((option) => ({
          ...option,
          ...buildWeight(undefined),
        })),
      },
      "not one valueDecimal",
    ],
    [{ type: "integer" }, 'item "q1" has type "integer"'],
    [{ type: "boolean" }, 'item "q1" has type "boolean"'],
    [{ repeats: true }, "several answers"],
    [HIDDEN, "hidden"],
    [{ text: " " }, "has no text"],
    [{ text: "x".repeat(2001) }, "exceeds 2000 characters"],
    [{ text: 1 }, "Questionnaire.item[0].text"],
    [{ modifierExtension: [] }, "modifierExtension: is not supported"],
  ])("invalid item %#", (fields, expectedMessage) => {
    expect(() => convertItems([buildChoiceItem(1, fields)])).toThrow(
      expectedMessage,
    );
  });

  test.each([
    ["1 to 50 choice questions", buildChoiceItems(51), {}],
    [
      'two questions have linkId "q1"',
      [buildChoiceItem(1), buildChoiceItem(1)],
      {},
    ],
    ["both PHQ-9 and GAD-7", buildCodedItems([...PHQ_CODES, ...GAD_CODES]), {}],
    [
      "the LOINC codes of PHQ-9",
      buildCodedItems(PHQ_CODES),
      { instrument: "GAD-7" },
    ],
    [
      "PHQ-9 has its own scoring",
      buildCodedItems(PHQ_CODES),
      { selfHarmQuestionId: "none" },
    ],
    ["and the file has 8", buildChoiceItems(8), { instrument: "PHQ-9" }],
    [
      'item "q7" has 0, 5',
      [
        ...buildChoiceItems(6),
        buildChoiceItem(7, {
          answerOption: buildCodings().map((valueCoding) => ({ valueCoding })),
        }),
      ],
      { instrument: "GAD-7" },
    ],
    [
      "has the self-harm code",
      buildCodedItems(["44260-8"]),
      { selfHarmQuestionId: "none" },
    ],
    [
      '"q3" is not the linkId',
      buildChoiceItems(2),
      { selfHarmQuestionId: "q3" },
    ],
    [
      "--direction lower-is-better",
      buildChoiceItems(2),
      { selfHarmQuestionId: "q2", direction: "higherIsBetter" },
    ],
  ])("with: %s", (expectedMessage, items, options) => {
    expect(() => convertItems(items, {}, options)).toThrow(expectedMessage);
  });
});
