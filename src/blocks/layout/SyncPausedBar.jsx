import { useTranslation } from "react-i18next";

import { OfflineBar } from "#components/feedback/OfflineBar";
import { useAppConfig } from "#hooks/app/useAppConfig";
import { useIsOnline } from "#hooks/app/useIsOnline";

export function SyncPausedBar() {
  const { t } = useTranslation("layout");
  const isOnline = useIsOnline();
  const { isUpdateRequired } = useAppConfig();

  if (isUpdateRequired) {
    return <OfflineBar message={t("updateRequired")} />;
  }
  return isOnline ? null : <OfflineBar message={t("offline")} />;
}
