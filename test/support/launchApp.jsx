import { configure, fireEvent } from "@testing-library/react-native";
import { signInWithEmailAndPassword } from "firebase/auth";

import { createAuthPersistence } from "#services/firebase/createAuthPersistence";

import { App } from "../../src/App.jsx";
import { mountElement, unmountElement } from "./appRoot.jsx";
import { waitForIdleChannels } from "./channelRequests.js";
import { createTestFirebaseClient } from "./firebaseClient.js";
import { createTestDevice } from "./testDevice.js";

configure({ asyncUtilTimeout: 45_000 });

function createActions(queries) {
  async function press(name, role = "button") {
    await waitForIdleChannels();
    fireEvent.press(
      await queries.findByRole(role, { name, busy: false, disabled: false }),
    );
  }

  async function fill(label, text) {
    fireEvent.changeText(await queries.findByLabelText(label), text);
  }

  /** Sets a DateTimeField to "YYYY-MM-DD" or "HH:mm". */
  async function pickDateTime(label, value) {
    await press(label);
    await fill("Picker value", value);
    await press("Confirm picker value");
  }

  return { press, fill, pickDateTime, openTab: (name) => press(name, "tab") };
}

/**
 * Starts <App> on `device`, against the emulators. With `account`, it signs in
 * first and resolves once the tabs show. Returns Testing Library's queries for
 * this app, its adapters, and the user's actions.
 */
export async function launchApp({ account, device = createTestDevice() } = {}) {
  const { adapters } = device;
  const firebase = createTestFirebaseClient({
    appName: device.id,
    persistence: createAuthPersistence(adapters),
  });
  if (account) {
    await signInWithEmailAndPassword(
      firebase.auth,
      account.email,
      account.password,
    );
  }
  const queries = mountElement(
    device.id,
    <App firebase={firebase} adapters={adapters} />,
  );
  if (account) {
    await queries.findByRole("button", { name: "Settings" });
    await waitForIdleChannels();
  }

  async function close() {
    unmountElement(device.id);
    await firebase.close();
  }

  /** Kills the app, and returns it launched again on the same device. */
  async function restart() {
    await close();
    return launchApp({ device });
  }

  return {
    ...queries,
    ...createActions(queries),
    adapters,
    device,
    firebase,
    setOnline: adapters.connectivity.setOnline,
    close,
    restart,
  };
}
