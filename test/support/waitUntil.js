import { delay } from "es-toolkit";

const POLL_INTERVAL_MS = 50;

/** Calls `assert` until it stops throwing, and returns its result. */
export async function waitUntil(assert, { timeoutMs = 45_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    try {
      return await assert();
    } catch {
      await delay(POLL_INTERVAL_MS);
    }
  }
  return assert();
}
