import { useMemo } from "react";

import { suggestArticle } from "#domain/library/articleSuggestion";
import { useToday } from "#hooks/app/useClock";
import { useRegistrations } from "#hooks/journal/useRegistrations";
import { useArticles } from "#hooks/library/useArticles";
import { useReadArticleIds } from "#hooks/library/useReadArticles";

/** Returns Home's article, or null while loading or if none is left. */
export function useSuggestedArticle() {
  const { data: articles } = useArticles();
  const { data: registrations, status } = useRegistrations();
  const readArticleIds = useReadArticleIds();
  const today = useToday();

  return useMemo(
    () =>
      status === "loading"
        ? null
        : suggestArticle({ articles, registrations, readArticleIds, today }),
    [status, articles, registrations, readArticleIds, today],
  );
}
