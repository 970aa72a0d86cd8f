import { fireEvent } from "@testing-library/react-native";
import { pick } from "es-toolkit";

import { ROUTES } from "#constants/routes";
import { toInstant } from "#domain/common/calendar";
import { createConnectionsQuery } from "#services/connections/connectionQueries";

import { throwStorageError } from "../../services/collections/testStorage.js";
import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderAtTime } from "../../support/app/renderAtTime.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { renderSharedRecords } from "../../support/connections/clientDetail.js";
import { waitForTextRemoval } from "../../support/journal/journal.js";
import { storePulledRecord } from "../../support/journal/serverRecords.js";
import {
  getStepTexts,
  renderWithTasks,
} from "../../support/tasks/taskActions.js";
import {
  buildSteps,
  buildTask,
  markAssigned,
} from "../../support/tasks/tasks.js";

const ROUTINE = buildTask({
  id: "walk",
  dueDate: "2099-02-02",
  repeat: "weekly",
});

test("a new client adds a starter routine to edit", async () => {
  const app = await renderAtTime(ROUTES.TASKS);
  expect(await app.findByText("No tasks yet")).toBeVisible();

  const starter = app.getByLabelText("Add routine: A short walk");
  fireEvent.press(starter);
  fireEvent.press(starter);

  await app.findByText("Routine added");
  expect(app.getAllByLabelText("A short walk")).toHaveLength(1);
  await app.press("Edit");
  await app.findByText("Edit task");
  expect(getStepTexts(app)).toContain("Put on your shoes");
});

test("Home ticks an overdue task, and leaves out an upcoming one", async () => {
  const overdueTask = buildTask({ title: "Post", dueDate: "2020-01-01" });
  const app = await renderWithTasks([overdueTask, ROUTINE]);

  await app.press("Post", "checkbox");

  await app.findByText("Task done");
  expect(app.getByLabelText("Post")).toBeChecked();
  expect(app.queryByText(ROUTINE.title)).toBeNull();
});

test("quick ticks complete a routine offline, and Undo takes back only the last", async () => {
  const steps = buildSteps(["Shoes", "Coat", "Door"]);
  const app = await renderWithTasks([
    { ...ROUTINE, dueDate: "2020-01-01", steps },
  ]);
  await app.openTab("Tasks");
  await app.findByText("0 of 3 steps");

  steps.forEach(({ text }) => fireEvent.press(app.getByLabelText(text)));
  await app.press("Undo");

  expect(await app.findByText("2 of 3 steps")).toBeVisible();
  await waitUntil(() =>
    expect(app.getByLabelText(ROUTINE.title)).not.toBeChecked(),
  );
  expect(app.getByLabelText("Door")).not.toBeChecked();
});

test("a tick that cannot be stored is reported, and not shown", async () => {
  const app = await renderWithTasks([ROUTINE]);
  await app.openTab("Tasks");
  await app.findByText(ROUTINE.title);
  app.adapters.keyValueStorage.beforeWrite = throwStorageError;

  await app.press(ROUTINE.title, "checkbox");

  expect(await app.findByText(/That was not saved/)).toBeVisible();
  expect(app.getByLabelText(ROUTINE.title)).not.toBeChecked();
});

test("unreadable tasks show an error with Retry, never an empty list", async () => {
  const app = await renderWithTasks([ROUTINE]);
  await app.findByText("Nothing to do today");
  const { keyValueStorage } = app.adapters;
  keyValueStorage.beforeRead = (keys) =>
    keys.some((key) => key.includes("collections/tasks/")) &&
    throwStorageError();

  const restartedApp = await app.restart();
  await restartedApp.openTab("Tasks");
  await restartedApp.findByText("The tasks could not be loaded.");
  expect(restartedApp.queryByText("No tasks yet")).toBeNull();
  keyValueStorage.beforeRead = null;
  await restartedApp.press("Retry");

  expect(await restartedApp.findByText(ROUTINE.title)).toBeVisible();
});

test("a long history shows its latest tasks, and renders only part of the rest", async () => {
  const completedAt = toInstant("2020-01-01", "12:00");
  const tasks = Array.from({ length: 40 }, () =>
    buildTask({ status: "done", completedAt }),
  );
  const app = await renderWithTasks(tasks);
  const countRows = () => app.getAllByText("Take a walk").length;
  await app.openTab("Tasks");
  await waitUntil(() => expect(countRows()).toBe(3));

  await app.press("Show all");

  await waitUntil(() => expect(countRows()).toBeGreaterThan(3));
  expect(countRows()).toBeLessThan(30);
});

describe("an assigned task", () => {
  const task = markAssigned(
    buildTask({
      steps: buildSteps(["Shoes", "Coat", "Keys", "Door"], ["Shoes", "Coat"]),
    }),
  );
  const editedTask = {
    ...task,
    title: "Walk with Noor",
    steps: task.steps.slice(0, 3),
  };

  function renderForClient(routeName, params) {
    return renderScreen(routeName, {
      params,
      records: { tasks: [task] },
      connections: [buildConnection()],
    });
  }

  test("tells the client who sees their progress", async () => {
    const app = await renderForClient(ROUTES.TASKS);
    expect(await app.findByText("From your therapist")).toBeVisible();

    await app.press(/^Take a walk/);

    expect(
      await app.findByText("Sam Vos sees your progress and answers"),
    ).toBeVisible();
  });

  test("keeps its assignment when the client edits it", async () => {
    const app = await renderForClient(ROUTES.TASK, { taskId: task.id });
    await app.press("Edit");

    await app.fill("Title", "Walk with Noor");
    await app.press("Remove step 4");
    await app.press("Save");

    await waitUntil(() =>
      expect(app.listRecords("tasks")).toMatchObject([
        pick(editedTask, ["title", "steps", "assignment"]),
      ]),
    );
  });

  test("is marked as removed when the client deletes it", async () => {
    const app = await renderForClient(ROUTES.TASK, { taskId: task.id });
    await app.press("Edit");

    await app.press("Delete task");
    await app.press("Delete");

    await waitUntil(() =>
      expect(app.listRecords("tasks")).toMatchObject([
        { isHidden: true, removedBy: "client" },
      ]),
    );
  });

  test("leaves the client's list when it is withdrawn", async () => {
    const app = await renderForClient(ROUTES.TASKS);
    await app.findByText("Take a walk");

    await storePulledRecord(app, "tasks", {
      ...task,
      isHidden: true,
      removedBy: "therapist",
      removedAt: task.updatedAt,
    });

    expect(await app.findByText("No tasks yet")).toBeVisible();
  });

  test("shows the therapist that the client removed a step", async () => {
    const app = await renderSharedRecords("To-dos", { tasks: [editedTask] });

    expect(await app.findByText("1 step removed by the client")).toBeVisible();
    expect(app.getByText("2 of 4 steps")).toBeVisible();
  });

  test("is used again in the therapist's own words", async () => {
    const app = await renderSharedRecords("To-dos", { tasks: [editedTask] });

    await app.press("Use again: Walk with Noor");

    expect(await app.findByLabelText("Title")).toHaveDisplayValue(
      "Take a walk",
    );
  });

  test("leaves the therapist's screen when the connection ends", async () => {
    const app = await renderSharedRecords("To-dos", { tasks: [task] });
    await app.findByText("Take a walk");

    app.setQueryValue(createConnectionsQuery, []);

    await waitForTextRemoval(app, "Take a walk");
  });
});
