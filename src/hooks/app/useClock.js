import dayjs from "dayjs";
import { useSyncExternalStore } from "react";

import { toDeviceDate } from "#domain/common/calendar";
import { useAppServices } from "#hooks/app/useAppServices";

/** Returns the clock adapter, for reading the time in an event handler. */
export function useClock() {
  return useAppServices().adapters.clock;
}

/** Returns the device's date, and renders again when it changes. */
export function useToday() {
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () =>
    toDeviceDate(clock.getTime()),
  );
}

/** Returns the instant at which the current minute began. */
export function useCurrentMinute() {
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () =>
    dayjs(clock.getTime()).startOf("minute").toISOString(),
  );
}
