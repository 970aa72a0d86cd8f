import { noop } from "es-toolkit";

import { toInstant } from "#domain/calendar";
import { createConnectivityState } from "#services/app/connectivity";
import { createLocalCollection } from "#services/collections/createLocalCollection";
import { createLiveQueries } from "#services/query/createLiveQueries";
import { createQueryClient } from "#services/query/createQueryClient";
import { createReminderService } from "#services/reminders/createReminderService";
import { createReminderSources } from "#services/reminders/createReminderSources";
import { createPersistedValues } from "#services/storage/createPersistedValues";

import { createTimerNotifier } from "../../../dev/standIns/timerNotifier.js";
import { buildRegistration } from "../../support/registrations.js";
import { waitForPendingReminders } from "../../support/reminders.js";
import { buildTask } from "../../support/tasks.js";
import { addTeardown } from "../../support/teardowns.js";
import { waitUntil } from "../../support/waitUntil.js";
import {
  createTestStorage,
  throwStorageError,
} from "../collections/testStorage.js";
import { DEFAULT_SETTINGS, TEXTS } from "./reminderFixtures.js";

const TASK = buildTask({ id: "walk", dueDate: "2099-02-01" });

function createDevice() {
  const notifier = createTimerNotifier();
  addTeardown(notifier.cancelAll);
  return { notifier, ...createTestStorage() };
}

/** Starts the service as an offline launch does, and waits for its first run. */
async function launchService({ notifier, storage }) {
  const [tasks, registrations] = ["tasks", "registrations"].map((name) =>
    createLocalCollection({ storage, name, shardCount: 1 }),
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
    collections: { tasks, registrations },
    sessionsQuery: { queryKey: ["sessions"], subscribe: noop },
    queryClient,
    liveQueries: createLiveQueries({ queryClient, connectivity }),
  });
  const service = createReminderService({ notifier, sources });
  addTeardown(service.stop);
  service.start();
  await Promise.all([settings.load(), tasks.load(), registrations.load()]);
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

test("keeps the reminders when the app closes, and when the next launch cannot read the tasks", async () => {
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
