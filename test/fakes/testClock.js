import { addTeardown } from "../support/common/teardowns.js";

/**
 * A `clock` adapter that follows the real time until `set` stops it. A timer
 * fires after its real delay, or once `advance` has covered that delay.
 */
export function createTestClock() {
  const listeners = new Set();
  const timers = new Set();
  let stopTime = null;
  let advancedMs = 0;
  let wallOffsetMs = 0;
  addTeardown(() => timers.forEach(cancelTimer));

  const getMonotonicTime = () => (stopTime ?? Date.now()) + advancedMs;
  const getTime = () => getMonotonicTime() + wallOffsetMs;
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function cancelTimer(timer) {
    clearTimeout(timer.timeoutId);
    timers.delete(timer);
  }

  function fireTimer(timer) {
    if (timers.has(timer)) {
      cancelTimer(timer);
      timer.callback();
    }
  }

  function startTimer(callback, delayMs) {
    const timer = { callback, remainingMs: delayMs };
    timer.timeoutId = setTimeout(() => fireTimer(timer), delayMs);
    timers.add(timer);
    return () => cancelTimer(timer);
  }

  /** Stops the clock at `instant`. The monotonic time stops, but does not jump. */
  function set(instant) {
    stopTime ??= Date.now();
    wallOffsetMs = new Date(instant).getTime() - getMonotonicTime();
    notifyListeners();
  }

  function advance(durationMs) {
    advancedMs += durationMs;
    for (const timer of timers) {
      timer.remainingMs -= durationMs;
    }
    [...timers]
      .filter(({ remainingMs }) => remainingMs <= 0)
      .forEach(fireTimer);
    notifyListeners();
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getTime,
    getInstant: () => new Date(getTime()).toISOString(),
    getMonotonicTime,
    startTimer,
    subscribe,
    set,
    advance,
    listTimerDelays: () => [...timers].map(({ remainingMs }) => remainingMs),
  };
}
