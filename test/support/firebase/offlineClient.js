import { once as waitForEvent } from "node:events";
import { createServer } from "node:http";

import { once } from "es-toolkit";
import { deleteApp } from "firebase/app";

import { createAuthPersistence } from "#services/firebase/createAuthPersistence";

import { createEmulatorClient } from "../../../dev/emulators/createEmulatorClient.js";
import { addTeardown } from "../common/teardowns.js";

const HTTP_SERVICE_UNAVAILABLE = 503;

// Auth reloads its user at launch, and treats an empty reply as a network
// failure. After a refused connection, it would leave its timeout running.
async function startUnavailableServer() {
  const server = createServer((request, response) =>
    response.writeHead(HTTP_SERVICE_UNAVAILABLE).end(),
  );
  await waitForEvent(server.listen(0, "127.0.0.1"), "listening");
  addTeardown(() => server.close());
  return server.address().port;
}

/** Returns a Firebase client for `device` whose every request fails. */
export async function createOfflineClient(device) {
  const port = await startUnavailableServer();
  const client = createEmulatorClient({
    environment: {
      projectId: "demo-tidenote-offline",
      ports: { auth: port, firestore: port, functions: port },
    },
    appName: device.id,
    persistence: createAuthPersistence(device.adapters),
  });
  const close = once(() => deleteApp(client.app));
  addTeardown(close);
  return { ...client, close };
}
