import { useInfiniteQuery } from "@tanstack/react-query";

import { ENDED_SESSION_PAGE_SIZE } from "#domain/session";
import { useUserServices } from "#hooks/app/useUserServices";
import { useLiveQuery } from "#hooks/query/useLiveQuery";
import {
  createEndedSessionsQuery,
  fetchOlderSessions,
} from "#services/sessions/sessionQueries";

function getNextCursor(page) {
  return page.length === ENDED_SESSION_PAGE_SIZE ? page.at(-1) : null;
}

/**
 * Returns the ended sessions of one connection or, if `connectionId` is null, of
 * all: the newest page, which is live, and those that `olderPages.load` added.
 */
export function useEndedSessions(connectionId) {
  const services = useUserServices();
  const {
    data: newestPage = [],
    status,
    retry,
  } = useLiveQuery(
    createEndedSessionsQuery(services, {
      connectionId,
      maxCount: ENDED_SESSION_PAGE_SIZE,
    }),
  );
  const firstCursor = getNextCursor(newestPage);
  const { data, error, isFetching, fetchNextPage } = useInfiniteQuery({
    // Paging restarts when the newest page shifts, so the list has no gap.
    queryKey: ["olderSessions", connectionId, firstCursor?.id],
    queryFn: ({ pageParam: cursor }) =>
      fetchOlderSessions(services, { connectionId, cursor }),
    initialPageParam: firstCursor,
    getNextPageParam: getNextCursor,
    enabled: false,
    gcTime: 0,
  });
  const pages = [newestPage, ...(data?.pages ?? [])];

  return {
    sessions: pages.flat(),
    status,
    retry,
    olderPages: {
      hasMore: getNextCursor(pages.at(-1)) !== null,
      isLoading: isFetching,
      error,
      load: () => fetchNextPage(),
    },
  };
}

/**
 * Returns `since`, the instant at which the connection's last session ended. It
 * is null until a session of this connection has ended.
 */
export function useLastSessionEnd(connectionId) {
  const { data, status, retry } = useLiveQuery(
    createEndedSessionsQuery(useUserServices(), { connectionId, maxCount: 1 }),
  );
  return { since: data?.[0]?.endedAt ?? null, status, retry };
}
