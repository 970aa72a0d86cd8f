import { toDeviceDate, toInstant } from "#domain/calendar";

import { createClient } from "../support/accounts.js";
import { readCollection } from "../support/adminFirestore.js";
import { setDeviceClock } from "../support/deviceClock.js";
import { launchApp } from "../support/launchApp.jsx";
import {
  addSteps,
  dragStep,
  getStepTexts,
  openTaskEditor,
} from "../support/taskActions.js";
import { waitUntil } from "../support/waitUntil.js";

test("check 9: dragged steps keep their order, and ticking them all completes the task", async () => {
  const client = await createClient();
  const app = await launchApp({ account: client });
  await openTaskEditor(app);
  await app.fill("Title", "Go outside");
  await addSteps(app, ["Open the door", "Shoes", "Coat"]);
  await app.press("Save");
  const expectedTexts = ["Shoes", "Coat", "Open the door"];

  await app.press("Go outside");
  await app.findByText("Edit task");
  dragStep(app, 1, 2);
  await app.press("Save");
  for (const text of expectedTexts) {
    await app.press(text, "checkbox");
  }
  await app.findByText("Task done");

  const restartedApp = await app.restart();
  await restartedApp.openTab("Tasks");
  expect(await restartedApp.findByLabelText("Go outside")).toBeChecked();
  await restartedApp.press(/^Go outside/);
  await restartedApp.findByText("Edit task");
  expect(getStepTexts(restartedApp)).toEqual(expectedTexts);
  await waitUntil(async () =>
    expect(await readCollection(`users/${client.id}/tasks`)).toMatchObject([
      {
        status: "done",
        steps: expectedTexts.map((text) => ({ text, done: true })),
      },
    ]),
  );
});

test("check 10: a task due in 1 minute sends a reminder with its title", async () => {
  const app = await launchApp({ account: await createClient() });
  const { notifier } = app.adapters;
  const today = toDeviceDate(new Date());
  await openTaskEditor(app);
  await app.fill("Title", "Take my medication");
  await app.pickDateTime("Date", today);
  await app.pickDateTime("Time", "12:01");

  setDeviceClock(toInstant(today, "12:00"));
  await app.press("Save");
  await waitUntil(async () =>
    expect(await notifier.listPending()).toHaveLength(1),
  );
  expect(notifier.delivered).toEqual([]);
  setDeviceClock(toInstant(today, "12:01"));

  await waitUntil(() =>
    expect(notifier.delivered).toMatchObject([
      { title: "Take my medication", fireAt: toInstant(today, "12:01") },
    ]),
  );
});
