// The loaded part of a list: a live `newestPage` and the fetched `olderItems`.
// Every array has the newest item first.

export function createPagedList(newestPage, pageSize) {
  return {
    pageSize,
    newestPage,
    olderItems: [],
    isComplete: newestPage.length < pageSize,
  };
}

export function listItems({ newestPage, olderItems }) {
  return [...newestPage, ...olderItems];
}

export function getOldestItem({ newestPage, olderItems }) {
  return olderItems.at(-1) ?? newestPage.at(-1);
}

/**
 * Replaces the live page. `olderItems` stay only if `newestPage` overlaps the
 * list; otherwise items could be missing between the two.
 */
export function replaceNewestPage(list, newestPage) {
  const items = listItems(list);
  const overlapIndex = items.findIndex(
    ({ id }) => id === newestPage.at(-1)?.id,
  );
  if (overlapIndex === -1 || list.olderItems.length === 0) {
    return createPagedList(newestPage, list.pageSize);
  }
  return { ...list, newestPage, olderItems: items.slice(overlapIndex + 1) };
}

/** Adds the `page` before `cursor`, unless the list no longer ends there. */
export function addOlderPage(list, { cursor, page }) {
  if (getOldestItem(list)?.id !== cursor.id) {
    return list;
  }
  return {
    ...list,
    olderItems: [...list.olderItems, ...page],
    isComplete: page.length < list.pageSize,
  };
}
