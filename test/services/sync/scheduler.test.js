import {
  createScheduler,
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
} from "#services/sync/createScheduler";

import { createConnectivitySwitch } from "../../fakes/connectivitySwitch.js";

let connectivity;
let runTask;
let scheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  connectivity = createConnectivitySwitch();
  runTask = jest.fn().mockRejectedValue(new Error("Request failed"));
  scheduler = createScheduler({ connectivity, runTask, onError: jest.fn() });
  scheduler.start();
  await scheduler.requestRun();
});

afterEach(async () => {
  await scheduler.stop();
  jest.useRealTimers();
});

async function measureRetryDelay() {
  const startTime = Date.now();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

test("doubles the retry delay up to MAX_RETRY_DELAY_MS", async () => {
  const expectedDelays = [
    1000,
    2000,
    4000,
    8000,
    16000,
    32000,
    MAX_RETRY_DELAY_MS,
    MAX_RETRY_DELAY_MS,
  ];

  for (const expectedDelay of expectedDelays) {
    expect(await measureRetryDelay()).toBe(expectedDelay);
  }
});

test("resets the retry delay at a reconnect", async () => {
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  connectivity.setOnline(false);
  connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(await measureRetryDelay()).toBe(MIN_RETRY_DELAY_MS);
});

test("aborts the signal and does not retry while offline", async () => {
  const [signal] = runTask.mock.lastCall;

  connectivity.setOnline(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(signal.aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

test("merges simultaneous requests into one run", async () => {
  runTask.mockClear();

  await Promise.all([scheduler.requestRun(), scheduler.requestRun()]);

  expect(runTask).toHaveBeenCalledTimes(1);
});
