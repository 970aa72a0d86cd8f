import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { Skeleton } from "#components/states/Skeleton";

/** Replaces a card or list whose `status` is "loading", "offline" or "error". */
export function InlineLoadState({
  status,
  title,
  offlineMessage,
  errorMessage,
  rowCount = 1,
  onRetry,
}) {
  const { t } = useTranslation("common");

  if (status === "loading") {
    return <Skeleton rowCount={rowCount} />;
  }
  if (status === "offline") {
    const message = offlineMessage ?? t("offlineMessage");
    return <Notice icon={WifiOff} title={title} message={message} />;
  }
  return (
    <Notice
      tone="danger"
      title={title}
      message={errorMessage ?? t("loadFailed")}
      actionLabel={t("retry")}
      onActionPress={() => onRetry()}
    />
  );
}
