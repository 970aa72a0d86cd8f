import { useTranslation } from "react-i18next";

import { EmptyState } from "#components/states/EmptyState";
import { ErrorState } from "#components/states/ErrorState";
import { Skeleton } from "#components/states/Skeleton";
import { useIsOnline } from "#hooks/app/useIsOnline";
import { useLibraryLoadState } from "#hooks/library/useLibraryLoadState";

/**
 * Says why the collection "articles" or "bookmarks" is not on this device yet.
 * Once it is, renders `children`: the caller's own empty state.
 */
export function LibraryLoadGate({ collectionName, children }) {
  const { t } = useTranslation("library");
  const isOnline = useIsOnline();
  const { status, hasCompletedFirstPull, syncError, reload, syncNow } =
    useLibraryLoadState(collectionName);

  if (status === "loading") {
    return <Skeleton />;
  }
  if (status === "error") {
    return <ErrorState message={t("readError")} onRetry={reload} />;
  }
  if (hasCompletedFirstPull) {
    return children;
  }
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t("offline.title")}
        message={t("offline.message")}
      />
    );
  }
  return syncError ? (
    <ErrorState message={t("syncError")} onRetry={syncNow} />
  ) : (
    <Skeleton />
  );
}
