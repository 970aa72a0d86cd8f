import { fireEvent } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { State } from "react-native-gesture-handler";

import { readCollection } from "../../support/adminFirestore.js";
import {
  addSteps,
  dragStep,
  getStepTexts,
  launchWithTasks,
  openTaskEditor,
  writeTasks,
} from "../../support/taskActions.js";
import { buildSteps, buildTask } from "../../support/tasks.js";
import { waitUntil } from "../../support/waitUntil.js";

const STEP_TEXTS = ["Shoes", "Coat", "Door"];
const TASK = buildTask({ steps: buildSteps(STEP_TEXTS) });
const BEHIND_EDITOR = { includeHiddenElements: true };

async function launchEditor(task) {
  const launch = await launchWithTasks(task ? [task] : []);
  await openTaskEditor(launch.app, task?.title);
  await launch.app.findByLabelText("Title");
  return launch;
}

function performStepAction(app, number, actionName) {
  const handle = app.getByLabelText(`Reorder step ${number}`);
  expect(handle.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName } });
}

test("shows each error at its field, and saves once they are corrected", async () => {
  const { app } = await launchEditor();
  await app.press("Weekly", "radio");
  await app.press("Clear Date");
  await addSteps(app, ["a".repeat(201), "Shoes"]);

  await app.press("Save");

  expect(await app.findByText("Enter a title.")).toBeVisible();
  expect(app.getByText("A repeating task needs a date.")).toBeVisible();
  expect(app.getByText(/This has 201 characters/)).toBeVisible();
  await app.fill("Title", "Swim");
  await app.press("Remove step 1");
  await app.press("None", "radio");
  await app.press("Save");
  expect(await app.findByText("0 of 1 step")).toBeVisible();
});

test("a screen reader moves a step up and down", async () => {
  const { app } = await launchEditor(TASK);

  performStepAction(app, 3, "moveUp");
  performStepAction(app, 1, "moveDown");

  expect(getStepTexts(app)).toEqual(["Door", "Shoes", "Coat"]);
});

test("a cancelled drag moves nothing", async () => {
  const { app } = await launchEditor(TASK);

  dragStep(app, 3, -2, State.CANCELLED);

  expect(getStepTexts(app)).toEqual(STEP_TEXTS);
});

test("a keystroke in a step does not render the list of steps", async () => {
  const { app } = await launchEditor(TASK);
  const getHandleProps = () => app.getByLabelText("Reorder step 2").props;
  const initialProps = getHandleProps();

  await app.fill("Step 1", "Boots");

  expect(getHandleProps() === initialProps).toBe(true);
});

test("the return key inserts a step, up to 50", async () => {
  const steps = buildSteps(range(49).map((index) => `Lap ${index}`));
  const { app } = await launchEditor({ ...TASK, steps });

  fireEvent(app.getByLabelText("Step 1"), "submitEditing");
  fireEvent(app.getByLabelText("Step 1"), "submitEditing");

  expect(getStepTexts(app)).toHaveLength(50);
  expect(getStepTexts(app).slice(0, 3)).toEqual(["Lap 0", "", "Lap 1"]);
  expect(app.getByLabelText("Add step")).toBeDisabled();
});

test("a draft survives a restart, and is gone once it is saved", async () => {
  const { app } = await launchEditor();
  await app.fill("Title", "Swim");
  await addSteps(app, ["Pack a towel"]);

  const restartedApp = await app.restart();
  await openTaskEditor(restartedApp);
  await restartedApp.press("Save");

  expect(await restartedApp.findByLabelText("Pack a towel")).toBeVisible();
  await restartedApp.press("New task");
  expect(await restartedApp.findByLabelText("Title")).toHaveDisplayValue("");
});

test("a draft survives Back, and is discarded after a confirmation", async () => {
  const { app } = await launchEditor(TASK);
  await app.press("Add step");
  await app.fill("Step 4", "Keys");
  await app.press("Back");
  await openTaskEditor(app, TASK.title);
  expect(await app.findByLabelText("Step 4")).toHaveDisplayValue("Keys");

  await app.press("Discard changes");
  await app.press("Discard");

  expect(getStepTexts(app)).toEqual(STEP_TEXTS);
});

test("saving keeps a tick and a title that arrived while the editor was open", async () => {
  const { app, client } = await launchEditor(TASK);
  await app.fill("Step 3", "Gate");
  await writeTasks(client, [
    { ...TASK, title: "Run", steps: buildSteps(STEP_TEXTS, ["Shoes"]) },
  ]);
  await app.findByText("Run", BEHIND_EDITOR);

  await app.press("Save");

  expect(await app.findByLabelText("Gate")).not.toBeChecked();
  expect(app.getByLabelText("Shoes")).toBeChecked();
  expect(app.getByText("Run")).toBeVisible();
});

test("saving a task that was withdrawn meanwhile keeps it as the client's own", async () => {
  const task = { ...TASK, assignedBy: "therapist" };
  const { app, client } = await launchEditor(task);
  await app.fill("Title", "Run");
  await writeTasks(client, [{ ...task, isDeleted: true }]);
  await app.findByText("No tasks yet", BEHIND_EDITOR);

  await app.press("Save");

  await waitUntil(async () => {
    const tasks = await readCollection(`users/${client.id}/tasks`);
    expect(tasks.filter(({ isDeleted }) => !isDeleted)).toMatchObject([
      { title: "Run", assignedBy: null },
    ]);
  });
});

test("deletes a task after a confirmation", async () => {
  const { app } = await launchEditor(TASK);

  await app.press("Delete task");
  await app.press("Delete");

  expect(await app.findByText("No tasks yet")).toBeVisible();
});
