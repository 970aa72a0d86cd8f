import dayjs from "dayjs";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { toDeviceDate } from "#domain/calendar";

const CLOCK_INTERVAL_MS = 20_000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, CLOCK_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the device's date, and renders again when it changes. */
export function useToday() {
  return useSyncExternalStore(subscribeToClock, () => toDeviceDate(new Date()));
}

/** Returns the instant at which the current minute began. */
export function useCurrentMinute() {
  return useSyncExternalStore(subscribeToClock, () =>
    dayjs().startOf("minute").toISOString(),
  );
}
