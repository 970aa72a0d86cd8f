import { range } from "es-toolkit";

import { ROUTES } from "#constants/routes";
import { addDays } from "#domain/common/calendar";
import { SHARED_RESPONSE_COUNT } from "#hooks/progress/useProgressRecords";

import { buildSafetyPlanItem } from "../../services/sync/support/records.js";
import { createConnectedUsers } from "../../support/account/accounts.js";
import {
  buildConnection,
  buildSession,
  OFFLINE_ACCOUNTS,
} from "../../support/app/offlineAccounts.js";
import { renderAtTime } from "../../support/app/renderAtTime.js";
import { writeSyncedRecords } from "../../support/firebase/syncedRecords.js";
import { shareReport } from "../../support/insights/insights.js";
import { buildGoal, buildResponse } from "../../support/progress/progress.js";
import { createUsersWithSession } from "../../support/sessions/sessions.js";
import { launchRoute } from "../../support/app/launchRoute.js";
import {
  buildAttempt,
  buildOccurrence,
  buildTask,
} from "../../support/tasks/tasks.js";

const renderProgress = (records) => renderAtTime(ROUTES.PROGRESS, { records });

describe("goals", () => {
  test("a new goal needs a text, and is shared by default", async () => {
    const app = await renderAtTime(ROUTES.THERAPY, {
      connections: [buildConnection()],
    });
    await app.press("Add a goal");
    await app.press("Save");
    await app.findByText("Write your goal in a few words.");
    await app.fill("My goal", "Swim again");
    await app.press("0 of 10", "radio");

    await app.press("Save");

    expect(await app.findByText("0 on 10 Feb")).toBeVisible();
    expect(app.listRecords("goals")).toMatchObject([
      { text: "Swim again", isPrivate: false },
    ]);
  });

  test("reaching one of five goals makes room for another", async () => {
    const ratings = [{ id: "2027-01-04", rating: 2 }];
    const app = await renderProgress({
      goals: range(5).map((index) =>
        buildGoal({ text: `Aim ${index}`, ratings }),
      ),
    });
    await app.findByText(/^You have five open goals/);
    expect(app.queryByText("Add a goal")).toBeNull();
    await app.press(/^Aim 3/);
    await app.press("9 of 10", "radio");
    await app.press("I have reached this goal", "switch");

    await app.press("Save");

    expect(await app.findByText("Reached on 10 Feb")).toBeVisible();
    expect(app.getByText("2 on 4 Jan → 9 on 10 Feb")).toBeVisible();
    expect(app.getByText("Add a goal")).toBeVisible();
  });

  test("the session room shows the goals", async () => {
    const app = await renderAtTime(ROUTES.SESSION_ROOM, {
      params: { sessionId: "session" },
      connections: [buildConnection()],
      sessions: [buildSession({ status: "scheduled" })],
      records: { goals: [buildGoal()] },
    });

    expect(await app.findByText("Take the train alone")).toBeVisible();
  });

  test("a goal can be deleted", async () => {
    const app = await renderProgress({ goals: [buildGoal()] });
    await app.press(/^Take the train/);

    await app.press("Delete goal");
    await app.press("Delete");

    expect(await app.findByText(/^What would you like/)).toBeVisible();
  });
});

