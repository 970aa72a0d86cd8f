import { compact, sumBy, uniq } from "es-toolkit";

import {
  MAX_COPYRIGHT_LENGTH,
  MAX_QUESTION_COUNT,
  MAX_TITLE_LENGTH,
} from "#domain/questionnaires/questionnaire";
import { roundScore } from "#domain/questionnaires/response";

import { getLanguageCode, readText } from "./fhirElements.js";
import { readQuestions } from "./readQuestions.js";
import { listWeights, resolveScoring } from "./resolveScoring.js";

// Keeps a questionnaire, and each response to it, far below Firestore's 1 MiB.
const MAX_CONTENT_LENGTH = 150_000;

function checkQuestions(questions) {
  if (questions.length === 0 || questions.length > MAX_QUESTION_COUNT) {
    throw new Error(
      `the file must have 1 to ${MAX_QUESTION_COUNT} choice questions, and has ${questions.length}`,
    );
  }
  const ids = questions.map(({ id }) => id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) < index);
  if (duplicateId) {
    throw new Error(`two questions have linkId "${duplicateId}"`);
  }
}

function readTitle(resource) {
  const options = { language: resource.language, maxLength: MAX_TITLE_LENGTH };
  const title =
    readText(resource, "title", options) ?? readText(resource, "name", options);
  if (!title) {
    throw new Error("the Questionnaire has no title");
  }
  return title;
}

/** A partial translation is omitted, so that no client gets mixed languages. */
function listLanguages(resource, questions) {
  const texts = questions.flatMap(({ leadIns, text, options }) => [
    text,
    ...leadIns,
    ...options.map((option) => option.text),
  ]);
  return uniq([
    getLanguageCode(resource.language),
    ...Object.keys(texts[0]),
  ]).filter((language) => texts.every((text) => language in text));
}

function convertQuestion(question, { scoredQuestions, selfHarmQuestionId }) {
  const { id, leadIns, text, options } = question;
  const isScored = scoredQuestions.includes(question);
  return {
    id,
    leadIns,
    text,
    isScored,
    isSelfHarm: id === selfHarmQuestionId,
    options: options.map((option) =>
      isScored ? option : { ...option, weight: null },
    ),
  };
}

function getScoreRange(scoredQuestions) {
  const [minTotalScore, maxTotalScore] = [Math.min, Math.max].map((select) =>
    roundScore(
      sumBy(scoredQuestions, (question) => select(...listWeights(question))),
    ),
  );
  if (minTotalScore === maxTotalScore) {
    throw new Error(
      `the weights give every response the total ${minTotalScore}`,
    );
  }
  return { minTotalScore, maxTotalScore };
}

/**
 * Converts a result of parseFhirResource, with the `options` of resolveScoring.
 * Returns a Questionnaire without its ids as `content`, and the
 * `missingOptions` that the operator must pass before it can be published.
 */
export function convertQuestionnaire(resource, options = {}) {
  const questions = readQuestions(resource);
  checkQuestions(questions);
  const scoring = resolveScoring(resource, questions, options);
  const { instrument, direction, reliableChange } = scoring;
  const content = {
    instrument,
    direction,
    reliableChange,
    ...getScoreRange(scoring.scoredQuestions),
    languages: listLanguages(resource, questions),
    title: readTitle(resource),
    copyright: readText(resource, "copyright", {
      language: resource.language,
      maxLength: MAX_COPYRIGHT_LENGTH,
    }),
    questions: questions.map((question) => convertQuestion(question, scoring)),
  };
  if (JSON.stringify(content).length > MAX_CONTENT_LENGTH) {
    throw new Error(
      `the converted questionnaire exceeds ${MAX_CONTENT_LENGTH} characters`,
    );
  }
  const missingOptions = compact([
    direction === null && "--direction <lower-is-better|higher-is-better>",
    scoring.selfHarmQuestionId === null && "--self-harm-question <linkId|none>",
  ]);
  return { content, missingOptions };
}
