import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";

import {
  countActivityUses,
  listActivities,
  suggestActivities,
} from "#domain/activities/activities";
import { useClientServices } from "#hooks/app/useClientServices";
import { useCollection } from "#hooks/collections/useCollection";
import { useRegistrationsSnapshot } from "#hooks/journal/useRegistrationsSnapshot";
import { createActivityId } from "#services/activities/activityAccess";

/** The same as useCollection, with the starter activities added to `data`. */
export function useActivities() {
  const result = useCollection("activities");
  const data = useMemo(() => listActivities(result.data), [result.data]);
  return { ...result, data };
}

/** Takes `{ activity, changes }`. Without `activity`, it creates one. */
export function useSaveActivity() {
  const { activities } = useClientServices().collections;
  return useMutation({
    mutationFn: ({ activity, changes }) =>
      activity
        ? activities.save({ ...activity, ...changes }, { base: activity })
        : activities.save({
            id: createActivityId(),
            isHidden: false,
            ...changes,
          }),
  });
}

/** Returns the keys to offer. Uses are counted once, so no chip moves at a sync. */
export function useSuggestedActivities() {
  const { data: activities } = useActivities();
  const registrations = useRegistrationsSnapshot();
  return useMemo(
    () => suggestActivities(activities, countActivityUses(registrations)),
    [activities, registrations],
  );
}
