import { useUserServices } from "#hooks/app/useUserServices";
import { useRecord } from "#hooks/collections/useRecord";
import { useRecords } from "#hooks/collections/useRecords";

const NO_ARTICLES = [];

/** Returns the articles on this device, in no particular order. */
export function useArticles() {
  const { collections } = useUserServices();
  const { records, status, reload } = useRecords(collections.articles);
  const articles = status === "loading" ? NO_ARTICLES : records;
  return { articles, status, reload };
}

/** Returns null once the article is unpublished. */
export function useArticle(articleId) {
  const { collections } = useUserServices();
  return useRecord(collections.articles, articleId).record;
}
