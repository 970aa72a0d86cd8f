import { randomUUID } from "node:crypto";

import { DEFAULT_TIMEOUTS } from "#constants/timeouts";
import { createErrorLog } from "#services/helpdesk/createErrorLog";
import { createFirestoreMediaStore } from "#services/media/createFirestoreMediaStore";

import { createMemoryFileSystem } from "../../../dev/standIns/memoryFileSystem.js";
import { createScriptedDeviceAuthentication } from "../../../dev/standIns/scriptedDeviceAuthentication.js";
import { TextDatePicker } from "../../../dev/standIns/TextDatePicker.jsx";
import { createTimerNotifier } from "../../../dev/standIns/timerNotifier.js";
import { createConnectivitySwitch } from "../../fakes/connectivitySwitch.js";
import { createMemoryKeyStore } from "../../fakes/memoryKeyStore.js";
import { createMemoryKeyValueStorage } from "../../fakes/memoryKeyValueStorage.js";
import { createPrinterSpy, createSharingSpy } from "../../fakes/sharing.js";
import { createTestClock } from "../../fakes/testClock.js";
import { addTeardown } from "../common/teardowns.js";
import { createErrorReporter } from "./reportedErrors.js";

const TEST_TIMEOUTS = {
  ...DEFAULT_TIMEOUTS,
  noteThrottleMs: 100,
  noteDeliveryMs: 150,
  // A toast must not expire while a loaded machine stalls the test.
  toastMs: 60_000,
  actionToastMs: 60_000,
};

/** Returns the adapters that every service takes. */
export function createCoreAdapters() {
  return {
    clock: createTestClock(),
    timeouts: TEST_TIMEOUTS,
    reportError: createErrorReporter(),
  };
}

/**
 * Returns a phone whose adapters outlive a restart of the app. `timeouts` holds
 * only the values that differ from TEST_TIMEOUTS.
 */
export function createTestDevice({
  timeouts,
  keyValueStorage = createMemoryKeyValueStorage(),
  keyStore = createMemoryKeyStore(),
  ...adapterOverrides
} = {}) {
  const clock = createTestClock();
  const errorLog = createErrorLog({ keyValueStorage, keyStore });
  const reportToTest = createErrorReporter();
  const fileSystem = createMemoryFileSystem();
  const notifier = createTimerNotifier({ clock });
  addTeardown(notifier.cancelAll);
  return {
    id: randomUUID(),
    adapters: {
      appVersion: "1.0.0",
      clock,
      runtime: { isTimeZoneStale: () => false },
      // A test presses faster than a double tap; see enableTapGuard.
      timeouts: { ...TEST_TIMEOUTS, doubleTapMs: 0, ...timeouts },
      errorLog,
      reportError(operationName, error) {
        errorLog.addError(operationName, error);
        reportToTest(operationName, error);
      },
      keyValueStorage,
      keyStore,
      connectivity: createConnectivitySwitch(),
      deviceAuthentication: createScriptedDeviceAuthentication(),
      fileSystem,
      sharing: createSharingSpy(),
      printer: createPrinterSpy(fileSystem),
      haptics: { playLightImpact: jest.fn(async () => {}) },
      wakeLock: {
        acquire: jest.fn(async () => {}),
        release: jest.fn(async () => {}),
      },
      notifier,
      createMediaStore: createFirestoreMediaStore,
      setNativeColorScheme: jest.fn(),
      DatePicker: TextDatePicker,
      ...adapterOverrides,
    },
  };
}
