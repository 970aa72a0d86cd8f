import { noop } from "es-toolkit";

import { createBrowserFileSystem } from "./browserFileSystem.js";
import { createBrowserMediaStore } from "./browserMediaStore.js";
import { createScriptedDeviceAuthentication } from "./scriptedDeviceAuthentication.js";
import { TextDatePicker } from "./TextDatePicker.jsx";
import { createTimerNotifier } from "./timerNotifier.js";

const localStorageKeyStore = {
  getItemAsync: async (name) => localStorage.getItem(name),
  setItemAsync: async (name, value) => localStorage.setItem(name, value),
  deleteItemAsync: async (name) => localStorage.removeItem(name),
};

/** Shows a due reminder in a dialog, where "OK" is the tap. */
function createBrowserNotifier() {
  const notifier = createTimerNotifier({
    onDeliver: (reminder) => {
      if (window.confirm(reminder.title)) {
        notifier.tapReminder(reminder);
      }
    },
  });
  return notifier;
}

/** Unlocks at once, unless the page's URL ends in "?refuseUnlock". */
function createBrowserAuthentication() {
  const authentication = createScriptedDeviceAuthentication();
  authentication.answerPrompt = () =>
    window.location.search !== "?refuseUnlock";
  return authentication;
}

/** Returns the adapters for what a browser lacks. */
export function createBrowserStandIns() {
  return {
    keyStore: localStorageKeyStore,
    deviceAuthentication: createBrowserAuthentication(),
    fileSystem: createBrowserFileSystem(),
    createMediaStore: createBrowserMediaStore,
    notifier: createBrowserNotifier(),
    setNativeColorScheme: noop,
    DatePicker: TextDatePicker,
  };
}
