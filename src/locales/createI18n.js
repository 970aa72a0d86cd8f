// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { en } from "#locales/en";
import { nl } from "#locales/nl";

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: { en, nl },
    lng: language,
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    showSupportNotice: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  // The built-in formatter creates an Intl.NumberFormat for each set of options.
  const numberFormat = new Intl.NumberFormat(language);
  i18n.services.formatter.add("number", (value) => numberFormat.format(value));
  return i18n;
}
