import { ROUTES } from "#constants/routes";
import { toInstant } from "#domain/common/calendar";

import { renderAtTime } from "../../support/app/renderAtTime.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { buildArticle } from "../../support/library/articles.js";
import {
  buildAttempt,
  buildCompletion,
  buildOccurrence,
  buildRoutine,
  buildSteps,
  buildTask,
  markAssigned,
} from "../../support/tasks/tasks.js";

const ACTIVITY = buildRoutine({ kind: "activity" });

function renderTaskPage(task, records) {
  return renderAtTime(ROUTES.TASK, {
    params: { taskId: task.id },
    records: { tasks: [task], ...records },
  });
}

function buildResults(days, ratings) {
  return days.map((day) =>
    buildCompletion(ACTIVITY, `2027-02-${day}`, {
      attempts: [buildAttempt(ratings)],
    }),
  );
}

async function rateAndPress(app, rating, label) {
  await app.findByText(label);
  await app.press(`${rating} of 10`, "radio");
  await app.press(label);
}

function waitUntilTicked(app) {
  return waitUntil(() =>
    expect(app.listRecords("tasks")).toMatchObject([{ status: "done" }]),
  );
}

test("plays better results back before the next attempt, and ticks it at the finish", async () => {
  const app = await renderTaskPage(ACTIVITY, {
    taskOccurrences: buildResults(["07", "08", "09"], {
      expectedRating: 2,
      actualRating: 5,
    }),
  });
  await app.findByText(
    "Before your last 3 tries, you expected 2. They turned out 5.",
  );

  await rateAndPress(app, 0, "Start");
  await rateAndPress(app, 6, "Finish");

  await app.findByText("It went better than you expected.");
  expect(app.getByText("Expected 0 · Enjoyed 6")).toBeVisible();
  expect(app.getByLabelText(/^Chart of 4 results/)).toBeVisible();
  expect(app.getByLabelText(ACTIVITY.title)).toBeChecked();
});

test("mentions worse results only afterwards, with a suggestion", async () => {
  const app = await renderTaskPage(ACTIVITY, {
    taskOccurrences: buildResults(["07", "08", "09"], {
      expectedRating: 6,
      actualRating: 2,
    }),
  });
  await app.findByText("Start");
  expect(app.queryByText(/They turned out/)).toBeNull();

  await app.press("Start");
  await app.press("Finish");

  expect(await app.findByText(/They turned out 2/)).toBeVisible();
  expect(app.getByText(/try a smaller step, or talk it over/)).toBeVisible();
});

test("an experiment keeps its prediction and an unsaved outcome over a restart", async () => {
  const task = buildTask({ kind: "experiment" });
  const firstApp = await renderTaskPage(task);
  await firstApp.fill("What are you afraid will happen?", "They will laugh");
  await rateAndPress(firstApp, 9, "Start");
  await firstApp.fill("What happened?", "Nobody did");

  const app = await firstApp.restart();
  await app.navigate(ROUTES.TASK, { taskId: task.id });
  await rateAndPress(app, 3, "Finish");

  await app.findByText("Belief before 9 · Belief after 3");
  expect(app.getByText("Prediction: “They will laugh”")).toBeVisible();
  expect(app.getByText("What happened: “Nobody did”")).toBeVisible();
  await waitUntilTicked(app);
});

test("a ladder says what it is for, and a rung can be tried again", async () => {
  const app = await renderTaskPage(
    buildTask({ kind: "fearLadder", steps: buildSteps(["Stop", "Tram"]) }),
  );
  await app.findByText(/It is not for memories of trauma/);
  await app.press("Tram", "radio");
  await app.press("Start");
  await rateAndPress(app, 4, "Finish");

  await app.press("Try it again");

  expect(await app.findByText("Tried once · last peak 4")).toBeVisible();
  expect(app.getByLabelText("Tram")).toBeChecked();
});

test("a to-do that did not happen keeps its reason, which can be deleted", async () => {
  const app = await renderTaskPage(buildRoutine());
  await app.press("It didn't happen");
  await app.fill("What got in the way? (optional)", "Rain");
  await app.press("Save");
  await app.findByText("“Rain”");
  expect(app.getByText("Next: Tomorrow")).toBeVisible();

  await app.press("Delete result: Today");
  await app.press("Delete");

  await waitUntil(() =>
    expect(app.listRecords("taskOccurrences")).toMatchObject([
      { attempts: [], completionTimes: [] },
    ]),
  );
});

