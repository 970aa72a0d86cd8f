import { delay } from "es-toolkit";
import { FirebaseError } from "firebase/app";

import { createScheduler } from "#services/sync/createScheduler";

import { createConnectivitySwitch } from "../../fakes/connectivitySwitch.js";
import { createCoreAdapters } from "../../support/app/testDevice.js";

let clock;
let connectivity;
let reportError;
let runTask;
let scheduler;

beforeEach(async () => {
  const adapters = createCoreAdapters();
  clock = adapters.clock;
  connectivity = createConnectivitySwitch();
  reportError = jest.fn();
  runTask = jest.fn().mockRejectedValue(new Error("Request failed"));
  scheduler = createScheduler({
    ...adapters,
    connectivity,
    runTask,
    reportError,
    name: "tasks",
  });
  scheduler.start();
  await scheduler.requestRun();
});

afterEach(() => scheduler.stop());

/** Runs the scheduled retry, and resolves with its delay. */
async function runNextRetry() {
  const [delayMs] = clock.listTimerDelays();
  clock.advance(delayMs);
  await delay(0);
  return delayMs;
}

test("doubles the retry delay up to maxRetryDelayMs", async () => {
  const expectedDelays = [1000, 2000, 4000, 8000, 16000, 32000, 60000, 60000];

  for (const expectedDelay of expectedDelays) {
    expect(await runNextRetry()).toBe(expectedDelay);
  }
});

test("resets the retry delay at a reconnect", async () => {
  await runNextRetry();

  connectivity.setOnline(false);
  connectivity.setOnline(true);
  await delay(0);

  expect(await runNextRetry()).toBe(1000);
});

test("aborts the signal and does not retry while offline", async () => {
  const [signal] = runTask.mock.lastCall;

  connectivity.setOnline(false);
  await delay(0);

  expect(signal.aborted).toBe(true);
  expect(clock.listTimerDelays()).toEqual([]);
});

test("merges simultaneous requests into one run", async () => {
  runTask.mockClear();

  await Promise.all([scheduler.requestRun(), scheduler.requestRun()]);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test("reports an error of the app at once", () => {
  expect(reportError).toHaveBeenCalledWith("sync.tasks", expect.any(Error));
});

test("reports a failed request only if its retry fails too", async () => {
  reportError.mockClear();
  runTask.mockRejectedValue(new FirebaseError("unavailable", "No reply"));

  await scheduler.requestRun();
  expect(reportError).not.toHaveBeenCalled();

  await runNextRetry();
  expect(reportError).toHaveBeenCalledTimes(1);
});
