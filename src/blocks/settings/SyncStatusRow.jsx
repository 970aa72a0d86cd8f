import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { ListRow } from "#components/lists/ListRow";
import { useSyncStatus } from "#hooks/settings/useSyncStatus";

const ICONS_BY_STATUS = {
  synced: CloudCheck,
  syncing: RefreshCw,
  failed: CloudAlert,
  offline: CloudOff,
  outdated: CloudOff,
};

export function SyncStatusRow({ isHiddenWhenEmpty = false }) {
  const { t } = useTranslation("settings");
  const { status, pendingCount, syncNow } = useSyncStatus();

  if (isHiddenWhenEmpty && pendingCount === 0) {
    return null;
  }
  return (
    <ListRow
      icon={ICONS_BY_STATUS[status]}
      label={t(`sync.statuses.${status}`)}
      description={t("sync.unsynced", { count: pendingCount })}
      onPress={status === "failed" ? syncNow : undefined}
    />
  );
}
