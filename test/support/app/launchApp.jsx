import { signInWithEmailAndPassword } from "firebase/auth";

import { createAuthPersistence } from "#services/firebase/createAuthPersistence";

import { App } from "../../../src/App.jsx";
import { waitForIdleChannels } from "../firebase/channelRequests.js";
import { createTestFirebaseClient } from "../firebase/firebaseClient.js";
import { mountElement, unmountElement } from "./appRoot.jsx";
import { createTestDevice } from "./testDevice.js";
import { createUserActions } from "./userActions.js";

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

  /** Closes the app, and launches it again on the same device. */
  async function restart() {
    await close();
    return launchApp({ device });
  }

  return {
    ...queries,
    ...createUserActions(queries, { beforePress: waitForIdleChannels }),
    adapters,
    device,
    firebase,
    setOnline: adapters.connectivity.setOnline,
    close,
    restart,
  };
}
