import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ListChecks from "lucide-react-native/icons/list-checks";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DateTimeField } from "#blocks/forms/DateTimeField";
import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import {
  ExactAlarmRow,
  isExactAlarmDeniedByDefault,
} from "#blocks/reminders/ExactAlarmRow";
import { NotificationPermissionNotice } from "#blocks/reminders/NotificationPermissionNotice";
import { Stack } from "#components/containers/Stack";
import { SwitchRow } from "#components/inputs/SwitchRow";
import { ListGroup } from "#components/lists/ListGroup";
import { useCurrentUser } from "#hooks/app/useCurrentUser";
import { useReminderSettings } from "#hooks/reminders/useReminderSettings";
import { spacing } from "#styles/tokens";

export const DEFAULT_JOURNAL_TIME = "20:00";

/** The switches for the kinds of reminder that the user's role has. */
export function ReminderSettings() {
  const { t } = useTranslation("reminders");
  const isClient = useCurrentUser().role === "client";
  const { settings, setSetting, error } = useReminderSettings();
  const setJournalTime = (time) => setSetting("journalReminderTime", time);

  return (
    <Stack gap="lg">
      <NotificationPermissionNotice />
      <ErrorNotice error={error} />
      <ListGroup
        title={t("settings.title")}
        footer={
          isClient ? t("settings.clientFooter") : t("settings.therapistFooter")
        }
      >
        {isClient && (
          <SwitchRow
            icon={ListChecks}
            label={t("settings.tasks")}
            description={t("settings.tasksDescription")}
            value={settings.isTaskReminderEnabled}
            onChange={(isOn) => setSetting("isTaskReminderEnabled", isOn)}
          />
        )}
        <SwitchRow
          icon={CalendarClock}
          label={t("settings.sessions")}
          description={t("settings.sessionsDescription")}
          value={settings.isSessionReminderEnabled}
          onChange={(isOn) => setSetting("isSessionReminderEnabled", isOn)}
        />
        {isClient && (
          <SwitchRow
            icon={NotebookPen}
            label={t("settings.journal")}
            description={t("settings.journalDescription")}
            value={settings.journalReminderTime !== null}
            onChange={(isOn) =>
              setJournalTime(isOn ? DEFAULT_JOURNAL_TIME : null)
            }
          />
        )}
        {settings.journalReminderTime !== null && (
          <DateTimeField
            mode="time"
            label={t("settings.journalTime")}
            value={settings.journalReminderTime}
            onChange={setJournalTime}
            style={styles.timeField}
          />
        )}
        {isExactAlarmDeniedByDefault() && <ExactAlarmRow />}
      </ListGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({
  timeField: { padding: spacing.lg },
});
