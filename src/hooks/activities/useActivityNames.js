import { useQueries } from "@tanstack/react-query";
import { chunk, noop, uniq } from "es-toolkit";
import { useContext, useMemo, useSyncExternalStore } from "react";

import {
  isStarterActivity,
  MAX_ACTIVITY_COUNT,
} from "#domain/activities/activities";
import { ClientServicesContext } from "#hooks/app/useClientServices";
import { useUserServices } from "#hooks/app/useUserServices";
import { fetchActivityNames } from "#services/activities/activityAccess";

const NAME_STALE_TIME_MS = 60_000;
const NO_RECORDS = [];
const EMPTY_COLLECTION = {
  subscribe: () => noop,
  getRecords: () => NO_RECORDS,
};

const combineResults = (results) => results.flatMap(({ data }) => data ?? []);

/** A registration can sync before its activity, so a missing name is retried. */
function getRefetchInterval(
  { data, dataUpdateCount, errorUpdateCount },
  timeouts,
) {
  if (data?.every(({ name }) => name !== null)) {
    return false;
  }
  const retryCount = Math.max(0, dataUpdateCount + errorUpdateCount - 1);
  return Math.min(
    timeouts.minRetryDelayMs * 2 ** retryCount,
    timeouts.maxRetryDelayMs,
  );
}

function createNameQueries(services, registrations) {
  const clientId = registrations[0]?.clientId;
  const ownIds = uniq(registrations.flatMap(({ activities }) => activities))
    .filter((key) => !isStarterActivity(key))
    .sort();
  return chunk(ownIds, MAX_ACTIVITY_COUNT).map((activityIds) => ({
    queryKey: ["activityNames", clientId, activityIds],
    queryFn: () => fetchActivityNames(services, { clientId, activityIds }),
    gcTime: NAME_STALE_TIME_MS,
    staleTime: NAME_STALE_TIME_MS,
    refetchInterval: ({ state }) =>
      getRefetchInterval(state, services.timeouts),
  }));
}

/**
 * Returns the names of a client's own activities, by id. A client has them all
 * on the phone. A therapist fetches those that `registrations` use.
 */
export function useActivityNames(registrations = NO_RECORDS) {
  const services = useUserServices();
  const collection = useContext(ClientServicesContext)?.collections.activities;
  const { subscribe, getRecords } = collection ?? EMPTY_COLLECTION;
  const localRecords = useSyncExternalStore(subscribe, getRecords);
  const fetchedRecords = useQueries({
    queries: collection ? [] : createNameQueries(services, registrations),
    combine: combineResults,
  });
  const records = collection ? localRecords : fetchedRecords;
  return useMemo(
    () => new Map(records.map(({ id, name }) => [id, name])),
    [records],
  );
}