test("yesterday's prediction can be answered today", async () => {
  const attempts = [buildAttempt({ status: "planned", expectedRating: 2 })];
  const app = await renderTaskPage(ACTIVITY, {
    taskOccurrences: [buildOccurrence(ACTIVITY, "2027-02-09", { attempts })],
  });

  await app.press("Add how it went");
  await rateAndPress(app, 5, "Finish");

  await waitUntil(() => expect(app.getByLabelText("Yesterday")).toBeChecked());
  expect(app.getByLabelText("Today")).not.toBeChecked();
});

test("a weekly exercise's late prediction can be answered in the next week", async () => {
  const task = { ...ACTIVITY, dueDate: "2027-02-03", repeat: "weekly" };
  const recordedAt = toInstant("2027-02-09", "19:00");
  const attempts = [buildAttempt({ status: "planned", recordedAt })];

  const app = await renderTaskPage(task, {
    taskOccurrences: [buildOccurrence(task, task.dueDate, { attempts })],
  });

  expect(await app.findByText("Add how it went")).toBeVisible();
});

test("an unsaved outcome stays with its own attempt", async () => {
  const app = await renderTaskPage(ACTIVITY, {
    taskOccurrences: ["2027-02-09", "2027-02-10"].map((date) =>
      buildOccurrence(ACTIVITY, date, {
        attempts: [buildAttempt({ status: "planned" })],
      }),
    ),
  });
  await app.press("7 of 10", "radio");

  await app.press("Add how it went");

  expect(app.getByRole("radio", { name: "7 of 10" })).not.toBeChecked();
});

test("an attempt that did not happen leaves no draft of its outcome", async () => {
  const app = await renderTaskPage(ACTIVITY);
  await app.press("Start");
  await app.findByText("Finish");
  await app.press("7 of 10", "radio");

  await app.press("It didn't happen");
  await app.press("Save");

  await waitUntil(() =>
    expect(app.getUserServices().drafts.countDrafts()).toBe(0),
  );
});

test("a new task can start as an article, which ticks it once it is read", async () => {
  const article = buildArticle("sleep", { title: "How sleep works" });
  const app = await renderAtTime(ROUTES.TASK_EDITOR, {
    params: { initialValues: { kind: "article" } },
    records: { articles: [article] },
  });
  await app.press("Article to read");
  await app.press(article.title, "radio");
  await app.press("Save");
  await app.findByText("Task saved");
  await app.navigate(ROUTES.TASK, { taskId: app.listRecords("tasks")[0].id });

  await app.press("Read the article");
  await app.press("Finish this task");

  await waitUntilTicked(app);
  expect(app.listRecords("tasks")).toMatchObject([
    { title: article.title, resourceId: article.id },
  ]);
});

test("a self-guided client makes a ladder, which needs a rung", async () => {
  const app = await renderAtTime(ROUTES.TASK_EDITOR);
  await app.fill("Title", "The tram");
  await app.press("Kind");
  await app.press("Facing a fear", "radio");
  await app.press("Save");
  await app.findByText("Add at least one rung.");

  await app.press("Add rung");
  await app.fill("Rung 1", "Wait at the stop");
  await app.press("Save");

  await app.findByText("Task saved");
  expect(app.listRecords("tasks")).toMatchObject([{ kind: "fearLadder" }]);
});

test("a safety plan task opens the plan, and is ticked there", async () => {
  const app = await renderTaskPage(buildTask({ kind: "safetyPlan" }));

  await app.press("Open my safety plan");
  await app.press("Finish this task");

  await waitUntilTicked(app);
});

test("a thought record task opens the journal, where saving ticks it", async () => {
  const app = await renderTaskPage(buildTask({ kind: "thoughtRecord" }));

  await app.press("Write a thought record");
  await app.press("Mood 4 of 10");
  await app.press("Anxious");
  await app.press("Save");

  await waitUntilTicked(app);
  expect(app.listRecords("registrations")).toMatchObject([{ type: "thought" }]);
});

describe("a private thought record", () => {
  const task = buildTask({ kind: "thoughtRecord" });
  const NOTICE = /still sees that you did this task/;

  async function startPrivateRecord(openedTask) {
    const app = await renderTaskPage(openedTask);
    await app.press("Write a thought record");
    await app.press("Only for me", "switch");
    return app;
  }

  test("says that the therapist sees an assigned task's completion", async () => {
    const app = await startPrivateRecord(markAssigned(task));

    expect(app.getByText(NOTICE)).toBeVisible();
  });

  test("has no such notice for the client's own task", async () => {
    const app = await startPrivateRecord(task);

    expect(app.queryByText(NOTICE)).toBeNull();
  });
});
