import { registerRootComponent } from "expo";

import { createDeviceAdapters } from "#adapters/createDeviceAdapters";
import { createAuthPersistence } from "#services/firebase/createAuthPersistence";
import { createFirebaseClient } from "#services/firebase/createFirebaseClient";
import { readFirebaseSettings } from "#services/firebase/readFirebaseSettings";

import { App } from "./src/App.jsx";

// Expo inlines a variable only where it is written out as process.env.NAME.
const settings = readFirebaseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION:
    process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
});
const adapters = createDeviceAdapters();
const firebase = createFirebaseClient({
  ...settings,
  persistence: createAuthPersistence(adapters),
});

registerRootComponent(() => <App firebase={firebase} adapters={adapters} />);
