import { keepPreviousData } from "@tanstack/react-query";

import { useLiveQuery } from "#hooks/query/useLiveQuery";
import { usePaging } from "#hooks/query/usePaging";

export const INITIAL_MAX_COUNT = 25;

/** Applies usePaging to one live query, `createQuery(maxCount)`. */
export function useGrowingQuery(createQuery) {
  const { pageCount, loadMore } = usePaging();
  const maxCount = INITIAL_MAX_COUNT * pageCount;
  const {
    data = [],
    status,
    retry,
  } = useLiveQuery(createQuery(maxCount), {
    placeholderData: keepPreviousData,
  });
  return { data, status, retry, hasMore: data.length === maxCount, loadMore };
}
