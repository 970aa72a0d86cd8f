export const LOCK_TIMEOUT_MS = 60_000;
const MAX_CLOCK_SKEW_MS = 2000;

/**
 * Returns whether the app locks after a time in the background, as measured by
 * two clocks. Anyone can set the wall clock, and the monotonic one can stop
 * while the device sleeps, so the time is unknown if they disagree.
 */
export function isLockDue({ wallElapsedMs, monotonicElapsedMs }) {
  return (
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS ||
    Math.abs(wallElapsedMs - monotonicElapsedMs) > MAX_CLOCK_SKEW_MS
  );
}
