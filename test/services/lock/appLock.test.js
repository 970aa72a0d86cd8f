import { LOCK_TIMEOUT_MS } from "#domain/lock/appLock";
import { createAppLock } from "#services/lock/createAppLock";

import { createScriptedDeviceAuthentication } from "../../../dev/standIns/scriptedDeviceAuthentication.js";
import { createTestClock } from "../../fakes/testClock.js";
import { setAppState } from "../../support/app/appState.js";
import { addTeardown } from "../../support/common/teardowns.js";

let clock;

function startAppLock(values = { isAppLockEnabled: true }) {
  const deviceAuthentication = createScriptedDeviceAuthentication();
  const settings = {
    getValues: () => values,
    update: async (changes) => Object.assign(values, changes),
  };
  const appLock = createAppLock({ settings, deviceAuthentication, clock });
  appLock.start();
  addTeardown(appLock.stop);
  const isLocked = () => appLock.store.getState().isLocked;
  return { appLock, deviceAuthentication, values, isLocked };
}

function simulateBackgroundTime(durationMs) {
  setAppState("background");
  clock.advance(durationMs);
}

beforeEach(() => {
  clock = createTestClock();
  clock.set("2027-02-15T10:00:00Z");
});

test.each([
  [LOCK_TIMEOUT_MS - 1, true, false],
  [LOCK_TIMEOUT_MS, true, true],
  [LOCK_TIMEOUT_MS, false, false],
])(
  "after %i ms with isAppLockEnabled %s, isLocked is %s",
  (durationMs, isAppLockEnabled, expected) => {
    const { isLocked } = startAppLock({ isAppLockEnabled });

    simulateBackgroundTime(durationMs);
    setAppState("active");

    expect(isLocked()).toBe(expected);
  },
);

test("keeps counting through a visit to the app switcher", () => {
  const { isLocked } = startAppLock();

  simulateBackgroundTime(LOCK_TIMEOUT_MS);
  setAppState("inactive");
  simulateBackgroundTime(1000);
  setAppState("active");

  expect(isLocked()).toBe(true);
});

test("locks although the clock was set back", () => {
  const { isLocked } = startAppLock();
  const startMs = clock.getTime();

  simulateBackgroundTime(LOCK_TIMEOUT_MS);
  clock.set(startMs);
  setAppState("active");

  expect(isLocked()).toBe(true);
});

test("does not lock again after a slow passcode screen", async () => {
  const { appLock, deviceAuthentication, isLocked } = startAppLock();
  appLock.lock();
  deviceAuthentication.answerPrompt = () => {
    simulateBackgroundTime(LOCK_TIMEOUT_MS);
    return true;
  };

  await appLock.unlock();
  setAppState("active");

  expect(isLocked()).toBe(false);
});

test("does not reopen a slow passcode screen that was cancelled", async () => {
  const { appLock, deviceAuthentication } = startAppLock();
  appLock.lock();
  deviceAuthentication.answerPrompt = () => {
    simulateBackgroundTime(LOCK_TIMEOUT_MS);
    return false;
  };

  await appLock.unlock();
  setAppState("active");

  expect(appLock.store.getState()).toEqual({
    isLocked: true,
    isPromptDue: false,
  });
});

test("stays on when the prompt to turn it off is cancelled", async () => {
  const { appLock, deviceAuthentication, values } = startAppLock();
  deviceAuthentication.answerPrompt = () => false;

  await appLock.setEnabled(false);

  expect(values.isAppLockEnabled).toBe(true);
});

test("can be disabled without a passcode", async () => {
  const { appLock, deviceAuthentication, values } = startAppLock();
  deviceAuthentication.hasPasscode = false;

  await appLock.setEnabled(false);

  expect(values.isAppLockEnabled).toBe(false);
});

test("cannot be enabled without a passcode", async () => {
  const { appLock, deviceAuthentication, values } = startAppLock();
  deviceAuthentication.hasPasscode = false;

  await appLock.setEnabled(false);

  await expect(appLock.setEnabled(true)).rejects.toMatchObject({
    reason: "no-passcode",
  });
  expect(values.isAppLockEnabled).toBe(false);
});
