import { useMutation } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import {
  addOlderPage,
  createPagedList,
  getOldestItem,
  listItems,
  replaceNewestPage,
} from "#domain/common/pagedList";
import { useLiveQuery } from "#hooks/query/useLiveQuery";

const EMPTY_PAGE = [];

/**
 * Returns a list, newest first: the `newestPage`, which `liveQuery` keeps up to
 * date, then the pages that `olderPages.loadMore` has added through
 * `fetchOlderPage(oldestItem)`. Those are read once, so items must be immutable.
 * For items that can change or be unshared, use usePaging.
 */
export function usePagedQuery(liveQuery, { pageSize, fetchOlderPage }) {
  const {
    data: newestPage = EMPTY_PAGE,
    status,
    retry,
  } = useLiveQuery(liveQuery);
  const [list, setList] = useState(() => createPagedList(newestPage, pageSize));
  if (list.newestPage !== newestPage) {
    setList(replaceNewestPage(list, newestPage));
  }
  const data = useMemo(() => listItems(list), [list]);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (cursor) => fetchOlderPage(cursor),
    onSuccess: (page, cursor) =>
      setList((current) => addOlderPage(current, { cursor, page })),
  });
  const hasMore = !list.isComplete;

  function loadMore() {
    if (hasMore && !isPending) {
      mutate(getOldestItem(list));
    }
  }

  return {
    data,
    status,
    retry,
    newestPage,
    olderPages: { hasMore, isLoading: isPending, error, loadMore },
  };
}
