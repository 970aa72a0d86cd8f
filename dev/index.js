import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { browserLocalPersistence } from "firebase/auth";
import { Platform } from "react-native";

import { createDeviceAdapters } from "../src/adapters/createDeviceAdapters.js";
import { App } from "../src/App.jsx";
import { createAuthPersistence } from "../src/services/firebase/createAuthPersistence.js";
import { createEmulatorClient } from "./emulators/createEmulatorClient.js";
import { DEV_ENVIRONMENT } from "./emulators/environments.js";
import { createBrowserStandIns } from "./standIns/createBrowserStandIns.js";

function addErrorPrinting(adapters) {
  function reportError(operationName, error) {
    console.warn(`${operationName} failed:`, error);
    adapters.reportError(operationName, error);
  }
  return { ...adapters, reportError };
}

function createPhoneSetup() {
  const adapters = createDeviceAdapters();
  return {
    adapters,
    persistence: createAuthPersistence(adapters),
    // The emulators run on the machine that serves the bundle.
    host: new URL(`http://${Constants.expoConfig.hostUri}`).hostname,
  };
}

function createBrowserSetup() {
  const adapters = createDeviceAdapters();
  return {
    adapters: { ...adapters, ...createBrowserStandIns(adapters) },
    persistence: browserLocalPersistence,
  };
}

const { adapters: platformAdapters, ...clientOptions } =
  Platform.OS === "web" ? createBrowserSetup() : createPhoneSetup();
const adapters = addErrorPrinting(platformAdapters);
const firebase = createEmulatorClient({
  environment: DEV_ENVIRONMENT,
  ...clientOptions,
});

registerRootComponent(() => <App firebase={firebase} adapters={adapters} />);
