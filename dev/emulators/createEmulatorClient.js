import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import * as lite from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";

import { createFirebaseClient } from "../../src/services/firebase/createFirebaseClient.js";

/** Returns the app's Firebase client, connected to the emulators at `host`. */
export function createEmulatorClient({
  environment: { projectId, ports },
  host = "127.0.0.1",
  ...clientOptions
}) {
  const client = createFirebaseClient({
    config: { projectId, apiKey: "demo-api-key" },
    functionsRegion: "us-central1",
    ...clientOptions,
  });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(client.functions, host, ports.functions);
  lite.connectFirestoreEmulator(
    lite.getFirestore(client.app),
    host,
    ports.firestore,
  );

  return {
    ...client,
    createFirestore() {
      const firestore = client.createFirestore();
      connectFirestoreEmulator(firestore, host, ports.firestore);
      return firestore;
    },
  };
}
