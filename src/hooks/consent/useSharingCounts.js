import { useQuery } from "@tanstack/react-query";
import { sumBy } from "es-toolkit";

import { omitConflictCopies } from "#domain/conflicts/conflictCopies";
import { useClientServices } from "#hooks/app/useClientServices";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useCollection } from "#hooks/collections/useCollection";
import { useSyncProgress } from "#hooks/collections/useSyncProgress";

function useSharableCollection(name) {
  const { collections } = useClientServices();
  return { ...useCollection(name), ...useSyncProgress(collections[name]) };
}

function countShared(records) {
  return sumBy(records, ({ isPrivate }) => Number(!isPrivate));
}

function countRecords([registrations, responses, goals]) {
  const journal = omitConflictCopies(registrations);
  const sharedCount = countShared(journal);
  return {
    sharedCount,
    privateCount: journal.length - sharedCount,
    sharedResponseCount: countShared(responses),
    sharedGoalCount: countShared(goals),
  };
}

/**
 * Returns how many registrations connecting would share and keep private, and
 * how many responses and goals it would share. `data` is null until they are read
 * from the device and a new pull has added what other devices wrote.
 */
export function useSharingCounts() {
  const isOnline = useIsOnline();
  const { sync } = useClientServices();
  const collections = [
    useSharableCollection("registrations"),
    useSharableCollection("questionnaireResponses"),
    useSharableCollection("goals"),
  ];
  const { isFetched, isFetching, refetch } = useQuery({
    queryKey: ["syncBeforeConsent"],
    queryFn: () =>
      Promise.all(collections.map(({ retry }) => retry())).then(() =>
        sync.syncNow(),
      ),
    enabled: isOnline,
    gcTime: 0,
  });
  const isSettled =
    isFetched &&
    !isFetching &&
    collections.every(({ pullProgress }) => !pullProgress);
  const hasFailed =
    isSettled &&
    collections.some(
      ({ status, syncError }) => status === "error" || syncError !== null,
    );
  const isCounted =
    isSettled &&
    !hasFailed &&
    collections.every(({ isComplete }) => isComplete);
  const countStatus = isCounted ? "ready" : "loading";

  return {
    data: isCounted ? countRecords(collections.map(({ data }) => data)) : null,
    status: hasFailed ? "error" : countStatus,
    retry: () => refetch(),
  };
}
