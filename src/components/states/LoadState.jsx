import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { EmptyState } from "#components/states/EmptyState";
import { ErrorState } from "#components/states/ErrorState";
import { Skeleton } from "#components/states/Skeleton";

/**
 * Shows a read hook's `status` while it is "loading", "error", "offline" or
 * "outdated", and `children` once it is "ready". It fills a screen or, if
 * `isInline`, replaces one card or list, which `title` names.
 * `rowCount` sizes the skeleton.
 */
export function LoadState({
  status,
  isInline = false,
  title,
  errorMessage,
  offlineTitle,
  offlineMessage,
  rowCount = isInline ? 1 : 3,
  onRetry,
  children,
}) {
  const { t } = useTranslation("common");

  if (status === "loading") {
    return <Skeleton rowCount={rowCount} />;
  }
  if (status === "offline") {
    const message = offlineMessage ?? t("offlineMessage");
    return isInline ? (
      <Notice icon={WifiOff} title={title} message={message} />
    ) : (
      <EmptyState
        illustration="offline"
        title={offlineTitle ?? t("offlineTitle")}
        message={message}
      />
    );
  }
  if (status === "outdated") {
    return isInline ? (
      <Notice title={title} message={t("outdatedMessage")} />
    ) : (
      <EmptyState
        illustration="offline"
        title={t("outdatedTitle")}
        message={t("outdatedMessage")}
      />
    );
  }
  if (status === "error") {
    const message = errorMessage ?? t("loadFailed");
    return isInline ? (
      <Notice
        tone="danger"
        title={title}
        message={message}
        actionLabel={t("retry")}
        onActionPress={() => onRetry()}
      />
    ) : (
      <ErrorState message={message} onRetry={onRetry} />
    );
  }
  return children;
}
