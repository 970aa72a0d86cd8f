import { LOGINS } from "../../seed/logins.js";

const SAMPLE_TITLE = "Sample mood scale";

const createScene = (name, login, ...steps) => ({
  name,
  login,
  async open(driver) {
    for (const step of steps) {
      await step(driver);
    }
  },
});
const press = (name, role) => (driver) => driver.press(name, role);
const scrollTo = (text) => (driver) => driver.scrollToText(text);
const waitFor = (text) => (driver) => driver.waitForText(text);

/** An earlier scene of the same login can have left a draft. */
async function discardDraft(driver) {
  await driver.waitForText(/^(Question|Vraag) \d|^(Last step|Laatste stap)$/);
  if (await driver.findByRole("layout:draft.discard").isVisible()) {
    await driver.press("layout:draft.discard");
    await driver.press("layout:draft.confirmDiscard");
  }
}

const openProgress = press("progress:title");
const openClient = press(LOGINS.client.displayName);
const SHARED_STEPS = [
  openClient,
  press("progress:open"),
  scrollTo(/^(Questionnaires|Vragenlijsten)$/),
];
const CHOICE_STEPS = [openProgress, press("questionnaires:choice.action")];
const START_STEPS = [...CHOICE_STEPS, press(SAMPLE_TITLE), discardDraft];
const ANSWER_STEPS = [
  press("Now and then", "radio"),
  press("questionnaires:next"),
];
const SELF_HARM_STEPS = [
  ...START_STEPS,
  ...Array(8).fill(ANSWER_STEPS).flat(),
  ANSWER_STEPS[0],
];
const { client, newClient, therapist } = LOGINS;

export const scenes = [
  createScene(
    "progress",
    client,
    openProgress,
    waitFor("progress:lessons.groups.activities"),
  ),
  createScene("progress-empty", newClient, openProgress),
  createScene(
    "progress-scores",
    client,
    openProgress,
    waitFor(SAMPLE_TITLE),
    SHARED_STEPS.at(-1),
  ),
  createScene(
    "progress-lessons",
    client,
    openProgress,
    waitFor("progress:lessons.groups.thoughts"),
    scrollTo("progress:lessons.title"),
  ),
  createScene(
    "progress-therapy",
    client,
    (driver) => driver.openTab("Therapy"),
    waitFor(/^Go to choir/),
  ),
  createScene(
    "progress-summary",
    therapist,
    openClient,
    waitFor(/^Go to choir/),
    scrollTo("progress:shared.summaryTitle"),
  ),
  createScene("progress-shared", therapist, ...SHARED_STEPS),
  createScene(
    "progress-shared-response",
    therapist,
    openClient,
    press(/, 18 /),
  ),
  createScene("goal", client, openProgress, press(/^Go to choir/)),
  createScene("questionnaire-choice", client, ...CHOICE_STEPS),
  createScene("questionnaire", client, ...START_STEPS, ANSWER_STEPS[0]),
  createScene("questionnaire-self-harm", client, ...SELF_HARM_STEPS),
  createScene(
    "questionnaire-review",
    client,
    ...SELF_HARM_STEPS,
    press("questionnaires:selfHarm.resume"),
    ANSWER_STEPS[1],
  ),
  createScene(
    "questionnaire-result",
    client,
    openProgress,
    press(/, 9 \w+ 27/),
  ),
];
