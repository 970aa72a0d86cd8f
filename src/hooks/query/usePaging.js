import { useState } from "react";

/**
 * Pages a list whose items all stay live. Multiply each of its queries' limits by
 * `pageCount`. A listener reads every item again at a new limit, so `loadMore`
 * doubles `pageCount`, which keeps the total reads below twice the final limit.
 */
export function usePaging() {
  const [pageCount, setPageCount] = useState(1);
  return {
    pageCount,
    isFirstPage: pageCount === 1,
    loadMore: () => setPageCount(pageCount * 2),
    resetPaging: () => setPageCount(1),
  };
}
