import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import { deriveConsentVersion } from "#domain/consent/consentVersion";

/** Resolves with the version of the consent text that `i18n` shows. */
export function getConsentVersion(i18n) {
  const { language } = i18n;
  return deriveConsentVersion(
    { language, texts: i18n.getResourceBundle(language, "consent") },
    (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  );
}
