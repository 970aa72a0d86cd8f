import { once } from "es-toolkit";

import { createAppServices } from "#services/app/createAppServices";
import { createAuthPersistence } from "#services/firebase/createAuthPersistence";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";

import { createTestFirebaseClient } from "../firebase/firebaseClient.js";
import { addTeardown } from "../common/teardowns.js";
import { createTestDevice } from "./testDevice.js";
import { waitUntil } from "../common/waitUntil.js";

/**
 * Takes the queues and listeners offline, while callables keep working.
 * Resolves with the function that resumes them.
 */
function pauseQueues(account) {
  return new Promise((resolve) => {
    const pause = account.pauseServerAccess(
      () =>
        new Promise((endPause) => {
          addTeardown(endPause);
          resolve(() => {
            endPause();
            return pause;
          });
        }),
    );
  });
}

/**
 * Starts the app's services on `device`, without its screens. With `account`,
 * it signs in and also returns `userServices` and `clientServices`.
 */
export async function startServices({ account, device = createTestDevice() }) {
  const { adapters } = device;
  const firebase = createTestFirebaseClient({
    appName: device.id,
    persistence: createAuthPersistence(adapters),
  });
  const services = createAppServices({ firebase, adapters });
  const { store, start, stop, runTransition } = services.account;
  const close = once(() => stop().then(firebase.close));
  addTeardown(close);

  await start();
  if (account) {
    await runTransition(() => services.credentials.signInWithPassword(account));
  }
  return {
    ...services,
    device,
    firebase,
    close,
    userServices: store.getState().userServices,
    clientServices: store.getState().clientServices,
    pauseQueues: () => pauseQueues(services.account),
    waitForStatus: (status) =>
      waitUntil(() => expect(store.getState().status).toBe(status)),
  };
}

/** Returns the names of the stored values and encryption keys of `account`. */
export function listStoredKeys({ keyValueStorage, keyStore }, account) {
  return [...keyValueStorage.values.keys(), ...keyStore.values.keys()].filter(
    (key) => key.includes(account.id),
  );
}

/** Returns the keys of `account` that end in `keySuffix`, and their decrypted values. */
export async function readStoredText({ adapters }, account, keySuffix = "") {
  const storage = createEncryptedStorage({
    ...adapters,
    namespace: account.id,
  });
  const allKeys = await storage.listKeys();
  const keys = allKeys.filter((key) => key.endsWith(keySuffix));
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return JSON.stringify([keys, values]);
}

/** Sends each request for `name`, a callable or an Auth endpoint, through `intercept(sendRequest)`. */
export function interceptCallable(name, intercept) {
  const realFetch = globalThis.fetch;
  globalThis.fetch = (url, options) => {
    const sendRequest = () => realFetch(url, options);
    return new URL(url).pathname.endsWith(`/${name}`)
      ? intercept(sendRequest)
      : sendRequest();
  };
  addTeardown(() => {
    globalThis.fetch = realFetch;
  });
}
