import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useClock } from "#hooks/app/useClock";
import { createArticleSearch } from "#services/library/createArticleSearch";

const NO_SEARCH = { ids: null, isGuess: false };

/**
 * Returns `matchIds`, best first, or null for an empty `searchText`, and
 * whether they are guesses. The index builds only while the calling screen is
 * focused, and nothing matches until `isReady`.
 */
export function useArticleSearch(articles, searchText) {
  const clock = useClock();
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const search = useMemo(
    () => createArticleSearch({ clock, language, t }),
    [clock, language, t],
  );
  const { findArticles, isReady } = useStore(search.store);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      search.update(articles, controller.signal);
      return () => controller.abort();
    }, [search, articles]),
  );

  const { ids, isGuess } = useMemo(
    () => (searchText ? findArticles(searchText) : NO_SEARCH),
    [findArticles, searchText],
  );
  return { matchIds: ids, isGuess, isReady };
}
