import { randomUUID } from "node:crypto";

import { once } from "es-toolkit";
import { deleteApp } from "firebase/app";
import { inMemoryPersistence, signInWithEmailAndPassword } from "firebase/auth";

import { DEFAULT_TIMEOUTS } from "#constants/timeouts";
import { createFunctionCaller } from "#services/firebase/createFunctionCaller";

import { createEmulatorClient } from "../../../dev/emulators/createEmulatorClient.js";
import { createConnectivitySwitch } from "../../fakes/connectivitySwitch.js";
import { waitForIdleChannels } from "./channelRequests.js";
import { EMULATOR_ENVIRONMENT } from "./emulatorEnvironment.js";
import { addTeardown } from "../common/teardowns.js";

/** Returns a signed-out Firebase client that closes after the test. */
export function createTestFirebaseClient(options) {
  const client = createEmulatorClient({
    environment: EMULATOR_ENVIRONMENT,
    appName: randomUUID(),
    persistence: inMemoryPersistence,
    firestoreSettings: { experimentalForceLongPolling: true },
    ...options,
  });
  const close = once(async () => {
    await waitForIdleChannels({ idleMs: 100 });
    await deleteApp(client.app);
  });
  addTeardown(close);
  return { ...client, close };
}

/** Returns `{ auth, firestore, callFunction, close }`, signed in as `account`. */
export async function createSignedInClient({ email, password }) {
  const client = createTestFirebaseClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return {
    ...client,
    firestore: client.createFirestore(),
    callFunction: createFunctionCaller({
      functions: client.functions,
      connectivity: createConnectivitySwitch(),
      timeouts: DEFAULT_TIMEOUTS,
    }),
  };
}
