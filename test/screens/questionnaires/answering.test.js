import { act } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { ROUTES } from "#constants/routes";

import { buildSafetyPlanItem } from "../../services/sync/support/records.js";
import {
  buildConnection,
  OFFLINE_ACCOUNTS,
} from "../../support/app/offlineAccounts.js";
import { renderAtTime } from "../../support/app/renderAtTime.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { enableTapGuard } from "../../support/app/tapGuard.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  buildQuestionnaire,
  buildResponse,
} from "../../support/progress/progress.js";
import { answerQuestions } from "../../support/progress/progressActions.js";
import { buildTask, markAssigned } from "../../support/tasks/tasks.js";

const PARAMS = { questionnaireId: "harbour" };
const TASK = buildTask({
  title: "Weekly scale",
  kind: "questionnaire",
  resourceId: "harbour",
});

function renderWithQuestionnaire(routeName, params, records) {
  return renderScreen(routeName, {
    params,
    connections: [buildConnection()],
    records: {
      questionnaires: [buildQuestionnaire({ questionCount: 2 })],
      ...records,
    },
  });
}

const renderQuestionnaire = (records) =>
  renderWithQuestionnaire(ROUTES.QUESTIONNAIRE, PARAMS, records);
const listResponses = (app) => app.listRecords("questionnaireResponses");

test("an unassigned response is private, and shows its score, band and change", async () => {
  const app = await renderWithQuestionnaire(ROUTES.PROGRESS, undefined, {
    questionnaireResponses: [
      buildResponse({ totalScore: 19, date: "2020-01-05" }),
    ],
  });
  await app.press("Take a questionnaire");
  await app.press("Harbour scale");
  expect(await app.findByText("© Harbour Clinic")).toBeVisible();
  await answerQuestions(app, ["Always", "Never"]);

  await app.press("Finish");

  expect(await app.findByText("Result")).toBeVisible();
  expect(app.getByLabelText("3 of 6 · Minimal")).toBeVisible();
  expect(
    app.getByText("16 points lower than the first score (19 on 5 Jan 2020)."),
  ).toBeVisible();
  expect(app.getByText(/improvement is large enough/)).toBeVisible();
  expect(listResponses(app)).toContainEqual(
    expect.objectContaining({ totalScore: 3, isPrivate: true }),
  );
});

test.each([
  ["the therapist's task is shared", markAssigned(TASK), false],
  ["the client's own task is private", TASK, true],
  ["a former therapist's task is private", markAssigned(TASK, "former"), true],
])("a response to %s, and completes it", async (_, task, isPrivate) => {
  const app = await renderWithQuestionnaire(ROUTES.TASKS, undefined, {
    tasks: [task],
  });
  await app.press("Weekly scale", "checkbox");
  await app.findByText(isPrivate ? "Only for me" : "Sam Vos will see this");
  await answerQuestions(app, ["Often", "Never"]);

  await app.press("Finish");

  await waitUntil(() =>
    expect(app.listRecords("tasks")).toMatchObject([{ status: "done" }]),
  );
  expect(listResponses(app)).toMatchObject([{ totalScore: 2, isPrivate }]);
});

describe("a private draft that the therapist's task then opens", () => {
  async function continueFromTask() {
    const app = await renderQuestionnaire({ tasks: [markAssigned(TASK)] });
    await answerQuestions(app, ["Often"]);
    await app.navigate(ROUTES.TASKS);
    await app.press("Weekly scale", "checkbox");
    await answerQuestions(app, ["Never"]);
    return app;
  }

  test("says that the therapist sees the completion", async () => {
    const app = await continueFromTask();

    expect(await app.findByText(/^Sam Vos still sees/)).toBeVisible();
  });

  test("stays private", async () => {
    const app = await continueFromTask();

    await app.press("Finish");

    await app.findByText("Result");
    expect(listResponses(app)).toMatchObject([{ isPrivate: true }]);
  });
});

