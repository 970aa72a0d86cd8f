import { pick, round, sum } from "es-toolkit";
import { z } from "zod";

import { toDeviceDate } from "#domain/common/calendar";
import { DIRECTIONS } from "#domain/questionnaires/instruments";

const SCORE_DECIMAL_COUNT = 4;
const COPIED_FIELDS = [
  "scaleId",
  "instrument",
  "title",
  "copyright",
  "language",
  "direction",
  "reliableChange",
  "minTotalScore",
  "maxTotalScore",
];

const answerSchema = z.object({
  leadIn: z.string(),
  questionText: z.string(),
  optionText: z.string().nullable(),
  weight: z.number().nullable(),
  isSelfHarmAnswer: z.boolean(),
});

/**
 * A response copies its wording and scoring, so no reader needs the
 * questionnaire. Only `isPrivate` changes after it is created.
 */
export const responseSchema = z.object({
  id: z.string(),
  questionnaireId: z.string(),
  questionnaireVersion: z.string(),
  scaleId: z.string(),
  instrument: z.string().nullable(),
  title: z.string(),
  copyright: z.string().nullable(),
  language: z.string(),
  direction: z.enum(DIRECTIONS),
  reliableChange: z.number().nullable(),
  minTotalScore: z.number(),
  maxTotalScore: z.number(),
  answers: z.array(answerSchema),
  totalScore: z.number().nullable(),
  // Lets an equality query find a scale's baseline.
  hasTotalScore: z.boolean(),
  hasSelfHarmAnswer: z.boolean(),
  answeredAt: z.iso.datetime(),
  // On the client's clock, so that both roles see the same day.
  date: z.iso.date(),
  isPrivate: z.boolean(),
});

/** Removes the floating-point error of arithmetic on decimal weights. */
export function roundScore(score) {
  return round(score, SCORE_DECIMAL_COUNT);
}

/** `optionIndex` is null for an unanswered question, here and below. */
export function isSelfHarmAnswer({ isSelfHarm, options }, optionIndex) {
  return isSelfHarm && options[optionIndex]?.weight > 0;
}

/** Returns the `answers` to a localised questionnaire, and their scores. */
export function scoreAnswers({ questions }, optionIndexes) {
  const answers = questions.map((question, index) => {
    const option = question.options[optionIndexes[index]];
    return {
      leadIn: question.leadIn,
      questionText: question.text,
      optionText: option?.text ?? null,
      weight: option?.weight ?? null,
      isSelfHarmAnswer: isSelfHarmAnswer(question, optionIndexes[index]),
    };
  });
  const weights = answers
    .filter((_, index) => questions[index].isScored)
    .map(({ weight }) => weight);
  const hasTotalScore = !weights.includes(null);
  return {
    answers,
    totalScore: hasTotalScore ? roundScore(sum(weights)) : null,
    hasTotalScore,
    hasSelfHarmAnswer: answers.some((answer) => answer.isSelfHarmAnswer),
  };
}

/** `questionnaire` is a result of localizeQuestionnaire. */
export function createResponse(
  questionnaire,
  { id, optionIndexes, isPrivate, now },
) {
  return {
    id,
    questionnaireId: questionnaire.id,
    questionnaireVersion: questionnaire.version,
    ...pick(questionnaire, COPIED_FIELDS),
    ...scoreAnswers(questionnaire, optionIndexes),
    answeredAt: now,
    date: toDeviceDate(now),
    isPrivate,
  };
}
