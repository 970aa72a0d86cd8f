import { Appearance } from "react-native";
import DatePicker from "react-native-date-picker";

import { createConnectivity } from "#adapters/connectivity";
import { deviceAuthentication } from "#adapters/deviceAuthentication";
import { fileSystem } from "#adapters/fileSystem";
import { keyStore } from "#adapters/keyStore";
import { keyValueStorage } from "#adapters/keyValueStorage";
import { createNotifier } from "#adapters/notifier";
import { createFirestoreMediaStore } from "#services/media/createFirestoreMediaStore";

/** Returns the phone's implementation of each API that <App> is handed. */
export function createDeviceAdapters() {
  return {
    keyValueStorage,
    keyStore,
    connectivity: createConnectivity(),
    deviceAuthentication,
    fileSystem,
    createMediaStore: createFirestoreMediaStore,
    notifier: createNotifier(),
    setNativeColorScheme: Appearance.setColorScheme,
    DatePicker,
  };
}
