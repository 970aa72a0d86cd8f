import { toInstant } from "#domain/common/calendar";

import { renderScreen } from "./renderScreen.jsx";

/** The date at which renderAtTime stops the clock, a Wednesday. */
export const CLOCK_DATE = "2027-02-10";

/** As renderScreen, with the clock stopped at 10:00 on CLOCK_DATE. */
export function renderAtTime(routeName, { prepareDevice, ...options } = {}) {
  return renderScreen(routeName, {
    ...options,
    prepareDevice(adapters) {
      adapters.clock.set(toInstant(CLOCK_DATE, "10:00"));
      prepareDevice?.(adapters);
    },
  });
}
