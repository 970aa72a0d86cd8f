import { fireEvent } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { ROUTES } from "#constants/routes";

import { renderAtTime } from "../../support/app/renderAtTime.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import { enableTapGuard } from "../../support/app/tapGuard.js";
import {
  buildCompletion,
  buildRoutine,
  buildSteps,
  buildTask,
} from "../../support/tasks/tasks.js";

const ROUTINE = buildRoutine();

async function openEditorFromTickedRow() {
  const app = await renderAtTime(ROUTES.HOME, {
    records: {
      tasks: [ROUTINE],
      taskOccurrences: [buildCompletion(ROUTINE, "2027-02-10")],
    },
  });
  await app.press(/^Take a walk/);
  await app.press("Edit");
  return app;
}

function waitForTasks(app, expectedTasks) {
  return waitUntil(() =>
    expect(app.listRecords("tasks")).toMatchObject(expectedTasks),
  );
}

test("an edit from the ticked row on Home changes the routine", async () => {
  const app = await openEditorFromTickedRow();
  await app.press("Thursday", "checkbox");
  await app.pickDateTime("Ends on (optional)", "2027-03-01");

  await app.press("Save");

  expect(await app.findByText("Next: Fri 12 Feb")).toBeVisible();
  expect(app.getByText("Until 1 Mar")).toBeVisible();
});

test("a deletion from the ticked row on Home ends the routine", async () => {
  const app = await openEditorFromTickedRow();

  await app.press("Delete task");
  await app.press("Delete");

  expect(await app.findByText("Nothing to do today")).toBeVisible();
  await waitForTasks(app, [{ isHidden: true }]);
});

test("the strip ticks and unticks an earlier day", async () => {
  const app = await renderAtTime(ROUTES.TASK, {
    params: { taskId: ROUTINE.id },
    records: { tasks: [ROUTINE] },
  });
  const getDay = () => app.getByLabelText("Monday 8 February");

  await app.press("Monday 8 February", "checkbox");
  await waitUntil(() => expect(getDay()).toBeChecked());
  await app.press("Monday 8 February", "checkbox");

  await waitUntil(() => expect(getDay()).not.toBeChecked());
  expect(app.getByLabelText(ROUTINE.title)).not.toBeChecked();
});

describe("at 10:00, choosing 08:00", () => {
  test("saves the task for tomorrow, and offline on this phone", async () => {
    const app = await renderAtTime(ROUTES.TASKS);
    await app.press("New task");
    await app.fill("Title", "Swim");

    await app.pickDateTime("Time", "08:00");
    await app.press("Save");

    expect(await app.findByText("Tomorrow, 08:00")).toBeVisible();
    expect(app.getByText("Saved on this phone")).toBeVisible();
  });

  test("warns if the user picked today", async () => {
    const app = await renderAtTime(ROUTES.TASK_EDITOR);
    await app.pickDateTime("Date", "2027-02-10");

    await app.pickDateTime("Time", "08:00");

    expect(app.getByText(/The time of this reminder has passed/)).toBeVisible();
  });
});

describe("a second tap after 200 ms", () => {
  function renderTasks(tasks) {
    return renderAtTime(ROUTES.TASKS, {
      records: { tasks },
      prepareDevice: enableTapGuard,
    });
  }

  async function tapTwice(app, firstLabel, secondLabel) {
    fireEvent.press(await app.findByLabelText(firstLabel));
    app.adapters.clock.advance(200);
    fireEvent.press(app.getByLabelText(secondLabel));
    app.adapters.clock.advance(200);
  }

  test("does not tick the row that follows a last step", async () => {
    const app = await renderTasks([
      buildRoutine({ steps: buildSteps(["Shoes"]) }),
      buildTask({
        title: "Post",
        steps: buildSteps(["Open", "Read", "Answer"]),
      }),
    ]);

    await tapTwice(app, "Shoes", "Open");
    await app.press("Read", "checkbox");

    await waitUntil(() => expect(app.getByLabelText("Read")).toBeChecked());
    expect(app.getByLabelText("Open")).not.toBeChecked();
  });

  test("still opens crisis help and calls", async () => {
    const app = await renderTasks([buildTask()]);

    await app.press("Take a walk", "checkbox");
    app.adapters.clock.advance(200);
    await app.press("Need help now?");
    fireEvent.press((await app.findAllByLabelText(/^Call .+, /))[0]);

    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^tel:/));
  });

  test("does not add the next starter", async () => {
    const app = await renderTasks([]);

    await tapTwice(
      app,
      "Add routine: Morning routine",
      "Add routine: A short walk",
    );
    await app.press("Add routine: Wind-down routine");

    await app.findByLabelText("Wind-down routine");
    expect(app.listRecords("tasks")).toHaveLength(2);
  });
});
