import { useTranslation } from "react-i18next";

import { SessionSummaryCard } from "#blocks/insights/SessionSummaryCard";
import { LoadState } from "#components/states/LoadState";
import {
  getHomeworkStartDate,
  getSessionSummaryRange,
  MAX_SUMMARY_REGISTRATION_COUNT,
} from "#domain/insights/sessionSummary";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useSharedRecords } from "#hooks/clientDetail/useSharedRecords";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useLastSessionStart } from "#hooks/sessions/useLastSession";
import { useAssignedSeries } from "#hooks/tasks/useAssignedTasks";

/** "Since the last session" for the therapist of an active `connection`. */
export function ClientSummary({ connection }) {
  const { t } = useTranslation("sessionRoom");
  const { clientId, therapistId } = connection;
  const now = useCurrentMinute();
  const { data: since, ...lastSessionState } = useLastSessionStart(
    connection.id,
  );
  const { data: registrations, ...registrationsState } = useSharedRecords(
    "registrations",
    {
      clientId,
      ...getSessionSummaryRange({ since, now }),
      maxCount: MAX_SUMMARY_REGISTRATION_COUNT,
    },
    { isPaused: lastSessionState.status !== "ready", isBulk: true },
  );
  const { data: taskSeries, ...tasksState } = useAssignedSeries(
    { clientId, startDate: getHomeworkStartDate({ since, now }) },
    { isPaused: lastSessionState.status !== "ready" },
  );
  const loadState = combineLoadStates([
    lastSessionState,
    registrationsState,
    tasksState,
  ]);

  if (loadState.status !== "ready") {
    return (
      <LoadState
        isInline
        title={t("summary.title")}
        status={loadState.status}
        onRetry={loadState.retry}
      />
    );
  }
  return (
    <SessionSummaryCard
      registrations={registrations}
      sharingClientId={clientId}
      taskSeries={taskSeries}
      homeworkStartDate={tasksState.historyStartDate}
      since={since}
      therapistId={therapistId}
    />
  );
}
