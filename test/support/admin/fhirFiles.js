// The wording is invented. Only the LOINC codes are those of real instruments.
import { join } from "node:path";

import { range } from "es-toolkit";

import { OPTION_TEXTS } from "../progress/progress.js";
import { writeArticleDirectory } from "./articleFiles.js";

export const buildCodes = (...codes) => codes.map((code) => ({ code }));

export const buildExtension = (name, fields) => ({
  url: `http://hl7.org/fhir/StructureDefinition/${name}`,
  ...fields,
});

export const buildWeight = (valueDecimal, name = "ordinalValue") => ({
  extension: [buildExtension(name, { valueDecimal })],
});

export function buildChoiceItem(number, overrides) {
  return {
    linkId: `q${number}`,
    type: "choice",
    text: `Topic ${number}`,
    answerOption: OPTION_TEXTS.map((display, weight) => ({
      valueCoding: { display },
      ...buildWeight(weight),
    })),
    ...overrides,
  };
}

export const buildChoiceItems = (count) =>
  range(1, count + 1).map((number) => buildChoiceItem(number));

export function buildFhirQuestionnaire(item, overrides) {
  return {
    resourceType: "Questionnaire",
    title: "Harbour scale",
    copyright: "© Harbour Clinic",
    item,
    ...overrides,
  };
}

/** Has PHQ-9's panel code. */
export const buildNineItemPanel = (items = buildChoiceItems(9)) =>
  buildFhirQuestionnaire(items, { code: buildCodes("44249-1") });

/** Writes a resource, or raw text, to a temporary file, and returns its path. */
export function writeFhirFile(content, fileName = "Harbour_Scale.json") {
  const text =
    typeof content === "string" ? content : JSON.stringify(content, null, 2);
  return join(writeArticleDirectory({ [fileName]: text }), fileName);
}
