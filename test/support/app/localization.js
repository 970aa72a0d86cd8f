import { getCalendars, getLocales } from "expo-localization";

import { addTeardown } from "../common/teardowns.js";

/** Sets the time zone that expo-localization reports. `Date` keeps its own. */
export function setDeviceTimeZone(timeZone) {
  const [calendar] = getCalendars();
  getCalendars.mockReturnValue([{ ...calendar, timeZone }]);
  addTeardown(() =>
    getCalendars.mockReturnValue([{ ...calendar, timeZone: undefined }]),
  );
}

/** Sets the locales that expo-localization reports, for the rest of the test. */
export function setDeviceLocales(locales) {
  const previousLocales = getLocales();
  getLocales.mockReturnValue(locales);
  addTeardown(() => getLocales.mockReturnValue(previousLocales));
}
