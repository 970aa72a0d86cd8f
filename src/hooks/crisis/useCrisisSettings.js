import { useLocales } from "expo-localization";
import { useStore } from "zustand";

import { resolveCrisisCountry } from "#domain/crisis";
import { useAppServices } from "#hooks/app/useAppServices";
import { useAccountState } from "#hooks/auth/useAccount";
import { selectProfile } from "#services/profile/createProfileService";

/**
 * Returns the country and the user's own numbers: the profile's while a user is
 * signed in, with what was entered while signed out as the fallback.
 */
export function useCrisisSettings() {
  const { deviceSettings } = useAppServices();
  const profileService = useAccountState().userServices?.profile;
  // Android lists a per-app language first, and that can lack a region.
  const regionCode = useLocales().find(
    (locale) => locale.regionCode,
  )?.regionCode;
  const device = useStore(deviceSettings.store);
  const profileState = useStore(profileService?.store ?? deviceSettings.store);
  const profile = profileService ? selectProfile(profileState) : {};

  // The device also keeps the country, for the moments before a profile loads.
  async function saveCountry(crisisCountry) {
    await Promise.all([
      deviceSettings.update({ crisisCountry }),
      profileService?.update({ crisisCountry }),
    ]);
  }

  /** `name` is "gpPhone" or "customCrisisPhone". */
  async function savePhoneNumber(name, phoneNumber) {
    await profileService?.update({ [name]: phoneNumber });
    await deviceSettings.update({
      [name]: profileService ? null : phoneNumber,
    });
  }

  return {
    country: resolveCrisisCountry({
      chosenCountry: profile.crisisCountry ?? device.crisisCountry,
      regionCode,
    }),
    gpPhone: profile.gpPhone ?? device.gpPhone,
    customCrisisPhone: profile.customCrisisPhone ?? device.customCrisisPhone,
    saveCountry,
    savePhoneNumber,
  };
}
