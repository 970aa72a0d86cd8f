import { noop } from "es-toolkit";

import { toInstant } from "#domain/common/calendar";
import { createConnectivityState } from "#services/app/connectivity";
import { createLocalCollection } from "#services/collections/createLocalCollection";
import { createLiveQueries } from "#services/query/createLiveQueries";
import { createQueryClient } from "#services/query/createQueryClient";
import { createReminderService } from "#services/reminders/createReminderService";
import { createReminderSources } from "#services/reminders/createReminderSources";
import { createPersistedValues } from "#services/storage/createPersistedValues";

import { createTimerNotifier } from "../../../dev/standIns/timerNotifier.js";
import { allowErrors } from "../../support/app/reportedErrors.js";
import { createCoreAdapters } from "../../support/app/testDevice.js";
import { buildRegistration } from "../../support/journal/registrations.js";
import { waitForPendingReminders } from "../../support/reminders/reminders.js";
import { buildTask } from "../../support/tasks/tasks.js";
import { addTeardown } from "../../support/common/teardowns.js";
import { waitUntil } from "../../support/common/waitUntil.js";
import {
  createTestStorage,
  throwStorageError,
} from "../collections/testStorage.js";
import { DEFAULT_SETTINGS, TEXTS } from "./reminderFixtures.js";

const TASK = buildTask({ id: "walk", dueDate: "2099-02-01" });

function createDevice() {
  const adapters = createCoreAdapters();
  adapters.timeouts = { ...adapters.timeouts, reminderDebounceMs: 1 };
  const notifier = createTimerNotifier(adapters);
  addTeardown(notifier.cancelAll);
  return { adapters, notifier, ...createTestStorage() };
}

/** Starts the service as an offline launch does, and waits for its first run. */
async function launchService({ adapters, notifier, storage }) {
  const [tasks, taskOccurrences, registrations] = [
    "tasks",
    "taskOccurrences",
    "registrations",
  ].map((name) =>
    createLocalCollection({
      ...adapters,
      storage,
      name,
      definition: { shardCount: 1 },
    }),
  );
  const settings = createPersistedValues({
    storage: createTestStorage().storage,
    key: "settings",
    defaultValues: DEFAULT_SETTINGS,
  });
  const queryClient = createQueryClient();
  const connectivity = createConnectivityState(false);
  const sources = createReminderSources({
    settings,
    collections: { tasks, taskOccurrences, registrations },
    sessionsQuery: { queryKey: ["sessions"], subscribe: noop },
    queryClient,
    liveQueries: createLiveQueries({ queryClient, connectivity }),
  });
  const service = createReminderService({ ...adapters, notifier, sources });
  addTeardown(service.stop);
  service.start();
  await Promise.all([
    settings.load(),
    tasks.load(),
    taskOccurrences.load(),
    registrations.load(),
  ]);
  await service.setTexts(TEXTS);
  return { service, tasks, registrations, settings };
}

async function launchWithTask(device = createDevice()) {
  const launch = await launchService(device);
  await launch.tasks.save(TASK);
  await launch.service.reconcile();
  return { ...launch, device, notifier: device.notifier };
}

test.each([
  ["completed", (tasks) => tasks.save({ ...TASK, status: "done" })],
  ["deleted", (tasks) => tasks.remove(TASK.id)],
])("cancels the reminder of a task that is %s", async (_state, changeTask) => {
  const { notifier, tasks } = await launchWithTask();
  await waitForPendingReminders(notifier, [{ id: TASK.id }]);

  await changeTask(tasks);

  await waitForPendingReminders(notifier, []);
});

describe("a delivered reminder", () => {
  async function launchAndDeliver() {
    const launch = await launchWithTask();
    const { notifier, device } = launch;
    const [{ fireAt }] = await notifier.listPending();
    device.adapters.clock.set(fireAt);
    await waitUntil(() => expect(notifier.delivered).toHaveLength(1));
    return launch;
  }

  test.each([
    ["completed", (tasks) => tasks.save({ ...TASK, status: "done" })],
    ["moved", (tasks) => tasks.save({ ...TASK, dueDate: "2099-03-01" })],
    ["deleted", (tasks) => tasks.remove(TASK.id)],
  ])("is dismissed when its task is %s", async (_state, changeTask) => {
    const { notifier, tasks } = await launchAndDeliver();

    await changeTask(tasks);

    await waitUntil(() => expect(notifier.delivered).toEqual([]));
  });

  test("stays while its task is open", async () => {
    const { notifier, tasks, service } = await launchAndDeliver();

    await tasks.save({ ...TASK, title: "Renamed" });
    await service.reconcile();

    expect(notifier.delivered).toHaveLength(1);
  });
});

test("replaces the reminder of a task that is moved", async () => {
  const { notifier, tasks } = await launchWithTask();

  await tasks.save({ ...TASK, dueTime: "15:00" });

  await waitForPendingReminders(notifier, [
    { fireAt: toInstant(TASK.dueDate, "15:00") },
  ]);
});

test("cancels the old reminder of a task that is moved while notifications are denied", async () => {
  const { notifier, tasks } = await launchWithTask();
  notifier.setPermission("denied");

  await tasks.save({ ...TASK, dueTime: "15:00" });

  await waitForPendingReminders(notifier, []);
});

test("schedules an unchanged reminder once", async () => {
  const { notifier, service } = await launchWithTask();

  await service.reconcile();

  expect(notifier.calls).toMatchObject([{ method: "schedule" }]);
});

test("keeps the reminders when the app closes", async () => {
  const { notifier, service } = await launchWithTask();

  await service.stop();

  expect(await notifier.listPending()).toMatchObject([{ id: TASK.id }]);
});

test("keeps the reminders when a launch cannot read the tasks", async () => {
  const { device, notifier, service } = await launchWithTask();
  await service.stop();
  device.keyValueStorage.beforeRead = throwStorageError;

  await launchService(device);

  expect(await notifier.listPending()).toMatchObject([{ id: TASK.id }]);
});

test("leaves nothing pending after cancelAll, even during a run", async () => {
  const { notifier, service, tasks } = await launchWithTask();
  await tasks.save({ ...TASK, repeat: "daily" });

  await Promise.all([
    service.reconcile(),
    service.cancelAll(),
    service.reconcile(),
  ]);

  expect(await notifier.listPending()).toEqual([]);
});

test("repeats a failed schedule call in the next run", async () => {
  allowErrors("reminders.schedule");
  const device = createDevice();
  jest
    .spyOn(device.notifier, "schedule")
    .mockRejectedValueOnce(new Error("Scheduling failed"));
  const { notifier, service } = await launchWithTask(device);

  await service.reconcile();

  expect(await notifier.listPending()).toMatchObject([{ id: TASK.id }]);
});

test("does not ask for permission for a kind that is turned off", async () => {
  const { notifier, service, settings } = await launchWithTask();
  notifier.setPermission("undetermined");
  await settings.update({ isTaskReminderEnabled: false });

  await service.requestPermissionFor("task");

  expect(await notifier.permission()).toBe("undetermined");
});

test("reads the journal after a registration's save, not during it", async () => {
  const { registrations, settings } = await launchService(createDevice());
  await settings.update({ journalReminderTime: "20:00" });
  const getRecords = jest.spyOn(registrations, "getRecords");
  await waitUntil(() => expect(getRecords).toHaveBeenCalledTimes(1));

  await registrations.save(buildRegistration());

  expect(getRecords).toHaveBeenCalledTimes(1);
  await waitUntil(() => expect(getRecords).toHaveBeenCalledTimes(2));
});
