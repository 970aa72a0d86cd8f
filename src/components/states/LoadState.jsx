import { useTranslation } from "react-i18next";

import { EmptyState } from "#components/states/EmptyState";
import { ErrorState } from "#components/states/ErrorState";
import { Skeleton } from "#components/states/Skeleton";

/**
 * Fills a screen while `status` is "loading", "error" or "offline", and renders
 * `children` once it is "ready".
 */
export function LoadState({ status, onRetry, children }) {
  const { t } = useTranslation("common");

  switch (status) {
    case "loading":
      return <Skeleton />;
    case "error":
      return <ErrorState message={t("loadFailed")} onRetry={onRetry} />;
    case "offline":
      return (
        <EmptyState
          illustration="offline"
          title={t("offlineTitle")}
          message={t("offlineMessage")}
        />
      );
    default:
      return children;
  }
}
