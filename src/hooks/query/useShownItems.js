import { useState } from "react";

/** Returns the first of `items`, which are all in memory. `showMore` adds a page. */
export function useShownItems(items, { initialCount = 3, pageSize = 20 } = {}) {
  const [shownCount, setShownCount] = useState(initialCount);
  return {
    shownItems: items.slice(0, shownCount),
    hasMore: items.length > shownCount,
    showMore: () => setShownCount(shownCount + pageSize),
  };
}
