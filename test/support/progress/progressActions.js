/** Chooses each of `optionTexts` in turn, and moves on after each. */
export async function answerQuestions(app, optionTexts) {
  for (const text of optionTexts) {
    await app.press(text, "radio");
    await app.press("Next");
  }
}
