export const LANGUAGES = ["en", "nl"];

/** `setting` is one of LANGUAGES, or "system" to follow `deviceLanguages`. */
export function resolveLanguage(setting, deviceLanguages) {
  const candidates = [setting, ...deviceLanguages];
  return candidates.find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];
}
