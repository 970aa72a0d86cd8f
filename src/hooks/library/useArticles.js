import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { localizeArticle } from "#domain/library/article";
import { useCollection } from "#hooks/collections/useCollection";
import { useRecord } from "#hooks/collections/useRecord";
import { useSyncServices } from "#hooks/collections/useSyncServices";

const NO_ARTICLES = [];

/** Returns this device's articles in the app's language, in no particular order. */
export function useArticles() {
  const { language } = useTranslation().i18n;
  const { data, status, retry } = useCollection("articles");
  const records = status === "loading" ? NO_ARTICLES : data;
  const articles = useMemo(
    () => records.map((record) => localizeArticle(record, language)),
    [records, language],
  );
  return { data: articles, status, retry };
}

/** Returns an article in the app's language, or null once it is unpublished. */
export function useArticle(articleId) {
  const { language } = useTranslation().i18n;
  const { collections } = useSyncServices();
  const record = useRecord(collections.articles, articleId).data;
  return record && localizeArticle(record, language);
}