test("a self-harm answer shows crisis help and the safety plan before anything is saved", async () => {
  const app = await renderQuestionnaire({
    safetyPlanItems: [
      buildSafetyPlanItem(OFFLINE_ACCOUNTS.client, {
        text: "Walk the dog",
        phone: null,
      }),
    ],
  });
  await answerQuestions(app, ["Always"]);
  await app.press("Never", "radio");
  expect(app.queryByText(/Nobody watches/)).toBeNull();

  await app.press("Sometimes", "radio");

  expect(
    await app.findByText(/nothing is sent until you finish/),
  ).toBeVisible();
  expect(app.getByText("Walk the dog")).toBeVisible();
  expect(app.getByRole("button", { name: /^Call emergency/ })).toBeVisible();
  expect(listResponses(app)).toEqual([]);
});

describe("a double tap on a self-harm answer", () => {
  let app;

  beforeEach(async () => {
    app = await renderAtTime(ROUTES.QUESTIONNAIRE, {
      params: PARAMS,
      records: { questionnaires: [buildQuestionnaire({ questionCount: 1 })] },
      prepareDevice: enableTapGuard,
    });
    await app.press("Sometimes", "radio");
  });

  test("leaves crisis help open", async () => {
    await app.press("Back to the questionnaire");

    expect(app.getByText("You can get help now")).toBeVisible();
  });

  test("starts no call, unlike a later tap", async () => {
    await app.press(/^Call emergency/);
    expect(openURL).not.toHaveBeenCalled();

    app.adapters.clock.advance(app.adapters.timeouts.doubleTapMs);
    await app.press(/^Call emergency/);
    expect(openURL).toHaveBeenCalledTimes(1);
  });
});

test("a draft that is restored after its self-harm answer offers crisis help", async () => {
  const firstApp = await renderQuestionnaire();
  await answerQuestions(firstApp, ["Never"]);
  await firstApp.press("Often", "radio");
  await firstApp.press("Back to the questionnaire");
  await firstApp.press("Next");

  const app = await firstApp.restart();
  await app.navigate(ROUTES.QUESTIONNAIRE, PARAMS);

  expect(await app.findByText(/nothing has been sent yet/)).toBeVisible();
  await app.press("Show crisis help");
  expect(
    await app.findByRole("button", { name: /^Call emergency/ }),
  ).toBeVisible();
});

test("a skipped question leaves no total", async () => {
  const app = await renderQuestionnaire();
  await answerQuestions(app, ["Often"]);
  await app.press("Skip this question");

  await app.press("Finish");

  expect(await app.findByText("No total score")).toBeVisible();
});

test("a draft survives a restart and the withdrawal of its questionnaire", async () => {
  const firstApp = await renderQuestionnaire();
  await answerQuestions(firstApp, ["Often"]);
  await act(() =>
    firstApp.getClientServices().collections.questionnaires.remove("harbour"),
  );

  const app = await firstApp.restart();
  await app.press("Progress");
  await app.press("Take a questionnaire");
  await app.press("Harbour scale");
  await answerQuestions(app, ["Never"]);
  await app.press("Finish");

  expect(await app.findByText("Result")).toBeVisible();
  expect(app.getByText("Topic 1")).toBeVisible();
  expect(listResponses(app)).toMatchObject([
    { totalScore: 2, questionnaireVersion: "1" },
  ]);
  expect(app.getUserServices().drafts.countDrafts()).toBe(0);
});

describe("a saved response", () => {
  const renderResult = () =>
    renderWithQuestionnaire(
      ROUTES.QUESTIONNAIRE_RESULT,
      { responseId: "saved" },
      { questionnaireResponses: [buildResponse({ id: "saved" })] },
    );

  test("can be made private, with a warning until that syncs", async () => {
    const app = await renderResult();

    await app.press("Only for me", "switch");

    expect(await app.findByText(/^Until this phone syncs/)).toBeVisible();
    expect(listResponses(app)).toMatchObject([{ isPrivate: true }]);
  });

  test("can be deleted", async () => {
    const app = await renderResult();

    await app.press("Delete these answers");
    await app.press("Delete");

    await waitUntil(() => expect(app.queryByText("Result")).toBeNull());
    expect(listResponses(app)).toEqual([]);
  });
});
