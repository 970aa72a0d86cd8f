import { useTranslation } from "react-i18next";

import { EmptyState } from "#components/states/EmptyState";
import { ErrorState } from "#components/states/ErrorState";
import { Skeleton } from "#components/states/Skeleton";

/** Renders `children` if a live query's `status` is "ready", or else why not. */
export function ConnectionLoadState({ status, onRetry, children }) {
  const { t } = useTranslation("connections");

  switch (status) {
    case "loading":
      return <Skeleton />;
    case "error":
      return <ErrorState message={t("loadState.error")} onRetry={onRetry} />;
    case "offline":
      return (
        <EmptyState
          illustration="offline"
          title={t("loadState.offlineTitle")}
          message={t("loadState.offlineMessage")}
        />
      );
    default:
      return children;
  }
}
