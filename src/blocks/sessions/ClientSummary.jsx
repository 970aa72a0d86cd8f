import { useTranslation } from "react-i18next";

import { SessionSummaryCard } from "#blocks/insights/SessionSummaryCard";
import { CardLoadState } from "#blocks/sessions/CardLoadState";
import { getSessionSummaryRange } from "#domain/sessionSummary";
import { useCurrentMinute } from "#hooks/app/useClock";
import { useSharedRegistrations } from "#hooks/connections/useSharedRegistrations";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useLastSessionEnd } from "#hooks/sessions/useEndedSessions";
import { useAssignedTasks } from "#hooks/tasks/useAssignedTasks";

/** "Since the last session" for the therapist of an active `connection`. */
export function ClientSummary({ connection }) {
  const { t } = useTranslation("sessions");
  const { clientId, therapistId } = connection;
  const now = useCurrentMinute();
  const { since, ...lastSessionState } = useLastSessionEnd(connection.id);
  const { registrations, ...registrationsState } = useSharedRegistrations(
    { clientId, ...getSessionSummaryRange({ since, now }) },
    { isPaused: lastSessionState.status !== "ready" },
  );
  const { tasks, ...tasksState } = useAssignedTasks(clientId);
  const loadState = combineLoadStates([
    lastSessionState,
    registrationsState,
    tasksState,
  ]);

  if (loadState.status !== "ready") {
    return <CardLoadState title={t("summary.title")} {...loadState} />;
  }
  return (
    <SessionSummaryCard
      registrations={registrations}
      tasks={tasks}
      since={since}
      therapistId={therapistId}
    />
  );
}
