export const LOCK_TIMEOUT_MS = 60_000;
const MAX_CLOCK_SKEW_MS = 2000;

/**
 * Returns whether the time in the background requires a lock. The wall clock is
 * user-settable and the monotonic clock can pause during sleep, so a difference
 * above MAX_CLOCK_SKEW_MS also requires one.
 */
export function isLockDue({ wallElapsedMs, monotonicElapsedMs }) {
  return (
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS ||
    Math.abs(wallElapsedMs - monotonicElapsedMs) > MAX_CLOCK_SKEW_MS
  );
}
