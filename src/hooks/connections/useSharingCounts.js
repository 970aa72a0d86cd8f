import { useQuery } from "@tanstack/react-query";
import { sumBy } from "es-toolkit";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useJournalSync } from "#hooks/journal/useJournalSync";
import { useRegistrations } from "#hooks/journal/useRegistrations";

function countRegistrations(registrations) {
  const privateCount = sumBy(registrations, ({ isPrivate }) =>
    Number(isPrivate),
  );
  return { privateCount, sharedCount: registrations.length - privateCount };
}

/**
 * Returns how many registrations connecting would share and keep private.
 * `counts` is null until the whole journal is read from the device and a new
 * pull has added what other devices wrote.
 */
export function useSharingCounts() {
  const isOnline = useIsOnline();
  const { registrations, status, isComplete, reload } = useRegistrations();
  const { syncNow, syncError, pullProgress } = useJournalSync();
  const { isFetched, isFetching, refetch } = useQuery({
    queryKey: ["syncBeforeConsent"],
    queryFn: () => reload().then(syncNow),
    enabled: isOnline,
    gcTime: 0,
  });
  const isSettled = isFetched && !isFetching && !pullProgress;
  const hasFailed = isSettled && (status === "error" || syncError !== null);
  const isCounted = isSettled && !hasFailed && isComplete;

  return {
    counts: isCounted ? countRegistrations(registrations) : null,
    hasFailed,
    retry: () => refetch(),
  };
}
