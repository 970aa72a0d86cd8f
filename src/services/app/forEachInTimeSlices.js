import { delay } from "es-toolkit";

const TIME_SLICE_MS = 12;

/**
 * Calls `callback(item)` for each of `items` until `signal` aborts, and yields to
 * the event loop every TIME_SLICE_MS.
 */
export async function forEachInTimeSlices(items, callback, { clock, signal }) {
  let deadline = 0;
  for (const item of items) {
    if (clock.getMonotonicTime() >= deadline) {
      await delay(0);
      deadline = clock.getMonotonicTime() + TIME_SLICE_MS;
    }
    if (signal.aborted) {
      return;
    }
    callback(item);
  }
}
