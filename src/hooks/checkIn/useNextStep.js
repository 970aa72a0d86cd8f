import { sortBy } from "es-toolkit";
import { useState } from "react";

import { selectNextStep } from "#domain/checkIn/nextStep";
import { suggestArticle } from "#domain/library/articleSuggestion";
import { useToday } from "#hooks/app/useClock";
import { useCollection } from "#hooks/collections/useCollection";
import { useArticles } from "#hooks/library/useArticles";
import { useReadArticleIds } from "#hooks/library/useReadArticles";

/** Returns the `step` to offer after `registration`, and what it may show. */
export function useNextStep(registration) {
  const { data: articles } = useArticles();
  const { data: planItems } = useCollection("safetyPlanItems");
  const today = useToday();
  // Fixed at the first render, so that reading the article offers no second one.
  const [readArticleIds] = useState(useReadArticleIds());
  const article = suggestArticle({
    articles,
    registrations: [registration],
    readArticleIds,
    today,
  });
  const copingStrategies = sortBy(
    planItems.filter(({ section }) => section === "copingStrategies"),
    ["createdAt"],
  );
  const step = selectNextStep(registration, {
    hasCopingStrategies: copingStrategies.length > 0,
    hasArticle: article !== null,
  });
  return { step, article, copingStrategies };
}
