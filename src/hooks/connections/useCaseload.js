import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { sortByClientName, sortByLastActivity } from "#domain/caseload";
import { listActiveConnections } from "#domain/connection";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useConnections } from "#hooks/connections/useConnections";
import { fetchLastActivity } from "#services/connections/fetchLastActivity";

const LAST_ACTIVITY_STALE_TIME_MS = 15 * 60_000;

// This order depends on every client, so it is read once, not listened to.
function useLastActivityQuery(connections, { isEnabled }) {
  const services = useUserServices();
  const isFocused = useIsFocused();
  const clientIds = listActiveConnections(connections).map(
    ({ clientId }) => clientId,
  );
  return useQuery({
    queryKey: ["lastActivity", clientIds],
    queryFn: () => fetchLastActivity(services, clientIds),
    enabled: isEnabled && isFocused,
    placeholderData: keepPreviousData,
    staleTime: LAST_ACTIVITY_STALE_TIME_MS,
    gcTime: 0,
  });
}

/**
 * Returns a therapist's active connections in `sortOrder`, "name" or
 * "activity". Only the latter runs `lastActivityQuery`.
 */
export function useCaseload(sortOrder) {
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const { connections, status, retry } = useConnections();
  const isByActivity = sortOrder === "activity";
  const lastActivityQuery = useLastActivityQuery(connections, {
    isEnabled: isByActivity && isOnline,
  });
  const lastActivity = isByActivity ? lastActivityQuery.data : undefined;
  const caseload = useMemo(() => {
    const byName = sortByClientName(
      listActiveConnections(connections),
      language,
    );
    return lastActivity ? sortByLastActivity(byName, lastActivity) : byName;
  }, [connections, language, lastActivity]);

  return {
    caseload,
    status: isOnline ? status : "offline",
    retry,
    lastActivityQuery,
  };
}
