import { openSettings } from "expo-linking";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";

import { Notice } from "#components/feedback/Notice";
import { useReminderPermission } from "#hooks/reminders/useReminderPermission";

/**
 * Says that notifications are denied. Offers the system's prompt for reminders
 * that were not set on this phone, such as those of an assigned task.
 */
export function NotificationPermissionNotice() {
  const { t } = useTranslation("reminders");
  const { permission, hasReminders, requestPermission } =
    useReminderPermission();

  if (permission === "denied") {
    return (
      <Notice
        icon={BellOff}
        title={t("denied.title")}
        message={t("denied.message")}
        actionLabel={t("denied.action")}
        onActionPress={() => openSettings()}
      />
    );
  }
  if (permission === "undetermined" && hasReminders) {
    return (
      <Notice
        icon={Bell}
        message={t("undetermined.message")}
        actionLabel={t("undetermined.action")}
        onActionPress={requestPermission}
      />
    );
  }
  return null;
}
