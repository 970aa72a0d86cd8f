import { useTranslation } from "react-i18next";

import { ScrollingSection } from "#blocks/connections/ScrollingSection";
import { SharedEntriesLabel } from "#blocks/connections/SharedEntriesLabel";
import { InsightsOverview } from "#blocks/insights/InsightsOverview";
import { LoadState } from "#components/states/LoadState";
import { MIN_INSIGHTS_COUNT } from "#domain/insights";
import { useSharedRegistrations } from "#hooks/connections/useSharedRegistrations";
import { useInsightsPeriod } from "#hooks/insights/useInsightsPeriod";

export function ClientInsights({ connection: { clientId } }) {
  const { t } = useTranslation("connections");
  const period = useInsightsPeriod();
  const inRange = useSharedRegistrations({ clientId, ...period.dateRange });
  // Older registrations tell an empty period from too few registrations.
  const hasTooFewInRange =
    inRange.status === "ready" &&
    inRange.registrations.length < MIN_INSIGHTS_COUNT;
  const newest = useSharedRegistrations(
    { clientId, maxCount: MIN_INSIGHTS_COUNT },
    { isPaused: !hasTooFewInRange },
  );
  const { status, retry } = hasTooFewInRange ? newest : inRange;
  const isLoading = status === "loading";

  return (
    <ScrollingSection>
      <SharedEntriesLabel
        label={t("shared.insightsLabel")}
        malformedCount={inRange.malformedCount}
      />
      {isLoading || status === "ready" ? (
        <InsightsOverview
          registrations={inRange.registrations}
          period={period}
          isLoading={isLoading}
          totalCount={Math.max(
            inRange.registrations.length,
            newest.registrations.length,
          )}
        />
      ) : (
        <LoadState status={status} onRetry={retry} />
      )}
    </ScrollingSection>
  );
}
