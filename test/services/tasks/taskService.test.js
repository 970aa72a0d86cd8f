import { range } from "es-toolkit";

import { toDeviceDate, toInstant } from "#domain/common/calendar";
import { listAttempts } from "#domain/attempts/results";
import { getCompletionTime } from "#domain/tasks/occurrence";
import { isVisibleToOwner, listOccurrences } from "#domain/tasks/taskSeries";

import {
  buildAttempt,
  buildRoutine,
  buildSteps,
  buildTask,
  markAssigned,
} from "../../support/tasks/tasks.js";
import { createTaskDevice } from "./support/taskDevice.js";

const TASK = { id: "walk", date: null };
const TODAY = { id: "walk", date: "2027-02-10" };
const NOW = toInstant(TODAY.date, "12:30");

async function createFixture(task) {
  const device = await createTaskDevice();
  device.clock.set(NOW);
  await device.collections.tasks.save(task);
  const getOccurrences = () => listOccurrences(device.getSeries());
  return {
    ...device,
    getAttempts: () => listAttempts(getOccurrences()),
    listDoneDates: () =>
      getOccurrences()
        .filter(getCompletionTime)
        .map(({ date }) => date)
        .sort(),
  };
}

const createWithSteps = (steps) =>
  createFixture(buildTask({ id: "walk", steps }));

describe("steps", () => {
  test("50 ticks at once are all kept, and complete the task", async () => {
    const stepIds = range(50).map(String);
    const { service, getItem } = await createWithSteps(buildSteps(stepIds));

    await Promise.all(
      stepIds.map((stepId) => service.setStepDone(TASK, stepId, true)),
    );

    expect(getItem()).toMatchObject({
      status: "done",
      steps: buildSteps(stepIds, stepIds),
    });
  });

  test("unticking a step of a done task opens it again", async () => {
    const { service, getItem } = await createWithSteps(
      buildSteps(["a", "b"], ["a"]),
    );
    await service.setTaskDone(TASK, true);

    await service.setStepDone(TASK, "a", false);

    expect(getItem()).toMatchObject({ status: "open", completedAt: null });
  });

  test("reopening a task with all steps ticked unticks the last", async () => {
    const steps = buildSteps(["a", "b"], ["a"]);
    const { service, getItem } = await createWithSteps(steps);
    await service.setStepDone(TASK, "b", true);

    await service.setTaskDone(TASK, false);

    expect(getItem()).toMatchObject({ status: "open", steps });
  });

  test("a task with no steps is open until it is marked done", async () => {
    const { service, editTask, getItem } = await createWithSteps(
      buildSteps(["a"]),
    );
    await editTask({ steps: [] });
    expect(getItem().status).toBe("open");

    await service.setTaskDone(TASK, true);

    expect(getItem().status).toBe("done");
  });
});

describe("a routine", () => {
  test("that was missed, and is done before today's time, is done for today", async () => {
    const { service, getItem, listReminders } = await createFixture(
      buildRoutine({ dueTime: "13:00" }),
    );

    const { nextDate } = await service.setTaskDone(getItem(), true);

    expect(nextDate).toBe("2027-02-11");
    expect(listReminders()[0].fireAt).toBe(toInstant(nextDate, "13:00"));
  });

  test("is unticked today after three missed days with ticks", async () => {
    const steps = buildSteps(["a", "b", "c"]);
    const { service, getItem } = await createFixture(buildRoutine({ steps }));

    await service.setStepDone({ id: "walk", date: "2027-02-07" }, "a", true);

    expect(getItem()).toMatchObject({ dueDate: TODAY.date, steps });
  });

  test("is due as usual after a tick with the clock a year ahead", async () => {
    const { service, clock, getItem } = await createFixture(buildRoutine());
    clock.set(toInstant("2028-02-10", "12:00"));
    await service.setTaskDone(getItem(), true);

    clock.set(NOW);

    expect(getItem().dueDate).toBe(TODAY.date);
  });

  test("is done for today once its only unticked step is removed", async () => {
    const { service, editTask, listDoneDates } = await createFixture(
      buildRoutine({ steps: buildSteps(["a", "b"]) }),
    );
    await service.setStepDone(TODAY, "a", true);

    await editTask({ steps: [{ id: "a", text: "a" }] });

    expect(listDoneDates()).toEqual([TODAY.date]);
  });

  test("keeps the completion from before it got its repeat", async () => {
    const { service, editTask, getItem, listDoneDates } = await createWithSteps(
      [],
    );
    await service.setTaskDone(TASK, true);

    await editTask({ dueDate: "2027-02-15", repeat: "weekly" });
    await editTask({ title: "Run" });

    expect(getItem().dueDate).toBe("2027-02-15");
    expect(listDoneDates()).toEqual([TODAY.date]);
  });
});

