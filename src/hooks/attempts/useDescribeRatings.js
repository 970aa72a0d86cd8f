import { useTranslation } from "react-i18next";

import { getTaskKind } from "#domain/tasks/taskKinds";

const RATING_NAMES = ["expectedRating", "actualRating"];

/** Returns a function that gives "Expected 2 · Turned out 5" for a result. */
export function useDescribeRatings() {
  const { t } = useTranslation("attempts");

  return function describeRatings(result, formatRating = String) {
    const names = getTaskKind(result).ratingDirection ? RATING_NAMES : [];
    return names
      .filter((name) => result[name] !== null)
      .map((name) => {
        const label = t(`kinds.${result.kind}.labels.${name}`);
        return `${label} ${formatRating(result[name])}`;
      })
      .join(" · ");
  };
}
