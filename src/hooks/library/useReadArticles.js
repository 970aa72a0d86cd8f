import { useEffect } from "react";
import { useStore } from "zustand";

import { useReportError } from "#hooks/app/useReportError";
import { useUserServices } from "#hooks/app/useUserServices";

/** Returns the ids of the articles opened on this device. They never sync. */
export function useReadArticleIds() {
  const { settings } = useUserServices();
  return useStore(settings.store, (values) => values.readArticleIds);
}

export function useMarkArticleRead(articleId) {
  const reportError = useReportError();
  const { settings } = useUserServices();
  useEffect(() => {
    const { readArticleIds } = settings.getValues();
    if (!readArticleIds.includes(articleId)) {
      // After a failed write, the article is merely suggested again.
      settings
        .update({ readArticleIds: [...readArticleIds, articleId] })
        .catch((error) => reportError("library.markRead", error));
    }
  }, [settings, articleId, reportError]);
}
