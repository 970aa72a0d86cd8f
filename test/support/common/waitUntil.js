import { delay } from "es-toolkit";

import { addTeardown } from "./teardowns.js";

export const SERVER_TIMEOUT_MS = 45_000;
const MIN_POLL_INTERVAL_MS = 10;
const MAX_POLL_INTERVAL_MS = 200;
const BACKOFF_FACTOR = 1.4;

let defaultTimeoutMs = SERVER_TIMEOUT_MS;

/** Sets the default `timeoutMs` of `waitUntil` for the rest of the test. */
export function setWaitTimeout(timeoutMs) {
  defaultTimeoutMs = timeoutMs;
  addTeardown(() => {
    defaultTimeoutMs = SERVER_TIMEOUT_MS;
  });
}

/**
 * Calls `assert` until it stops throwing, and returns its result. Only the poll
 * intervals count toward `timeoutMs`, so a loaded machine gets as many attempts.
 */
export async function waitUntil(assert, { timeoutMs = defaultTimeoutMs } = {}) {
  let intervalMs = MIN_POLL_INTERVAL_MS;
  let waitedMs = 0;
  while (waitedMs < timeoutMs) {
    try {
      return await assert();
    } catch {
      await delay(intervalMs);
      waitedMs += intervalMs;
      intervalMs = Math.min(intervalMs * BACKOFF_FACTOR, MAX_POLL_INTERVAL_MS);
    }
  }
  return assert();
}
