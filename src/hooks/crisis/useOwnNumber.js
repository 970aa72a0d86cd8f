import { useAccountState } from "#hooks/account/useAccount";
import { useProfileValue } from "#hooks/account/useProfileValue";
import { useDeviceSettings } from "#hooks/app/useSettings";

/**
 * Returns the user's `phoneNumber` for `name`, one of OWN_NUMBER_NAMES.
 * `conflictingNumber` is a different one that was entered while signed out, or
 * null. Saving removes it.
 */
export function useOwnNumber(name) {
  const profile = useAccountState().userServices?.profile;
  const profileNumber = useProfileValue(name);
  const [{ [name]: deviceNumber }, updateDevice] = useDeviceSettings();
  const phoneNumber = profileNumber ?? deviceNumber;

  async function savePhoneNumber(newNumber) {
    await profile?.update({ [name]: newNumber });
    await updateDevice({ [name]: profile ? null : newNumber });
  }

  return {
    phoneNumber,
    conflictingNumber: deviceNumber === phoneNumber ? null : deviceNumber,
    savePhoneNumber,
  };
}
