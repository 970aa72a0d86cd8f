import { memoize } from "es-toolkit";
import { useContext } from "react";
import { I18nContext } from "react-i18next";

function createTranslator(i18n) {
  const translate = memoize(({ key, options }) => i18n.t(key, options), {
    getCacheKey: ({ key, options }) =>
      options ? key + JSON.stringify(options) : key,
  });
  return (key, options) => translate({ key, options });
}

// Each language has its own i18n instance, so no result becomes stale.
const getTranslator = memoize(createTranslator, { cache: new WeakMap() });

/**
 * Returns a memoised `t` for the labels that repeat in a list's rows, where
 * useTranslation would copy the i18n instance at each mount. A key includes its
 * namespace. Pass no user text as an option: the cache outlives a sign-out.
 */
export function useCachedTranslation() {
  return getTranslator(useContext(I18nContext).i18n);
}
