import { keepPreviousData } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";

import { useIsOnline } from "#hooks/app/useIsOnline";
import { useUserServices } from "#hooks/app/useUserServices";
import { useActiveConnections } from "#hooks/connections/useConnections";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { createBulkRecordsQuery } from "#services/clientDetail/bulkRecordsQuery";
import { createSharedRecordsQuery } from "#services/clientDetail/sharedRecordsQuery";

const EMPTY_RESULT = { records: [], malformedCount: 0, hasMore: false };

/**
 * Returns, to either member, the records that a client shares with their
 * therapist: live, and none while offline or once the connection has ended.
 * `criteria` is `{ clientId, fieldValues?, startDate?, endDate?, maxCount? }`.
 *
 * While other criteria load, or while `isPaused`, `status` is "loading" and
 * `data` keeps the same client's previous records. `isBulk` is for hundreds of
 * records in a collection with `bulkFields`: it is much faster, but has no texts,
 * and reads all records again at each change.
 */
export function useSharedRecords(
  collectionName,
  criteria,
  { isPaused = false, isBulk = false } = {},
) {
  const services = useUserServices();
  const isOnline = useIsOnline();
  const connection = useActiveConnections().data.find(
    ({ clientId }) => clientId === criteria.clientId,
  );
  const isReadable = Boolean(connection) && isOnline;
  const queryCriteria = { ...criteria, therapistId: connection?.therapistId };
  const createQuery = () =>
    isBulk
      ? createBulkRecordsQuery(
          services,
          collectionName,
          queryCriteria,
          connection.summary?.[collectionName].version,
        )
      : createSharedRecordsQuery(services, collectionName, queryCriteria);
  const { data, status, isPlaceholderData, retry } = useLiveQuery(
    isReadable && !isPaused ? createQuery() : null,
    { placeholderData: isReadable ? keepPreviousData : undefined },
  );
  const isCurrent = data?.clientId === criteria.clientId;
  // A bulk result stays "ready" while a newer version of it loads.
  const isRefreshing = isEqual(data?.criteria, queryCriteria);
  const { records, malformedCount, hasMore } = isCurrent ? data : EMPTY_RESULT;

  return {
    data: records,
    status: isPlaceholderData && !isRefreshing ? "loading" : status,
    retry,
    malformedCount,
    hasMore,
  };
}
