import Constants from "expo-constants";
import { Appearance } from "react-native";
import DatePicker from "react-native-date-picker";

import { clock } from "#adapters/clock";
import { createConnectivity } from "#adapters/connectivity";
import { deviceAuthentication } from "#adapters/deviceAuthentication";
import { fileSystem } from "#adapters/fileSystem";
import { haptics } from "#adapters/haptics";
import { keyStore } from "#adapters/keyStore";
import { keyValueStorage } from "#adapters/keyValueStorage";
import { createNotifier } from "#adapters/notifier";
import { printer } from "#adapters/printer";
import { createRuntime } from "#adapters/runtime";
import { sharing } from "#adapters/sharing";
import { wakeLock } from "#adapters/wakeLock";
import { DEFAULT_TIMEOUTS } from "#constants/timeouts";
import { createErrorLog } from "#services/helpdesk/createErrorLog";
import { createFirestoreMediaStore } from "#services/media/createFirestoreMediaStore";

/**
 * Returns the native implementation of each adapter that is injected into
 * <App>.
 */
export function createDeviceAdapters() {
  const errorLog = createErrorLog({ keyValueStorage, keyStore });
  return {
    appVersion: Constants.expoConfig.version,
    clock,
    runtime: createRuntime(),
    timeouts: DEFAULT_TIMEOUTS,
    errorLog,
    reportError: errorLog.addError,
    keyValueStorage,
    keyStore,
    connectivity: createConnectivity(),
    deviceAuthentication,
    fileSystem,
    sharing,
    printer,
    haptics,
    wakeLock,
    createMediaStore: createFirestoreMediaStore,
    notifier: createNotifier(),
    setNativeColorScheme: Appearance.setColorScheme,
    DatePicker,
  };
}
