import { useStore } from "zustand";

import { useAppServices } from "#hooks/app/useAppServices";
import { useUserServices } from "#hooks/app/useUserServices";

/** Returns `[settings, updateSettings]` for the device-wide settings. */
export function useDeviceSettings() {
  const { deviceSettings } = useAppServices();
  return [useStore(deviceSettings.store), deviceSettings.update];
}

/** Returns `[settings, updateSettings]` for this user on this device. */
export function useUserSettings() {
  const { settings } = useUserServices();
  return [useStore(settings.store), settings.update];
}
