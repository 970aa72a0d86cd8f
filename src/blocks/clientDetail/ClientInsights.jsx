import { useTranslation } from "react-i18next";

import { SharedEntriesLabel } from "#blocks/clientDetail/SharedEntriesLabel";
import { InsightsOverview } from "#blocks/insights/InsightsOverview";
import { ScrollingSection } from "#components/containers/ScrollingSection";
import { Notice } from "#components/feedback/Notice";
import { LoadState } from "#components/states/LoadState";
import { MIN_INSIGHTS_COUNT } from "#domain/insights/insights";
import { useSharedRecords } from "#hooks/clientDetail/useSharedRecords";
import { useInsightsPeriod } from "#hooks/insights/useInsightsPeriod";
import { useSessionDates } from "#hooks/insights/useSessionDates";

const MAX_REGISTRATION_COUNT = 10_000;

export function ClientInsights({ connection: { id, clientId } }) {
  const { t } = useTranslation("clientDetail");
  const period = useInsightsPeriod();
  const sessionDates = useSessionDates(id, period);
  const inRange = useSharedRecords(
    "registrations",
    { clientId, ...period.dateRange, maxCount: MAX_REGISTRATION_COUNT },
    { isBulk: true },
  );
  // Older registrations distinguish an empty period from too few registrations.
  const hasTooFewInRange =
    inRange.status === "ready" && inRange.data.length < MIN_INSIGHTS_COUNT;
  const newest = useSharedRecords(
    "registrations",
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
      {inRange.hasMore && (
        <Notice
          message={t("shared.truncated", { maxCount: MAX_REGISTRATION_COUNT })}
        />
      )}
      {isLoading || status === "ready" ? (
        <InsightsOverview
          registrations={inRange.data}
          sharingClientId={clientId}
          period={period}
          sessionDates={sessionDates}
          isLoading={isLoading}
          totalCount={Math.max(inRange.data.length, newest.data.length)}
        />
      ) : (
        <LoadState status={status} onRetry={retry} />
      )}
    </ScrollingSection>
  );
}
