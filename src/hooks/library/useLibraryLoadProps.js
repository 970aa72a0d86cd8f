import { useTranslation } from "react-i18next";

import { useCollection } from "#hooks/collections/useCollection";

/** Returns the LoadState props of the collection "articles" or "bookmarks". */
export function useLibraryLoadProps(collectionName) {
  const { t } = useTranslation("library");
  const collection = useCollection(collectionName);
  const isLoaded = collection.status === "ready";
  const { status, retry } = isLoaded ? collection.firstPull : collection;

  return {
    status,
    onRetry: retry,
    errorMessage: isLoaded ? t("syncError") : t("readError"),
    offlineTitle: t("offline.title"),
    offlineMessage: t("offline.message"),
  };
}
