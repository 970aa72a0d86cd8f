import { useTranslation } from "react-i18next";

import { SessionSummaryCard } from "#blocks/insights/SessionSummaryCard";
import { Notice } from "#components/feedback/Notice";
import { LoadState } from "#components/states/LoadState";
import { useOwnSummaryData } from "#hooks/sessionRoom/useOwnSummaryData";

/** "Since the last session" for the client of an active `connection`. */
export function OwnSummary({ connection }) {
  const { t } = useTranslation("sessionRoom");
  const { data, status, retry, isSynced } = useOwnSummaryData(connection.id);

  if (status !== "ready") {
    return (
      <LoadState
        isInline
        title={t("summary.title")}
        status={status}
        onRetry={retry}
      />
    );
  }
  return (
    <>
      <SessionSummaryCard {...data} therapistId={connection.therapistId} />
      {!isSynced && <Notice message={t("summary.unsynced")} />}
    </>
  );
}
