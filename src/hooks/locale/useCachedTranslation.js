import { memoize } from "es-toolkit";
import { useContext } from "react";
import { I18nContext } from "react-i18next";

// Each language has its own i18n instance, so no result becomes stale.
const getTranslator = memoize((i18n) => memoize((key) => i18n.t(key)), {
  cache: new WeakMap(),
});

/**
 * Returns a `t` that takes only a key with its namespace, for labels that repeat
 * in a list's rows. useTranslation copies the i18n instance at each mount.
 */
export function useCachedTranslation() {
  return getTranslator(useContext(I18nContext).i18n);
}
