// A closed Firestore channel can leave a long poll and two timers behind. When
// either ends, the channel reconnects, which keeps the Jest worker alive.
const HEALTH_CHECK_DELAY_MS = 10_000;
const CHANNEL_TIMEOUT_MS = 45_000;

const timers = [];
const requests = new Set();

export function trackTimer(timer, delayMs) {
  if ([HEALTH_CHECK_DELAY_MS, CHANNEL_TIMEOUT_MS].includes(delayMs)) {
    timers.push(timer.unref());
  }
}

export function trackRequest(request) {
  requests.add(request);
  request.addEventListener("loadend", () => requests.delete(request));
}

/** Call this once every client is closed. */
export function stopClosedChannels() {
  for (const timer of timers.splice(0)) {
    timer.close();
  }
  for (const request of requests) {
    request.onreadystatechange = null;
  }
  requests.clear();
}
