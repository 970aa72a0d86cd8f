import { getCalendars, useLocales } from "expo-localization";

import { resolveCrisisCountries } from "#domain/crisis/crisis";
import { useAccountState } from "#hooks/account/useAccount";
import { useProfileValue } from "#hooks/account/useProfileValue";
import { useAppConfig } from "#hooks/app/useAppConfig";
import { useDeviceSettings } from "#hooks/app/useSettings";

// In any other status the user is known, and may not be the last one.
const ANONYMOUS_STATUSES = ["loading", "storageError", "signedOut"];

/** Returns the result of `resolveCrisisCountries`, and `saveCountry`. */
export function useCrisisCountry() {
  const { status, userServices } = useAccountState();
  const [device, updateDevice] = useDeviceSettings();
  const { crisisLines } = useAppConfig().config;
  const profileCountry = useProfileValue("crisisCountry");
  const lastCountry = ANONYMOUS_STATUSES.includes(status)
    ? device.lastAccountCountry
    : null;
  // Android lists a per-app language first, and that can lack a region.
  const regionCode = useLocales().find(
    (locale) => locale.regionCode,
  )?.regionCode;
  const updateSettings = userServices?.profile.update ?? updateDevice;

  return {
    ...resolveCrisisCountries({
      chosenCountry: profileCountry ?? device.crisisCountry ?? lastCountry,
      timeZone: getCalendars()[0].timeZone,
      regionCode,
      publishedNumbers: crisisLines,
    }),
    saveCountry: (crisisCountry) => updateSettings({ crisisCountry }),
  };
}
