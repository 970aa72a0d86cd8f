import { useUserServices } from "#hooks/app/useUserServices";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";
import { useRegistrations } from "#hooks/journal/useRegistrations";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useLastSessionEnd } from "#hooks/sessions/useEndedSessions";
import { useTasks } from "#hooks/tasks/useTasks";

function useIsSynced(collection) {
  const { hasCompletedFirstPull, unsyncedCount } = useSyncProgress(collection);
  return hasCompletedFirstPull && unsyncedCount === 0;
}

/**
 * Returns the input of a client's session summary, from the device. The
 * therapist has the same figures if `isSynced`.
 */
export function useOwnSummaryData(connectionId) {
  const { collections } = useUserServices();
  const { since, ...lastSessionState } = useLastSessionEnd(connectionId);
  const { registrations, status, reload } = useRegistrations();
  const { tasks, ...tasksState } = useTasks();
  const areRegistrationsSynced = useIsSynced(collections.registrations);
  const areTasksSynced = useIsSynced(collections.tasks);

  return {
    registrations,
    tasks,
    since,
    isSynced: areRegistrationsSynced && areTasksSynced,
    ...combineLoadStates([
      lastSessionState,
      { status, retry: reload },
      tasksState,
    ]),
  };
}
