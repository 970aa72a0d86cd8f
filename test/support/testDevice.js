import { randomUUID } from "node:crypto";

import { createFirestoreMediaStore } from "#services/media/createFirestoreMediaStore";

import { createMemoryFileSystem } from "../../dev/standIns/memoryFileSystem.js";
import { createScriptedDeviceAuthentication } from "../../dev/standIns/scriptedDeviceAuthentication.js";
import { TextDatePicker } from "../../dev/standIns/TextDatePicker.jsx";
import { createTimerNotifier } from "../../dev/standIns/timerNotifier.js";
import { createConnectivitySwitch } from "../fakes/connectivitySwitch.js";
import { createMemoryKeyStore } from "../fakes/memoryKeyStore.js";
import { createMemoryKeyValueStorage } from "../fakes/memoryKeyValueStorage.js";
import { addTeardown } from "./teardowns.js";

/** Returns a phone whose adapters outlive a restart of the app. */
export function createTestDevice(adapterOverrides) {
  const notifier = createTimerNotifier();
  addTeardown(notifier.cancelAll);
  return {
    id: randomUUID(),
    adapters: {
      keyValueStorage: createMemoryKeyValueStorage(),
      keyStore: createMemoryKeyStore(),
      connectivity: createConnectivitySwitch(),
      deviceAuthentication: createScriptedDeviceAuthentication(),
      fileSystem: createMemoryFileSystem(),
      notifier,
      createMediaStore: createFirestoreMediaStore,
      setNativeColorScheme: jest.fn(),
      DatePicker: TextDatePicker,
      ...adapterOverrides,
    },
  };
}
