import { useTranslation } from "react-i18next";

import { EmptyState } from "#components/states/EmptyState";
import { ErrorState } from "#components/states/ErrorState";
import { Skeleton } from "#components/states/Skeleton";

/** Fills a screen that has no session to show. `children` show once "ready". */
export function ScreenLoadState({ status, retry, children }) {
  const { t } = useTranslation("sessions");

  switch (status) {
    case "loading":
      return <Skeleton />;
    case "error":
      return <ErrorState message={t("load.failed")} onRetry={retry} />;
    case "offline":
      return (
        <EmptyState
          illustration="offline"
          title={t("load.offlineTitle")}
          message={t("load.offline")}
        />
      );
    default:
      return children;
  }
}
