import { useMutation } from "@tanstack/react-query";

import { useCollection } from "#hooks/collections/useCollection";
import { useRecord } from "#hooks/collections/useRecord";
import { useSyncServices } from "#hooks/collections/useSyncServices";

export function useBookmarks() {
  return useCollection("bookmarks");
}

export function useIsBookmarked(articleId) {
  const { collections } = useSyncServices();
  return useRecord(collections.bookmarks, articleId).data !== null;
}

/** Returns a mutation that takes whether the article should be bookmarked. */
export function useSetBookmark(articleId) {
  const { collections, userId, clock } = useSyncServices();
  return useMutation({
    mutationFn: (isBookmarked) =>
      isBookmarked
        ? collections.bookmarks.save({
            id: articleId,
            userId,
            articleId,
            savedAt: clock.getInstant(),
            // A tombstone's revision, without which a later removal would conflict.
            revision:
              collections.bookmarks.getStoredRecord(articleId)?.revision,
          })
        : collections.bookmarks.remove(articleId),
  });
}
