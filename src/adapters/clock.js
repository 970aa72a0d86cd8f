import { AppState } from "react-native";

const TICK_INTERVAL_MS = 20_000;

export const clock = {
  /** Returns the milliseconds since the epoch. */
  getTime: () => Date.now(),
  /** Returns the current time as an ISO 8601 string in UTC. */
  getInstant: () => new Date().toISOString(),
  /** Returns milliseconds that a change of the device's time does not affect. */
  getMonotonicTime: () => performance.now(),

  /** Calls `callback` after `delayMs`. Returns the function that cancels it. */
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },

  /** Calls `listener` every TICK_INTERVAL_MS, and when the app state changes. */
  subscribe(listener) {
    const intervalId = setInterval(listener, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", listener);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  },
};
