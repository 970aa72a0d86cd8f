// Two devices exchange records through the real planWrite and storeDocuments.
// Their server is a Map, so that many sequences fit in a few seconds.
import { uniq } from "es-toolkit";
import fc from "fast-check";

import { addDays, toDeviceDate, toInstant } from "#domain/common/calendar";
import { getCompletionTime } from "#domain/tasks/occurrence";
import { groupTaskItems } from "#domain/tasks/taskGroups";
import { getContent } from "#services/collections/recordContent";
import { planWrite } from "#services/sync/planWrite";
import { storeDocuments } from "#services/sync/storeDocuments";

import { createCoreAdapters } from "../../support/app/testDevice.js";
import {
  buildRoutine,
  buildSteps,
  markAssigned,
} from "../../support/tasks/tasks.js";
import { COLLECTION_NAMES, createTaskDevice } from "./support/taskDevice.js";

const MS_PER_HOUR = 3_600_000;
const ROUTINE = markAssigned(
  buildRoutine({ dueTime: "22:00", steps: buildSteps(["a", "b"]) }),
);

function createServer() {
  const documents = { tasks: new Map(), taskOccurrences: new Map() };
  let revision = 0;

  function writeDocument(name, document) {
    revision += 1;
    documents[name].set(document.id, { ...document, revision });
  }

  function updateRoutine(changes) {
    const stored = documents.tasks.get(ROUTINE.id) ?? {
      ...ROUTINE,
      isDeleted: false,
      saveIds: [],
    };
    writeDocument("tasks", { ...stored, ...changes, deviceId: "server" });
  }

  async function syncCollection({ collections, deviceId }, name) {
    const collection = collections[name];
    const { definition } = collection;
    const records = collection.getUnsyncedRecords();
    for (const record of records) {
      const document = documents[name].get(record.id);
      planWrite({ record, document, deviceId, definition }).forEach((write) =>
        writeDocument(name, write),
      );
    }
    await storeDocuments(
      { collection, deviceId },
      [...documents[name].values()],
      records.map(({ saveId }) => saveId),
    );
  }

  updateRoutine({});
  return { updateRoutine, syncCollection };
}

async function syncAll({ server, devices }) {
  for (const device of [...devices, ...devices]) {
    for (const name of COLLECTION_NAMES) {
      await server.syncCollection(device, name);
    }
  }
}

async function createWorld() {
  const adapters = createCoreAdapters();
  adapters.clock.set(toInstant("2027-02-10", "12:00"));
  const world = {
    clock: adapters.clock,
    server: createServer(),
    devices: [
      { ...(await createTaskDevice(adapters)), deviceId: "phone" },
      { ...(await createTaskDevice(adapters)), deviceId: "tablet" },
    ],
    // "date instant" of each completion that no device has unticked.
    completions: new Set(),
    isWithdrawn: false,
  };
  await syncAll(world);
  return world;
}

function listCompletions({ collections }) {
  return collections.taskOccurrences
    .getRecords()
    .flatMap(({ date, completionTimes }) =>
      completionTimes.map((time) => `${date} ${time}`),
    );
}

function getTarget({ clock }, dayOffset) {
  return {
    id: "walk",
    date: addDays(toDeviceDate(clock.getTime()), dayOffset),
  };
}

const ACTIONS = {
  tickOpen: ({ device }) =>
    device.getItem().date && device.service.setTaskDone(device.getItem(), true),
  tickDay: ({ device, dayOffset }) =>
    device.service.setTaskDone(getTarget(device, dayOffset), true),
  untickDay: ({ device, dayOffset }) =>
    device.service.setTaskDone(getTarget(device, dayOffset), false),
  tickStep: ({ device, stepId }) =>
    device.service.setStepDone(getTarget(device, 0), stepId, true),
  edit: ({ device, changes }) => device.editTask(changes),
  move: ({ device, dayOffset }) =>
    device.editTask({ dueDate: getTarget(device, -dayOffset).date }),
  passTime: ({ world, hourCount }) =>
    world.clock.advance(hourCount * MS_PER_HOUR),
  syncTasks: ({ world, device }) =>
    world.server.syncCollection(device, "tasks"),
  syncOccurrences: ({ world, device }) =>
    world.server.syncCollection(device, "taskOccurrences"),
  withdraw({ world }) {
    world.isWithdrawn = true;
    world.server.updateRoutine({
      isHidden: true,
      removedBy: "therapist",
      removedAt: world.clock.getInstant(),
    });
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: name === "withdraw" ? 1 : 5,
    })),
  ),
  deviceIndex: fc.nat(1),
  dayOffset: fc.constantFrom(0, 0, -1, -6),
  hourCount: fc.constantFrom(1, 12, 24, 72),
  stepId: fc.constantFrom("a", "b"),
  changes: fc.constantFrom(
    { title: "Run" },
    { title: "Swim" },
    { dueTime: "08:00" },
    { repeat: "weekly" },
    { repeat: "biweekly" },
    { repeat: "daily", weekdays: [1, 3, 5] },
    { endDate: "2027-02-20" },
  ),
});

async function runStep(world, { name, deviceIndex, ...parameters }) {
  const device = world.devices[deviceIndex];
  const before = listCompletions(device);
  world.clock.advance(1000);
  await ACTIONS[name]({ world, device, ...parameters });
  const after = listCompletions(device);
  if (name === "untickDay") {
    before
      .filter((key) => !after.includes(key))
      .forEach((key) => world.completions.delete(key));
  } else if (!name.startsWith("sync")) {
    after
      .filter((key) => !before.includes(key))
      .forEach((key) => world.completions.add(key));
  }
  expectNoDuplicate(device);
}

function expectNoDuplicate({ service, clock, listReminders }) {
  const openItems = groupTaskItems(service.getSeriesList(), {
    now: clock.getInstant(),
    doneLimit: 0,
  })
    .flatMap(({ items }) => items)
    .filter(({ status, dueDate }) => status === "open" && dueDate);
  const fireTimes = listReminders().map(({ fireAt }) => fireAt);

  expect(openItems.length).toBeLessThanOrEqual(1);
  expect(uniq(fireTimes)).toHaveLength(fireTimes.length);
}

function expectConverged({ devices, completions, isWithdrawn }) {
  const [phone, tablet] = devices;
  expect(getContent(phone.getItem())).toEqual(getContent(tablet.getItem()));
  for (const device of devices) {
    const { task, occurrencesByDate } = device.getSeries();
    const remindedDates = device
      .listReminders()
      .map(({ fireAt }) => toDeviceDate(fireAt));
    expectNoDuplicate(device);
    expect(listCompletions(device)).toEqual(
      expect.arrayContaining([...completions]),
    );
    expect(task.isHidden).toBe(isWithdrawn);
    expect(
      remindedDates.filter(
        (date) => isWithdrawn || getCompletionTime(occurrencesByDate[date]),
      ),
    ).toEqual([]);
  }
}

test("a routine has at most one open occurrence and one reminder a time, and loses no completion", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
    async (steps) => {
      const world = await createWorld();
      for (const step of steps) {
        await runStep(world, step);
      }
      await syncAll(world);
      expectConverged(world);
    },
  );

  await fc.assert(property, { seed: 15, numRuns: 40 });
});

test("two devices that tick one step each complete the occurrence", async () => {
  const world = await createWorld();
  await runStep(world, { name: "tickStep", deviceIndex: 0, stepId: "a" });
  await runStep(world, { name: "tickStep", deviceIndex: 1, stepId: "b" });

  await syncAll(world);

  expect(world.devices[0].getItem().dueDate).toBe("2027-02-11");
});
