import { useMemo } from "react";

import { useSharedRecords } from "#hooks/clientDetail/useSharedRecords";
import { useCollection } from "#hooks/collections/useCollection";
import { combineLoadStates } from "#hooks/query/combineLoadStates";
import { useTaskSeriesList } from "#hooks/tasks/useTasks";

const SHARED_GOAL_COUNT = 50;
export const SHARED_RESPONSE_COUNT = 40;

/**
 * Returns what a client's progress is made of, from the device. `data` can lack
 * records of other devices until `firstPull` is "ready".
 */
export function useOwnProgress() {
  const goals = useCollection("goals");
  const responses = useCollection("questionnaireResponses");
  const registrations = useCollection("registrations");
  const planItems = useCollection("safetyPlanItems");
  const tasks = useCollection("tasks");
  const occurrences = useCollection("taskOccurrences");
  const { data: seriesList } = useTaskSeriesList();
  const collections = [
    goals,
    responses,
    registrations,
    planItems,
    tasks,
    occurrences,
  ];
  const data = useMemo(
    () => ({
      goals: goals.data,
      responses: responses.data,
      registrations: registrations.data,
      safetyPlanItems: planItems.data,
      seriesList,
    }),
    [
      goals.data,
      responses.data,
      registrations.data,
      planItems.data,
      seriesList,
    ],
  );

  return {
    data,
    ...combineLoadStates(collections),
    firstPull: combineLoadStates(collections.map(({ firstPull }) => firstPull)),
  };
}

/**
 * Returns to a therapist a client's newest shared `goals` and `responses`, with
 * the baseline of each scale among those. `pageCount` multiplies the limits.
 */
export function useSharedProgress(clientId, { pageCount = 1 } = {}) {
  const goals = useSharedRecords("goals", {
    clientId,
    maxCount: SHARED_GOAL_COUNT * pageCount,
  });
  const responses = useSharedRecords("questionnaireResponses", {
    clientId,
    maxCount: SHARED_RESPONSE_COUNT * pageCount,
  });

  return {
    data: { goals: goals.data, responses: responses.data },
    ...combineLoadStates([goals, responses]),
    hasMore: goals.hasMore || responses.hasMore,
    malformedCount: goals.malformedCount + responses.malformedCount,
  };
}
