import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";

import { createArticleSearch } from "#services/library/createArticleSearch";

/**
 * Returns `matchIds`, best first, or null for an empty `searchText`. The index
 * builds only while the calling screen is focused. Until `isComplete`, some
 * matches may be missing.
 */
export function useArticleSearch(articles, searchText) {
  const [search] = useState(createArticleSearch);
  const { findIds, isComplete } = useStore(search.store);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      search.update(articles, controller.signal);
      return () => controller.abort();
    }, [search, articles]),
  );

  const matchIds = useMemo(
    () => (searchText ? findIds(searchText) : null),
    [findIds, searchText],
  );
  return { matchIds, isComplete };
}
