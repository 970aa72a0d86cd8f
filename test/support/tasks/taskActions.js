import { act, fireEvent } from "@testing-library/react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { ROUTES } from "#constants/routes";

import { launchApp } from "../app/launchApp.jsx";
import { renderAtTime } from "../app/renderAtTime.js";
import { writeSyncedRecords } from "../firebase/syncedRecords.js";
import { disableReminderDebounce } from "../reminders/reminders.js";

const STEP_HEIGHT = 56;

/** Writes `tasks` to the server, as another device of `client` would. */
export function writeTasks(client, tasks) {
  return writeSyncedRecords(
    client,
    "tasks",
    tasks.map((task) => ({ ...task, ownerId: client.id })),
  );
}

/** Renders Home with `tasks`, as renderAtTime. `permission` is for notifications. */
export function renderWithTasks(tasks, { permission = "granted" } = {}) {
  return renderAtTime(ROUTES.HOME, {
    records: { tasks },
    prepareDevice(adapters) {
      adapters.notifier.setPermission(permission);
      disableReminderDebounce(adapters);
    },
  });
}

/** Opens what `therapist` assigned to their client Robin. */
export async function launchAssignedTasks(therapist) {
  const app = await launchApp({ account: therapist });
  await app.press(/^Robin/);
  await app.press("To-dos", "radio");
  return app;
}

/** Opens the editor from the Tasks tab: of a new task, or through the page of `title`. */
export async function openTaskEditor(app, title) {
  await app.openTab("Tasks");
  if (title) {
    await app.press(new RegExp(`^${title}`));
  }
  await app.press(title ? "Edit" : "New task");
}

export async function addSteps(app, texts) {
  for (const [index, text] of texts.entries()) {
    await app.press("Add step");
    await app.fill(`Step ${index + 1}`, text);
  }
}

export function getStepTexts(app) {
  return app.getAllByLabelText(/^Step \d+$/).map((input) => input.props.value);
}

function findGesture(element) {
  return element.type === GestureDetector
    ? element.props.gesture
    : findGesture(element.parent);
}

/** Pans the handle of step `number` down by `rowCount` rows, or up if negative. */
export function dragStep(app, number, rowCount, endState = State.END) {
  const handles = app.getAllByLabelText(/^Reorder step/);
  for (const handle of handles) {
    fireEvent(handle, "layout", {
      nativeEvent: { layout: { height: STEP_HEIGHT } },
    });
  }
  const translationY = rowCount * STEP_HEIGHT;
  act(() =>
    fireGestureHandler(findGesture(handles[number - 1]), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: endState, translationY },
    ]),
  );
}
