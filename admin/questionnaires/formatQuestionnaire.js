import { compact, lowerCase } from "es-toolkit";

import { listBands } from "#domain/questionnaires/instruments";
import { localizeQuestionnaire } from "#domain/questionnaires/questionnaire";
import { isSelfHarmAnswer } from "#domain/questionnaires/response";

export function summarizeQuestionnaire(questionnaire) {
  const { instrument, questions, minTotalScore, maxTotalScore } = questionnaire;
  return {
    instrument,
    questionCount: questions.length,
    scoredQuestionCount: questions.filter(({ isScored }) => isScored).length,
    minTotalScore,
    maxTotalScore,
  };
}

function formatScoring(questionnaire) {
  const { instrument, direction, reliableChange } = questionnaire;
  const summary = summarizeQuestionnaire(questionnaire);
  const bands = listBands(questionnaire).map(
    ({ name, minScore, maxScore }) =>
      `${minScore}-${maxScore} ${lowerCase(name)}`,
  );
  return [
    `Instrument: ${instrument ?? "not recognised"}`,
    `Questions: ${summary.questionCount}, of which ${summary.scoredQuestionCount} scored`,
    `Total: the sum of the weights, ${summary.minTotalScore} to ${summary.maxTotalScore}`,
    `Direction: ${direction ? lowerCase(direction) : "not stated"}`,
    `Bands: ${bands.join(", ") || "none"}`,
    `Reliable change: ${reliableChange ? `${reliableChange} points or more` : "none"}`,
  ];
}

function formatQuestion(question, index) {
  const labels = compact([
    `linkId ${question.id}`,
    !question.isScored && "not scored",
    question.isSelfHarm && "self-harm question",
  ]);
  return [
    "",
    `Question ${index + 1} (${labels.join(", ")})`,
    ...compact([...question.leadIn.split("\n"), question.text]).map(
      (line) => `  ${line}`,
    ),
    ...question.options.map(({ text, weight }, optionIndex) => {
      const note = isSelfHarmAnswer(question, optionIndex)
        ? " (shows crisis help)"
        : "";
      return `    [${weight ?? "-"}] ${text}${note}`;
    }),
  ];
}

function formatWording({ language, title, copyright, questions }) {
  return [
    "",
    `Language: ${language}`,
    `Title: ${title}`,
    `Copyright: ${copyright ?? "none in the file"}`,
    ...questions.flatMap(formatQuestion),
  ];
}

/** Returns the lines of the scoring, and of the wording in each language. */
export function formatQuestionnaire(questionnaire) {
  return [
    ...formatScoring(questionnaire),
    ...questionnaire.languages.flatMap((language) =>
      formatWording(localizeQuestionnaire(questionnaire, [language])),
    ),
  ];
}
