import { randomUUID } from "node:crypto";

import { clamp, range } from "es-toolkit";

import { toInstant } from "#domain/common/calendar";
import { localizeQuestionnaire } from "#domain/questionnaires/questionnaire";
import { createResponse } from "#domain/questionnaires/response";

export const OPTION_TEXTS = ["Never", "Sometimes", "Often", "Always"];
const MAX_WEIGHT = OPTION_TEXTS.length - 1;

/** Returns a published questionnaire with PHQ-9's scoring and invented wording. */
export function buildQuestionnaire({ questionCount = 9, ...overrides } = {}) {
  return {
    id: "harbour",
    version: "1",
    scaleId: "PHQ-9",
    instrument: "PHQ-9",
    direction: "lowerIsBetter",
    reliableChange: 6,
    minTotalScore: 0,
    maxTotalScore: MAX_WEIGHT * questionCount,
    languages: ["en"],
    title: { en: "Harbour scale" },
    copyright: { en: "© Harbour Clinic" },
    questions: range(1, questionCount + 1).map((number) => ({
      id: `q${number}`,
      leadIns: [{ en: "Think of last week." }],
      text: { en: `Topic ${number}` },
      isScored: true,
      isSelfHarm: number === questionCount,
      options: OPTION_TEXTS.map((en, weight) => ({ text: { en }, weight })),
    })),
    ...overrides,
  };
}

/** Returns a shared response whose first questions add up to `totalScore`. */
export function buildResponse({
  totalScore = 12,
  date = "2027-02-10",
  ...overrides
} = {}) {
  const questionnaire = localizeQuestionnaire(buildQuestionnaire(), []);
  const response = createResponse(questionnaire, {
    id: randomUUID(),
    optionIndexes: questionnaire.questions.map((_, index) =>
      totalScore === null
        ? null
        : clamp(totalScore - MAX_WEIGHT * index, 0, MAX_WEIGHT),
    ),
    isPrivate: false,
    now: toInstant(date, "09:00"),
  });
  return { ...response, ...overrides };
}

export function buildGoal(overrides) {
  return {
    id: randomUUID(),
    text: "Take the train alone",
    ratings: [],
    reachedOn: null,
    conflictOfId: null,
    isPrivate: false,
    createdAt: "2027-01-01T09:00:00.000Z",
    ...overrides,
  };
}
