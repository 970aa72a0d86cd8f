import { useMutation } from "@tanstack/react-query";

import { useUserServices } from "#hooks/app/useUserServices";
import { useRecord } from "#hooks/collections/useRecord";
import { useRecords } from "#hooks/collections/useRecords";

export function useBookmarks() {
  const { collections } = useUserServices();
  return useRecords(collections.bookmarks).records;
}

export function useIsBookmarked(articleId) {
  const { collections } = useUserServices();
  return useRecord(collections.bookmarks, articleId).record !== null;
}

/** Returns a mutation that takes whether the article should be bookmarked. */
export function useSetBookmark(articleId) {
  const { collections, userId } = useUserServices();
  return useMutation({
    mutationFn: (isBookmarked) =>
      isBookmarked
        ? collections.bookmarks.save({
            id: articleId,
            userId,
            articleId,
            savedAt: new Date().toISOString(),
          })
        : collections.bookmarks.remove(articleId),
  });
}
