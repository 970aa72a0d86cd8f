import { useMutation } from "@tanstack/react-query";

import { useUserSettings } from "#hooks/app/useSettings";
import { useUserServices } from "#hooks/app/useUserServices";

/** Turning a reminder on through `setSetting` asks for permission. */
export function useReminderSettings() {
  const { reminders } = useUserServices();
  const [settings, updateSettings] = useUserSettings();
  const { mutate, error } = useMutation({
    mutationFn: (changes) => updateSettings(changes),
    onSuccess: (_result, changes) => {
      if (Object.values(changes).some(Boolean)) {
        reminders.requestPermission();
      }
    },
  });
  return {
    settings,
    error,
    setSetting: (name, value) => mutate({ [name]: value }),
  };
}
