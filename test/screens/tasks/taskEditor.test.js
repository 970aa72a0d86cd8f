import { fireEvent } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { State } from "react-native-gesture-handler";

import { ROUTES } from "#constants/routes";
import { toDeviceDate } from "#domain/common/calendar";

import { buildConnection } from "../../support/app/offlineAccounts.js";
import { renderScreen } from "../../support/app/renderScreen.jsx";
import { waitUntil } from "../../support/common/waitUntil.js";
import { storePulledRecord } from "../../support/journal/serverRecords.js";
import {
  addSteps,
  dragStep,
  getStepTexts,
  openTaskEditor,
} from "../../support/tasks/taskActions.js";
import { buildSteps, buildTask } from "../../support/tasks/tasks.js";

const STEP_TEXTS = ["Shoes", "Coat", "Door"];
const TASK = buildTask({ steps: buildSteps(STEP_TEXTS) });
const BEHIND_EDITOR = { includeHiddenElements: true };

/** Renders `routeName`, and above it the editor of `task` or of a new task. */
async function renderEditor(task, routeName = ROUTES.HOME) {
  const app = await renderScreen(routeName, {
    records: { tasks: task ? [task] : [] },
  });
  // The editor reads its task once, when it mounts.
  const { tasks, taskOccurrences } = app.getClientServices().collections;
  await Promise.all([tasks.load(), taskOccurrences.load()]);
  await app.navigate(ROUTES.TASK_EDITOR, { taskId: task?.id });
  await app.findByLabelText("Title");
  return app;
}

function performStepAction(app, number, actionName) {
  const handle = app.getByLabelText(`Reorder step ${number}`);
  expect(handle.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName } });
}

test("shows each error at its field, and saves once they are corrected", async () => {
  const app = await renderEditor(null, ROUTES.TASKS);
  await app.press("Weekly", "radio");
  await app.press("Clear Starts on");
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

test("a title and a step wrap", async () => {
  const app = await renderEditor(TASK);

  expect(app.getByLabelText("Title")).toHaveProp("multiline", true);
  expect(app.getByLabelText("Step 1")).toHaveProp("multiline", true);
});

test("a pasted line break becomes a space", async () => {
  const app = await renderEditor();

  await app.fill("Title", "Walk\r\nfar");

  expect(app.getByLabelText("Title")).toHaveDisplayValue("Walk far");
});

test("a screen reader moves a step up and down", async () => {
  const app = await renderEditor(TASK);

  performStepAction(app, 3, "moveUp");
  performStepAction(app, 1, "moveDown");

  expect(getStepTexts(app)).toEqual(["Door", "Shoes", "Coat"]);
});

test("a cancelled drag moves nothing", async () => {
  const app = await renderEditor(TASK);

  dragStep(app, 3, -2, State.CANCELLED);

  expect(getStepTexts(app)).toEqual(STEP_TEXTS);
});

test("a keystroke in a step does not render the list of steps", async () => {
  const app = await renderEditor(TASK);
  const getHandleProps = () => app.getByLabelText("Reorder step 2").props;
  const initialProps = getHandleProps();

  await app.fill("Step 1", "Boots");

  expect(getHandleProps() === initialProps).toBe(true);
});

test("the return key inserts a step, up to 50", async () => {
  const steps = buildSteps(range(49).map((index) => `Lap ${index}`));
  const app = await renderEditor({ ...TASK, steps });

  fireEvent(app.getByLabelText("Step 1"), "submitEditing");
  fireEvent(app.getByLabelText("Step 1"), "submitEditing");

  expect(getStepTexts(app)).toHaveLength(50);
  expect(getStepTexts(app).slice(0, 3)).toEqual(["Lap 0", "", "Lap 1"]);
  expect(app.getByLabelText("Add step")).toBeDisabled();
});

test("a draft survives a restart, and is gone once it is saved", async () => {
  const app = await renderEditor();
  await app.fill("Title", "Swim");
  await addSteps(app, ["Pack a towel"]);

  const restartedApp = await app.restart();
  await openTaskEditor(restartedApp);
  await restartedApp.press("Save");

  expect(await restartedApp.findByLabelText("Pack a towel")).toBeVisible();
  await restartedApp.press("New task");
  expect(await restartedApp.findByLabelText("Title")).toHaveDisplayValue("");
});

describe("a draft that was left with Back", () => {
  async function reopenDraft() {
    const app = await renderEditor(TASK);
    await app.press("Add step");
    await app.fill("Step 4", "Keys");
    await app.press("Back");
    await app.navigate(ROUTES.TASK_EDITOR, { taskId: TASK.id });
    return app;
  }

  test("is restored", async () => {
    const app = await reopenDraft();

    expect(await app.findByLabelText("Step 4")).toHaveDisplayValue("Keys");
  });

  test("is discarded after a confirmation", async () => {
    const app = await reopenDraft();

    await app.press("Discard changes");
    await app.press("Discard");

    expect(getStepTexts(app)).toEqual(STEP_TEXTS);
  });
});

test("saving keeps a tick and a title that arrived while the editor was open", async () => {
  const app = await renderEditor(TASK, ROUTES.TASKS);
  await app.fill("Step 3", "Gate");
  await storePulledRecord(app, "tasks", {
    ...TASK,
    title: "Run",
    steps: buildSteps(STEP_TEXTS, ["Shoes"]),
  });
  await app.findAllByText("Run", BEHIND_EDITOR);

  await app.press("Save");

  expect(await app.findByLabelText("Gate")).not.toBeChecked();
  expect(app.getByLabelText("Shoes")).toBeChecked();
  expect(app.getByText("Run")).toBeVisible();
});

test("saving a task that was withdrawn meanwhile keeps it as the client's own", async () => {
  const task = { ...TASK, assignedBy: "therapist" };
  const app = await renderEditor(task, ROUTES.TASKS);
  await app.fill("Title", "Run");
  await storePulledRecord(app, "tasks", { ...task, isDeleted: true });
  await app.findByText("No tasks yet", BEHIND_EDITOR);

  await app.press("Save");

  await waitUntil(() =>
    expect(app.listRecords("tasks")).toMatchObject([
      { title: "Run", assignedBy: null },
    ]),
  );
});

test("an overdue task that gets a repeat starts today", async () => {
  const app = await renderEditor({ ...TASK, dueDate: "2026-01-05" });
  const today = toDeviceDate(app.adapters.clock.getTime());

  await app.press("Daily", "radio");
  await app.press("Save");

  await waitUntil(() =>
    expect(app.listRecords("tasks")).toMatchObject([
      { repeat: "daily", dueDate: today },
    ]),
  );
});

test("deletes a task after a confirmation", async () => {
  const app = await renderEditor(TASK, ROUTES.TASKS);

  await app.press("Delete task");
  await app.press("Delete");

  expect(await app.findByText("No tasks yet")).toBeVisible();
});

test("a therapist can repeat a questionnaire weekly, but not daily", async () => {
  const app = await renderScreen(ROUTES.ASSIGN_TASK, {
    role: "therapist",
    params: {
      connectionId: "connection",
      initialValues: { kind: "questionnaire" },
    },
    connections: [buildConnection()],
  });

  expect(await app.findByRole("radio", { name: "Weekly" })).toBeVisible();
  expect(app.queryByRole("radio", { name: "Daily" })).toBeNull();
});
