import { hashKey, skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";

const DISABLED_QUERY_KEY = ["disabled"];

function getStatus({ value, errorCode }, isOnline) {
  const isUnreachable = errorCode === "unavailable";
  if (errorCode && !isUnreachable) {
    return "error";
  }
  if (value !== undefined) {
    return "ready";
  }
  return isOnline && !isUnreachable ? "loading" : "offline";
}

/**
 * Observes `liveQuery`, a service's `{ queryKey, subscribe }`, or nothing if it
 * is null. `status` is "loading", "ready", "error", or "offline" when there is
 * neither data nor a connection. `options` go to React Query's `useQuery`.
 */
export function useLiveQuery(liveQuery, options) {
  const { liveQueries } = useUserServices();
  const isOnline = useIsOnline();
  const queryKey = liveQuery?.queryKey ?? DISABLED_QUERY_KEY;
  const queryHash = hashKey(queryKey);
  const { data: result = {}, isPlaceholderData } = useQuery({
    ...options,
    queryKey,
    queryFn: skipToken,
  });

  useEffect(
    () => (liveQuery ? liveQueries.observeQuery(liveQuery) : undefined),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- queryHash identifies liveQuery
    [liveQueries, queryHash],
  );

  return {
    data: result.value,
    status: getStatus(result, isOnline),
    errorCode: result.errorCode ?? null,
    isPlaceholderData,
    retry: () => liveQueries.restartListener(liveQuery),
  };
}