describe("a removal", () => {
  test("ends a routine, and a second one deletes its history", async () => {
    const { service, collections, listDoneDates, listReminders } =
      await createFixture(buildRoutine());
    await service.setTaskDone(TODAY, true);
    await service.removeTask("walk");
    expect(listReminders()).toEqual([]);
    expect(listDoneDates()).toEqual([TODAY.date]);

    await service.removeTask("walk");

    expect(collections.tasks.getRecords()).toEqual([]);
    expect(collections.taskOccurrences.getRecords()).toEqual([]);
  });

  test("hides a finished task that the therapist withdrew", async () => {
    const { service, getSeries } = await createFixture({
      ...markAssigned(
        buildTask({ id: "walk", status: "done", completedAt: NOW }),
      ),
      isHidden: true,
      removedBy: "therapist",
      removedAt: NOW,
    });

    await service.removeTask("walk");

    expect(isVisibleToOwner(getSeries())).toBe(false);
  });

  test("leaves an assigned task for the therapist, without the client's words", async () => {
    const task = markAssigned(buildTask({ id: "walk" }));
    const { service, editTask, getSeries } = await createFixture(task);
    await editTask({ title: "Secret", steps: [{ id: "a", text: "Secret" }] });
    await service.saveAttempt(TASK, buildAttempt({ outcome: "Secret" }));

    await service.removeTask("walk");

    expect(getSeries().task).toMatchObject({
      title: task.title,
      removedBy: "client",
    });
    expect(
      JSON.stringify(getSeries(), (key, value) =>
        key === "bases" ? null : value,
      ),
    ).not.toContain("Secret");
  });
});

describe("an attempt", () => {
  test("ticks the date of its prediction once it is finished", async () => {
    const { service, clock, getItem, getAttempts, listDoneDates } =
      await createFixture(buildRoutine());
    await service.saveAttempt(TODAY, buildAttempt({ status: "planned" }));
    expect(listDoneDates()).toEqual([]);
    clock.set(toInstant("2027-02-11", "12:00"));

    await service.saveAttempt(getItem(), buildAttempt(), getAttempts()[0]);

    expect(getAttempts()).toMatchObject([{ status: "done" }]);
    expect(listDoneDates()).toEqual([TODAY.date]);
  });

  test("that did not happen ends today's reminder without a tick", async () => {
    const { service, listDoneDates, listReminders } = await createFixture(
      buildRoutine({ dueTime: "20:00" }),
    );

    await service.saveAttempt(TODAY, buildAttempt({ status: "skipped" }));

    expect(listDoneDates()).toEqual([]);
    expect(listReminders()[0].id).toBe("walk@2027-02-11");
  });

  test("of a finished, assigned task renews the task's updatedAt", async () => {
    const completedAt = toInstant("2027-01-04", "12:00");
    const { service, getSeries, getAttempts } = await createFixture(
      markAssigned(
        buildTask({
          id: "walk",
          status: "done",
          completedAt,
          updatedAt: completedAt,
        }),
      ),
    );

    await service.saveAttempt(TASK, buildAttempt());

    const { task } = getSeries();
    expect(task.completedAt).toBe(completedAt);
    expect(toDeviceDate(task.updatedAt)).toBe(getAttempts()[0].date);
  });

  test("is stored once if it is saved twice", async () => {
    const { service, getAttempts } = await createWithSteps([]);
    const attempt = buildAttempt();

    await service.saveAttempt(TASK, attempt);
    await service.saveAttempt(TASK, attempt);

    expect(getAttempts()).toHaveLength(1);
  });

  test("is refused after 50 on one date", async () => {
    const { service } = await createFixture(buildRoutine());
    await Promise.all(
      range(50).map(() => service.saveAttempt(TODAY, buildAttempt())),
    );

    await expect(
      service.saveAttempt(TODAY, buildAttempt()),
    ).rejects.toMatchObject({ reason: "too-many-attempts" });
  });
});
