import { useTranslation } from "react-i18next";

import { InsightCard } from "#blocks/insights/InsightCard";
import { ExpandableList } from "#blocks/progress/ExpandableList";
import { ResponseRow } from "#blocks/questionnaires/ResponseRow";
import { ScoreSummary } from "#blocks/questionnaires/ScoreSummary";
import { ScoreChart } from "#components/charts/ScoreChart";
import { Card } from "#components/containers/Card";
import { Stack } from "#components/containers/Stack";
import { AppText } from "#components/texts/AppText";
import { SectionHeader } from "#components/texts/SectionHeader";
import { getScaleSeries } from "#domain/progress/scoreChart";
import { listScales } from "#domain/questionnaires/scales";
import { useFormatters } from "#hooks/locale/useFormatters";

function ScaleCard({ scale, sessionDates, onResponsePress }) {
  const { t } = useTranslation("questionnaires");
  const { formatDate } = useFormatters();
  const { responses, scoredResponses, latest } = scale;

  return (
    <InsightCard
      title={latest.title}
      description={t(`directions.${latest.direction}`)}
    >
      <ScoreSummary response={latest} responses={responses} />
      {scoredResponses.length > 0 && (
        <ScoreChart
          series={getScaleSeries(scale, t)}
          markerDates={sessionDates}
          markerLabel={t("chart.session")}
          formatDate={formatDate}
          description={t("chart.description", {
            count: scoredResponses.length,
          })}
        />
      )}
      <ExpandableList
        title={latest.title}
        items={[...responses].reverse()}
        renderItem={(response) => (
          <ResponseRow response={response} onPress={onResponsePress} />
        )}
      />
    </InsightCard>
  );
}

/** A card with a chart for each scale in `responses`, for both roles. */
export function ScoreSection({ responses, emptyMessage, ...cardProps }) {
  const { t } = useTranslation("questionnaires");

  return (
    <Stack>
      <SectionHeader title={t("title")} />
      {listScales(responses).map((scale) => (
        <ScaleCard key={scale.id} scale={scale} {...cardProps} />
      ))}
      {responses.length === 0 ? (
        <Card>
          <AppText color="secondaryText">{emptyMessage}</AppText>
        </Card>
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t("noDiagnosis")}
        </AppText>
      )}
    </Stack>
  );
}
