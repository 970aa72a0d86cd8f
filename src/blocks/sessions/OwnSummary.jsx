import { useTranslation } from "react-i18next";

import { SessionSummaryCard } from "#blocks/insights/SessionSummaryCard";
import { CardLoadState } from "#blocks/sessions/CardLoadState";
import { Notice } from "#components/feedback/Notice";
import { useOwnSummaryData } from "#hooks/sessions/useOwnSummaryData";

/** "Since the last session" for the client of an active `connection`. */
export function OwnSummary({ connection }) {
  const { t } = useTranslation("sessions");
  const { registrations, tasks, since, isSynced, ...loadState } =
    useOwnSummaryData(connection.id);

  if (loadState.status !== "ready") {
    return <CardLoadState title={t("summary.title")} {...loadState} />;
  }
  return (
    <>
      <SessionSummaryCard
        registrations={registrations}
        tasks={tasks}
        since={since}
        therapistId={connection.therapistId}
      />
      {!isSynced && <Notice message={t("summary.unsynced")} />}
    </>
  );
}
