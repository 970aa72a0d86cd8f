const DIGEST_LENGTH = 12;

/**
 * Resolves with the version of the consent `texts` in one language, such as
 * "en-3f9a1c0b72de". It is a digest, so it changes with every edit.
 */
export async function deriveConsentVersion({ language, texts }, getSha256Hex) {
  const digest = await getSha256Hex(JSON.stringify(texts));
  return `${language}-${digest.slice(0, DIGEST_LENGTH)}`;
}
