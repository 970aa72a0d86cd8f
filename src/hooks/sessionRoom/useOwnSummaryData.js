import { useClientServices } from "#hooks/app/useClientServices";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";
import { useRegistrations } from "#hooks/journal/useRegistrations";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useLastSessionStart } from "#hooks/sessions/useLastSession";
import { useTaskSeriesList } from "#hooks/tasks/useTasks";

/**
 * Returns the input of a client's session summary, from the device. The
 * therapist has the same figures if `isSynced`.
 */
export function useOwnSummaryData(connectionId) {
  const { collections } = useClientServices();
  const lastSessionStart = useLastSessionStart(connectionId);
  const journal = useRegistrations();
  const tasks = useTaskSeriesList();
  const unsyncedCount =
    useSyncProgress(collections.registrations).unsyncedCount +
    useSyncProgress(collections.tasks).unsyncedCount +
    useSyncProgress(collections.taskOccurrences).unsyncedCount;

  return {
    data: {
      registrations: journal.data,
      taskSeries: tasks.data,
      since: lastSessionStart.data,
    },
    ...combineLoadStates([lastSessionStart, journal, tasks]),
    isSynced: journal.isComplete && tasks.isComplete && unsyncedCount === 0,
  };
}
