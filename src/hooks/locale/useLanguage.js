import { useLocales } from "expo-localization";

import { resolveLanguage } from "#domain/common/language";
import { useProfileValue } from "#hooks/account/useProfileValue";

/** Returns the language that the signed-in user chose, or the device's. */
export function useLanguage() {
  const language = useProfileValue("appLanguage");
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  return resolveLanguage(language, deviceLanguages);
}
