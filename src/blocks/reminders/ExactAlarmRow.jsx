import { openSettings, sendIntent } from "expo-linking";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ListRow } from "#components/lists/ListRow";

const EXACT_ALARM_INTENT = "android.settings.REQUEST_SCHEDULE_EXACT_ALARM";
const ANDROID_14_API_LEVEL = 34;

/** expo-notifications cannot tell whether the user has granted it since. */
export function isExactAlarmDeniedByDefault() {
  return Platform.OS === "android" && Platform.Version >= ANDROID_14_API_LEVEL;
}

/** Opens Android's setting that lets reminders fire at their exact time. */
export function ExactAlarmRow() {
  const { t } = useTranslation("reminders");

  return (
    <ListRow
      icon={AlarmClock}
      label={t("exactAlarm.label")}
      description={t("exactAlarm.description")}
      onPress={() => sendIntent(EXACT_ALARM_INTENT).catch(() => openSettings())}
    />
  );
}
