import { range, sortBy } from "es-toolkit";

import { getTaskValues } from "#domain/task";
import { createLocalCollection } from "#services/collections/createLocalCollection";
import { createTaskService } from "#services/tasks/createTaskService";

import { buildSteps, buildTask } from "../../support/tasks.js";
import {
  createTestStorage,
  throwStorageError,
} from "../collections/testStorage.js";

const ROUTINE = { dueDate: "2099-02-01", repeat: "weekly" };

/** Stores one task with the id "walk". */
async function createFixture(overrides) {
  const { storage, keyValueStorage } = createTestStorage();
  const collection = createLocalCollection({
    storage,
    name: "tasks",
    shardCount: 4,
  });
  await collection.save(buildTask({ id: "walk", ...overrides }));
  const service = createTaskService({ collection, userId: "client" });

  function editTask(taskId, changes) {
    const base = getTaskValues(collection.getRecord(taskId));
    return service.editTask(taskId, { base, edited: { ...base, ...changes } });
  }
  const getTasks = () => sortBy(collection.getRecords(), ["id"]);
  return { service, keyValueStorage, editTask, getTasks };
}

describe("steps", () => {
  test("50 ticks at once are all kept, and complete the task", async () => {
    const stepIds = range(50).map(String);
    const { service, getTasks } = await createFixture({
      steps: buildSteps(stepIds),
    });

    await Promise.all(
      stepIds.map((stepId) => service.setStepDone("walk", stepId, true)),
    );

    expect(getTasks()).toMatchObject([
      { status: "done", steps: buildSteps(stepIds, stepIds) },
    ]);
  });

  test("unticking a step of a done task opens it again", async () => {
    const { service } = await createFixture({
      steps: buildSteps(["a", "b"], ["a"]),
    });
    await service.setTaskDone("walk", true);

    const { task } = await service.setStepDone("walk", "a", false);

    expect(task).toMatchObject({ status: "open", completedAt: null });
  });

  test("reopening a task with all steps ticked unticks the last", async () => {
    const steps = buildSteps(["a", "b"], ["a"]);
    const { service } = await createFixture({ steps });
    await service.setStepDone("walk", "b", true);

    const { task } = await service.setTaskDone("walk", false);

    expect(task).toMatchObject({ status: "open", steps });
  });

  test("a task with no steps is open until it is marked done", async () => {
    const { service, editTask } = await createFixture({
      steps: buildSteps(["a"]),
    });

    const edit = await editTask("walk", { steps: [] });
    const completion = await service.setTaskDone("walk", true);

    expect(edit.task.status).toBe("open");
    expect(completion.task.status).toBe("done");
  });
});

describe("a repeating task", () => {
  test("has a next instance with its assigner and unticked steps", async () => {
    const steps = buildSteps(["a"]);
    const { service, getTasks } = await createFixture({
      ...ROUTINE,
      assignedBy: "therapist",
      steps,
    });

    await service.setStepDone("walk", "a", true);

    expect(getTasks()).toMatchObject([
      { id: "walk", status: "done" },
      { id: "walk_1", dueDate: "2099-02-08", assignedBy: "therapist", steps },
    ]);
  });

  test("has one next instance after a double tap", async () => {
    const { service, getTasks } = await createFixture(ROUTINE);

    await Promise.all([
      service.setTaskDone("walk", true),
      service.setTaskDone("walk", true),
    ]);

    expect(getTasks()).toMatchObject([{ status: "done" }, { status: "open" }]);
  });

  test("hides its next instance on Undo", async () => {
    const { service, getTasks } = await createFixture(ROUTINE);
    await service.setTaskDone("walk", true);

    await service.setTaskDone("walk", false);

    expect(getTasks()).toMatchObject([{ status: "open" }, { isHidden: true }]);
  });

  test("has one up-to-date next instance after Undo, an edit and redo", async () => {
    const { service, editTask, getTasks } = await createFixture(ROUTINE);
    await service.setTaskDone("walk", true);
    await service.setTaskDone("walk", false);
    await editTask("walk", { dueDate: "2099-02-03" });

    await service.setTaskDone("walk", true);

    expect(getTasks()).toMatchObject([
      { status: "done" },
      { isHidden: false, dueDate: "2099-02-10", repeat: "weekly" },
    ]);
  });

  test("never hides a next instance that the user has edited", async () => {
    const { service, editTask, getTasks } = await createFixture(ROUTINE);
    await service.setTaskDone("walk", true);
    await editTask("walk_1", { title: "Run" });

    await service.setTaskDone("walk", false);

    expect(getTasks()[1]).toMatchObject({ title: "Run", isHidden: false });
  });

  test("does not restore a next instance that was deleted", async () => {
    const { service, getTasks } = await createFixture(ROUTINE);
    await service.setTaskDone("walk", true);
    await service.removeTask("walk_1");

    await service.setTaskDone("walk", false);
    await service.setTaskDone("walk", true);

    expect(getTasks()).toMatchObject([{ id: "walk" }]);
  });

  test("leaves no hidden instance behind when it is deleted", async () => {
    const { service, getTasks } = await createFixture(ROUTINE);
    await service.setTaskDone("walk", true);
    await service.setTaskDone("walk", false);

    await service.removeTask("walk");

    expect(getTasks()).toEqual([]);
  });

  test("has a next instance if it was done before it got its repeat", async () => {
    const { service, editTask } = await createFixture();
    await service.setTaskDone("walk", true);

    const { nextInstance } = await editTask("walk", ROUTINE);

    expect(nextInstance.dueDate).toBe("2099-02-08");
  });

  test("stays open if its next instance cannot be stored", async () => {
    const { service, keyValueStorage, getTasks } = await createFixture(ROUTINE);
    keyValueStorage.beforeWrite = jest
      .fn()
      .mockImplementationOnce(throwStorageError);

    await expect(service.setTaskDone("walk", true)).rejects.toThrow(
      "Storage failed",
    );

    expect(getTasks()).toMatchObject([{ status: "open" }]);
  });
});
