import { delay } from "es-toolkit";

const IDLE_INTERVAL_MS = 50;
const IDLE_INTERVAL_COUNT = 2;

const pendingRequests = new Set();

/** Records a request that carries the Firestore SDK's messages. */
export function trackChannelRequest(request) {
  pendingRequests.add(request);
  request.addEventListener("loadend", () => pendingRequests.delete(request));
}

/** Resolves when the emulator has answered every message that the SDK sent. */
export async function waitForIdleChannels() {
  let idleCount = 0;
  while (idleCount < IDLE_INTERVAL_COUNT) {
    await delay(IDLE_INTERVAL_MS);
    idleCount = pendingRequests.size === 0 ? idleCount + 1 : 0;
  }
}
