import { useMutation } from "@tanstack/react-query";
import { unionBy } from "es-toolkit";
import { useMemo } from "react";

import { addDays, toDeviceDate } from "#domain/common/calendar";
import { listSeries } from "#domain/tasks/taskSeries";
import { useToday } from "#hooks/app/useClock";
import { useUserServices } from "#hooks/app/useUserServices";
import { useSharedRecords } from "#hooks/clientDetail/useSharedRecords";
import { combineLoadStates } from "#hooks/query/combineLoadStates";

// The reads of one page: at most 190, whatever the client's history.
const OPEN_TASK_COUNT = 30;
const RECENT_TASK_COUNT = 60;
const OCCURRENCE_COUNT = 100;
// A date can be ticked before it comes.
const EARLY_TICK_DAY_COUNT = 1;

/** Returns the first date whose changes are all in a query's `data`. */
function getFirstCompleteDate({ data, hasMore }, startDate) {
  const oldestRecord = hasMore ? data.at(-1) : null;
  return oldestRecord
    ? addDays(toDeviceDate(oldestRecord.updatedAt), 1)
    : startDate;
}

/**
 * Returns to a therapist the series that they assigned: the open ones, and those
 * that changed from `startDate` on. Format 1 instances arrive as recent tasks.
 * The history is whole from `historyStartDate`, which is later than `startDate`
 * if a query reached its limit. `hasMoreOpenTasks` is true if `data` can lack an
 * open series. `pageCount` multiplies the limits.
 */
export function useAssignedSeries(
  { clientId, startDate, pageCount = 1 },
  options,
) {
  const recent = {
    clientId,
    startDate: addDays(startDate, -EARLY_TICK_DAY_COUNT),
  };
  const openTasks = useSharedRecords(
    "tasks",
    {
      clientId,
      fieldValues: { status: "open", isHidden: false },
      maxCount: OPEN_TASK_COUNT * pageCount,
    },
    options,
  );
  const recentTasks = useSharedRecords(
    "tasks",
    { ...recent, maxCount: RECENT_TASK_COUNT * pageCount },
    options,
  );
  const occurrences = useSharedRecords(
    "taskOccurrences",
    { ...recent, maxCount: OCCURRENCE_COUNT * pageCount },
    options,
  );
  const queries = [openTasks, recentTasks, occurrences];
  const data = useMemo(
    () =>
      listSeries({
        tasks: unionBy(openTasks.data, recentTasks.data, (task) => task.id),
        occurrences: occurrences.data,
      }),
    [openTasks.data, recentTasks.data, occurrences.data],
  );

  return {
    data,
    ...combineLoadStates(queries),
    hasMoreOpenTasks: openTasks.hasMore,
    historyStartDate: [recentTasks, occurrences]
      .map((query) => getFirstCompleteDate(query, startDate))
      .concat(startDate)
      .sort()
      .at(-1),
  };
}

/** Returns the mutation that saves an editor: of `taskId`, or of a new task. */
export function useSaveAssignedTask(clientId, taskId) {
  const { callFunction } = useUserServices();
  const today = useToday();
  return useMutation({
    mutationFn: ({ newTaskId, base, edited }) =>
      taskId
        ? callFunction("editAssignedTask", {
            clientId,
            taskId,
            base,
            edited,
            today,
          })
        : callFunction("assignTask", {
            clientId,
            task: { ...edited, id: newTaskId },
          }),
  });
}

export function useUnassignTask({ id, ownerId }) {
  const { callFunction } = useUserServices();
  return useMutation({
    mutationFn: () =>
      callFunction("unassignTask", { clientId: ownerId, taskId: id }),
  });
}
