import { keepPreviousData } from "@tanstack/react-query";

import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { usePaging } from "#hooks/query/usePaging";

export const INITIAL_MAX_COUNT = 25;

/** Applies usePaging to one live query, `createQuery(maxCount)`. */
export function useGrowingQuery(createQuery, pageSize = INITIAL_MAX_COUNT) {
  const { pageCount, loadMore } = usePaging();
  const maxCount = pageSize * pageCount;
  const {
    data = [],
    status,
    retry,
  } = useLiveQuery(createQuery(maxCount), {
    placeholderData: keepPreviousData,
  });
  return { data, status, retry, hasMore: data.length === maxCount, loadMore };
}
