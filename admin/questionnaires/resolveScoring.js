import { isEqual, isSubset } from "es-toolkit";

import { findInstrument } from "#domain/questionnaires/instruments";

import { listItems, listLoincCodes } from "./fhirElements.js";
import {
  CODES_BY_INSTRUMENT,
  DIFFICULTY_CODE,
  SELF_HARM_CODE,
} from "./loincCodes.js";

export const NO_SELF_HARM_QUESTION = "none";
const INSTRUMENT_WEIGHTS = new Set([0, 1, 2, 3]);

export function listWeights({ options }) {
  return options.flatMap(({ weight }) => weight ?? []);
}

function findByCode(questions, code) {
  return questions.find(({ codes }) => codes.includes(code));
}

/** A subset of `itemCodes` is no match, because shorter instruments reuse them. */
function recognizeInstrument(resource, statedName) {
  const codes = [resource, ...listItems(resource)].flatMap(listLoincCodes);
  const names = Object.keys(CODES_BY_INSTRUMENT).filter((name) => {
    const { panelCode, totalCode, itemCodes } = CODES_BY_INSTRUMENT[name];
    return (
      codes.includes(panelCode) ||
      codes.includes(totalCode) ||
      isSubset(codes, itemCodes)
    );
  });
  if (names.length > 1) {
    throw new Error(
      `the file holds both ${names.join(" and ")}: give each its own file`,
    );
  }
  const [name = statedName] = names;
  if (statedName && statedName !== name) {
    throw new Error(
      `--instrument is ${statedName}, but the file has the LOINC codes of ${name}`,
    );
  }
  return findInstrument(name);
}

/** Returns the instrument's scored questions, in the order of its `itemCodes`. */
function matchQuestions(name, weightedQuestions) {
  const { itemCodes } = CODES_BY_INSTRUMENT[name];
  // The question on difficulty can have weights and no code.
  if (![0, 1].includes(weightedQuestions.length - itemCodes.length)) {
    throw new Error(
      `${name} has ${itemCodes.length} scored questions, and the file has ${weightedQuestions.length}`,
    );
  }
  const questions = itemCodes.map(
    (code, index) =>
      findByCode(weightedQuestions, code) ?? weightedQuestions[index],
  );
  if (new Set(questions).size < questions.length) {
    throw new Error(`the LOINC codes of the questions do not match ${name}`);
  }
  const mismatch = questions.find(
    (question) => !isEqual(new Set(listWeights(question)), INSTRUMENT_WEIGHTS),
  );
  if (mismatch) {
    throw new Error(
      `${name} has weights 0, 1, 2, 3, and item "${mismatch.id}" has ${listWeights(mismatch).join(", ")}`,
    );
  }
  return questions;
}

function resolveInstrumentScoring(instrument, weightedQuestions, options) {
  const { name, direction, reliableChange } = instrument;
  const scoredQuestions = matchQuestions(name, weightedQuestions);
  const selfHarmIndex =
    CODES_BY_INSTRUMENT[name].itemCodes.indexOf(SELF_HARM_CODE);
  const selfHarmQuestionId =
    scoredQuestions[selfHarmIndex]?.id ?? NO_SELF_HARM_QUESTION;
  if (
    (options.direction ?? direction) !== direction ||
    (options.selfHarmQuestionId ?? selfHarmQuestionId) !== selfHarmQuestionId
  ) {
    throw new Error(
      `${name} has its own scoring: omit --direction and --self-harm-question`,
    );
  }
  return {
    instrument: name,
    direction,
    reliableChange,
    scoredQuestions,
    selfHarmQuestionId,
  };
}

function checkSelfHarmQuestion(questions, { selfHarmQuestionId, direction }) {
  const codedQuestion = findByCode(questions, SELF_HARM_CODE);
  if (codedQuestion && codedQuestion.id !== selfHarmQuestionId) {
    throw new Error(
      `item "${codedQuestion.id}" has the self-harm code ${SELF_HARM_CODE}: pass it as --self-harm-question`,
    );
  }
  if (selfHarmQuestionId === NO_SELF_HARM_QUESTION) {
    return;
  }
  const question = questions.find(({ id }) => id === selfHarmQuestionId);
  if (!question) {
    throw new Error(
      `--self-harm-question "${selfHarmQuestionId}" is not the linkId of a scored question: ${questions.map(({ id }) => id).join(", ")}`,
    );
  }
  if (
    Math.min(...listWeights(question)) !== 0 ||
    direction === "higherIsBetter"
  ) {
    throw new Error(
      `an answer above 0 shows crisis help, so item "${question.id}" needs weights from 0 and --direction lower-is-better`,
    );
  }
}

/**
 * Returns `{ instrument, direction, reliableChange, scoredQuestions,
 * selfHarmQuestionId }`. `options` holds what the operator stated of
 * `instrument`, `direction` and `selfHarmQuestionId`. An unknown value is null.
 */
export function resolveScoring(resource, questions, options) {
  const weightedQuestions = questions.filter(
    (question) =>
      listWeights(question).length > 0 &&
      !question.codes.includes(DIFFICULTY_CODE),
  );
  if (weightedQuestions.length === 0) {
    throw new Error(
      "the options have no weights (ordinalValue or itemWeight), so there is no score",
    );
  }
  const instrument = recognizeInstrument(resource, options.instrument);
  if (instrument) {
    return resolveInstrumentScoring(instrument, weightedQuestions, options);
  }
  const { direction = null, selfHarmQuestionId = null } = options;
  if (selfHarmQuestionId !== null) {
    checkSelfHarmQuestion(weightedQuestions, options);
  }
  return {
    instrument: null,
    direction,
    reliableChange: null,
    scoredQuestions: weightedQuestions,
    selfHarmQuestionId,
  };
}
