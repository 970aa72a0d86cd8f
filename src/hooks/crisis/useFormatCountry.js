import { useTranslation } from "react-i18next";

import { useAppConfig } from "#hooks/app/useAppConfig";

/** Returns `formatCountry(country)`, which gives its built-in or published name. */
export function useFormatCountry() {
  const { t, i18n } = useTranslation("crisis");
  const { crisisLines } = useAppConfig().config;

  return function formatCountry(country) {
    const key = `crisis:countries.${country}`;
    return i18n.exists(key)
      ? t(key)
      : (crisisLines[country].countryNames?.[i18n.language] ?? country);
  };
}
