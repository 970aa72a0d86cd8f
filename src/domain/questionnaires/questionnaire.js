/** @typedef {Object<string, string>} Translations A text by language code. */

/**
 * What the back office publishes.
 *
 * @typedef {object} Questionnaire
 * @property {string} id
 * @property {string} version A hash of its content.
 * @property {string} scaleId Equal for questionnaires whose totals are comparable.
 * @property {string|null} instrument A name in INSTRUMENTS.
 * @property {"lowerIsBetter"|"higherIsBetter"} direction
 * @property {number|null} reliableChange
 * @property {number} minTotalScore
 * @property {number} maxTotalScore
 * @property {string[]} languages Those of every question, the original first.
 * @property {Translations} title
 * @property {Translations|null} copyright
 * @property {Question[]} questions
 */

/**
 * @typedef {object} Question
 * @property {string} id
 * @property {Translations[]} leadIns The instructions above it.
 * @property {Translations} text
 * @property {boolean} isScored If false, no option has a weight.
 * @property {boolean} isSelfHarm
 * @property {{ text: Translations, weight: number|null }[]} options
 */

export const MAX_QUESTION_COUNT = 50;
export const MAX_TITLE_LENGTH = 200;
export const MAX_COPYRIGHT_LENGTH = 4000;

/**
 * Returns `questionnaire` with plain strings, in the first of
 * `preferredLanguages` that it has, or else in its original language.
 */
export function localizeQuestionnaire(questionnaire, preferredLanguages) {
  const { languages, title, copyright, questions } = questionnaire;
  const [originalLanguage] = languages;
  const language =
    preferredLanguages.find((code) => languages.includes(code)) ??
    originalLanguage;
  const getText = (translations) =>
    translations[language] ?? translations[originalLanguage];

  return {
    ...questionnaire,
    language,
    title: getText(title),
    copyright: copyright && getText(copyright),
    questions: questions.map(({ leadIns, ...question }) => ({
      ...question,
      leadIn: leadIns.map(getText).join("\n"),
      text: getText(question.text),
      options: question.options.map(({ text, weight }) => ({
        text: getText(text),
        weight,
      })),
    })),
  };
}
