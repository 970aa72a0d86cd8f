import { useMutation, useQuery } from "@tanstack/react-query";
import { chunk } from "es-toolkit";
import { useEffect } from "react";

import { countNewRecords, SUMMARY_BATCH_SIZE } from "#domain/caseload/summary";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useActiveConnections } from "#hooks/connections/useConnections";

const RETRY_INTERVAL_MS = 30_000;

/** Asks the server for the summary of each active connection that has none. */
export function useMissingSummaries() {
  const { callFunction } = useUserServices();
  const isOnline = useIsOnline();
  const missingIds = useActiveConnections()
    .data.filter(({ summary }) => !summary)
    .map(({ id }) => id);
  const isEnabled = isOnline && missingIds.length > 0;

  async function createSummaries({ signal }) {
    for (const connectionIds of chunk(missingIds, SUMMARY_BATCH_SIZE)) {
      await callFunction("updateSummaries", { connectionIds }, { signal });
    }
    return null;
  }

  const { isError, refetch } = useQuery({
    queryKey: ["missingSummaries"],
    queryFn: createSummaries,
    enabled: isEnabled,
    refetchInterval: RETRY_INTERVAL_MS,
  });
  return { hasFailed: isEnabled && isError, retry: () => refetch() };
}

/** Marks a client's new records as reviewed. After a failure they stay new. */
export function useMarkAsReviewed(connection, { isEnabled }) {
  const { callFunction } = useUserServices();
  const isOnline = useIsOnline();
  const newCount = countNewRecords(connection?.summary);
  const { mutate } = useMutation({
    mutationFn: () =>
      callFunction("updateSummaries", {
        connectionIds: [connection.id],
        isReviewed: true,
      }),
  });

  useEffect(() => {
    if (isEnabled && isOnline && newCount > 0) {
      mutate();
    }
  }, [isEnabled, isOnline, newCount, mutate]);
}
