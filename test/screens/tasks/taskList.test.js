import { fireEvent } from "@testing-library/react-native";

import { toInstant } from "#domain/calendar";

import { throwStorageError } from "../../services/collections/testStorage.js";
import { readCollection } from "../../support/adminFirestore.js";
import { setDeviceClock } from "../../support/deviceClock.js";
import { launchApp } from "../../support/launchApp.jsx";
import { getStepTexts, launchWithTasks } from "../../support/taskActions.js";
import { buildSteps, buildTask } from "../../support/tasks.js";
import { waitUntil } from "../../support/waitUntil.js";

const ROUTINE = buildTask({
  id: "walk",
  dueDate: "2099-02-02",
  repeat: "weekly",
});

test("a new client has nothing to do, and adds a starter routine to edit", async () => {
  const { app } = await launchWithTasks([]);
  expect(await app.findByText("Nothing to do today")).toBeVisible();
  await app.openTab("Tasks");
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
  const { app } = await launchWithTasks([overdueTask, ROUTINE]);

  await app.press("Post", "checkbox");

  await app.findByText("Task done");
  expect(app.getByLabelText("Post")).toBeChecked();
  expect(app.queryByText(ROUTINE.title)).toBeNull();
});

test("quick ticks complete a routine offline, and Undo takes back only the last", async () => {
  const steps = buildSteps(["Shoes", "Coat", "Door"]);
  const { app } = await launchWithTasks([
    { ...ROUTINE, dueDate: "2020-01-01", steps },
  ]);
  await app.openTab("Tasks");
  await app.findByText("0 of 3 steps");
  app.setOnline(false);

  steps.forEach(({ text }) => fireEvent.press(app.getByLabelText(text)));
  await app.press("Undo");

  expect(await app.findByText("2 of 3 steps")).toBeVisible();
  await waitUntil(() =>
    expect(app.getByLabelText(ROUTINE.title)).not.toBeChecked(),
  );
  expect(app.getByLabelText("Door")).not.toBeChecked();
});

test("the second tap of a double tap does not complete the next instance", async () => {
  const { app } = await launchWithTasks([ROUTINE]);
  await app.openTab("Tasks");
  await app.findByText(ROUTINE.title);
  setDeviceClock(new Date().toISOString());
  await app.press(ROUTINE.title, "checkbox");
  await app.findByText("Mon 9 Feb 2099");

  fireEvent.press(app.getByRole("checkbox", { checked: false }));
  await app.press("Undo");

  await waitUntil(() =>
    expect(app.getByLabelText(ROUTINE.title)).not.toBeChecked(),
  );
  expect(app.getByText("Mon 2 Feb 2099")).toBeVisible();
});

test("a routine completed on two devices has one next instance", async () => {
  const { app, client } = await launchWithTasks([ROUTINE]);
  const apps = [app, await launchApp({ account: client })];
  for (const deviceApp of apps) {
    await deviceApp.openTab("Tasks");
    await deviceApp.findByText(ROUTINE.title);
    deviceApp.setOnline(false);
    await deviceApp.press(ROUTINE.title, "checkbox");
    await deviceApp.findByText("Done. Next: Mon 9 Feb 2099");
  }

  apps.forEach((deviceApp) => deviceApp.setOnline(true));

  await waitUntil(async () => {
    const tasks = await readCollection(`users/${client.id}/tasks`);
    // One save by the seed, and one by each device.
    expect(tasks[0].saveIds).toHaveLength(3);
    expect(tasks).toMatchObject([
      { id: "walk", status: "done" },
      { id: "walk_1", status: "open", dueDate: "2099-02-09" },
    ]);
  });
});

test("a tick that cannot be stored is reported, and not shown", async () => {
  const { app } = await launchWithTasks([ROUTINE]);
  await app.openTab("Tasks");
  await app.findByText(ROUTINE.title);
  app.adapters.keyValueStorage.beforeWrite = throwStorageError;

  await app.press(ROUTINE.title, "checkbox");

  expect(await app.findByText(/That was not saved/)).toBeVisible();
  expect(app.getByLabelText(ROUTINE.title)).not.toBeChecked();
});

test("unreadable tasks show an error with Retry, never an empty list", async () => {
  const { app } = await launchWithTasks([ROUTINE]);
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
  const tasks = Array.from({ length: 200 }, () =>
    buildTask({ status: "done", completedAt }),
  );
  const { app } = await launchWithTasks(tasks);
  const countRows = () => app.getAllByText("Take a walk").length;
  await app.openTab("Tasks");
  await waitUntil(() => expect(countRows()).toBe(3));

  await app.press("Show all");

  await waitUntil(() => expect(countRows()).toBeGreaterThan(3));
  expect(countRows()).toBeLessThan(30);
});
