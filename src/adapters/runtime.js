import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

const getTimeZone = () => getCalendars()[0].timeZone;

/**
 * Returns the adapter of the JavaScript runtime. Create it at launch: Hermes
 * caches the time zone of `Date` then, and only a new runtime reads it again.
 */
export function createRuntime() {
  const launchTimeZone = getTimeZone();
  return {
    isTimeZoneStale: () => getTimeZone() !== launchTimeZone,
    reload: () => reloadAppAsync(),
  };
}
