import { useTranslation } from "react-i18next";

import { ComparisonChart } from "#components/charts/ComparisonChart";
import { MAX_RATING } from "#domain/attempts/attempt";
import { useFormatters } from "#hooks/locale/useFormatters";

/** Expected against actual, for each of `results` from listResults: one or more. */
export function ResultChart({ results }) {
  const { t } = useTranslation("attempts");
  const { formatDate } = useFormatters();
  const [{ kind, date: startDate }] = results;
  const endDate = results.at(-1).date;

  return (
    <ComparisonChart
      pairs={results.map(({ expectedRating, actualRating }) => ({
        expected: expectedRating,
        actual: actualRating,
      }))}
      maximum={MAX_RATING}
      description={t("results.chart", { count: results.length })}
      expectedLabel={t(`kinds.${kind}.labels.expectedRating`)}
      actualLabel={t(`kinds.${kind}.labels.actualRating`)}
      startLabel={formatDate(startDate)}
      endLabel={endDate === startDate ? null : formatDate(endDate)}
    />
  );
}
