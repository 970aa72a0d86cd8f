import { asyncNoop, noop } from "es-toolkit";

import { createErrorLog } from "../../src/services/helpdesk/createErrorLog.js";
import { createBrowserFileSystem } from "./browserFileSystem.js";
import { createBrowserMediaStore } from "./browserMediaStore.js";
import { browserPrinter } from "./browserPrinter.js";
import { createBrowserSharing } from "./browserSharing.js";
import { createScriptedDeviceAuthentication } from "./scriptedDeviceAuthentication.js";
import { TextDatePicker } from "./TextDatePicker.jsx";
import { createTimerNotifier } from "./timerNotifier.js";

const localStorageKeyStore = {
  getItemAsync: async (name) => localStorage.getItem(name),
  setItemAsync: async (name, value) => localStorage.setItem(name, value),
  deleteItemAsync: async (name) => localStorage.removeItem(name),
};

/** Shows a due reminder in a dialog, where "OK" is the tap. */
function createBrowserNotifier(clock) {
  const notifier = createTimerNotifier({
    clock,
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

/** An unsent message fails at once if the page's URL ends in "?failSend". */
function createBrowserTimeouts(timeouts) {
  return window.location.search === "?failSend"
    ? { ...timeouts, sendMs: 0 }
    : timeouts;
}

/** Returns the adapters for what a browser lacks. */
export function createBrowserStandIns({ clock, timeouts, keyValueStorage }) {
  const fileSystem = createBrowserFileSystem();
  const errorLog = createErrorLog({
    keyValueStorage,
    keyStore: localStorageKeyStore,
  });
  return {
    errorLog,
    reportError: errorLog.addError,
    timeouts: createBrowserTimeouts(timeouts),
    keyStore: localStorageKeyStore,
    deviceAuthentication: createBrowserAuthentication(),
    fileSystem,
    sharing: createBrowserSharing(fileSystem),
    printer: browserPrinter,
    haptics: { playLightImpact: asyncNoop },
    wakeLock: { acquire: asyncNoop, release: asyncNoop },
    createMediaStore: createBrowserMediaStore,
    notifier: createBrowserNotifier(clock),
    setNativeColorScheme: noop,
    DatePicker: TextDatePicker,
  };
}