describe("with records of every kind", () => {
  const task = buildTask({ title: "Ask for help", kind: "experiment" });
  const attempt = buildAttempt({
    kind: "experiment",
    status: "done",
    prediction: "They will laugh",
    outcome: "They helped",
    expectedRating: 9,
    actualRating: 2,
  });
  const records = {
    goals: [
      buildGoal({ text: "<b>Swim</b>" }),
      buildGoal({ text: "Private aim", isPrivate: true }),
    ],
    questionnaireResponses: [
      buildResponse({ totalScore: 19, date: "2027-01-04" }),
      buildResponse({ totalScore: 7, isPrivate: true }),
    ],
    tasks: [task],
    taskOccurrences: [
      buildOccurrence(task, "2027-02-01", { attempts: [attempt] }),
    ],
    safetyPlanItems: [
      buildSafetyPlanItem(OFFLINE_ACCOUNTS.client, {
        section: "warningSigns",
        text: "Skipping meals",
      }),
    ],
  };

  async function printReport(...switchNames) {
    const app = await renderProgress(records);
    await app.press("PDF");
    for (const name of switchNames) {
      await app.press(name, "switch");
    }
    return shareReport(app);
  }

  test("Progress shows the chart, the exercises and the lessons, offline and without a therapist", async () => {
    const app = await renderProgress(records);

    expect(await app.findByLabelText(/^Chart of 2 scores/)).toBeVisible();
    expect(app.getByText("Ask for help")).toBeVisible();
    expect(app.getByText("Predictions and outcomes")).toBeVisible();
    expect(app.getByText("Skipping meals")).toBeVisible();
  });

  test("the PDF needs no registration, escapes text, and leaves private records out", async () => {
    const html = await printReport();

    expect(html).toMatch(
      /&lt;b&gt;Swim.*19 of 27.*Ask for help.*They helped.*Skipping meals/s,
    );
    expect(html).not.toMatch(/Private aim|7 of 27/);
  });

  test("the PDF says that an exercise's count is of rated attempts", async () => {
    expect(await printReport()).toContain("Rated 1 time.");
  });

  test("the PDF's switches add private records and remove the lessons", async () => {
    const html = await printReport(
      "Include “Only for me”",
      "What I have learned",
    );

    expect(html).toMatch(/Private aim.*12 points lower.*7 of 27 · Mild/s);
    expect(html).not.toContain("Skipping meals");
  });
});

describe("shared progress", () => {
  const SHARED_GOAL = buildGoal({ text: "Swim again" });
  const PRIVATE_GOAL = buildGoal({ text: "Private aim", isPrivate: true });

  test("the therapist's session room shows only shared goals", async () => {
    const users = await createUsersWithSession({ status: "live" });
    await writeSyncedRecords(users.client, "goals", [
      SHARED_GOAL,
      PRIVATE_GOAL,
    ]);

    const app = await launchRoute(users.therapist, ROUTES.SESSION_ROOM, {
      sessionId: users.sessionId,
    });

    expect(await app.findByText(SHARED_GOAL.text)).toBeVisible();
    expect(app.queryByText(PRIVATE_GOAL.text)).toBeNull();
  });

  test("a goal leaves the therapist's open Progress when it is made private", async () => {
    const { client, therapist, connectionId } = await createConnectedUsers();
    await writeSyncedRecords(client, "goals", [SHARED_GOAL]);
    const app = await launchRoute(therapist, ROUTES.SHARED_PROGRESS, {
      connectionId,
    });
    await app.findByText(SHARED_GOAL.text);

    await writeSyncedRecords(client, "goals", [
      { ...SHARED_GOAL, isPrivate: true },
    ]);

    expect(await app.findByText(/^No shared goals/)).toBeVisible();
  });

  test("Show older results adds the scores between the baseline and the newest page", async () => {
    const { client, therapist, connectionId } = await createConnectedUsers();
    const responses = range(SHARED_RESPONSE_COUNT + 3).map((dayOffset) =>
      buildResponse({ date: addDays("2020-01-01", dayOffset) }),
    );
    await writeSyncedRecords(client, "questionnaireResponses", responses);
    const app = await launchRoute(therapist, ROUTES.SHARED_PROGRESS, {
      connectionId,
    });
    const findChart = (count) =>
      app.findByLabelText(new RegExp(`^Chart of ${count} scores`));
    await findChart(SHARED_RESPONSE_COUNT + 1);

    await app.press("Show older results");

    expect(await findChart(responses.length)).toBeVisible();
    expect(app.queryByText("Show older results")).toBeNull();
  });
});
