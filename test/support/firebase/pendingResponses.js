// Closing a Firebase app abandons its requests without closing their sockets.
// They keep the Jest worker alive, and their handlers would outlive the test file.
import { EMULATOR_ENVIRONMENT } from "./emulatorEnvironment.js";

const { ports } = EMULATOR_ENVIRONMENT;
const TRACKED_PORTS = [ports.functions, ports.firestore];

const responsePromises = new Set();

/** Records `responsePromise` if `url` belongs to the Functions or Firestore emulator. */
export function trackResponse(url, responsePromise) {
  if (TRACKED_PORTS.some((port) => String(url).includes(`:${port}/`))) {
    const untrackResponse = () => responsePromises.delete(responsePromise);
    responsePromises.add(responsePromise);
    responsePromise.then(untrackResponse, untrackResponse);
  }
}

export async function waitForResponses() {
  while (responsePromises.size > 0) {
    await Promise.allSettled(responsePromises);
  }
}
