import { useLocales } from "expo-localization";

import { resolveLanguage } from "#domain/language";
import { useDeviceSettings } from "#hooks/app/useSettings";

/** Returns the chosen language, or the device's. */
export function useLanguage() {
  const [{ language }] = useDeviceSettings();
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  return resolveLanguage(language, deviceLanguages);
}
