import { act, fireEvent } from "@testing-library/react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { createClient } from "./accounts.js";
import { launchApp } from "./launchApp.jsx";
import { writeSyncedRecords } from "./syncedRecords.js";
import { createTestDevice } from "./testDevice.js";

const STEP_HEIGHT = 56;

/** Writes `tasks` to the server, as another device of `client` would. */
export function writeTasks(client, tasks) {
  return writeSyncedRecords(
    client,
    "tasks",
    tasks.map((task) => ({ ...task, ownerId: client.id })),
  );
}

/** Signs a new client in, with `tasks` on the server. `permission` is for notifications. */
export async function launchWithTasks(tasks, { permission = "granted" } = {}) {
  const client = await createClient();
  await writeTasks(client, tasks);
  const device = createTestDevice();
  device.adapters.notifier.setPermission(permission);
  return { client, app: await launchApp({ account: client, device }) };
}

/** Opens the editor from the Tasks tab. */
export async function openTaskEditor(app, title) {
  await app.openTab("Tasks");
  await app.press(title ? new RegExp(`^${title}`) : "New task");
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
