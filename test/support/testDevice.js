import { randomUUID } from "node:crypto";

import { createMemoryFileSystem } from "../../dev/standIns/memoryFileSystem.js";
import { TextDatePicker } from "../../dev/standIns/TextDatePicker.jsx";
import { createConnectivitySwitch } from "../fakes/connectivitySwitch.js";
import { createMemoryKeyStore } from "../fakes/memoryKeyStore.js";
import { createMemoryKeyValueStorage } from "../fakes/memoryKeyValueStorage.js";

/** Returns a phone whose adapters outlive a restart of the app. */
export function createTestDevice(adapterOverrides) {
  return {
    id: randomUUID(),
    adapters: {
      keyValueStorage: createMemoryKeyValueStorage(),
      keyStore: createMemoryKeyStore(),
      connectivity: createConnectivitySwitch(),
      fileSystem: createMemoryFileSystem(),
      DatePicker: TextDatePicker,
      ...adapterOverrides,
    },
  };
}
