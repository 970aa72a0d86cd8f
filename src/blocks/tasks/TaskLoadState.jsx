import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { Skeleton } from "#components/states/Skeleton";

/** Replaces tasks whose `status` is "loading", "offline" or "error". */
export function TaskLoadState({ status, onRetry, rowCount }) {
  const { t } = useTranslation("tasks");

  if (status === "loading") {
    return <Skeleton rowCount={rowCount} />;
  }
  if (status === "offline") {
    return <Notice icon={WifiOff} message={t("errors.offline")} />;
  }
  return (
    <Notice
      tone="danger"
      message={t("errors.notLoaded")}
      actionLabel={t("common:retry")}
      onActionPress={() => onRetry()}
    />
  );
}
