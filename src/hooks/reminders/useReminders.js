import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { ROUTES } from "#constants/routes";
import { useAppServices } from "#hooks/app/useAppServices";
import { useUserServices } from "#hooks/app/useUserServices";

function openTarget(navigation, { kind, taskId, sessionId }) {
  if (kind === "task") {
    navigation.push(ROUTES.TASK, { taskId });
  } else if (kind === "session") {
    navigation.push(ROUTES.SESSION_ROOM, { sessionId });
  } else {
    // `merge` leaves an editor that is already open as it is.
    navigation.navigate(ROUTES.REGISTRATION_EDITOR, {}, { merge: true });
  }
}

/**
 * Connects the reminder service to the user's language, the app's state and
 * the root stack. The signed-in user's main screen calls it.
 */
export function useReminders() {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const { notifier } = useAppServices().adapters;
  const { reminders } = useUserServices();

  useEffect(() => {
    reminders.setTexts({
      channelName: t("notifications.channelName"),
      journalTitle: t("notifications.journalTitle"),
      sessionTitle: t("notifications.sessionTitle"),
    });
  }, [reminders, t]);

  useEffect(() => {
    // Also on leaving the foreground, where the service's timer would not run.
    const subscription = AppState.addEventListener(
      "change",
      reminders.reconcile,
    );
    return () => subscription.remove();
  }, [reminders]);

  useEffect(
    () => notifier.subscribeToTaps((target) => openTarget(navigation, target)),
    [notifier, navigation],
  );
}
