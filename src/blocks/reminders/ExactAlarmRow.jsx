import { openSettings, sendIntent } from "expo-linking";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ListRow } from "#components/lists/ListRow";
import { useReportError } from "#hooks/app/useReportError";

const EXACT_ALARM_INTENT = "android.settings.REQUEST_SCHEDULE_EXACT_ALARM";
const ANDROID_14_API_LEVEL = 34;

/** expo-notifications does not expose the exact alarm permission's status. */
export function isExactAlarmDeniedByDefault() {
  return Platform.OS === "android" && Platform.Version >= ANDROID_14_API_LEVEL;
}

/** Opens Android's setting that lets reminders fire at their exact time. */
export function ExactAlarmRow() {
  const reportError = useReportError();
  const { t } = useTranslation("reminders");

  function handlePress() {
    sendIntent(EXACT_ALARM_INTENT).catch((error) => {
      reportError("reminders.openAlarmSettings", error);
      return openSettings();
    });
  }

  return (
    <ListRow
      icon={AlarmClock}
      label={t("exactAlarm.label")}
      description={t("exactAlarm.description")}
      onPress={handlePress}
    />
  );
}
