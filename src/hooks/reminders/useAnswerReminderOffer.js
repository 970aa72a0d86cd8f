import { useMutation } from "@tanstack/react-query";

import { useUserSettings } from "#hooks/app/useSettings";
import { useUserServices } from "#hooks/app/useUserServices";

/** Takes the daily reminder's "HH:mm", or null to decline it. */
export function useAnswerReminderOffer({ onSuccess }) {
  const { reminders } = useUserServices();
  const [, updateSettings] = useUserSettings();
  return useMutation({
    mutationFn: (journalReminderTime) =>
      updateSettings({ journalReminderTime, hasAnsweredReminderOffer: true }),
    onSuccess(_result, journalReminderTime) {
      const isAccepted = journalReminderTime !== null;
      if (isAccepted) {
        reminders.requestPermission();
      }
      onSuccess(isAccepted);
    },
  });
}
