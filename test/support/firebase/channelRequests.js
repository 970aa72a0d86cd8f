// The emulator, unlike Firestore, can miss a write that commits while it adds a
// listener. It also keeps a listener whose removal it has not received when the
// channel closes, and slows down with each one. So tests wait for the SDK's
// messages to be answered before they write, and before they close a client.
import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

const pendingRequests = new Set();

/** Records a request that carries the Firestore SDK's messages. */
export function trackChannelRequest(request) {
  pendingRequests.add(request);
  request.addEventListener("loadend", () => pendingRequests.delete(request));
}

/** Resolves when no message has been unanswered for `idleMs`. */
export async function waitForIdleChannels({ idleMs = 20 } = {}) {
  let elapsedIdleMs = 0;
  while (elapsedIdleMs < idleMs) {
    await delay(POLL_INTERVAL_MS);
    elapsedIdleMs =
      pendingRequests.size === 0 ? elapsedIdleMs + POLL_INTERVAL_MS : 0;
  }
}
